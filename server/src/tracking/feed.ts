import { batched } from '../database';
import type { App } from '../http';
import { progressView } from './customerView';
import { lookUpLinks } from './links';
import { readWhereabouts } from './rows';

function admitCustomers({ sockets, db }: App): void {
  const workingLinks = batched(async (tokens: string[]) => {
    const links = (await lookUpLinks(db, tokens)).filter((link) => link.works);
    return new Map(links.map((link) => [link.token, link.id]));
  });
  sockets.admit(async ({ trackingToken: token }) => {
    if (!token) return undefined;
    const id = (await workingLinks(token)).get(token);
    const stillAllowed = async (): Promise<boolean> => (await workingLinks(token)).has(token);
    return id ? { audience: 'customer', id, stillAllowed } : undefined;
  });
}

function relayOrderChanges({ sockets, bus }: App): void {
  const askToFetch = (orderIds: string[]): void => {
    for (const id of orderIds) sockets.send('customer', id, { type: 'order_update' });
  };
  bus.on('customer_notice', askToFetch);
  bus.on('order', (orderIds) => {
    askToFetch(orderIds);
    return sockets.recheck('customer', orderIds);
  });
}

function relayPositions(app: App): void {
  const { sockets, bus, db, log } = app;
  const whereaboutsOf = batched(async (orderIds: string[]) => {
    return new Map((await readWhereabouts(db, orderIds)).map((row) => [row.id, row]));
  });

  async function sendProgress(orderId: string, riderId: string): Promise<void> {
    const arrivals = await app.directions.arrivalsOf(riderId);
    const row = (await whereaboutsOf(orderId)).get(orderId);
    if (row)
      sockets.send('customer', orderId, { type: 'position', ...progressView(row, arrivals) });
  }

  bus.on('position', async (riderIds) => {
    if (sockets.connected('customer').length === 0) return;
    const orders = await db.rows<{ id: string; riderId: string }>(
      `SELECT id, rider_id FROM orders
        WHERE rider_id = ANY ($1) AND ended_at IS NULL AND state <> 'offered'`,
      [riderIds],
    );
    // Not awaited: a rider who needs a new route must not hold up the other markers.
    for (const { id, riderId } of orders.filter((order) => sockets.has('customer', order.id))) {
      sendProgress(id, riderId).catch((err) => log.warn({ err }, 'a position was not relayed'));
    }
  });
}

/** Keeps the tracking pages that are open on this server current. */
export function registerCustomerFeed(app: App): void {
  admitCustomers(app);
  relayOrderChanges(app);
  relayPositions(app);
}
