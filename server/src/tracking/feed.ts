import { setTimeout as sleep } from 'node:timers/promises';

import type { App } from '../http';
import { openWorklist } from '../realtime';
import type { Arrival } from '../routing';
import { progressView } from './customerView';
import type { TrackingLookups } from './lookups';

// Enough for 10,000 customers on one server. In a flood of pings, markers skip to their newest
// position and leave the server's time to storing.
const MS_PER_MARKER = 1;
// What piles up during a hiccup is caught up on at once.
const MOST_SAVED_UP_MS = 250;
// A round takes three statements, however few markers it moves.
const SHORTEST_ROUND_MS = 15;
const FRESH_FOR_MS = 250;

function admitCustomers({ sockets }: App, { linkOf }: TrackingLookups): void {
  sockets.admit(async ({ trackingToken: token }) => {
    const link = token && (await linkOf(token));
    if (!link || !link.works) return undefined;
    const stillAllowed = async (): Promise<boolean> => Boolean((await linkOf(token))?.works);
    return { audience: 'customer', id: link.id, stillAllowed };
  });
}

function relayOrderChanges({ sockets, bus }: App): void {
  // A step and its notice are announced together, and need only one fetch.
  const askToFetch = openWorklist(
    async (orderIds) => sockets.sendToEach('customer', orderIds, { type: 'order_update' }),
    { most: Infinity },
  );
  bus.on('customer_notice', (orderIds) => orderIds.forEach(askToFetch));
  bus.on('order', (orderIds) => orderIds.forEach(askToFetch));
  bus.on('link', (orderIds) => sockets.recheck('customer', orderIds));
}

function relayPositions(app: App, { whereaboutsOf }: TrackingLookups): void {
  const { sockets, bus, db, directions, log } = app;
  const warn = (err: unknown): void => log.warn({ err }, 'a position was not relayed');

  async function sendProgress(orderId: string, riderId: string): Promise<void> {
    let freshUntil = performance.now() + FRESH_FOR_MS;
    const firstRead = whereaboutsOf(orderId);
    async function send(arrivals: Arrival[]): Promise<void> {
      const row = await (performance.now() < freshUntil ? firstRead : whereaboutsOf(orderId));
      // Sent again, this row could follow a newer position.
      freshUntil = 0;
      if (!row) return;
      sockets.send('customer', orderId, { type: 'position', ...progressView(row, arrivals) });
    }
    const arrivals = directions.arrivalsOf(riderId, (old) => send(old).catch(warn));
    await Promise.all([arrivals.then(send), firstRead]);
  }

  let paidUpTo = 0;
  bus.on('position', async (riderIds) => {
    if (sockets.count('customer') === 0) return;
    const startedAt = performance.now();
    const orders = await db.hot.rows<{ id: string; riderId: string }>(
      `SELECT id, rider_id FROM orders
        WHERE rider_id = ANY ($1) AND ended_at IS NULL AND state <> 'offered'`,
      [riderIds],
    );
    const watched = orders.filter((order) => sockets.has('customer', order.id));
    // Not awaited: a rider who needs a new route must not hold up the other markers.
    for (const { id, riderId } of watched) sendProgress(id, riderId).catch(warn);
    paidUpTo = Math.max(paidUpTo, startedAt - MOST_SAVED_UP_MS) + watched.length * MS_PER_MARKER;
    const restMs = Math.max(paidUpTo, startedAt + SHORTEST_ROUND_MS) - performance.now();
    if (restMs > 0) await sleep(restMs);
  });
}

/** Keeps the tracking pages that are open on this server current. */
export function registerCustomerFeed(app: App, lookups: TrackingLookups): void {
  admitCustomers(app, lookups);
  relayOrderChanges(app);
  relayPositions(app, lookups);
}
