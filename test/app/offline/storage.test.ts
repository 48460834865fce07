import { HOUR_MS, MAX_PINGS_PER_BATCH } from '@pannier/domain';

import { selectOrder, takeStep } from '@/src/store';

import { alarm, carrying, pass, pingTimes, waiting } from './rider';

/** Timers stand still, as they do in a pocket. */
async function ride(phone, durationMs) {
  for (let ms = 0; ms < durationMs; ms += 10_000) {
    jest.setSystemTime(Date.now() + 10_000);
    await phone.gps.fix();
  }
}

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
