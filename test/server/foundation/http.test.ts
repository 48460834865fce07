import { afterAll, describe, expect, test } from 'vitest';

import { migrate } from '../../../server/src/database';
import { createScratchDatabase, createWorld, now, openSocket, PASSWORD } from '../harness';

const METRICS_TOKEN = 'a token for the scraper';
const world = await createWorld({ environment: { METRICS_TOKEN } });
afterAll(world.close);
const { stranger } = world;

const JSON_TYPE = { 'content-type': 'application/json' };

async function overTheWire(path: string) {
  const reply = await fetch(world.server.url + path);
  return { status: reply.status, body: await reply.json() };
}

describe('every refusal has one shape', async () => {
  const rider = await world.rider();
  const deeplyNested = '['.repeat(50_000) + ']'.repeat(50_000);

  test.each([
    ['no token', () => stranger.get('/orders'), 401],
    ['an unknown path', () => stranger.get('/nowhere'), 404],
    ['a broken path', () => stranger.get('/orders/%zz'), 404],
    ['an id that is none', () => rider.post('/orders/7/accept'), 404],
    ['broken JSON', () => rider.put('/me/status', '{"status":', JSON_TYPE), 400],
    ['no body', () => rider.put('/me/status', '', JSON_TYPE), 400],
    ['deep nesting', () => rider.put('/me/status', deeplyNested, JSON_TYPE), 400],
    ['NUL', () => stranger.post('/auth/login', { identifier: 'a\0@b', password: 'x' }), 400],
    ['a large body', () => rider.put('/me/status', { status: 'x'.repeat(300_000) }), 413],
    ['a huge address', () => overTheWire(`/t/${'x'.repeat(17_000)}`), 431],
    ['a socket with no upgrade', () => stranger.get('/ws'), 426],
    ['XML', () => rider.put('/me/status', '<a/>', { 'content-type': 'text/xml' }), 415],
  ])('%s', async (_name, request, status) => {
    expect(await request()).toMatchObject({
      status,
      body: { error: { code: expect.any(String), message: expect.any(String) } },
    });
  });
});

test('a call with no body may name a content type', async () => {
  const rider = await world.rider();
  const { id } = await world.order({ rider_id: rider.id });
  expect((await rider.post(`/orders/${id}/accept`, undefined, JSON_TYPE)).status).toBe(200);
});

test("one rider's flood is refused without touching a neighbour on the same address", async () => {
  const [flooder, neighbour] = [await world.rider(), await world.rider()];
  const ask = () => flooder.put('/me/status', {});
  // Going online was the first of the minute's 600.
  const replies = await Promise.all(Array.from({ length: 599 }, ask));
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(0);
  expect(await ask()).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.any(String) },
  });
  expect((await neighbour.get('/me')).status).toBe(200);
});

test('logs hold no token, code, PIN or coordinate, even after a database error', async () => {
  const rider = await world.rider();
  await stranger.post('/auth/login', { identifier: rider.phone, password: PASSWORD });
  const [code] = world.gateways.sms.sent.at(-1).text.match(/\d{6}/);
  const order = await world.orderAt('near_customer', rider, { delivery_pin: '0739' });
  await stranger.get(`/tracking/${order.trackingToken}`);
  await stranger.get(`/nowhere/${order.trackingToken}`);
  await rider.get('/route?from=48.81234,2.31234&to=48.81234,2.31234');
  await world.db.run('ALTER TABLE status_events ADD CONSTRAINT fault CHECK (false) NOT VALID');
  const proof = { orderId: order.id, at: now(), pin: '0739', lat: 48.81234, lng: 2.31234 };
  expect((await rider.post('/proof', proof)).status).toBe(500);
  await world.db.run('ALTER TABLE status_events DROP CONSTRAINT fault');

  const log = world.server.logLines.join('');
  expect(log).toContain('violates check constraint');
  for (const secret of [rider.token, order.trackingToken, PASSWORD, '48.81234', rider.phone]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b(${code}|0739)\\b`));
});

describe('the socket', () => {
  test('closes on a wrong token, and on any event before hello', async () => {
    expect(await (await openSocket(world.server, { token: 'wrong' })).closed).toBe(4401);
    expect(await (await openSocket(world.server, { type: 'ack' })).closed).toBe(1008);
  });

  test('answers a bad event with an error, and closes on a flood', async () => {
    const socket = await openSocket(world.server, { token: (await world.rider()).token });
    socket.socket.send('{');
    await expect.poll(() => socket.received('error')).toHaveLength(1);
    for (let sent = 0; sent < 300; sent += 1) socket.send({ type: 'ping' });
    expect(await socket.closed).toBe(1008);
  });

  test('is told to fetch again after LISTEN was cut, and hears of orders again', async () => {
    const rider = await world.rider();
    const socket = await openSocket(world.server, { token: rider.token });
    await world.db.run(`SELECT pg_notify('pannier_order', 'not an id')`);
    await world.db.run(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND (query LIKE 'LISTEN%' OR query = 'SELECT')`,
    );
    await expect.poll(() => socket.received('ready')).toHaveLength(2);
    const { id } = await world.order({ rider_id: rider.id });
    await expect.poll(() => socket.received('offer')).toMatchObject([{ order: { id } }]);
  });
});

describe('for operators', () => {
  test('readiness says that routing is not up without a map', async () => {
    expect(await stranger.get('/health/ready')).toMatchObject({
      status: 200,
      body: { database: true, routing: false },
    });
  });

  test('metrics need their own token', async () => {
    expect((await stranger.get('/metrics')).status).toBe(404);
    expect((await (await world.agent()).get('/metrics')).status).toBe(404);
    const { body } = await stranger.get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` });
    expect(String(body)).toContain('pannier_http_request_seconds_count');
  });

  test('metrics count unsent notices and unacknowledged emergencies', async () => {
    const rider = await world.rider();
    world.gateways.push.down = true;
    await world.orderAt('picked_up', rider);
    await rider.post('/emergency', { at: now() });
    const scrape = async () =>
      String((await stranger.get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` })).body);
    expect(await scrape()).toMatch(/^pannier_unsent_notices [1-9]/m);
    expect(await scrape()).toMatch(/^pannier_unacknowledged_emergencies 1$/m);
    expect(await scrape()).toMatch(/^pannier_stuck_payouts 0$/m);
  });

  test('the API description comes from the routes', async () => {
    const { paths } = (await stranger.get('/openapi.json')).body;
    const step = paths['/orders/{id}/state'].post;
    expect(step.requestBody.content['application/json'].schema.required).toEqual(['at', 'state']);
    expect(step.security).toEqual([{ bearer: [] }]);
    expect(paths['/auth/login'].post.security).toBeUndefined();
  });

  test('servers that start together migrate once', async () => {
    const database = await createScratchDatabase({ migrated: false });
    const runs = await Promise.all([1, 2, 3].map(() => migrate(database.url))).finally(
      database.drop,
    );
    expect(runs.filter((applied) => applied.length > 0)).toHaveLength(1);
  });
});
