import { afterAll, describe, expect, test } from 'vitest';

import { addPastDeliveries } from '../../../dev/money';
import { addAdjustment } from '../../../server/src/earnings';
import { inMinutes, openSocket } from '../harness';
import { createLedgerWorld, readAllPages } from './ledgerWorld';

const world = await createLedgerWorld();
afterAll(world.close);

/** Noon of a day in the world's zone, where it is always about noon now. */
const noonOf = (day: string) => day + new Date().toISOString().slice(10);

describe('GET /history', () => {
  test('averages only the rated deliveries, and leaves out unfinished orders', async () => {
    const rider = await world.riderWith(0);
    await addPastDeliveries(world.db, rider.id, [
      { stars: 4, feedback: 'Bread was squashed.', deliveredAt: inMinutes(-20) },
      { stars: 5, tip: 200, bonus: 100, deliveredAt: inMinutes(-10) },
    ]);
    const late = await world.orderAt('delivered', rider, { due_at: inMinutes(-1) });
    await addAdjustment(world.db, { riderId: rider.id, orderId: late.id, amount: 120 });
    await world.orderAt('picked_up', rider);
    await world.orderAt('delivered', await world.rider());

    expect((await rider.get('/history?period=day')).body).toMatchObject({
      summary: { count: 3, onTimePercent: 67, averageRating: 4.5, earned: 2370 },
      deliveries: [
        { storeName: 'Marché Rivoli', payout: 770, adjustments: 120, stars: null, onTime: false },
        { payout: 950, base: 650, tips: 200, bonuses: 100, stars: 5, onTime: true },
        { stars: 4, feedback: 'Bread was squashed.' },
      ],
    });
  });

  test('a delivery exactly at its due time is on time', async () => {
    const rider = await world.riderWith(0);
    await addPastDeliveries(world.db, rider.id, [{ minutesLate: 0 }]);
    expect((await rider.get('/history')).body.summary.onTimePercent).toBe(100);
  });

  test('an empty period has no share and no average', async () => {
    expect((await (await world.riderWith(0)).get('/history?period=month')).body).toMatchObject({
      summary: { count: 0, onTimePercent: null, averageRating: null },
      deliveries: [],
      firstDay: null,
    });
  });

  test('steps back through days, weeks and months, each with its chart', async () => {
    const rider = await world.riderWith(0);
    const days = ['2026-05-31', '2026-06-01', '2026-06-03', '2026-06-03', '2026-06-30'];
    const deliveries = days.map((day) => ({ deliveredAt: noonOf(day) }));
    await addPastDeliveries(world.db, rider.id, deliveries);
    async function view(period) {
      const { body } = await rider.get(`/history?period=${period}&date=2026-06-03`);
      expect(body.firstDay).toBe('2026-05-31');
      expect(body.deliveries).toHaveLength(body.summary.count);
      return [body.from, body.to, body.summary.count, body.chart.map((bar) => bar.count)];
    }
    expect(await view('day')).toEqual(['2026-06-03', '2026-06-03', 2, [1, 0, 2, 0, 0, 0, 0]]);
    expect(await view('week')).toEqual(['2026-06-01', '2026-06-07', 3, [1, 0, 2, 0, 0, 0, 0]]);
    expect(await view('month')).toEqual(['2026-06-01', '2026-06-30', 4, [3, 0, 0, 0, 1]]);
  });

  test('pages through deliveries that share one moment', async () => {
    const rider = await world.riderWith(0);
    const sameMoment = Array(120).fill({ deliveredAt: inMinutes(-1) });
    const ids = await addPastDeliveries(world.db, rider.id, sameMoment);
    const pages = await readAllPages(rider, '/history?period=day&');
    expect(pages.map((page) => page.summary.count)).toEqual([120, 120, 120]);
    const listed = pages.flatMap((page) => page.deliveries.map((delivery) => delivery.orderId));
    expect(listed.sort()).toEqual(ids.sort());
  });

  test('a new rating reaches the open app', async () => {
    const rider = await world.riderWith(0);
    const order = await world.orderAt('delivered', rider);
    const { events, socket } = await openSocket(world.server, { token: rider.token });
    await world.db.run('INSERT INTO ratings (order_id, rider_id, stars) VALUES ($1, $2, 5)', [
      order.id,
      rider.id,
    ]);
    await expect.poll(() => events).toContainEqual({ type: 'changed', resource: 'history' });
    socket.close();
  });

  test('a malformed period, date or page marker is refused by name', async () => {
    const rider = await world.riderWith(0);
    const queries = ['period=year', 'date=2026-02-30', 'date=0000-01-01', 'date=9999-12-31'];
    for (const query of [...queries, 'before=x']) {
      const { status, body } = await rider.get(`/history?${query}`);
      expect([status, body.error.message.split(':')[0]]).toEqual([400, query.split('=')[0]]);
    }
  });
});
