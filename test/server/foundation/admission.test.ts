import { Socket } from 'node:net';

import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createWorld, now } from '../harness';

const world = await createWorld();
afterAll(world.close);
afterEach(() => void vi.restoreAllMocks());

/** Gives a request that waits for a busy database, and has been overtaken by an emergency. */
async function heldRequest() {
  const rider = await world.rider();
  const backlog = vi.spyOn(world.server.app.db, 'backlog').mockReturnValue(100);
  const answered = vi.fn((reply) => reply);
  const reply = rider.put('/me/status', { status: 'offline' }).then(answered);
  await expect.poll(() => backlog.mock.calls.length).toBeGreaterThan(1);
  expect((await rider.post('/emergency', { at: now() })).status).toBe(200);
  expect(answered).not.toHaveBeenCalled();
  return { rider, reply };
}

test('a request waits while the database is busy, and an emergency does not', async () => {
  const { reply } = await heldRequest();
  vi.restoreAllMocks();
  expect(await reply).toMatchObject({ status: 200, body: { status: 'offline' } });
});

test('a request is served even while a client connects in every turn', async () => {
  const rider = await world.rider();
  const { server } = world.server.app;
  let next = setImmediate(function connect() {
    const socket = new Socket();
    server.emit('connection', socket);
    socket.destroy();
    next = setImmediate(connect);
  });
  onTestFinished(() => clearImmediate(next));
  expect([(await rider.get('/me')).status, (await rider.get('/me')).status]).toEqual([200, 200]);
});

test('a request that has waited too long gets 503 with Retry-After, and changes nothing', async () => {
  const { rider, reply } = await heldRequest();
  vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 60_000);
  expect(await reply).toMatchObject({ status: 503, code: 'busy', headers: { 'retry-after': '2' } });
  vi.restoreAllMocks();
  expect((await rider.get('/me')).body.status).toBe('online');
});
