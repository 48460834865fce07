import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { GATEWAY_TIMEOUT_MS } from '../../../server/src/gateways/signedPost';
import { startCustomerWait } from '../../../server/src/tracking';
import { judgeApproaches } from '../../../server/src/tracking/approach';
import { clientOf, createWorld, inMinutes, now } from '../harness';
import { doorAt, fromDoor, ping } from './helpers';

const world = await createWorld();
const { push, sms } = world.gateways;
afterAll(world.close);
afterEach(() => {
  push.down = sms.down = false;
  vi.restoreAllMocks();
});

const ALL_THREE = ['en_route', 'approaching', 'delivered'];
const WITH_PHONE = { customer_phone: '06 12 34 56 78' };

const notices = (order) =>
  world.db.rows<any>('SELECT * FROM customer_notices WHERE order_id = $1 ORDER BY created_at', [
    order.id,
  ]);
const recorded = async (order) => (await notices(order)).map(({ kind }) => kind);
const pushes = (order) => push.sent.filter(({ recipient }) => recipient === order.customerId);
const pushed = (order) => pushes(order).map(({ kind }) => kind);
const texts = (order) => sms.sent.filter(({ text }) => text.includes(order.trackingToken));
const step = (rider, order, state) => rider.post(`/orders/${order.id}/state`, { state, at: now() });
const allSent = () =>
  expect.poll(() => world.db.run("SELECT FROM jobs WHERE kind LIKE 'notice.%'")).toBe(0);

async function onTheWay(columns = {}, vehicle = 'bike') {
  const rider = await world.rider({ vehicle });
  return { rider, order: await world.orderAt('picked_up', rider, columns) };
}

/** A ping whose ETA has been judged by the time this resolves. */
async function judgedPing(rider, point, fields?) {
  await ping(rider, point, fields);
  await judgeApproaches(world.server.app, [rider.id]);
}

describe('notices', () => {
  test('go out in order by push and text, with the store and the link and no PIN', async () => {
    const order = await world.orderAt('delivered', await world.rider(), WITH_PHONE);
    await allSent();
    const url = `https://pannier.test/t/${order.trackingToken}`;
    const body = expect.stringMatching(/^Sam \D+ Marché Rivoli\D+$/);
    expect(pushes(order)).toMatchObject(
      ALL_THREE.map((kind) => ({ kind, orderId: order.id, url, body })),
    );
    expect(texts(order)).toMatchObject(
      pushes(order).map((sent) => ({ to: '+33612345678', text: `${sent.body} ${url}` })),
    );
  });

  test.each([null, 'ring twice'])('the phone number %j gets no text', async (customer_phone) => {
    const { order } = await onTheWay({ customer_phone });
    await allSent();
    expect(await notices(order)).toMatchObject([{ sentAt: expect.any(String), textedAt: null }]);
  });

  test("a waiting rider is announced once, with the end on the door's clock", async () => {
    const order = await world.orderAt('near_customer', await world.rider());
    const endsAt = '2040-07-01T10:07:00.000Z';
    await startCustomerWait(world.db, order.id, endsAt);
    await startCustomerWait(world.db, order.id, inMinutes(7));
    await allSent();
    expect(pushes(order).slice(2)).toMatchObject([
      { kind: 'rider_waiting', expiresAt: endsAt, body: expect.stringContaining('until 12:07') },
    ]);
  });
});

describe('approaching', () => {
  test('is sent once for fixes that waver across the 500 m line', async () => {
    const { rider, order } = await onTheWay();
    await judgedPing(rider, fromDoor(1500));
    expect(await recorded(order)).toEqual(['en_route']);
    await ping(rider, fromDoor(499));
    expect(await recorded(order)).toEqual(['en_route', 'approaching']);
    for (const metres of [510, 490, 520, 480]) await judgedPing(rider, fromDoor(metres));
    expect((await rider.get('/orders')).body.orders[0].state).toBe('picked_up');
    await step(rider, order, 'near_customer');
    await allSent();
    expect(pushed(order)).toEqual(['en_route', 'approaching']);
  });

  test('is sent once when two servers receive the fixes', async () => {
    const second = await world.addServer();
    const { rider, order } = await onTheWay(WITH_PHONE);
    const clients = [rider, clientOf(second, rider.token)];
    await Promise.all([490, 480, 510, 470].map((m, i) => ping(clients[i % 2], fromDoor(m))));
    await Promise.all([world.server, second].map(({ app }) => judgeApproaches(app, [rider.id])));
    await allSent();
    expect(pushed(order)).toEqual(['en_route', 'approaching']);
    expect(texts(order)).toHaveLength(2);
  });

  test('waits for pick-up when the store is itself within 500 m', async () => {
    const rider = await world.rider();
    const store = fromDoor(200);
    const columns = { store_lat: store.lat, store_lng: store.lng };
    const order = await world.orderAt('at_store', rider, columns);
    await judgedPing(rider, store);
    expect(await recorded(order)).toEqual([]);
    await step(rider, order, 'picked_up');
    await judgedPing(rider, store);
    await judgedPing(rider, store);
    await allSent();
    expect(pushed(order)).toEqual(['en_route', 'approaching']);
  });

  test('is not sent for an old or an inaccurate fix', async () => {
    const { rider, order } = await onTheWay();
    await judgedPing(rider, fromDoor(10), { at: now(), correctedAt: inMinutes(-2) });
    await judgedPing(rider, fromDoor(10), { at: inMinutes(-1.02) });
    await judgedPing(rider, fromDoor(10), { accuracy: 120 });
    expect(await recorded(order)).toEqual(['en_route']);
  });

  test('is sent beyond 500 m once the ETA is three minutes', async () => {
    const { rider, order } = await onTheWay({}, 'car');
    await ping(rider, fromDoor(560));
    await expect.poll(() => pushed(order)).toEqual(['en_route', 'approaching']);
  });

  test('counts an earlier stop in that ETA', async () => {
    const { rider, order } = await onTheWay({}, 'car');
    const earlier = await world.orderAt('picked_up', rider, {
      ...doorAt(fromDoor(900)),
      due_at: inMinutes(-10),
    });
    await judgedPing(rider, fromDoor(560));
    expect(await recorded(earlier)).toEqual(['en_route', 'approaching']);
    expect(await recorded(order)).toEqual(['en_route']);
  });

  test('a dispatcher that holds the order stalls no ping', async () => {
    const { rider, order } = await onTheWay();
    await world.db.transaction(async (dispatcher) => {
      await dispatcher.run('SELECT FROM orders WHERE id = $1 FOR UPDATE', [order.id]);
      expect((await ping(rider, fromDoor(50))).status).toBe(200);
    });
    await expect.poll(() => pushed(order)).toEqual(['en_route', 'approaching']);
  });
});

describe('a gateway that is down', () => {
  const failedJob = (order, channel) =>
    world.db.first<any>(
      `SELECT attempts, extract(epoch FROM run_at - now()) AS due_in_s FROM jobs
        WHERE lane = $1 AND attempts > 0 AND leased_until IS NULL`,
      [`notice.${channel}:${order.id}`],
    );

  test('for ten minutes loses nothing, and catches up in order within a minute', async () => {
    push.down = true;
    const tries = vi.spyOn(push, 'send');
    const order = await world.orderAt('delivered', await world.rider(), WITH_PHONE);
    await expect.poll(() => texts(order)).toHaveLength(3);

    // Ten minutes of failures leave the first notice's job at about its twentieth try.
    await world.db.run(
      `UPDATE jobs SET attempts = 20, created_at = now() - interval '10 minutes',
                       run_at = now(), revision = revision + 1
        WHERE kind = 'notice.push' AND key = $1`,
      [`${order.id}_en_route`],
    );
    await expect.poll(async () => (await failedJob(order, 'push'))?.attempts).toBe(21);
    const { dueInS } = await failedJob(order, 'push');
    expect(dueInS + GATEWAY_TIMEOUT_MS / 1000).toBeLessThan(60);
    expect(await notices(order)).toMatchObject(ALL_THREE.map((kind) => ({ kind, sentAt: null })));

    push.down = false;
    await world.hurryJobs('notice.%');
    await allSent();
    expect(pushed(order)).toEqual(ALL_THREE);
    expect(texts(order)).toHaveLength(3);
    expect((await notices(order)).every(({ sentAt }) => sentAt)).toBe(true);
    const own = tries.mock.calls.filter(([, { recipient }]) => recipient === order.customerId);
    expect(new Set(own.map(([id]) => id)).size).toBe(3);
  });

  test('for texts neither holds up nor repeats a push', async () => {
    sms.down = true;
    const order = await world.orderAt('delivered', await world.rider(), WITH_PHONE);
    await expect.poll(() => pushed(order)).toEqual(ALL_THREE);
    await expect.poll(() => failedJob(order, 'sms')).toBeDefined();
    sms.down = false;
    await world.hurryJobs('notice.%');
    await allSent();
    expect(texts(order).map(({ text }) => /on the way|close by|delivered/.exec(text)[0])).toEqual([
      'on the way',
      'close by',
      'delivered',
    ]);
    expect(pushed(order)).toEqual(ALL_THREE);
  });
});
