import { afterAll, describe, expect, test } from 'vitest';

import { createWorld } from '../harness';
import { act, askSupport, caseOf, textsOf } from './helpers';

const world = await createWorld();
const agent = await world.agent();
afterAll(world.close);

async function stuckAt(state) {
  const rider = await world.rider();
  const order = await world.orderAt(state, rider, { delivery_pin: '0417' });
  const ticket = await askSupport(rider, { orderId: order.id });
  const remedy = (action, headers?) =>
    act(agent, ticket, { orderId: order.id, reason: 'Spoke to the store', ...action }, headers);
  return { rider, order, ticket, remedy, read: () => caseOf(agent, ticket) };
}

test('cancelling frees the rider, tells them, and keeps the reason among agents', async () => {
  const { rider, ticket, remedy, read } = await stuckAt('at_store');
  await remedy({ kind: 'cancel_order' });
  expect(await read()).toMatchObject({
    rider: { status: 'online' },
    orders: [{ state: 'cancelled' }],
    trail: [{ kind: 'cancel_order', agentName: agent.name, reason: 'Spoke to the store' }],
  });
  expect((await textsOf(rider, ticket))[1]).toBe('I have cancelled the order from Marché Rivoli.');
  expect((await remedy({ kind: 'cancel_order' })).code).toBe('order_ended');
});

test.each(['cancel_order', 'hand_back', 'finish_order', 'adjust_pay'])(
  "%s needs a reason, and an order of the ticket's rider",
  async (kind) => {
    const { remedy, read } = await stuckAt('accepted');
    const action = { kind, pin: '0417', amount: 100 };
    expect((await remedy({ ...action, reason: ' ' })).status).toBe(400);
    expect((await remedy({ ...action, orderId: (await world.order()).id })).status).toBe(404);
    expect(await read()).toMatchObject({ trail: [], balance: 0, orders: [{ state: 'accepted' }] });
  },
);

describe('handing back', () => {
  test('hides the order until the dispatcher offers it again', async () => {
    const { order, remedy } = await stuckAt('at_store');
    const next = await world.rider();
    await remedy({ kind: 'hand_back' });
    expect((await next.post(`/orders/${order.id}/accept`)).code).toBe('offer_expired');
    await world.db.run(
      `UPDATE orders SET offer_expires_at = now() + interval '60 seconds'
        WHERE id = $1 AND state = 'offered'`,
      [order.id],
    );
    expect((await next.post(`/orders/${order.id}/accept`)).status).toBe(200);
    expect((await remedy({ kind: 'cancel_order' })).code).toBe('order_withdrawn');
  });

  test('is refused after pick-up', async () => {
    const { remedy } = await stuckAt('picked_up');
    expect((await remedy({ kind: 'hand_back' })).code).toBe('already_picked_up');
  });
});

describe("finishing with the customer's PIN", () => {
  test.each(['at_store', 'near_customer'])('from %s delivers and pays once', async (state) => {
    const { remedy, read } = await stuckAt(state);
    await Promise.all([1, 2].map(() => remedy({ kind: 'finish_order', pin: '0417' })));
    const { orders, balance, trail } = await read();
    expect(orders).toMatchObject([{ state: 'delivered', paid: 650, proof: { byPin: true } }]);
    expect(orders[0].events.map((event) => event.state).join(' ')).toBe(
      'offered accepted at_store picked_up near_customer delivered',
    );
    expect([balance, trail.length]).toEqual([650, 1]);
  });

  test('gives the agent three tries, and never the PIN', async () => {
    const { order, remedy, read } = await stuckAt('picked_up');
    const guess = (pin) => remedy({ kind: 'finish_order', pin }, { 'idempotency-key': pin });
    const codes: string[] = [];
    for (const pin of ['1111', '1111', '2222', '3333', '0417']) codes.push((await guess(pin)).code);
    expect(codes).toEqual(['wrong_pin', 'wrong_pin', 'wrong_pin', 'pin_locked', 'pin_locked']);
    const caseFile = await read();
    expect(caseFile.orders[0].state).toBe('picked_up');
    expect(JSON.stringify(caseFile)).not.toMatch(new RegExp(`"0417"|${order.trackingToken}`));
  });
});

test("adjusting pay changes the balance once, and not the day's total", async () => {
  const { rider, ticket, remedy, read } = await stuckAt('delivered');
  const topUp = () => remedy({ kind: 'adjust_pay', amount: 300 }, { 'idempotency-key': 'top-up' });
  await Promise.all([topUp(), topUp()]);
  await remedy({ kind: 'adjust_pay', amount: -50, orderId: null });
  expect((await rider.get('/earnings')).body).toMatchObject({
    availableBalance: 900,
    todayTotal: 650,
  });
  expect(await read()).toMatchObject({
    balance: 900,
    orders: [{ paid: 950 }],
    trail: [{ amount: 300 }, { amount: -50 }],
  });
  expect((await textsOf(rider, ticket)).slice(1)).toEqual([
    'I have added €3.00 to your balance.',
    'I have taken €0.50 off your balance.',
  ]);
});
