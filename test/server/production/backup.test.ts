import { afterAll, expect, onTestFinished, test } from 'vitest';

import { migrate } from '../../../server/src/database';
import {
  clientOf,
  createScratchDatabase,
  createWorld,
  now,
  photoForm,
  runProgram,
  samplePhoto,
  startServer,
  STORE,
} from '../harness';

const world = await createWorld();
afterAll(world.close);

test('a backup restored into an empty database serves the same orders, photos and balances', async () => {
  const rider = await world.rider();
  const delivered = await world.orderAt('near_customer', rider);
  await rider.post('/proof', photoForm({ orderId: delivered.id, at: now() }, await samplePhoto()));
  const active = await world.orderAt('near_customer', rider);
  await rider.post('/pings', { pings: [{ ...STORE, at: now() }] });
  const photo = await world.db.one<{ id: string }>('SELECT id FROM photos');

  const empty = await createScratchDatabase({ migrated: false });
  onTestFinished(async () => void (await empty.drop()));
  const restore = await runProgram(
    'sh',
    [
      '-c',
      'pg_dump --format=custom "$FROM" | pg_restore --no-owner --no-privileges --exit-on-error --dbname "$TO"',
    ],
    { env: { FROM: world.databaseUrl, TO: empty.url } },
  );
  expect(restore).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await migrate(empty.url)).toEqual([]);
  const server = await startServer(empty.url);
  onTestFinished(server.stop);
  const restored = clientOf(server, rider.token);

  const [{ priorityScore: _changesByTheMinute, ...order }] = (await rider.get('/orders')).body
    .orders;
  expect((await restored.get('/orders')).body.orders).toMatchObject([order]);
  const photoUrl = `/photos/${photo.id}`;
  expect(await restored.get(photoUrl)).toMatchObject({
    status: 200,
    body: (await rider.get(photoUrl)).body,
  });
  const { transactions } = (await rider.get('/earnings')).body;
  expect((await restored.get('/earnings')).body).toMatchObject({
    availableBalance: 650,
    transactions,
  });

  expect((await restored.post('/pings', { pings: [{ ...STORE, at: now() }] })).status).toBe(200);
  await restored.post('/proof', { orderId: active.id, at: now(), pin: active.deliveryPin });
  expect((await restored.get('/earnings')).body.availableBalance).toBe(1300);
});
