import { CLOSE_NOT_ALLOWED } from '@pannier/domain';
import { afterAll, describe, expect, test } from 'vitest';

import {
  backdate,
  createWorld,
  DOOR,
  inMinutes,
  now,
  openSocket,
  photoForm,
  samplePhoto,
  STORE,
} from '../harness';
import { doorAt, fromDoor, northOf, ping } from './helpers';

const world = await createWorld();
afterAll(world.close);

const path = (order, rest = '') => `/tracking/${order.trackingToken}${rest}`;
const view = async (order) => (await world.stranger.get(path(order))).body;
const rate = (order, rating, headers?) =>
  world.stranger.post(path(order, '/rating'), rating, headers);
const step = (rider, order, state) => rider.post(`/orders/${order.id}/state`, { state, at: now() });
const deliver = (rider, order) =>
  rider.post('/proof', { orderId: order.id, at: now(), pin: order.deliveryPin });

/** An open page. `after` gives the position event that a ping causes. */
async function watch({ trackingToken }, server = world.server) {
  const page = await openSocket(server, { trackingToken });
  async function after(pinging: () => Promise<unknown>) {
    const count = page.received('position').length;
    await pinging();
    await expect.poll(() => page.received('position').length).toBeGreaterThan(count);
    return page.received('position').at(-1);
  }
  return { ...page, after };
}

describe('a tracking link', () => {
  test('shows the rider from pick-up to the end only, also through another server', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('at_store', rider);
    const page = await watch(order, await world.addServer());
    const withEtaOnly = { position: null, etaAt: expect.any(String) };
    expect(await page.after(() => ping(rider, STORE))).toMatchObject(withEtaOnly);
    expect(await view(order)).toMatchObject({
      ...withEtaOnly,
      state: 'at_store',
      pin: order.deliveryPin,
      rider: { firstName: 'Sam', vehicle: 'bike' },
    });

    await step(rider, order, 'picked_up');
    await expect.poll(() => page.received('order_update')).not.toEqual([]);
    const position = { ...fromDoor(900), at: now() };
    expect(await page.after(() => ping(rider, position, position))).toMatchObject({ position });
    expect((await view(order)).position).toEqual(position);

    await step(rider, order, 'near_customer');
    await deliver(rider, order);
    await ping(rider, DOOR);
    expect(await view(order)).toMatchObject({ state: 'delivered', position: null, etaAt: null });
    expect(JSON.stringify(await view(order))).not.toContain('"lat"');
  });

  test('gives a range around the ETA that narrows as the rider nears', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('picked_up', rider);
    const widths = [];
    for (const metres of [4000, 300]) {
      await ping(rider, fromDoor(metres));
      const { etaAt, etaRange } = await view(order);
      expect(etaRange.earliestAt <= etaAt && etaAt <= etaRange.latestAt).toBe(true);
      widths.push(Date.parse(etaRange.latestAt) - Date.parse(etaRange.earliestAt));
    }
    expect(widths[1]).toBeLessThan(widths[0]);
  });

  test('hides where the rider was before pick-up, and whom an offer names', async () => {
    const rider = await world.rider();
    await ping(rider, fromDoor(3000));
    expect((await view(await world.order({ rider_id: rider.id }))).rider).toBeNull();
    expect((await view(await world.orderAt('picked_up', rider))).position).toBeNull();
  });

  test("with two orders on board, reveals neither customer's door to the other", async () => {
    const rider = await world.rider();
    const firstDoor = northOf(STORE, 700);
    const second = await world.orderAt('picked_up', rider, { due_at: inMinutes(50) });
    const first = await world.orderAt('picked_up', rider, doorAt(firstDoor));
    const [firstPage, secondPage] = [await watch(first), await watch(second)];
    const seenBySecond = async (point) => [
      (await secondPage.after(() => ping(rider, point))).position,
      (await view(second)).position,
    ];

    expect(await seenBySecond(northOf(STORE, 300))).toEqual([null, null]);
    const [firstView, secondView] = [await view(first), await view(second)];
    expect(firstView).toMatchObject({ position: northOf(STORE, 300), stopsFirst: false });
    expect(secondView.stopsFirst && secondView.etaAt > firstView.etaAt).toBe(true);
    expect(JSON.stringify([firstView, firstPage.events])).not.toContain(String(DOOR.lat));

    await step(rider, first, 'near_customer');
    expect(await seenBySecond(firstDoor)).toEqual([null, null]);
    await deliver(rider, first);
    expect((await view(second)).position).toBeNull();
    expect(await seenBySecond(northOf(firstDoor, 40))).toEqual([null, null]);
    expect(await seenBySecond(fromDoor(600))).toMatchObject([fromDoor(600), fromDoor(600)]);
    expect(JSON.stringify([secondView, secondPage.events])).not.toContain(String(firstDoor.lat));
  });

  test('stops working 48 hours after the end', async () => {
    const order = await world.orderAt('delivered', await world.rider());
    const endedAgo = (hours) =>
      backdate(world.db, 'orders', 'ended_at = $2 WHERE id = $1', [
        order.id,
        inMinutes(-hours * 60),
      ]);
    await endedAgo(47.9);
    expect((await view(order)).state).toBe('delivered');
    await endedAgo(48.1);
    const expired = { status: 410, code: 'link_expired' };
    expect(await world.stranger.get(path(order))).toMatchObject(expired);
    expect(await world.stranger.get(path(order, '/photo'))).toMatchObject(expired);
    expect(await rate(order, { stars: 5 })).toMatchObject(expired);
    expect(await (await watch(order)).closed).toBe(CLOSE_NOT_ALLOWED);
  });

  test('closes its socket when the details are deleted', async () => {
    const order = await world.orderAt('delivered', await world.rider());
    const page = await watch(order);
    await world.stranger.post(path(order, '/erasure'));
    expect(await page.closed).toBe(CLOSE_NOT_ALLOWED);
  });

  test.each(['0'.repeat(32), '%00', 'x'.repeat(500)])('that is wrong gets 404', async (token) => {
    expect((await world.stranger.get(`/tracking/${token}`)).status).toBe(404);
  });

  test("serves its own order's photo and no other", async () => {
    const rider = await world.rider();
    const [order, byPin] = [
      await world.orderAt('near_customer', rider),
      await world.orderAt('delivered', rider),
    ];
    await rider.post('/proof', photoForm({ orderId: order.id, at: now() }, await samplePhoto()));
    const photo = await world.stranger.get(path(order, '/photo'));
    expect(photo.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect((await world.stranger.get(path(byPin, '/photo'))).status).toBe(404);
  });
});

describe('a rating', () => {
  test('is taken once, and only after delivery', async () => {
    const rider = await world.rider();
    const order = await world.orderAt('near_customer', rider);
    expect((await rate(order, { stars: 5 })).code).toBe('not_delivered');
    await deliver(rider, order);
    for (const stars of [0, 6, 4.5, '5']) expect((await rate(order, { stars })).status).toBe(400);
    const send = () => rate(order, { stars: 4, feedback: ' Kind ' }, { 'idempotency-key': 'one' });
    expect([(await send()).status, (await send()).status]).toEqual([200, 200]);
    expect((await rate(order, { stars: 1 })).code).toBe('already_rated');
    expect((await view(order)).rating).toEqual({ stars: 4, feedback: 'Kind' });
  });

  test("sent beside others keeps the rider's average right, and tells their app", async () => {
    const rider = await world.rider();
    const app = await openSocket(world.server, { token: rider.token });
    const orders = [];
    while (orders.length < 4) orders.push(await world.orderAt('delivered', rider));
    app.events.length = 0;
    await Promise.all([5, 4, 2, 2].map((stars, index) => rate(orders[index], { stars })));
    expect((await rider.get('/me')).body.ratingAvg).toBe(3.25);
    await expect.poll(() => app.events).toContainEqual({ type: 'changed', resource: 'history' });
  });
});
