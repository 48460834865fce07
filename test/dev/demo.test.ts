import { afterAll, beforeAll, expect, test } from 'vitest';

import { offerToIdleRiders } from '../../dev/demo/dispatcher';
import { DEMO_AGENT, DEMO_PASSWORD, DEMO_RIDER } from '../../dev/demo/logins';
import { addFreshRider } from '../../dev/demo/riders';
import { seedDemo } from '../../dev/demo/seed';
import { TOWN } from '../../dev/town';
import { startSession } from '../../server/src/auth/sessions';
import { clientOf, createWorld, type World } from '../server/harness';

let world: World;

beforeAll(async () => {
  world = await createWorld({ zone: TOWN.zone });
  await seedDemo(world.db, TOWN);
});
afterAll(() => world.close());

const signedIn = async (id: string) => clientOf(world.server, await startSession(world.db, id));
const freshRider = async (withPast: boolean) =>
  signedIn(await addFreshRider(world.db, TOWN, { vehicle: 'bike', withPast }));
const logIn = (identifier: string) =>
  world.stranger.post('/auth/login', { identifier, password: DEMO_PASSWORD });

test('seeding again changes nothing', async () => {
  const count = () =>
    world.db.one(
      'SELECT count(*) AS orders, (SELECT count(*) FROM accounts) AS accounts FROM orders',
    );
  const before = await count();
  await seedDemo(world.db, TOWN);
  expect(await count()).toEqual(before);
});

test('the printed logins work, also after the rider has deleted their data', async () => {
  const { id } = await world.db.one('SELECT id FROM riders WHERE email = $1', [DEMO_RIDER.email]);
  await (await signedIn(id)).post('/deletion');
  expect((await logIn(DEMO_RIDER.email)).status).not.toBe(200);

  await seedDemo(world.db, TOWN);
  for (const identifier of [DEMO_RIDER.email, DEMO_AGENT.email]) {
    expect((await logIn(identifier)).status).toBe(200);
  }
});

test('a fresh rider with a past has a balance of 5,000 and an average of 4.5', async () => {
  const rider = await freshRider(true);
  expect((await rider.get('/earnings')).body.availableBalance).toBe(5000);
  expect((await rider.get('/history?period=day')).body.summary.averageRating).toBe(4.5);
});

test('the dispatcher keeps one offer before an idle rider, and none before a busy one', async () => {
  const rider = await freshRider(false);
  const ordersAfterRound = async () => {
    await offerToIdleRiders(world.db, TOWN);
    return (await rider.get('/orders')).body.orders;
  };
  expect(await ordersAfterRound()).toEqual([]);

  await rider.put('/me/status', { status: 'online' });
  await world.db.run("UPDATE riders SET on_duty_since = now() - interval '1 minute' WHERE on_duty");
  const [offer] = await ordersAfterRound();
  expect(await ordersAfterRound()).toMatchObject([{ id: offer.id, state: 'offered' }]);

  await rider.post(`/orders/${offer.id}/accept`);
  expect(await ordersAfterRound()).toMatchObject([{ id: offer.id, state: 'accepted' }]);
});
