import { afterAll, expect, test } from 'vitest';

import { ROUTE_TABLE } from '../access/routeTable';
import { createStage } from '../access/stage';
import { clientOf } from '../harness';

const stage = await createStage();
const { server, db, gateways, credit, riderWith, payoutsOf } = stage.world;
afterAll(stage.close);

const KEY = { 'idempotency-key': 'one tap' };
// Sign-in and pings take no key, a deletion ends the token, and the last one only reads.
const EXEMPT = /^\/(auth\/|pings|deletion|route\/traffic)/;
const writes = server.app.declaredRoutes.filter(
  ({ method, url }) => !['GET', 'HEAD'].includes(method) && !EXEMPT.test(url),
);

test.each(writes)(
  '$method $url gives a repeat the first reply',
  async ({ method, url, access }) => {
    const entry = ROUTE_TABLE[`${method} ${url}`];
    const scene = await stage.scene(entry);
    const id = (await entry.id?.(scene)) ?? scene.order.id;
    const { call } = clientOf(server, scene.tokens[access === 'agent' ? 'agent' : 'rider']);
    const send = (spelledId, query = '') => {
      const address = url.replace(':id', spelledId).replace(':token', scene.tokens.link);
      return call(method, address + query, entry.body?.(scene), KEY);
    };
    const toldOutside = () => [gateways.call.sent.length, ...gateways.push.devices.values()];

    const first = await send(id);
    const told = toldOutside();
    await db.run(`UPDATE orders SET state = 'cancelled' WHERE ended_at IS NULL`);
    const repeat = await send(id.toUpperCase(), '?attempt=2');
    expect([first.status, repeat.status]).toEqual([200, 200]);
    expect(repeat.body).toEqual(first.body);
    expect(toldOutside()).toEqual(told);
  },
);

test('a payout that was refused is not made by its late twin', async () => {
  const rider = await riderWith(1000);
  expect((await rider.withdraw(2000, KEY)).code).toBe('insufficient_balance');
  await credit(rider.id, 'tip', 1000);
  expect((await rider.withdraw(2000, KEY)).code).toBe('insufficient_balance');
  expect(await payoutsOf(rider.id)).toEqual([]);
  expect((await rider.withdraw(2000, { 'idempotency-key': 'next tap' })).status).toBe(200);
});
