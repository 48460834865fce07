import { afterAll, describe, expect, test } from 'vitest';

import { addPastDeliveries, seedHistory } from '../../../dev/money';
import { backdate } from '../harness';
import { createLedgerWorld, readAllPages } from './ledgerWorld';
import { addFarZone } from './zones';

const world = await createLedgerWorld();
afterAll(world.close);

async function riderIn(timezone: string) {
  return world.riderWith(0, 'pay', { zone: await addFarZone(world.db, { timezone }) });
}

describe('GET /earnings', () => {
  test('starts at nothing', async () => {
    expect(await (await world.riderWith(0)).earnings()).toMatchObject({
      currency: 'EUR',
      todayTotal: 0,
      availableBalance: 0,
      payoutsLeftToday: 3,
      transactions: [],
      nextBefore: null,
    });
  });

  test("splits today's total, and lists the newest first", async () => {
    const rider = await world.riderWith(0, 'hang');
    const order = await world.orderAt('delivered', rider);
    await world.credit(rider.id, 'tip', 200, { orderId: order.id });
    await world.credit(rider.id, 'bonus', 1500);
    await rider.withdraw(1000);
    expect(await rider.earnings()).toMatchObject({
      todayTotal: 2350,
      todayPay: { base: 650, tips: 200, bonuses: 1500 },
      availableBalance: 1350,
      transactions: [
        { type: 'payout', amount: -950, status: 'pending' },
        { type: 'payout_fee', amount: -50, status: 'pending' },
        { type: 'bonus', amount: 1500, status: 'completed', storeName: null },
        { type: 'tip', amount: 200, storeName: 'Marché Rivoli' },
        { type: 'delivery', amount: 650, orderId: order.id },
      ],
    });
  });

  test("pages through the demo rider's weeks with no row lost or doubled", async () => {
    const rider = await world.riderWith(0);
    await seedHistory(world.db, { riderId: rider.id, storeNames: ['Corner Grocer'] });
    const pages = await readAllPages(rider, '/earnings?');
    const rows = pages.flatMap((page) => page.transactions);
    const sum = (some) => some.reduce((total, row) => total + row.amount, 0);

    const stored = await world.db.rows<any>('SELECT id FROM transactions WHERE rider_id = $1', [
      rider.id,
    ]);
    expect(pages.length).toBeGreaterThan(3);
    expect(rows.map((row) => row.id).sort()).toEqual(stored.map((row) => row.id).sort());
    expect(sum(rows.filter((row) => row.status !== 'failed'))).toBe(pages[0].availableBalance);
    // A day that is cut by a page's edge still shows its whole total.
    for (const [day, total] of pages.flatMap((page) => Object.entries(page.dayTotals))) {
      expect(total).toBe(sum(rows.filter((row) => row.day === day && !row.payoutId)));
    }
  });

  test("shows nothing through another rider's page marker, and names a malformed one", async () => {
    const [rider, other] = [await world.riderWith(100), await world.riderWith(200)];
    const [{ id }] = (await other.earnings()).transactions;
    expect((await rider.get(`/earnings?before=${id}`)).body.transactions).toEqual([]);
    expect((await rider.get('/earnings?before=2')).body.error.message).toMatch(/^before: /);
  });
});

describe('the local day', () => {
  test('a credit at 20:30 UTC on 29 January counts on 30 January in Karachi', async () => {
    const rider = await riderIn('Asia/Karachi');
    await addPastDeliveries(world.db, rider.id, [
      { deliveredAt: '2026-01-29T18:59:59Z', basePay: 100 },
      { deliveredAt: '2026-01-29T20:30:00Z', basePay: 700 },
    ]);
    expect((await rider.earnings()).dayTotals).toEqual({ '2026-01-29': 100, '2026-01-30': 700 });
  });

  test.each([
    ['Europe/Paris', '2026-03-29', 23],
    ['Europe/Paris', '2025-10-26', 25],
    // Clocks change at midnight here: one day has no 00:00, and another has two.
    ['Atlantic/Azores', '2026-03-29', 23],
    ['Atlantic/Azores', '2025-10-26', 25],
  ])('in %s, %s holds its %i hours', async (timezone, day, hours) => {
    const rider = await riderIn(timezone);
    const hourly = Array.from({ length: 48 }, (_, hour) => ({
      deliveredAt: new Date(Date.parse(day) + (hour - 12) * 3_600_000).toISOString(),
      basePay: 1,
    }));
    await addPastDeliveries(world.db, rider.id, hourly);

    const { dayTotals } = await rider.earnings();
    expect(dayTotals[day]).toBe(hours);
    expect(Object.values<number>(dayTotals).reduce((a, b) => a + b)).toBe(48);
    expect((await rider.get(`/history?period=day&date=${day}`)).body.summary.count).toBe(hours);
  });

  test('a delivery made at 23:58 and synced after midnight belongs to the earlier day', async () => {
    const rider = await world.riderWith(0);
    const order = await world.orderAt('near_customer', rider);
    const earlier = "corrected_at = corrected_at - interval '2 days' WHERE order_id = $1";
    await backdate(world.db, 'status_events', earlier, [order.id]);
    const { at } = await world.db.one<any>(
      `SELECT date_trunc('day', now(), $1) - interval '2 minutes' AS at`,
      [world.zone.timezone],
    );
    await rider.post('/proof', { orderId: order.id, at, pin: order.deliveryPin });
    expect(await rider.earnings()).toMatchObject({ todayTotal: 0, yesterdayTotal: 650 });
  });
});
