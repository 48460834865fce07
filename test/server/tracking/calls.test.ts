import { afterAll, expect, onTestFinished, test } from 'vitest';

import { RELAY_NUMBER } from '../../stand-ins/gateways';
import { clientOf, createWorld } from '../harness';

const world = await createWorld();
afterAll(world.close);

const WITH_PHONE = { customer_phone: '06.12.34.56.78' };
const call = (rider, order) => rider.post(`/orders/${order.id}/call`);

test("a call gives the relay both numbers, and the rider only the relay's", async () => {
  const rider = await world.rider();
  const order = await world.orderAt('accepted', rider, WITH_PHONE);
  expect((await call(rider, order)).body).toEqual({ dialNumber: RELAY_NUMBER });
  expect(world.gateways.call.sent).toMatchObject([
    { orderId: order.id, riderPhone: rider.phone, customerPhone: '+33612345678' },
  ]);
});

test('only the rider of an active order can call its customer', async () => {
  const [rider, other] = [await world.rider(), await world.rider()];
  const offer = await world.order({ ...WITH_PHONE, rider_id: rider.id });
  expect((await call(rider, offer)).status).toBe(404);
  expect((await call(other, await world.orderAt('accepted', rider, WITH_PHONE))).status).toBe(404);
  const ended = await world.orderAt('delivered', rider, WITH_PHONE);
  expect((await call(rider, ended)).code).toBe('order_ended');
});

test('a missing number, an unset relay and a relay that is down each say so', async () => {
  const rider = await world.rider();
  const order = await world.orderAt('picked_up', rider, WITH_PHONE);
  expect((await call(rider, await world.orderAt('accepted', rider))).code).toBe(
    'no_customer_phone',
  );

  const withoutRelay = await world.addServer({ gateways: { call: undefined } });
  expect((await call(clientOf(withoutRelay, rider.token), order)).code).toBe('call_unavailable');

  world.gateways.call.down = true;
  onTestFinished(() => void (world.gateways.call.down = false));
  expect(await call(rider, order)).toMatchObject({ status: 424, code: 'call_failed' });
});
