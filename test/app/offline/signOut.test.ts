import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@pannier/domain';

import { signOut, verifyCode } from '@/src/store';

import { CODE } from '../../stand-ins/memoryServer';
import { setUp, signIn, startHeadless } from '../harness/headless';
import { outcomeOf, pass } from './rider';

const LOGOUT = 'POST /auth/logout';
const verify = (phone) =>
  outcomeOf(phone.dispatch(verifyCode({ challengeId: randomUUID(), code: CODE })));
const revoked = (server) => server.calls(LOGOUT).map(({ token }) => token);

async function signedOutOffline() {
  const { server, phone } = await startHeadless();
  const token = phone.keychain.token!;
  await phone.signal.cut();
  await phone.dispatch(signOut());
  await pass();
  return { server, phone, token };
}

describe('a sign-out with no signal', () => {
  test('holds at once and after a restart, with the token still only in the keychain', async () => {
    const { phone, token } = await signedOutOffline();
    expect(phone.gps.backgroundPace).toBeNull();
    expect(phone.storage.text() + JSON.stringify(phone.state())).not.toContain(token);
    await phone.launch();

    expect(phone.state().session).toEqual({ status: 'signedOut', endedBecause: null });
  });

  test.each([
    ['the signal returns', (phone) => phone.signal.restore()],
    ['the app restarts', (phone) => phone.launch()],
    ['the app comes on screen', (phone) => phone.unlock()],
    ['the signal returns unannounced', () => pass(MINUTE_MS)],
  ])('reaches the server once when %s', async (_when, happen) => {
    const { server, phone, token } = await signedOutOffline();
    expect(server.isToken(token)).toBe(true);
    phone.signal.connected = true;
    await happen(phone);
    await pass();
    expect(server.isToken(token)).toBe(false);

    await pass(MINUTE_MS);
    expect(revoked(server)).toEqual([token]);
    expect(phone.keychain.token).toBeNull();
  });

  test('outlasts a Wi-Fi portal and a lost reply', async () => {
    const { server, phone, token } = await signedOutOffline();
    const fates = ['portal', 'reply lost'] as any[];
    phone.signal.fate = (line) => (line === LOGOUT && fates.shift()) || 'delivered';
    await phone.signal.restore();
    await pass(5 * MINUTE_MS);

    expect(revoked(server)).toEqual([token, token]);
    expect(phone.keychain.token).toBeNull();
    expect(phone.state().session.endedBecause).toBeNull();
  });

  test('goes before the next sign-in, which would otherwise overwrite its token', async () => {
    const { server, phone, token } = await signedOutOffline();
    phone.signal.connected = true;
    phone.signal.fate = (line) => (line === LOGOUT ? 'request lost' : 'delivered');
    expect(await verify(phone)).toMatchObject({ code: 'unreachable' });

    phone.signal.fate = () => 'delivered';
    await verify(phone);
    await phone.launch();
    await pass(5 * MINUTE_MS);
    expect(revoked(server)).toEqual([token]);
    expect(phone.state().session.status).toBe('signedIn');
  });

  test('leaves alone a session that opens while its reply is on the way', async () => {
    const { server, phone, token } = await signedOutOffline();
    const slowly = () => new Promise((resolve) => setTimeout(resolve, 5000));
    phone.signal.fate = (line) => (line === LOGOUT ? slowly() : 'delivered');
    await phone.signal.restore();
    const signingIn = signIn({ server, phone });
    await phone.unlock();
    await pass(5000);
    await signingIn;
    await pass(MINUTE_MS);

    expect(revoked(server)).toEqual([token]);
    expect(server.isToken(phone.keychain.token!)).toBe(true);
  });
});

test('signing out revokes a token that the keychain could not store', async () => {
  const { server, phone } = setUp();
  phone.keychain.service.write = () => Promise.reject(new Error('Full'));
  await startHeadless({ server, phone });
  const { token } = server.calls('GET /me')[0]!;
  await phone.dispatch(signOut());
  await pass();

  expect(revoked(server)).toEqual([token]);
});
