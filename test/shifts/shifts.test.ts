import { MINUTE_MS } from '@pannier/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { acceptOffer, deliverWithPhoto, selectOrder, takeProofPhoto, takeStep } from '@/src/store';

import { backdate, createWorld, inMinutes, type World } from '../server/harness';
import { shiftArbitrary } from './plan';
import { riderWithPhone, until } from './realPhone';
import { rideShift } from './ride';

let world: World;
beforeAll(async () => void (world = await createWorld()));
afterAll(() => world.close());

const rowsOf = (table: string, orderId: string) =>
  world.db.rows<any>(`SELECT * FROM ${table} WHERE order_id = $1 ORDER BY at`, [orderId]);

async function startShift(clockAheadMs = 0) {
  const { rider, phone } = await riderWithPhone(world, clockAheadMs);
  onTestFinished(phone.kill);
  return {
    rider,
    phone,
    async orderAt(state, columns = {}) {
      const order = await world.orderAt(state, rider, columns);
      await until(() => selectOrder(phone.state(), order.id)?.state === state);
      return order;
    },
    async deliverByPhoto(orderId: string) {
      await phone.dispatch(takeProofPhoto(orderId));
      await phone.dispatch(deliverWithPhoto(orderId));
    },
    allSent: () => until(() => phone.state().queue.entries.length === 0),
  };
}

test('in 36 random shifts, every confirmed action is applied once or shown as refused', async () => {
  const twelveRiders = fc.array(shiftArbitrary, { minLength: 12, maxLength: 12 });
  const totals = { confirmed: 0, refused: 0 };

  await fc.assert(
    fc.asyncProperty(twelveRiders, async (shifts) => {
      for (const outcome of await Promise.all(shifts.map((shift) => rideShift(world, shift)))) {
        expect(outcome.faults).toEqual([]);
        totals.confirmed += outcome.confirmed;
        totals.refused += outcome.refused;
      }
    }),
    { seed: 3, numRuns: 3, unbiased: true, endOnFailure: true, includeErrorInReport: true },
  );
  expect(totals.confirmed).toBeGreaterThan(100);
  expect(totals.refused).toBeGreaterThan(0);
}, 180_000);

test('of two orders advanced offline, the cancelled one is reported and the other syncs', async () => {
  const { rider, phone, orderAt, deliverByPhoto, allSent } = await startShift();
  const cancelled = await orderAt('picked_up', { store_name: 'Bio Bastille' });
  const kept = await orderAt('accepted');
  await phone.signal.cut();
  await phone.dispatch(takeStep(cancelled.id, 'near_customer'));
  await deliverByPhoto(cancelled.id);
  await phone.dispatch(takeStep(kept.id, 'at_store'));
  await world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [cancelled.id]);
  await phone.signal.restore();
  await allSent();

  expect(phone.state().notices).toMatchObject([
    { title: 'Bio Bastille', reason: 'This order was cancelled.' },
  ]);
  expect(await rowsOf('refused_work', cancelled.id)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ state: 'near_customer' }),
      expect.objectContaining({ state: 'delivered', photoId: expect.any(String) }),
    ]),
  );
  expect((await rider.get('/orders')).body.orders).toMatchObject([{ state: 'at_store' }]);

  const next = await world.order({ rider_id: rider.id });
  await phone.dispatch(acceptOffer(next.id));
  expect(selectOrder(phone.state(), next.id)?.state).toBe('accepted');
});

test('the rider has the order when the retry of a lost Accept lands after the deadline', async () => {
  const { rider, phone } = await startShift();
  const { id } = await world.order({ rider_id: rider.id });
  const accept = `POST /orders/${id}/accept`;
  const tries = () => phone.signal.tried.filter((line) => line === accept).length;
  const send = phone.signal.link.http;
  phone.signal.fate = (line) => (line === accept && tries() === 0 ? 'reply lost' : 'delivered');
  phone.signal.link.http = async (config) => {
    if (tries() === 1 && config.url?.endsWith('/accept')) {
      await backdate(world.db, 'orders', `offer_expires_at = now() WHERE id = $1`, [id]);
    }
    return send(config);
  };
  await phone.launch();

  await phone.dispatch(acceptOffer(id));
  expect(tries()).toBe(2);
  expect(selectOrder(phone.state(), id)?.dropAddress).toContain('Flat 4B');
  expect(await rowsOf('status_events', id)).toMatchObject([
    { state: 'offered' },
    { state: 'accepted' },
  ]);
});

test('an app killed mid-upload reopens on that order, and one delivery results', async () => {
  const { phone, orderAt, deliverByPhoto, allSent } = await startShift();
  const { id } = await orderAt('near_customer');
  await phone.signal.cut();
  phone.signal.link.WebSocket = class extends EventTarget {};
  await phone.launch();
  phone.signal.connected = true;
  phone.signal.fate = () => new Promise(() => {});
  await deliverByPhoto(id);
  await until(async () => (await rowsOf('transactions', id)).length > 0);

  phone.signal.fate = () => 'delivered';
  await phone.launch();
  await allSent();
  expect(phone.state().phone.screenRequest?.path).toBe(`/orders/${id}`);
  expect(phone.state().notices).toEqual([]);
  expect(await rowsOf('proofs_of_delivery', id)).toHaveLength(1);
  expect(await rowsOf('transactions', id)).toHaveLength(1);
});

test('with a clock ten minutes fast, the marker moves and the delivery is on time', async () => {
  const { rider, phone, orderAt, deliverByPhoto, allSent } = await startShift(10 * MINUTE_MS);
  const order = await orderAt('near_customer', { due_at: inMinutes(5) });
  await phone.gps.fix({ lat: 48.8651 });
  await allSent();
  const tracking = await world.stranger.get(`/tracking/${order.trackingToken}`);
  expect(tracking.body.position).toMatchObject({ lat: 48.8651 });

  await deliverByPhoto(order.id);
  await allSent();
  const { summary } = (await rider.get('/history?period=month')).body;
  expect(summary).toMatchObject({ count: 1, onTimePercent: 100 });
});
