import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startSession } from '../../../server/src/auth/sessions';
import { openDatabase } from '../../../server/src/database';
import { openDatabaseLink } from '../../stand-ins/databaseLink';
import { clientOf, createWorld, now, openSocket, startServer } from '../harness';

const world = await createWorld();
const link = await openDatabaseLink(world.databaseUrl);
afterAll(() => world.close().finally(link.close));

function openPool(url: string, size = 1) {
  const db = openDatabase(url, size);
  onTestFinished(db.close);
  return db;
}

test('a server that is cut off answers 503, signs nobody out and comes back', async () => {
  const server = await startServer(link.url);
  onTestFinished(server.stop);
  const { token } = await world.rider();
  link.cut('reset');
  const reply = await clientOf(server, token).get('/me');
  expect(reply).toMatchObject({ status: 503, headers: { 'retry-after': expect.any(String) } });
  expect((await clientOf(server).get('/health/ready')).status).toBe(503);
  expect(await (await openSocket(server, { token })).closed).toBe(1013);
  link.mend();
  await expect.poll(async () => (await clientOf(server, token).get('/me')).status).toBe(200);
});

test('connections that died silently are all replaced, and a slow statement is left to finish', async () => {
  const ownLink = await openDatabaseLink(world.databaseUrl);
  const db = openPool(ownLink.url, 5);
  onTestFinished(ownLink.close);
  const useAll = () => Promise.all([1, 2, 3, 4, 5].map(() => db.run('SELECT')));
  await useAll();
  const slow = world.db.run('SELECT pg_sleep(1.6)');
  ownLink.cut('silence');
  ownLink.mend();
  await expect(db.transaction((tx) => tx.run('SELECT'))).rejects.toThrow('is dead');
  expect(await useAll()).toEqual([1, 1, 1, 1, 1]);
  expect(await slow).toBe(1);
});

test('a stalled dispatcher makes a step give up its connection, and holds up no alert', async () => {
  const rider = await world.rider();
  const { id } = await world.orderAt('accepted', rider);
  const step = { state: 'at_store', at: now() };
  const send = () => rider.post(`/orders/${id}/state`, step, { 'idempotency-key': 'one tap' });
  await world.db.transaction(async (dispatcher) => {
    await dispatcher.run('SELECT FROM orders WHERE id = $1 FOR UPDATE', [id]);
    expect((await send()).status).toBe(503);
    expect((await rider.post('/emergency', { at: now() })).status).toBe(200);
  });
  expect((await send()).body.state).toBe('at_store');
});

test('a sign-in that meets a deletion ends in no deadlock and no session', async () => {
  const rider = await world.rider();
  const [deletion] = await world.db.transaction(async (signIn) => {
    await signIn.run('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [rider.id]);
    const request = rider.post('/deletion');
    await expect.poll(world.lockWaits).toBeGreaterThan(0);
    await startSession(signIn, rider.id);
    return [request];
  });
  expect((await deletion).status).toBe(200);
  expect(await world.db.run('SELECT FROM sessions WHERE account_id = $1', [rider.id])).toBe(0);
});

test('a sign-out that meets a sign-in on another phone leaves the new session alone', async () => {
  const rider = await world.rider();
  const [token, signOut] = await world.db.transaction(async (signIn) => {
    await signIn.run('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [rider.id]);
    const request = rider.post('/auth/logout');
    await expect.poll(world.lockWaits).toBeGreaterThan(0);
    return [await startSession(signIn, rider.id), request] as const;
  });
  expect((await signOut).status).toBe(200);
  expect((await clientOf(world.server, token).get('/me')).body.status).toBe('online');
});

test("times read the same whatever the database's own zone and date style are", async () => {
  const name = new URL(world.databaseUrl).pathname.slice(1);
  await world.db.run(`ALTER DATABASE ${name} SET TimeZone = 'Europe/Paris'`);
  await world.db.run(`ALTER DATABASE ${name} SET DateStyle = 'German'`);
  const read = await openPool(world.databaseUrl).one(
    `SELECT at, to_json(at) AS in_json FROM CAST('1900-01-02Z' AS timestamptz) at`,
  );
  expect(read).toEqual({ at: '1900-01-02T00:00:00.000Z', inJson: '1900-01-02T00:00:00+00:00' });
});

test('any time reads back as it was written', async () => {
  const range = { min: new Date('1000-01-01Z'), max: new Date('9000-01-01Z'), noInvalidDate: true };
  const times = fc.sample(fc.date(range), { seed: 1, numRuns: 2000 }).map((at) => at.toISOString());
  const rows = await world.db.rows<any>('SELECT unnest($1::timestamptz[]) AS at', [times]);
  expect(rows.map(({ at }) => at)).toEqual(times);
});

test("a column added by another server's migration costs a retry, and no restart", async () => {
  const rider = await world.rider();
  await world.orderAt('accepted', rider);
  const listAll = () => Promise.all(Array.from({ length: 12 }, () => rider.get('/orders')));
  await listAll();
  await world.db.run('ALTER TABLE orders ADD COLUMN added_later text');
  const statuses = async () => new Set((await listAll()).map(({ status }) => status));
  expect([200, 503]).toEqual(expect.arrayContaining([...(await statuses())]));
  expect(await statuses()).toEqual(new Set([200]));
});
