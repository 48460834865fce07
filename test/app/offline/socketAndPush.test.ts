import { appLink, MINUTE_MS } from '@pannier/domain';

import { askPermission, selectOrder } from '@/src/store';

import { Refusal } from '../../stand-ins/memoryServer/router';
import { setUp, startHeadless } from '../harness/headless';
import { pass } from './rider';

const acks = (server) => server.socket.sent.filter(({ type }) => type === 'ack');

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

  test('that brings news needs few pings, yet speaks before the server would end it', async () => {
    const { server } = await startHeadless();
    const pings = () => server.socket.sent.filter(({ type }) => type === 'ping').length;
    for (let minute = 1; minute <= 3; minute += 1) {
      for (let news = 0; news < 6; news += 1) {
        server.socket.emit({ type: 'changed', resource: 'history' });
        await pass(10_000);
      }
      expect(pings()).toBe(minute);
    }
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

  test('that is up while a busy server refuses the list is backed by polling until it comes', async () => {
    const { server } = await startHeadless();
    server.route('GET /orders', () => {
      throw new Refusal(503, 'busy', 'The server is busy.');
    });
    server.socket.emit({ type: 'ready' });
    await pass(5000);
    server.route('GET /orders', () => ({ orders: [] }));

    expect(await listsFetchedIn(server, MINUTE_MS)).toBe(1);
  });

  test('reconnects ever more slowly, each phone at its own pace', async () => {
    const rigs = [await startHeadless(), await startHeadless(), await startHeadless()];
    rigs.forEach(({ server }) => server.socket.drop());
    await pass(40_000);

    const [first, ...others] = rigs.map(({ server: { socket } }) =>
      socket.attempts.slice(1, 5).map((at, index) => at - socket.attempts[index]),
    );
    expect(first.map((gap) => Math.round(gap / first[0]))).toEqual([1, 2, 4, 8]);
    expect(others).not.toEqual([first, first]);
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

    expect(phone.notifications.rung).toMatchObject([{ id, title: 'New offer: €6.50' }]);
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

    expect(denied.phone.spoken).toEqual(['New offer: €6.50']);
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
