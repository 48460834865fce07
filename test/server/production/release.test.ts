import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import axios from 'axios';
import pg from 'pg';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { runOnce } from '../../../dev/database/postgres';
import { TOWN, writeTown } from '../../../dev/town';
import { createScratchDatabase, now, PASSWORD, runProgram, TEST_ENVIRONMENT } from '../harness';

// An operator's first day, on the production build, by the docs' own commands. The tests build on
// each other. RELEASE_DIR names a copy that is already built and pruned.
const cwd = resolve(process.env.RELEASE_DIR ?? '.');
const folder = mkdtempSync(join(tmpdir(), 'pannier-release-'));
const database = await createScratchDatabase({ migrated: false });
const dispatcherRole = `${database.name}_dispatcher`;
const dispatcher = new pg.Client(database.url);

const examples = (page, language) =>
  [...readFileSync(`docs/${page}.md`, 'utf8').matchAll(/```(\w+)\n(.*?)```/gs)]
    .filter((block) => block[1] === language)
    .map((block) => block[2]);
const [offerOrder, offerAgain, cancelOrder, addTip] = examples('platform', 'sql');

const env: Record<string, string> = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: database.url,
  PORT: '0',
  DATA_DIR: join(folder, 'data'),
  MAP_FILE: await writeTown(folder, { buildings: false }),
  TLS_CERT_FILE: join(folder, 'cert.pem'),
  TLS_KEY_FILE: join(folder, 'key.pem'),
  GATEWAY_SECRET: `whsec_${'s'.repeat(32)}`,
};
const shell = (script, more = {}) =>
  runProgram('sh', ['-ec', script], { cwd, env: { ...env, ...more } });

const mails = [];
const texts = [];
const receivers = [];
let server, output, api, passwordCode;

async function listening(receiver, protocol) {
  receivers.push(receiver);
  const listener = receiver.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `${protocol}://127.0.0.1:${listener.address().port}`;
}

beforeAll(async () => {
  if (!process.env.RELEASE_DIR) expect(await shell('npm run build')).toMatchObject({ exitCode: 0 });
  const pem = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  writeFileSync(env.TLS_CERT_FILE, pem.cert);
  writeFileSync(env.TLS_KEY_FILE, pem.private);

  const onData = (stream, _session, done) =>
    text(stream).then((mail) => done(null, void mails.push(mail)));
  env.SMTP_URL = await listening(
    new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData,
    }),
    'smtp',
  );
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  writeFileSync(join(folder, 'receiver.mjs'), examples('platform', 'js')[0]);
  const { smsGateway } = await import(join(folder, 'receiver.mjs'));
  env.SMS_GATEWAY_URL = await listening(
    smsGateway(env.GATEWAY_SECRET, (sms) => texts.push(sms)),
    'http',
  );
}, 240_000);

afterAll(async () => {
  server?.kill('SIGKILL');
  for (const receiver of receivers) receiver.close();
  await dispatcher.end();
  await runOnce(
    database.url,
    `DROP OWNED BY ${dispatcherRole}; DROP ROLE ${dispatcherRole}`,
  ).finally(database.drop);
  rmSync(folder, { recursive: true });
});

test('the build holds nothing from dev/, test/ or bench/', () => {
  const dist = join(cwd, 'server/dist');
  const sources = readdirSync(dist, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(dist, file), 'utf8')).sources);
  expect(sources).toContain('../src/app.ts');
  expect(sources.filter((source) => /^(\.\.\/)+(dev|test|bench)\//.test(source))).toEqual([]);
});

test('the server refuses to start without TLS', async () => {
  const refused = await shell('npm start --silent', { TLS_CERT_FILE: '', TLS_KEY_FILE: '' });
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('TLS_CERT_FILE') });
});

test('the documented commands add a zone, accounts and the dispatcher', async () => {
  await runOnce(database.url, `CREATE ROLE ${dispatcherRole} ROLE CURRENT_USER`);
  const setUp = examples('deploying', 'sh').find((block) => block.includes('zone add'));
  const result = await shell(`${setUp}\nnpm run admin -- dispatcher grant ${dispatcherRole}`);
  expect(result).toMatchObject({ exitCode: 0 });
  [passwordCode] = result.stdout.match(/(?<=Password code .*: )\S+/);
  await dispatcher.connect();
  await dispatcher.query(`SET ROLE ${dispatcherRole}`);
}, 120_000);

test('it starts over TLS, with its pages and road routes', async () => {
  const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
  server = spawn('sh', ['-c', scripts.start], { cwd, env: { ...env, PATH: process.env.PATH } });
  output = '';
  for (const stream of [server.stdout, server.stderr])
    stream.on('data', (data) => (output += data));
  await expect.poll(() => output, { timeout: 60_000 }).toContain('listening at https://');
  api = axios.create({
    baseURL: output.match(/https:\/\/127[\d.:]+/)[0],
    httpsAgent: new Agent({ ca: readFileSync(env.TLS_CERT_FILE) }),
    proxy: false,
  });

  const page = await api.get('/console');
  expect(page.headers['strict-transport-security']).toContain('max-age=');
  expect((await api.get(page.data.match(/\/static\/[^"]+\.js/)[0])).status).toBe(200);
  const routing = async () => (await api.get('/health/ready')).data.routingStatus;
  await expect.poll(routing, { timeout: 60_000, interval: 200 }).toBe('up');
}, 120_000);

test("a rider signs in and delivers the restricted role's order", async () => {
  const signIn = async (url, body, inbox) => {
    const { challengeId } = (await api.post(url, { password: PASSWORD, ...body })).data;
    const [code] = JSON.stringify(inbox.at(-1)).match(/\d{6}(?= is your)/);
    const { token } = (await api.post('/auth/verify', { challengeId, code })).data;
    api.defaults.headers.authorization = `Bearer ${token}`;
  };
  await signIn('/auth/password', { identifier: 'sam@example.com', passwordCode }, mails);
  await signIn('/auth/login', { identifier: '+33612345678' }, texts);
  await api.put('/me/status', { status: 'online' });
  const [from, to] = TOWN.stores.map(({ lat, lng }) => `${lat},${lng}`);
  expect(
    (await api.get('/route', { params: { from, to } })).data.routes[0].distanceM,
  ).toBeGreaterThan(100);

  const [order] = (await dispatcher.query(offerOrder)).rows;
  expect((await dispatcher.query(offerOrder)).rows).toEqual([]);
  await api.post(`/orders/${order.id}/decline`);
  await dispatcher.query(offerAgain);
  await api.post(`/orders/${order.id}/accept`);
  expect((await dispatcher.query(`BEGIN; ${cancelOrder} ROLLBACK`))[1].rowCount).toBe(1);
  for (const state of ['at_store', 'picked_up', 'near_customer']) {
    await api.post(`/orders/${order.id}/state`, { state, at: now() });
  }
  const { pin } = (await api.get(`/tracking/${order.tracking_token}`)).data;
  await api.post('/proof', { orderId: order.id, at: now(), pin });
  await dispatcher.query(addTip);
  await dispatcher.query(addTip);
  expect((await api.get('/earnings')).data.availableBalance).toBe(850);
});

test.each([
  ['SELECT password_hash FROM accounts', 'permission denied'],
  ['SELECT token_hash FROM sessions', 'permission denied'],
  [
    'INSERT INTO payouts (rider_id, amount, fee) SELECT id, 100, 0 FROM riders',
    'permission denied',
  ],
  [
    `INSERT INTO transactions (rider_id, type, amount) SELECT id, 'payout', -1 FROM riders`,
    'only tips',
  ],
  ['UPDATE orders SET base_pay = 1', 'permission denied'],
  [`UPDATE orders SET state = 'offered'`, 'can no longer change'],
  [
    `${offerOrder.replace('A-1042', 'B')} UPDATE orders SET state = 'failed' WHERE platform_ref = 'B'`,
    'only to cancelled',
  ],
])('the role cannot run %s', async (statement, cause) => {
  await expect(dispatcher.query(statement)).rejects.toThrow(cause);
});

test('SIGTERM shuts it down cleanly', async () => {
  server.kill('SIGTERM');
  expect(await once(server, 'close')).toEqual([0, null]);
  expect(output).not.toMatch(/"level":[56]0/);
});
