import { appLink, MINUTE_MS } from '@pannier/domain';

import { secureServerUrl } from '@/src/config/serverUrl';
import { askPermission, failOrder, selectOrder, selectRider, setDuty, takeStep } from '@/src/store';
import { selectLocationProblem } from '@/src/store/permissions';

import { setUp, startHeadless } from '../harness/headless';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const pings = (server) => server.calls('POST /pings').flatMap(({ body }) => body.pings);
const acks = (server) => server.socket.sent.filter(({ type }) => type === 'ack');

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

describe('the socket', () => {
  const listsFetchedIn = async (server, ms) => {
    const before = server.calls('GET /orders').length;
    await pass(ms);
    return server.calls('GET /orders').length - before;
  };

  test('that is healthy stays open, and nothing polls', async () => {
    const { server } = await startHeadless();

    expect(await listsFetchedIn(server, 2 * MINUTE_MS)).toBe(0);
    expect(server.socket.attempts).toHaveLength(1);
  });

  test('that goes silent is noticed within 30 s, and the list is polled every 15 s', async () => {
    const { server, phone } = await startHeadless();
    server.socket.state = 'silent';
    await pass(30_000);

    expect(phone.state().connection.live).toBe(false);
    expect(await listsFetchedIn(server, MINUTE_MS)).toBe(4);
  });

  test('is backed by polling while notifications are denied', async () => {
    const rig = setUp();
    rig.phone.notifications.permission = 'blocked';

    expect(await listsFetchedIn((await startHeadless(rig)).server, MINUTE_MS)).toBe(4);
  });

  test('reconnects ever more slowly, each phone at its own pace', async () => {
    const rigs = [await startHeadless(), await startHeadless()];
    rigs.forEach(({ server }) => server.socket.drop());
    await pass(40_000);

    const [first, second] = rigs.map(({ server: { socket } }) =>
      socket.attempts.slice(1, 5).map((at, index) => at - socket.attempts[index]),
    );
    expect(first.map((gap) => Math.round(gap / first[0]))).toEqual([1, 2, 4, 8]);
    expect(first).not.toEqual(second);
  });

  test('catches up on what it missed in a gap', async () => {
    const { server, phone } = await startHeadless();
    server.socket.drop();
    const { id } = server.offer();
    server.socket.state = 'up';
    await pass(3000);

    expect(selectOrder(phone.state(), id)).toBeDefined();
  });

  test('ignores events that it does not know', async () => {
    const { server, phone } = await startHeadless();
    server.socket.emit({ type: 'from_the_future' });
    const { id } = server.offer({ newField: true } as any);
    await pass();

    expect(selectOrder(phone.state(), id)).toBeDefined();
  });
});

describe('an offer', () => {
  test('on screen rings once, vibrates and is confirmed, and its notification goes with it', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    server.socket.emit({ type: 'ready' });
    await pass(61_000);

    expect(phone.notifications.rung).toMatchObject([{ id, title: 'New order: €6.50' }]);
    expect(phone.vibrations).toEqual(['offer']);
    expect(acks(server)).toEqual([{ type: 'ack', orderId: id }]);
    expect(phone.notifications.dismissedIds).toEqual([id]);
  });

  test('that is made again rings again, though its first push was tapped', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.offer();
    await pass();
    await phone.notifications.tap({ id: 'push', url: appLink(`orders/${id}`) });
    await pass(61_000);
    server.offer({ id, version: 2 });
    await pass();

    expect(phone.notifications.rung).toHaveLength(2);
  });

  test('in a pocket is left unconfirmed, so that its push rings', async () => {
    const { server, phone } = await startHeadless();
    await phone.lock();
    server.offer();
    await pass();

    expect([acks(server), phone.notifications.rung]).toEqual([[], []]);
  });

  test('in a pocket rings by itself when the phone has no push', async () => {
    const rig = setUp();
    rig.phone.notifications.device = null;
    const { server, phone } = await startHeadless(rig);
    await phone.lock();
    server.offer();
    await pass();

    expect([acks(server).length, phone.notifications.rung.length]).toEqual([0, 1]);
  });

  test('is spoken when notifications are denied, and silent when the rider wants it so', async () => {
    const [denied, quiet] = [setUp(), setUp({ notifyOffers: false })];
    denied.phone.notifications.permission = 'blocked';
    for (const rig of [denied, quiet]) (await startHeadless(rig)).server.offer();
    await pass();

    expect(denied.phone.spoken).toEqual(['New order: €6.50']);
    expect([quiet.phone.vibrations, quiet.phone.notifications.rung]).toEqual([[], []]);
  });
});

describe('push', () => {
  test('is registered once allowed, after a failure, and when the token changes', async () => {
    const rig = setUp();
    rig.phone.notifications.permission = 'unasked';
    const { server, phone } = await startHeadless(rig);
    await phone.signal.cut();
    await phone.dispatch(askPermission('notifications'));
    await pass(5000);
    await phone.signal.restore();
    await pass(5000);
    await phone.notifications.changeDevice({ platform: 'android', token: 'second' });

    const tokens = server.calls('PUT /me/device').map(({ body }) => body.token);
    expect(tokens).toEqual(['first-push-token', 'second']);
  });

  test.each(['https://elsewhere.test', appLink('/elsewhere.test'), 'undefined'])(
    'does not follow a tap to %s',
    async (url) => {
      const { phone } = await startHeadless();
      await phone.notifications.tap({ id: '1', url });

      expect(phone.state().phone.screenRequest).toBeNull();
    },
  );
});

test('a release takes only an https:// address', () => {
  expect(secureServerUrl(' HTTPS://pannier.test/api/ ')).toBe('https://pannier.test/api');
  for (const setting of ['http://pannier.test', 'pannier.test', 'https://', '', undefined]) {
    expect(() => secureServerUrl(setting)).toThrow(/PANNIER_SERVER_URL/);
  }
});
