import { MINUTE_MS } from '@pannier/domain';

import { failOrder, selectRider, setDuty, takeStep } from '@/src/store';
import { selectLocationProblem } from '@/src/store/permissions';

import { setUp, startHeadless } from '../harness/headless';
import { pass } from './rider';

const pings = (server) => server.calls('POST /pings').flatMap(({ body }) => body.pings);
/** Gives the seconds between the pings of a ride with a fix every second, as iOS delivers them. */
async function pingGapsS({ server, phone }, seconds: number) {
  const before = pings(server).length;
  for (let second = 0; second < seconds; second += 1) {
    await pass(1000);
    await phone.gps.fix();
  }
  await pass();
  const times = pings(server).map(({ at }) => Date.parse(at) / 1000);
  return times.slice(before + 1).map((time, index) => time - times[before + index]);
}

describe('location', () => {
  test.each(['on screen', 'locked'])('pings at 60 s, 10 s or never while %s', async (where) => {
    const rig = await startHeadless();
    if (where === 'locked') await rig.phone.lock();
    expect(await pingGapsS(rig, 125)).toEqual([60, 60]);

    const { id } = rig.server.orderAt('accepted');
    await rig.phone.dispatch(setDuty(false));
    expect(await pingGapsS(rig, 30)).toEqual([10, 10]);

    await rig.phone.dispatch(failOrder(id, 'Store is closed'));
    const sent = pings(rig.server).length;
    await pingGapsS(rig, 70);
    expect(pings(rig.server)).toHaveLength(sent);
    expect([rig.phone.gps.backgroundPace, rig.phone.gps.isWatched()]).toEqual([null, false]);
  });

  test('with no screen and no timers, a fix sends its ping and what was waiting', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.orderAt('accepted');
    await pass();
    await phone.signal.cut();
    await phone.dispatch(takeStep(id, 'at_store'));
    await phone.lock();

    const starting = phone.launch();
    await phone.gps.fix({ lat: 48.1 });
    await starting;
    await pass();
    phone.signal.connected = true;
    jest.setSystemTime(Date.now() + 10_000);
    await phone.gps.fix({ lat: 48.2 });

    expect(pings(server).map(({ lat }) => lat)).toEqual([48.1, 48.2]);
    expect(server.order(id).state).toBe('at_store');
  });

  test('is restarted when it has gone silent, and only then', async () => {
    const rig = await startHeadless();
    rig.server.orderAt('accepted');
    await pass();
    const { gps } = rig.phone;
    const starts = gps.backgroundStarts;

    await pingGapsS(rig, 60);
    expect(gps.backgroundStarts).toBe(starts);
    await pass(MINUTE_MS);
    expect(gps.backgroundStarts).toBe(starts + 1);
  });

  test('still works on screen where the background service cannot start', async () => {
    const rig = setUp();
    rig.phone.gps.service.startBackground = () => Promise.reject(new Error('Not in this build'));
    await startHeadless(rig);

    expect(await pingGapsS(rig, 65)).toEqual([60]);
  });

  test.each([
    [{ foreground: 'blocked' }, 'denied'],
    [{ background: 'blocked' }, 'foregroundOnly'],
    [{ precise: false }, 'approximate'],
    [{ switchedOn: false }, 'switchedOff'],
  ])('notices %j on the way back from the settings', async (change, problem) => {
    const { phone } = await startHeadless();
    await phone.lock();
    Object.assign(phone.gps.access, change);
    await phone.unlock();
    await pass();

    expect(selectLocationProblem(phone.state())).toBe(problem);
  });

  test('stops when the rider goes offline with no connection, and the server hears later', async () => {
    const { server, phone } = await startHeadless();
    await phone.signal.cut();
    void phone.dispatch(setDuty(false));
    await pass(2000);
    await phone.launch();
    await pass();
    expect([phone.gps.backgroundPace, phone.gps.isWatched()]).toEqual([null, false]);

    phone.signal.connected = true;
    await phone.dispatch(setDuty(true));
    await pass(MINUTE_MS);
    const statuses = server.calls('PUT /me/status').map(({ body }) => body.status);
    expect(statuses).toEqual(['offline', 'online']);
  });

  test('that is denied keeps the rider offline', async () => {
    const rig = setUp({ onDuty: false });
    Object.assign(rig.phone.gps, { answer: 'denied' }).access.foreground = 'unasked';
    const { phone } = await startHeadless(rig);

    await expect(phone.dispatch(setDuty(true))).rejects.toMatchObject({ code: 'location_needed' });
    expect(selectRider(phone.state()).onDuty).toBe(false);
  });

  test.each([
    ['the fast phone', 10 * MINUTE_MS],
    ['the satellites', 0],
  ])("gives a fix dated by %s the server's time", async (_by, aheadMs) => {
    const rig = setUp();
    rig.phone.clockAheadMs = 10 * MINUTE_MS;
    const { server, phone } = await startHeadless(rig);
    await phone.gps.fix({ takenAtMs: Date.now() + aheadMs - 2000 });

    expect(Date.parse(pings(server)[0].correctedAt)).toBe(Date.now() - 2000);
  });
});
