import { setTimeout as sleep } from 'node:timers/promises';

import { batchedLookup } from '../database';
import type { App } from '../http';
import { progressView } from './customerView';
import { createLinkFinder } from './links';
import { readWhereabouts } from './rows';

// Enough for 10,000 customers on one server. In a flood of pings, markers skip to their newest
// position and leave the server's time to storing.
const MS_PER_MARKER = 1;
// A round takes three statements, however few markers it moves.
const SHORTEST_ROUND_MS = 25;
const FRESH_FOR_MS = 250;

function admitCustomers({ sockets, db }: App): void {
  const findLink = createLinkFinder(db);
  sockets.admit(async ({ trackingToken: token }) => {
    const link = token && (await findLink(token));
    if (!link || !link.works) return undefined;
    const stillAllowed = async (): Promise<boolean> => Boolean((await findLink(token))?.works);
    return { audience: 'customer', id: link.id, stillAllowed };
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
  const whereaboutsOf = batchedLookup('id', (orderIds) => readWhereabouts(db, orderIds));

  async function sendProgress(orderId: string, riderId: string): Promise<void> {
    const askedAt = performance.now();
    const [arrivals, firstRead] = await Promise.all([
      app.directions.arrivalsOf(riderId),
      whereaboutsOf(orderId),
    ]);
    const row =
      performance.now() - askedAt < FRESH_FOR_MS ? firstRead : await whereaboutsOf(orderId);
    if (row)
      sockets.send('customer', orderId, { type: 'position', ...progressView(row, arrivals) });
  }

  bus.on('position', async (riderIds) => {
    if (sockets.count('customer') === 0) return;
    const startedAt = performance.now();
    const orders = await db.rows<{ id: string; riderId: string }>(
      `SELECT id, rider_id FROM orders
        WHERE rider_id = ANY ($1) AND ended_at IS NULL AND state <> 'offered'`,
      [riderIds],
    );
    const watched = orders.filter((order) => sockets.has('customer', order.id));
    // Not awaited: a rider who needs a new route must not hold up the other markers.
    for (const { id, riderId } of watched) {
      sendProgress(id, riderId).catch((err) => log.warn({ err }, 'a position was not relayed'));
    }
    const restMs =
      startedAt + Math.max(SHORTEST_ROUND_MS, watched.length * MS_PER_MARKER) - performance.now();
    if (restMs > 0) await sleep(restMs);
  });
}

/** Keeps the tracking pages that are open on this server current. */
export function registerCustomerFeed(app: App): void {
  admitCustomers(app);
  relayOrderChanges(app);
  relayPositions(app);
}
