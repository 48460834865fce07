import { afterAll, describe, expect, test } from 'vitest';

import { disableAccount, issuePasswordCode } from '../../../server/src/auth';
import { clientOf, createWorld, openSocket, PASSWORD } from '../harness';

const world = await createWorld();
afterAll(world.close);
const { stranger, gateways } = world;

const login = (identifier, password = PASSWORD) =>
  stranger.post('/auth/login', { identifier, password });
const verify = (challengeId, code) => stranger.post('/auth/verify', { challengeId, code });
const resend = (challengeId) => stranger.post('/auth/resend', { challengeId });
const lastCode = (gateway = gateways.sms) => gateway.sent.at(-1).text.match(/\d{6}/)[0];
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function challenge(identifier) {
  const { body } = await login(identifier);
  return {
    id: body.challengeId,
    code: lastCode(body.channel === 'sms' ? gateways.sms : gateways.mail),
  };
}

const ageCode = (challengeId, seconds) =>
  world.db.run(
    `UPDATE sign_in_challenges SET sent_at = now() - $2 * interval '1 second' WHERE id = $1`,
    [challengeId, seconds],
  );

describe('the password step', async () => {
  const french = await world.rider({ phone: '+33612345678', email: 'lea@pannier.test' });

  test.each([
    ['06 12 34 56 78', 'sms'],
    ['+33612345678', 'sms'],
    ['0033 6 12 34 56 78', 'sms'],
    ['+33 (0)6.12.34.56.78', 'sms'],
    ['  Lea@Pannier.TEST ', 'mail'],
  ])('%j signs in the same rider, with a code by %s', async (identifier, gateway) => {
    const { body } = await login(identifier);
    expect([french.phone, french.email]).toContain(gateways[gateway].sent.at(-1).to);
    const { token } = (await verify(body.challengeId, lastCode(gateways[gateway]))).body;
    expect((await clientOf(world.server, token).get('/me')).body.id).toBe(french.id);
  });

  test('the code takes the other way where only that one is set up', async () => {
    const noEmail = await world.rider({ email: undefined });
    const mailOnly = clientOf(await world.addServer({ gateways: { sms: undefined } }));
    const ask = (identifier) => mailOnly.post('/auth/login', { identifier, password: PASSWORD });
    expect((await ask(french.phone)).body).toMatchObject({ sentTo: 'l••••@pannier.test' });
    expect((await ask(noEmail.phone)).code).toBe('no_code_channel');
  });

  test('an unknown account, a disabled one and a wrong password get the same answer', async () => {
    const [rider, disabled] = [await world.rider(), await world.rider()];
    await disableAccount(world.db, disabled.id);
    const wrong = await login(rider.phone, 'not the password');
    expect(wrong.status).toBe(422);
    for (const identifier of ['+33639989999', 'nobody@pannier.test', 'words', disabled.phone]) {
      expect(await login(identifier)).toMatchObject({ status: 422, body: wrong.body });
    }
  });

  test('wrong passwords hold up only their own source address and account', async () => {
    const [rider, neighbour] = [await world.rider(), await world.rider()];
    for (let tries = 0; tries < 10; tries += 1) await login(rider.phone, 'a guess');
    const nationalForm = rider.phone.replace('+33', '0');
    expect(await login(nationalForm)).toMatchObject({ status: 429, code: 'too_many_tries' });
    expect((await login(neighbour.phone)).status).toBe(200);
    const fromElsewhere = await world.server.app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress: '127.0.0.2',
      payload: { identifier: rider.phone, password: PASSWORD },
    });
    expect(fromElsewhere.statusCode).toBe(200);
  });

  test("a role keeps an agent's password out of the rider app", async () => {
    const { email } = await world.agent();
    const as = (role) =>
      stranger.post('/auth/login', { identifier: email, password: PASSWORD, role });
    expect([(await as('rider')).status, (await as('agent')).status]).toEqual([422, 200]);
  });
});

describe('the code step', () => {
  test('five wrong codes lock sign-in for 15 minutes, across resends and challenges', async () => {
    const rider = await world.rider();
    const first = await challenge(rider.phone);
    await verify(first.id, otherThan(first.code));
    await verify(first.id, otherThan(first.code));
    await ageCode(first.id, 61);
    await resend(first.id);
    await verify(first.id, otherThan(lastCode()));
    const second = await challenge(rider.email);
    expect((await verify(second.id, otherThan(second.code))).body.error.triesLeft).toBe(1);

    const fifth = await verify(second.id, otherThan(second.code));
    expect(fifth).toMatchObject({ status: 423, headers: { 'retry-after': '900' } });
    expect((await verify(second.id, second.code)).status).toBe(423);
    expect((await login(rider.phone)).status).toBe(423);
    expect((await login(rider.phone, 'a guess')).status).toBe(422);

    await world.db.run('UPDATE accounts SET locked_until = now() WHERE id = $1', [rider.id]);
    const third = await challenge(rider.phone);
    expect((await verify(third.id, third.code)).status).toBe(200);
  });

  test('guesses sent together get five tries in all', async () => {
    const { id, code } = await challenge((await world.rider()).phone);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => verify(id, otherThan(code))),
    );
    expect(replies.filter((reply) => reply.status === 422)).toHaveLength(4);
    expect(replies.filter((reply) => reply.status === 423)).toHaveLength(8);
  });

  test('a code works once, also when sent twice at once or with a space', async () => {
    const { id, code } = await challenge((await world.rider()).phone);
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const replies = await Promise.all([verify(id, spaced), verify(id, spaced)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 410]);
  });

  test('a code lasts five minutes', async () => {
    const { id, code } = await challenge((await world.rider()).phone);
    await ageCode(id, 301);
    expect((await verify(id, code)).code).toBe('code_expired');
    await ageCode(id, 280);
    expect((await verify(id, code)).status).toBe(200);
  });

  test('a resend waits 60 s and replaces the code', async () => {
    const { id } = await challenge((await world.rider()).phone);
    const storedHash = () =>
      world.db.one('SELECT code_hash FROM sign_in_challenges WHERE id = $1', [id]);
    const before = await storedHash();
    expect(await resend(id)).toMatchObject({ status: 429, code: 'resend_too_soon' });
    await ageCode(id, 60);
    expect((await resend(id)).body.challengeId).toBe(id);
    expect(await storedHash()).not.toEqual(before);
    expect((await verify(id, lastCode())).status).toBe(200);
  });

  test('a resend that cannot go out leaves the earlier code working', async () => {
    const { id, code } = await challenge((await world.rider()).phone);
    await ageCode(id, 60);
    gateways.sms.down = true;
    const failed = await resend(id);
    gateways.sms.down = false;
    expect(failed).toMatchObject({ status: 503, code: 'code_not_sent' });
    expect((await verify(id, code)).status).toBe(200);
  });
});

describe('a token', () => {
  test('is revoked, and its socket closed, by signing in on another phone', async () => {
    const rider = await world.rider();
    const socket = await openSocket(world.server, { token: rider.token });
    const { id, code } = await challenge(rider.phone);
    await verify(id, code);
    expect((await rider.get('/me')).status).toBe(401);
    expect(await socket.closed).toBe(4401);
  });

  test('lasts 30 days from its last use', async () => {
    const rider = await world.rider();
    const idleFor = (days) =>
      world.db.run(
        `UPDATE sessions SET last_used_at = last_used_at - $2 * interval '1 day' WHERE account_id = $1`,
        [rider.id, days],
      );
    const statuses = [];
    for (const days of [29, 29, 31]) {
      await idleFor(days);
      statuses.push((await rider.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('ends at sign-out, which also ends offers', async () => {
    const rider = await world.rider();
    await rider.post('/auth/logout');
    expect((await rider.get('/me')).status).toBe(401);
    const row = await world.db.one('SELECT status FROM riders WHERE id = $1', [rider.id]);
    expect(row).toEqual({ status: 'offline' });
  });

  test('is stored hashed, like codes and passwords', async () => {
    const rider = await world.rider();
    const { code } = await challenge(rider.phone);
    const stored = await world.db.one<Record<string, string>>(
      `SELECT password_hash, token_hash, code_hash
         FROM sessions JOIN sign_in_challenges USING (account_id) JOIN accounts ON accounts.id = account_id
        WHERE account_id = $1`,
      [rider.id],
    );
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect(stored.tokenHash).not.toContain(rider.token);
    expect(stored.codeHash).not.toContain(code);
  });
});

test("the operator's code sets a password once, and only after the second factor", async () => {
  const rider = await world.rider();
  const typedCode = (await issuePasswordCode(world.db, rider.id))
    .toLowerCase()
    .replaceAll('-', ' ');
  const setPassword = (passwordCode) =>
    stranger.post('/auth/password', {
      identifier: rider.phone,
      passwordCode,
      password: 'a new one',
    });

  expect((await setPassword('AAAA-AAAA-AAAA-AAAA')).status).toBe(422);
  const { challengeId } = (await setPassword(typedCode)).body;
  const code = lastCode();
  expect((await login(rider.phone, 'a new one')).status).toBe(422);

  expect((await verify(challengeId, code)).status).toBe(200);
  expect((await rider.get('/me')).status).toBe(401);
  expect((await login(rider.phone, 'a new one')).status).toBe(200);
  expect((await login(rider.phone)).status).toBe(422);
  expect((await setPassword(typedCode)).status).toBe(422);
});
