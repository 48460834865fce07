import { DELIVERY_STEPS, type DeliveryStep } from '@pannier/domain';

import { addAgent } from '../../../server/src/admin/agents';
import { addRider } from '../../../server/src/admin/riders';
import { addZone } from '../../../server/src/admin/zones';
import { startSession } from '../../../server/src/auth/sessions';
import { openDatabase } from '../../../server/src/database';
import { clientOf } from './client';
import { createScratchDatabase } from './database';
import { dispatchOrder, now, ZONE } from './fixtures';
import { type ServerOptions, startServer } from './server';

export const PASSWORD = 'correct horse battery';

/** A database of its own with one zone, and the real server on it. */
export async function createWorld(options: ServerOptions & { zone?: object } = {}) {
  const database = await createScratchDatabase();
  const db = openDatabase(database.url, 3);
  const zone = { ...ZONE, ...options.zone };
  await addZone(db, zone);
  const server = await startServer(database.url, options);
  const servers = [server];
  let people = 0;

  async function signedIn(id: string) {
    const token = await startSession(db, id);
    return { id, token, ...clientOf(server, token) };
  }

  /** A signed-in rider, online unless told otherwise, with `get`, `post` and `put`. */
  async function rider({ online = true, ...details }: Record<string, any> = {}) {
    people += 1;
    const profile = {
      name: `Sam Rider ${people}`,
      phone: `+3363998${String(people).padStart(4, '0')}`,
      email: `rider${people}@pannier.test`,
      vehicle: 'bike' as const,
      zone: zone.id,
      payeeRef: `payee-${people}`,
      ...details,
    };
    const client = await signedIn((await addRider(db, profile, PASSWORD)).id);
    if (online) await client.put('/me/status', { status: 'online' });
    return { ...profile, ...client };
  }

  async function agent(details = {}) {
    people += 1;
    const profile = {
      name: `Alex Agent ${people}`,
      email: `agent${people}@pannier.test`,
      ...details,
    };
    return { ...profile, ...(await signedIn((await addAgent(db, profile, PASSWORD)).id)) };
  }

  /** A new order that `carrier` has taken as far as `state`, through the API. */
  async function orderAt(state: DeliveryStep, carrier, columns = {}) {
    const order = await dispatchOrder(db, { rider_id: carrier.id, ...columns });
    const requests = {
      accepted: () => carrier.post(`/orders/${order.id}/accept`),
      delivered: () =>
        carrier.post('/proof', { orderId: order.id, at: now(), pin: order.deliveryPin }),
    };
    for (const step of DELIVERY_STEPS.slice(0, DELIVERY_STEPS.indexOf(state) + 1)) {
      const reply = await (requests[step]?.() ??
        carrier.post(`/orders/${order.id}/state`, { state: step, at: now() }));
      if (reply.status !== 200) throw new Error(`${step}: ${JSON.stringify(reply.body)}`);
    }
    return order;
  }

  return {
    databaseUrl: database.url,
    db,
    zone,
    server,
    gateways: server.gateways,
    stranger: clientOf(server),
    rider,
    agent,
    orderAt,
    order: (columns = {}) => dispatchOrder(db, columns),
    /** Makes waiting jobs of this kind (a LIKE pattern) due now, in place of a wait. */
    hurryJobs: (kind = '%') =>
      db.run('UPDATE jobs SET run_at = now(), revision = revision + 1 WHERE kind LIKE $1', [kind]),
    /** How many statements are waiting for a lock. */
    lockWaits: () =>
      db.run(`SELECT FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    /** Another server on the same database and gateways. */
    async addServer(more: ServerOptions = {}) {
      const gateways = { ...server.gateways, ...more.gateways };
      const added = await startServer(database.url, { ...options, ...more, gateways });
      servers.push(added);
      return added;
    },
    async close() {
      await Promise.all([...servers.map((each) => each.stop()), db.close()]);
      await database.drop();
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
