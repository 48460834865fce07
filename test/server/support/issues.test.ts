import { afterAll, describe, expect, test } from 'vitest';

import { reportSilentRiders } from '../../../server/src/support/automatic/silence';
import { backdate, createWorld, now, photoForm, samplePhoto, STORE } from '../harness';
import { act, caseOf, textsOf, ticketsOf } from './helpers';

const world = await createWorld();
const agent = await world.agent();
afterAll(world.close);

async function carrying(state, columns = {}) {
  const rider = await world.rider();
  const order = await world.orderAt(state, rider, columns);
  return {
    rider,
    order,
    report: (issue) => rider.post(`/orders/${order.id}/issues`, issue),
    step: (next, note?) =>
      rider.post(`/orders/${order.id}/state`, { state: next, at: now(), note }),
    cancel: () => world.db.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [order.id]),
  };
}

const settled = () =>
  expect.poll(() => world.db.run(`SELECT FROM jobs WHERE lane LIKE 'settle:%'`)).toBe(0);

describe('reporting an issue', () => {
  test('gathers reports of one kind in one ticket, and names missing items', async () => {
    const items = [
      { name: 'Rice', qty: 1 },
      { name: 'Milk', qty: 2, perishable: true },
    ];
    const { rider, report } = await carrying('at_store', { items });
    await report({ kind: 'running_late' });
    await report({ kind: 'store_problem', note: 'Long queue' });
    const ticket = (await report({ kind: 'store_problem', missingItems: [1] })).body;
    expect(await ticketsOf(rider)).toMatchObject([
      { category: 'store_issue', subject: 'Store problem' },
      { category: 'delay', subject: 'Running late' },
    ]);
    expect((await textsOf(agent, ticket))[1]).toContain('Missing: 2 × Milk');
    expect((await report({ kind: 'store_problem', missingItems: [2] })).code).toBe('items_changed');
    expect((await report({ kind: 'store_problem' })).status).toBe(400);
  });

  test('starts one 7-minute wait at the door, which the customer is told of', async () => {
    const { order, report, step } = await carrying('picked_up');
    expect((await report({ kind: 'customer_unreachable' })).code).toBe('not_at_customer');
    await step('near_customer');
    const { waitEndsAt, createdAt } = (await report({ kind: 'customer_unreachable' })).body;
    expect(Math.round((Date.parse(waitEndsAt) - Date.parse(createdAt)) / 60_000)).toBe(7);
    expect((await report({ kind: 'customer_unreachable' })).body.waitEndsAt).toBe(waitEndsAt);
    await expect
      .poll(() => world.gateways.push.sent.filter(({ kind }) => kind === 'rider_waiting'))
      .toMatchObject([{ recipient: order.customerId }]);
  });
});

describe('a ticket opens by itself', () => {
  test('for a failed order, with its reason', async () => {
    const { rider, order, step } = await carrying('picked_up');
    await step('failed', 'My chain snapped');
    await expect
      .poll(() => ticketsOf(rider))
      .toMatchObject([{ orderId: order.id, preview: expect.stringContaining('My chain snapped') }]);
  });

  test('for a cancellation after pick-up, but not before', async () => {
    const [early, late] = [await carrying('at_store'), await carrying('picked_up')];
    await Promise.all([early.cancel(), late.cancel()]);
    await settled();
    expect(await ticketsOf(early.rider)).toEqual([]);
    expect(await ticketsOf(late.rider)).toMatchObject([{ category: 'payment', state: 'open' }]);
  });

  test("for offline work that was refused, in the order's one ticket and with its photo", async () => {
    const { rider, order, step, cancel } = await carrying('picked_up');
    await cancel();
    await settled();
    await act(agent, (await ticketsOf(rider))[0], { kind: 'close' });
    await step('near_customer');
    await rider.post('/proof', photoForm({ orderId: order.id, at: now() }, await samplePhoto()));
    await settled();

    const tickets = await ticketsOf(rider);
    expect(tickets).toMatchObject([{ state: 'waiting_agent', lastMessageId: 3 }]);
    const { refusedWork } = (await caseOf(agent, tickets[0])).orders[0];
    expect(refusedWork).toMatchObject([{ state: 'near_customer' }, { state: 'delivered' }]);
    expect((await agent.get(`/photos/${refusedWork[1].photoId}`)).status).toBe(200);
  });

  test('once for ten silent minutes on an order, which the rider keeps', async () => {
    const [silent, pinging, tapping] = [
      await carrying('accepted'),
      await carrying('accepted'),
      await carrying('accepted'),
    ];
    await world.orderAt('accepted', silent.rider);
    await backdate(
      world.db,
      'status_events',
      `received_at = now() - interval '11 minutes' WHERE rider_id = ANY ($1)`,
      [[silent, pinging, tapping].map(({ rider }) => rider.id)],
    );
    await pinging.rider.post('/pings', { pings: [{ ...STORE, at: now() }] });
    await tapping.step('at_store');

    await world.hurryJobs('support.silent_riders');
    await expect.poll(() => ticketsOf(silent.rider)).toMatchObject([{ subject: 'No signal' }]);
    await reportSilentRiders(world.db);
    expect(await ticketsOf(silent.rider)).toMatchObject([{ lastMessageId: 1 }]);
    expect([await ticketsOf(pinging.rider), await ticketsOf(tapping.rider)]).toEqual([[], []]);
    expect((await silent.rider.get('/orders')).body.orders).toHaveLength(2);
  });
});
