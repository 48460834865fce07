import { afterAll, expect, test } from 'vitest';

import { createWorld, PASSWORD, runAdmin, TEST_ENVIRONMENT } from '../harness';

const world = await createWorld();
afterAll(world.close);

const admin = (line, environment = {}) =>
  runAdmin({ DATABASE_URL: world.databaseUrl, ...environment }, line);
const login = (identifier) =>
  world.stranger.post('/auth/login', { identifier, password: PASSWORD });

test('a bad zone is refused with every cause', async () => {
  const { exitCode, stderr } = await admin(
    'zone add --id x --name X --center 52 --radius-km 0 --timezone +01:00 --currency EURO --country Holland --emergency-number 112',
  );
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/center "52".*radius km "0".*timezone.*currency "EURO".*country/);
});

test('an agent added without a password sets one with the printed code', async () => {
  const { stdout, lastLine } = await admin(
    'agent add --name "Noor Haddad" --email Noor@Pannier.test',
  );
  expect(await world.db.one('SELECT id FROM agents')).toEqual({ id: lastLine });
  const [passwordCode] = stdout.match(/(?<=: )\S+/);
  const body = { identifier: 'noor@pannier.test', passwordCode, password: PASSWORD };
  expect((await world.stranger.post('/auth/password', body)).status).toBe(200);
});

test('a rider is found however their number is typed, updated and listed', async () => {
  const rider = await world.rider({ phone: '+33612345678' });
  await admin('rider update "06 12 34 56 78" --vehicle Car --email ""');
  expect((await rider.get('/me')).body).toMatchObject({
    displayName: rider.name,
    vehicleType: 'car',
    email: null,
  });
  expect((await admin('rider list')).stdout).toMatch(/\+33612345678 +car +centre .*online +ready/);
});

test('disabling signs a rider out until they are enabled, and unlocking lifts a lock', async () => {
  const rider = await world.rider();
  await admin(`rider disable ${rider.id}`);
  expect([(await rider.get('/me')).status, (await login(rider.phone)).status]).toEqual([401, 422]);

  await admin(`rider enable ${rider.email}`);
  await world.db.run(`UPDATE accounts SET locked_until = now() + interval '9 minutes'`);
  expect((await login(rider.phone)).status).toBe(423);
  await admin(`rider unlock ${rider.phone}`);
  expect((await login(rider.phone)).status).toBe(200);
}, 60_000);

test('the check names each part that is wrong', async () => {
  const { exitCode, stdout } = await admin('check', {
    ...TEST_ENVIRONMENT,
    TRUST_PROXY: 'loopback',
    MAP_FILE: 'package.json',
    SMTP_URL: `smtps://${new URL(world.server.url).host}`,
    PUSH_GATEWAY_URL: world.server.url,
    GATEWAY_SECRET: `whsec_${'a'.repeat(32)}`,
  });
  expect(exitCode).toBe(1);
  expect(stdout).toMatch(/DATABASE_URL +ok +migrated, with 1 zone/);
  expect(stdout).toMatch(/MAP_FILE +FAILED/);
  expect(stdout).toMatch(/SMTP_URL +FAILED/);
  expect(stdout).toMatch(/PUSH_GATEWAY_URL +ok/);
  expect(stdout).toMatch(/PAYOUT_GATEWAY_URL +not set/);
});
