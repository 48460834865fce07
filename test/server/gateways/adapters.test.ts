import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { connectGateways } from '../../../server/src/gateways';
import { readSettings } from '../../../server/src/settings';
import { createWorld, TEST_ENVIRONMENT } from '../harness';
import { newSecret, startReceiver } from './receiver';

const [world, receiver] = await Promise.all([createWorld(), startReceiver()]);
afterAll(receiver.close);
afterAll(world.close);
beforeEach(() => void (receiver.accepted.length = 0));

const connect = (environment = {}) =>
  connectGateways(
    readSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: world.databaseUrl, ...environment }),
    world.db,
  );
const signingWith = (GATEWAY_SECRET: string) =>
  connect({
    GATEWAY_SECRET,
    SMS_GATEWAY_URL: `${receiver.url}/sms`,
    PUSH_GATEWAY_URL: `${receiver.url}/push`,
    CALL_GATEWAY_URL: `${receiver.url}/call`,
    PAYOUT_GATEWAY_URL: `${receiver.url}/payout`,
  });
const { sms, push, call, payout } = signingWith(receiver.secret);

const TEXT = { to: '+33612345678', text: 'Épicerie “Zoé” 🥕' };
const CALL = { orderId: 'order-1', riderPhone: '+33611111111', customerPhone: '+33622222222' };
const PAYOUT = { payoutId: 'p-1', riderId: 'r-1', payeeRef: 'x', amount: 4925, currency: 'EUR' };

describe('every adapter', () => {
  test('signs its request, whatever characters it holds', async () => {
    await sms.send('text-1', TEXT);
    expect(receiver.accepted).toEqual([{ path: '/sms', id: 'text-1', body: TEXT }]);
  });

  test('is turned away with another secret', async () => {
    await expect(signingWith(newSecret()).sms.send('text-1', TEXT)).rejects.toThrow('401');
    expect(receiver.accepted).toEqual([]);
  });

  test.each([400, 429, 503, 307])('fails on a %i and follows no redirect', async (status) => {
    receiver.answers.push({ status, headers: { location: `${receiver.url}/elsewhere` } });
    await expect(sms.send('text-1', TEXT)).rejects.toThrow();
    expect(receiver.accepted).toHaveLength(1);
  });

  test('is absent while its address is unset', () => {
    const unset = { sms: undefined, push: undefined, call: undefined, payout: undefined };
    expect(connect()).toMatchObject(unset);
  });
});

test("a rider's push names their phone, until that phone changes hands", async () => {
  const [rider, successor] = [await world.rider(), await world.rider()];
  const device = { platform: 'android', token: 'fcm-token' } as const;
  const offer = {
    recipient: rider.id,
    kind: 'offer',
    title: 'a',
    body: 'b',
    url: 'pannier://',
  } as const;
  await push.registerDevice(rider.id, device);
  await push.send('push-1', offer);
  await push.registerDevice(successor.id, device);
  await push.send('push-2', offer);
  expect(receiver.accepted.map(({ body }) => body)).toEqual([{ ...offer, device }, offer]);
});

test('a call gives the number to dial, and nothing that is not one', async () => {
  receiver.answers.push(
    { body: { dialNumber: '+33199001234,,42#', customerPhone: CALL.customerPhone } },
    { body: { dialNumber: 'ask the desk' } },
  );
  expect(await call.connect('call-1', CALL)).toEqual({ dialNumber: '+33199001234,,42#' });
  expect(receiver.accepted).toEqual([{ path: '/call', id: 'call-1', body: CALL }]);
  await expect(call.connect('call-2', CALL)).rejects.toThrow('dialNumber');
});

test('a payout is asked about under its own id, and only a known status counts', async () => {
  const paid = { status: 'paid', providerRef: 'bank-7' };
  receiver.answers.push({ body: { status: 'maybe' } }, { body: paid });
  await expect(payout.pay(PAYOUT)).rejects.toThrow('status');
  expect(await payout.pay(PAYOUT)).toEqual(paid);
  const request = { path: '/payout', id: PAYOUT.payoutId, body: PAYOUT };
  expect(receiver.accepted).toEqual([request, request]);
});

test("a customer's refused push comes again, unchanged and under the same id", async () => {
  Object.assign(world.gateways, { push });
  receiver.answers.push({ status: 503 });
  const order = await world.orderAt('picked_up', await world.rider());
  await expect.poll(() => receiver.accepted).toHaveLength(2);
  expect(receiver.accepted[1]).toEqual(receiver.accepted[0]);
  expect(receiver.accepted[0].body).toEqual({
    recipient: order.customerId,
    kind: 'en_route',
    orderId: order.id,
    title: 'Your order is on the way',
    body: 'Sam is on the way with your order from Marché Rivoli.',
    url: `https://pannier.test/t/${order.trackingToken}`,
  });
});
