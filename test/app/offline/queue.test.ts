import { doneSchema, HOUR_MS, MAX_PINGS_PER_BATCH, MINUTE_MS } from '@pannier/domain';

import {
  deliverWithPhoto,
  failOrder,
  openSession,
  selectEnding,
  selectOrder,
  selectWaitingEntries,
  selectWaitingPingCount,
  takeProofPhoto,
  takeStep,
} from '@/src/store';
import { defineQueuedCall, EMERGENCY_LANE } from '@/src/store/queue';

import { Refusal, sampleRider } from '../../stand-ins/memoryServer';
import { signIn, startHeadless } from '../harness/headless';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const waiting = (phone) => selectWaitingEntries(phone.state()).map(({ label }) => label);
const pingTimes = (server) =>
  server.calls('POST /pings').flatMap(({ body }) => body.pings.map(({ at }) => at));

const alarm = defineQueuedCall({
  kind: 'test alarm',
  lane: () => EMERGENCY_LANE,
  label: () => 'Alarm',
  request: () => ({ url: '/alarm', method: 'POST', reply: doneSchema }),
});

async function carrying(state, { connected = true } = {}) {
  const rig = await startHeadless();
  const { id } = rig.server.orderAt(state);
  rig.server.route('POST /alarm', () => ({ done: true }));
  await pass();
  if (!connected) await rig.phone.signal.cut();
  return { ...rig, id };
}

async function deliverByPhoto(phone, id) {
  await phone.dispatch(takeProofPhoto(id));
  await phone.dispatch(deliverWithPhoto(id, 'By the door'));
}

/** Timers stand still, as they do in a pocket. */
async function ride(phone, durationMs) {
  for (let ms = 0; ms < durationMs; ms += 10_000) {
    jest.setSystemTime(Date.now() + 10_000);
    await phone.gps.fix();
  }
}

describe('sending', () => {
  test('steps taken offline go in order, with the times of their taps', async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    const taps = [];
    for (const state of ['at_store', 'picked_up', 'near_customer'] as const) {
      taps.push({ state, at: new Date().toISOString() });
      await phone.dispatch(takeStep(id, state));
      await pass(MINUTE_MS);
    }
    await phone.signal.restore();
    await pass();

    expect(server.calls('POST /orders/:id/state').map(({ body }) => body)).toMatchObject(taps);
    expect(waiting(phone)).toEqual([]);
  });

  test('a double tap queues one step, and a step cannot be skipped', async () => {
    const { phone, id } = await carrying('accepted', { connected: false });
    await Promise.all([1, 2].map(() => phone.dispatch(takeStep(id, 'at_store'))));

    await expect(phone.dispatch(takeStep(id, 'near_customer'))).rejects.toMatchObject({
      code: 'order_moved_on',
    });
    await expect(phone.dispatch(failOrder(id, ' '))).rejects.toMatchObject({
      message: 'Say why the order could not be delivered.',
    });
    expect(waiting(phone)).toEqual(['Arrived at store']);
  });

  test('an alert, a ping and another order never wait behind a photo', async () => {
    const { server, phone, id } = await carrying('near_customer');
    const other = server.orderAt('accepted');
    server.route('POST /proof', () => new Promise(() => {}));
    await deliverByPhoto(phone, id);

    await phone.dispatch(alarm.enqueue({}));
    await phone.dispatch(takeStep(other.id, 'at_store'));
    await phone.gps.fix();
    await pass();

    expect(waiting(phone)).toEqual(['Delivered']);
    expect(pingTimes(server)).toHaveLength(1);
  });

  test('an alert goes first when the connection returns', async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    await phone.dispatch(takeStep(id, 'at_store'));
    await phone.gps.fix();
    await phone.dispatch(alarm.enqueue({}));
    await pass();
    await phone.signal.restore();
    await pass();

    expect(server.calls('POST .*')[0].path).toBe('/alarm');
  });

  test.each([408, 429, 500, 503])('a %i is retried without end, under one key', async (status) => {
    const { server, phone, id } = await carrying('accepted');
    const recover = server.route('POST /orders/:id/state', () => {
      throw new Refusal(status, 'busy', 'Not now.');
    });
    await phone.dispatch(takeStep(id, 'at_store'));
    await pass(5 * MINUTE_MS);
    recover();
    await pass(30_000);

    const keys = server.calls('POST /orders/:id/state').map((call) => call.idempotencyKey);
    expect(keys.length).toBeGreaterThan(10);
    expect(keys.length).toBeLessThan(30);
    expect(new Set(keys).size).toBe(1);
    expect(server.order(id).state).toBe('at_store');
  });

  test('a Wi-Fi portal that answers 200 takes nothing out of the queue', async () => {
    const { phone, id } = await carrying('near_customer');
    phone.signal.fate = () => 'portal';
    await phone.gps.fix();
    await deliverByPhoto(phone, id);
    await phone.dispatch(alarm.enqueue({}));
    await pass(MINUTE_MS);

    expect(waiting(phone)).toEqual(['Delivered', 'Alarm']);
    expect(selectWaitingPingCount(phone.state())).toBe(1);
    expect(phone.state().notices).toEqual([]);
  });

  test('the queue drains while netinfo wrongly says offline', async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    await phone.dispatch(takeStep(id, 'at_store'));
    await pass(MINUTE_MS);
    phone.signal.connected = true;
    await pass(30_000);

    expect(server.order(id).state).toBe('at_store');
  });

  test('a queued photo is sent after the cache is cleared and the documents move', async () => {
    const { server, phone, id } = await carrying('near_customer', { connected: false });
    await deliverByPhoto(phone, id);
    expect(selectEnding(phone.state(), id)).toMatchObject({ state: 'delivered', waiting: true });
    phone.kill();
    phone.camera.clearCache();
    phone.camera.moveDocuments();
    await phone.launch();
    await pass();
    await phone.signal.restore();
    await pass();

    expect(server.calls('POST /proof')[0].body.photo.size).toBe(phone.camera.picture.size);
    expect(server.order(id).state).toBe('delivered');
    expect(phone.camera.keptNames()).toEqual([]);
  });
});

describe('a refusal', () => {
  test('keeps the work and its photo on the phone until support has them', async () => {
    const { server, phone, id } = await carrying('picked_up', { connected: false });
    await phone.dispatch(takeStep(id, 'near_customer'));
    await deliverByPhoto(phone, id);
    server.cancel(id);
    phone.signal.fate = (line) => (line.endsWith('refused-work') ? 'request lost' : 'delivered');
    await phone.signal.restore();
    await pass(MINUTE_MS);
    await phone.launch();
    await pass();

    const [notice, ...others] = phone.state().notices;
    expect(notice).toMatchObject({ title: 'Marché Rivoli', reason: 'This order was cancelled.' });
    expect(Object.values(notice.refused)).toEqual(['Arrived at customer', 'Delivered']);
    expect(others).toEqual([]);
    expect(server.calls('POST /proof')).toEqual([]);
    expect(phone.camera.keptNames()).toHaveLength(1);

    phone.signal.fate = () => 'delivered';
    await pass(MINUTE_MS);
    expect(server.calls('POST /orders/:id/refused-work').map(({ body }) => body)).toMatchObject([
      { state: 'near_customer', reason: 'order_cancelled' },
      { state: 'delivered', note: 'By the door', photo: expect.anything() },
    ]);
    expect(phone.camera.keptNames()).toEqual([]);
  });

  test('of a lost photo lets the rider take another', async () => {
    const { server, phone, id } = await carrying('near_customer', { connected: false });
    await deliverByPhoto(phone, id);
    await phone.camera.photos.remove(phone.camera.keptNames()[0]);
    await pass(MINUTE_MS);
    expect(phone.state().notices[0].reason).toMatch(/Take another one/);

    await deliverByPhoto(phone, id);
    await phone.signal.restore();
    await pass(MINUTE_MS);
    expect(server.order(id).state).toBe('delivered');
  });
});

test('after a 401 a delivery waits for the same rider, and another sees and sends none of it', async () => {
  const { server, phone, id } = await carrying('near_customer');
  const owner = server.rider;
  server.issueToken();
  await deliverByPhoto(phone, id);
  await pass();
  expect(phone.state().session).toEqual({ status: 'signedOut', endedBecause: 'expired' });
  expect(phone.keychain.token).toBeNull();
  expect(phone.storage.text()).not.toMatch(/Camille|Rue de la Paix/);

  server.rider = sampleRider();
  const restoreOrders = server.route('GET /orders', () => ({ orders: [] }));
  await phone.dispatch(openSession({ token: server.issueToken(), accountId: server.rider.id }));
  await phone.launch();
  await pass(MINUTE_MS);
  expect(JSON.stringify(phone.state())).not.toContain(id);
  expect(server.calls('POST /proof')).toHaveLength(1);

  server.rider = owner;
  restoreOrders();
  await signIn({ server, phone });
  expect(server.order(id).state).toBe('delivered');
});

describe('storage', () => {
  test("twelve hours offline and a restart lose nothing, within Android's limits", async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    await phone.lock();
    await phone.dispatch(takeStep(id, 'at_store'));
    await ride(phone, 12 * HOUR_MS);
    await phone.dispatch(takeStep(id, 'picked_up'));
    await phone.launch();
    expect(waiting(phone)).toEqual(['Arrived at store', 'Picked up']);

    await phone.signal.restore();
    await pass(5000);
    const sizes = server.calls('POST /pings').map(({ body }) => body.pings.length);
    expect(server.order(id).state).toBe('picked_up');
    expect(new Set(pingTimes(server)).size).toBe(12 * 360);
    expect(pingTimes(server)).toEqual(pingTimes(server).sort());
    expect(sizes.length).toBeLessThan(25);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PINGS_PER_BATCH);
  });

  test('that is full gives up old pings for a step, and spares the newest', async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    await phone.lock();
    await ride(phone, HOUR_MS);
    phone.storage.fill();
    await phone.dispatch(takeStep(id, 'at_store'));
    await phone.launch();
    await phone.signal.restore();
    await pass(5000);

    const times = pingTimes(server).map(Date.parse);
    expect(server.order(id).state).toBe('at_store');
    expect([times[1] - times[0], times.at(-1) - times.at(-2)]).toEqual([20_000, 10_000]);
  });

  test('that stays full refuses the step, and still sends an alert and a position', async () => {
    const { server, phone, id } = await carrying('accepted');
    phone.storage.fill();

    await expect(phone.dispatch(takeStep(id, 'at_store'))).rejects.toMatchObject({
      message: expect.stringContaining('not saved'),
    });
    await phone.dispatch(alarm.enqueue({}));
    await phone.gps.fix();
    await pass();

    expect(selectOrder(phone.state(), id).state).toBe('accepted');
    expect(server.calls('POST .*').map(({ path }) => path)).toEqual(['/alarm', '/pings']);
  });

  test('with a damaged record, or one from a newer app, still opens and leaves them alone', async () => {
    const { server, phone, id } = await carrying('accepted', { connected: false });
    await phone.dispatch(takeStep(id, 'at_store'));
    const folder = `pannier/queue/${server.rider.id}`;
    phone.storage.rows.set(`${folder}/torn`, '{"format":1,"val');
    phone.storage.rows.set(`${folder}/newer`, '{"format":2,"value":{}}');
    await phone.launch();

    expect(waiting(phone)).toEqual(['Arrived at store']);
    expect(phone.storage.rows.has(`${folder}/newer`)).toBe(true);
  });
});
