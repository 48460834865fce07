import { readdirSync, readFileSync } from 'node:fs';

import { MINUTE_MS } from '@pannier/domain';

import { failOrder, selectEnding, selectWaitingPingCount, takeStep } from '@/src/store';

import { Refusal } from '../../stand-ins/memoryServer';
import { alarm, carrying, deliverByPhoto, pass, pingTimes, waiting } from './rider';

// Jest runs every import at once and Metro does not, so only the source can show this.
test('every kind of queued call is loaded at start, before its screen', () => {
  const source = (file: string) => readFileSync(`src/store/${file}`, 'utf8');
  const definers = (readdirSync('src/store', { recursive: true }) as string[]).filter(
    (file) => file.endsWith('.ts') && /(?<!function )defineQueuedCall[(<]/.test(source(file)),
  );

  expect(definers).toContain('orders/queuedSteps.ts');
  for (const file of definers) {
    expect(source('extensions.ts')).toContain(`import './${file.replace('.ts', '')}';`);
  }
});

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
