import type { Vehicle } from '@pannier/domain';

import { addRider } from '../../server/src/admin/riders';
import type { Database } from '../../server/src/database';
import { addPastDeliveries } from '../money';
import type { Places } from '../town';
import { anyOf } from './baskets';
import { DEMO_PASSWORD } from './logins';

const NAMES = [
  'Priya Nair',
  'Tomás Reyes',
  'Lena Fischer',
  'Kofi Mensah',
  'Inès Haddad',
  'Jun Park',
];

/** The payee references of the riders that a person signs in as start with this. */
export const PAYEE_SERIES = 'workbench';

/** Selects those riders, without the simulated ones. */
export const WORKBENCH_RIDERS = `
  SELECT riders.* FROM riders JOIN accounts USING (id)
   WHERE payee_ref LIKE '${PAYEE_SERIES}-%' AND disabled_at IS NULL`;

export interface FreshRider {
  vehicle: Vehicle;
  /** Starts with two deliveries today, rated 4 and 5, that leave a balance of 5,000. */
  withPast: boolean;
}

export async function addFreshRider(
  db: Database,
  places: Places,
  wish: FreshRider,
): Promise<string> {
  const { number } = await db.one<{ number: number }>('SELECT count(*) AS number FROM accounts');
  const rider = {
    name: NAMES[number % NAMES.length] as string,
    phone: `+3363998${1000 + number}`,
    email: `rider${number}@pannier.test`,
    payeeRef: `${PAYEE_SERIES}-${number}`,
    vehicle: wish.vehicle,
    zone: places.zone.id,
  };
  const { id } = await db.transaction((tx) => addRider(tx, rider, DEMO_PASSWORD));
  if (wish.withPast) {
    const deliveries = [
      { basePay: 1800, tip: 400, stars: 4, feedback: 'Friendly, though the bread was squashed.' },
      { basePay: 2300, tip: 500, stars: 5, feedback: 'Carried it all up four floors. Thank you!' },
    ];
    const atStores = deliveries.map((each) => ({ ...each, storeName: anyOf(places.stores).name }));
    await addPastDeliveries(db, id, atStores);
  }
  return id;
}
