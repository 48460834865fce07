import { addAgent } from '../../server/src/admin/agents';
import { addRider } from '../../server/src/admin/riders';
import { addZone } from '../../server/src/admin/zones';
import type { Database } from '../../server/src/database';
import { seedHistory } from '../money';
import type { Places } from '../town';
import { DEMO_AGENT, DEMO_PASSWORD, DEMO_RIDER } from './logins';
import { PAYEE_SERIES } from './riders';

/** Adds whatever is missing of the zone and the test logins. */
export async function seedDemo(db: Database, { zone, stores }: Places): Promise<void> {
  const newRider = await db.transaction(async (tx) => {
    const isMissing = async (query: string, value: string): Promise<boolean> =>
      !(await tx.first(query, [value]));

    if (await isMissing('SELECT FROM zones WHERE id = $1', zone.id)) await addZone(tx, zone);
    if (await isMissing('SELECT FROM agents WHERE email = $1', DEMO_AGENT.email)) {
      await addAgent(tx, DEMO_AGENT, DEMO_PASSWORD);
    }

    // After "Delete my data" the printed login must work again, so a new account takes it over.
    await tx.run(
      `UPDATE riders SET email = NULL, phone = '+1555' || floor(random() * 1e9)
         FROM accounts WHERE accounts.id = riders.id AND disabled_at IS NOT NULL AND email = $1`,
      [DEMO_RIDER.email],
    );
    if (!(await isMissing('SELECT FROM riders WHERE email = $1', DEMO_RIDER.email))) return null;
    const job = { vehicle: 'motorbike', zone: zone.id, payeeRef: `${PAYEE_SERIES}-0` } as const;
    return addRider(tx, { ...DEMO_RIDER, ...job }, DEMO_PASSWORD);
  });
  if (newRider) {
    await seedHistory(db, { riderId: newRider.id, storeNames: stores.map(({ name }) => name) });
  }
}
