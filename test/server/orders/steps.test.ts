import { canMove, DELIVERY_STEPS, ORDER_STATES } from '@pannier/domain';
import { afterAll, describe, expect, test } from 'vitest';

import { createWorld, inMinutes, now, photoForm, samplePhoto } from '../harness';

const world = await createWorld();
afterAll(world.close);

async function carrying(state) {
  const rider = await world.rider();
  const order = await world.orderAt(state, rider);
  const step = (next, more = {}, headers?) =>
    rider.post(`/orders/${order.id}/state`, { state: next, at: now(), ...more }, headers);
  const events = () =>
    world.db.rows<any>('SELECT * FROM status_events WHERE order_id = $1 ORDER BY id', [order.id]);
  const update = (change) => world.db.run(`UPDATE orders SET ${change} WHERE id = $1`, [order.id]);
  return { rider, order, step, events, update };
}

describe("a rider's steps", () => {
  test.each([
    ['picked_up', 'step_out_of_order'],
    ['near_customer', 'step_out_of_order'],
    ['delivered', 'proof_required'],
    ['cancelled', 'step_not_allowed'],
    ['offered', 'step_not_allowed'],
  ])('accepted cannot go to %s', async (state, code) => {
    const { step } = await carrying('accepted');
    expect(await step(state)).toMatchObject({ status: 409, code });
  });

  test('a double tap advances one step', async () => {
    const { step, events } = await carrying('accepted');
    const replies = await Promise.all([step('at_store'), step('at_store')]);
    expect(replies.map((reply) => reply.body.state)).toEqual(['at_store', 'at_store']);
    expect((await events()).map((event) => event.state)).toEqual([
      'offered',
      'accepted',
      'at_store',
    ]);
  });

  test('a repeat with the same key gets the first reply', async () => {
    const { step } = await carrying('accepted');
    const key = { 'idempotency-key': 'tap-1' };
    const first = await step('at_store', {}, key);
    await step('picked_up');
    expect((await step('at_store', {}, key)).body).toEqual(first.body);
  });

  test("one rider's key does not answer for another", async () => {
    const key = { 'idempotency-key': 'the same' };
    const { order, step } = await carrying('accepted');
    await step('at_store', {}, key);
    const body = { state: 'at_store', at: now() };
    const reply = await (await world.rider()).post(`/orders/${order.id}/state`, body, key);
    expect(reply.status).toBe(404);
  });

  test('failing needs a reason, and frees the slot', async () => {
    const { rider, step } = await carrying('picked_up');
    expect((await step('failed')).status).toBe(400);
    expect((await step('failed', { note: 'Flat tyre' })).body.state).toBe('failed');
    expect((await rider.get('/me')).body.status).toBe('online');
  });

  test("the phone's time is stored as sent, and decides only within what is possible", async () => {
    const { order, step, events } = await carrying('accepted');
    await world.db.run(
      `UPDATE status_events SET corrected_at = corrected_at - interval '30 minutes' WHERE order_id = $1`,
      [order.id],
    );
    const [fast, corrected, ancient] = [inMinutes(10), inMinutes(-20), '2001-01-01T00:00:00.000Z'];
    await step('at_store', { at: fast, correctedAt: corrected });
    await step('picked_up', { at: ancient });
    await step('near_customer', { at: fast });
    const [atStore, pickedUp, atDoor] = (await events()).slice(-3);
    expect(atStore).toMatchObject({ at: fast, correctedAt: corrected });
    expect(pickedUp).toMatchObject({ at: ancient, correctedAt: corrected });
    expect(atDoor).toMatchObject({ at: fast, correctedAt: atDoor.receivedAt });
  });

  test('work on a cancelled order is refused but kept once, with a photo handed over later', async () => {
    const { rider, order, step, update } = await carrying('picked_up');
    await update(`state = 'cancelled'`);
    const at = now();
    expect((await step('near_customer', { at })).code).toBe('order_cancelled');

    const url = `/orders/${order.id}/refused-work`;
    const report = { at, reason: 'order_cancelled' };
    await rider.post(url, { ...report, state: 'near_customer' });
    for (let repeat = 0; repeat < 2; repeat += 1) {
      await rider.post(url, photoForm({ ...report, state: 'delivered' }, await samplePhoto()));
    }
    const kept = await world.db.rows(
      'SELECT state, at, photo_id FROM refused_work WHERE order_id = $1 ORDER BY received_at',
      [order.id],
    );
    expect(kept).toEqual([
      { state: 'near_customer', at, photoId: null },
      { state: 'delivered', at, photoId: expect.any(String) },
    ]);
    expect(await world.db.run('SELECT FROM photos WHERE order_id = $1', [order.id])).toBe(1);
    const other = await world.rider();
    expect((await other.post(url, { ...report, state: 'delivered' })).status).toBe(404);
  });
});

describe('the database', () => {
  test.each(DELIVERY_STEPS)('allows the same moves from %s as the app does', async (from) => {
    const { order } = await carrying(from);
    const undo = new Error('undo');
    // Without proof, the database refuses delivered from every state.
    for (const to of ORDER_STATES.filter((state) => state !== from)) {
      const outcome = await world.db
        .transaction(async (tx) => {
          await tx.run('UPDATE orders SET state = $2 WHERE id = $1', [order.id, to]);
          throw undo;
        })
        .catch((error) => error);
      expect(outcome === undo, `${from} to ${to}`).toBe(canMove(from, to) && to !== 'delivered');
    }
  });

  test('refuses a new offer of an accepted order, and any change to an ended one', async () => {
    const { update } = await carrying('accepted');
    await expect(update('offer_expires_at = now(), rider_id = NULL')).rejects.toThrow(/accepted/);
    await update(`state = 'cancelled'`);
    await update(`state = 'cancelled'`);
    await expect(update('base_pay = 1')).rejects.toThrow(/can no longer change/);
  });

  test('refuses a third active order', async () => {
    const { rider } = await carrying('accepted');
    await world.orderAt('accepted', rider);
    const { id } = await world.order({ rider_id: rider.id });
    await expect(
      world.db.run(`UPDATE orders SET state = 'accepted' WHERE id = $1`, [id]),
    ).rejects.toThrow(/at_most_two_active_orders/);
  });

  test('gives a new order its PIN and link, and ignores a repeat', async () => {
    const order = await world.order({ platform_ref: 'A-1', currency: 'eur', delivery_pin: null });
    expect(order.deliveryPin).toMatch(/^\d{4}$/);
    expect(order.trackingToken).toMatch(/^[0-9a-f]{32}$/);
    await expect(world.order({ platform_ref: 'A-1' })).rejects.toThrow(/No row came/);
  });

  test.each([
    [{ currency: 'USD' }, /currency USD is not EUR/],
    [{ items: { name: 'Rice' } }, /JSON array/],
    [{ items: [{ name: 'Rice', qty: 0 }] }, /whole qty/],
    [{ items: [{ qty: 1 }] }, /needs a name/],
    [{ items: ['Rice'] }, /needs a name/],
    [{ drop_lat: 91 }, /latitude/],
    [{ store_lng: 'NaN' }, /longitude/],
    [{ base_pay: -1 }, /base_pay/],
    [{ delivery_pin: '12a4' }, /delivery_pin/],
    [{ due_at: 'infinity' }, /due_at/],
    [{ state: 'delivered' }, /starts in state offered/],
  ])('refuses an order with %j and names the cause', async (columns, cause) => {
    await expect(world.order(columns)).rejects.toThrow(cause);
  });
});
