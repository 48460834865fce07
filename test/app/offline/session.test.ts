import { MINUTE_MS } from '@pannier/domain';

import { secureServerUrl } from '@/src/config/serverUrl';
import { deleteMyData, openSession, takeStep } from '@/src/store';

import { inMinutes, sampleRider } from '../../stand-ins/memoryServer';
import { signIn, startHeadless } from '../harness/headless';
import { carrying, deliverByPhoto, pass } from './rider';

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

describe('the session', () => {
  test('keeps its token in the keychain only', async () => {
    const { phone } = await startHeadless();

    expect(phone.keychain.token).toEqual(expect.any(String));
    expect(phone.storage.text() + JSON.stringify(phone.state())).not.toContain(
      phone.keychain.token,
    );
  });

  test('outlasts a keychain that cannot be read', async () => {
    const { server, phone } = await startHeadless();
    const { id } = server.orderAt('accepted');
    await pass();
    phone.keychain.locked = true;
    await phone.launch();
    await phone.dispatch(takeStep(id, 'at_store'));
    await pass(MINUTE_MS);
    expect(phone.state().session.status).toBe('signedIn');

    phone.keychain.locked = false;
    await pass(MINUTE_MS);
    expect(server.order(id).state).toBe('at_store');
  });

  test('outlasts a start in the background with a disk that cannot be read yet', async () => {
    const { phone } = await startHeadless();
    await phone.lock();
    const { multiGet } = phone.storage.service;
    phone.storage.service.multiGet = (keys) =>
      phone.onScreen ? multiGet(keys) : Promise.reject(new Error('Locked'));
    const starting = phone.launch();
    await pass(MINUTE_MS);
    await phone.unlock();
    await starting;

    expect(phone.state().session.status).toBe('signedIn');
  });

  test('ends as deleted, leaving nothing, even when the socket closes first', async () => {
    const { server, phone } = await startHeadless();
    phone.signal.fate = (line) => (line === 'POST /pings' ? 'request lost' : 'delivered');
    await phone.gps.fix();
    server.route('POST /deletion', () => {
      server.socket.drop(4401);
      return { requestedAt: inMinutes(0), state: 'pending' };
    });
    await phone.dispatch(deleteMyData());

    expect(phone.state().session.endedBecause).toBe('deleted');
    expect([...phone.storage.rows.keys()]).toEqual(['pannier/settings']);
  });
});

test('a release takes only an https:// address', () => {
  expect(secureServerUrl(' HTTPS://pannier.test/api/ ')).toBe('https://pannier.test/api');
  for (const setting of ['http://pannier.test', 'pannier.test', 'https://', '', undefined]) {
    expect(() => secureServerUrl(setting)).toThrow(/PANNIER_SERVER_URL/);
  }
});
