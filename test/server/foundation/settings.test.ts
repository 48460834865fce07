import { expect, test } from 'vitest';

import { connectionConfig } from '../../../server/src/database';
import { readSettings, readTransport } from '../../../server/src/settings';
import { TEST_ENVIRONMENT } from '../harness';

const good = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://127.0.0.1/pannier' };

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: must be set'],
  [{ PORT: 'eighty' }, 'PORT: must be a whole number'],
  [{ APP_SECRET: 'short' }, 'APP_SECRET: must have at least 32'],
  [{ PUBLIC_URL: 'http://pannier.test' }, 'PUBLIC_URL: must be an https://'],
  [{ PUBLIC_URL: 'pannier.test' }, 'PUBLIC_URL: must be an https://'],
  [{ SMTP_URL: '' }, 'SMTP_URL: this or SMS_GATEWAY_URL'],
  [{ PUSH_GATEWAY_URL: 'http://push.test' }, 'PUSH_GATEWAY_URL: must be an https://'],
  [{ PUSH_GATEWAY_URL: 'https://push.test' }, 'GATEWAY_SECRET: must be set with PUSH_GATEWAY_URL'],
  [{ ON_CALL_PHONE: '+33639980000' }, 'SMS_GATEWAY_URL: must be set with ON_CALL_PHONE'],
])('%j stops start-up with the name of the setting', (change, message) => {
  expect(() => readSettings({ ...good, ...change })).toThrow(message);
});

test.each([
  [{}, 'TLS_CERT_FILE'],
  [{ TRUST_PROXY: 'false' }, 'TRUST_PROXY'],
  [{ TLS_CERT_FILE: '/nowhere.pem', TLS_KEY_FILE: '/nowhere.key' }, 'TLS_CERT_FILE: cannot read'],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'must be a PEM certificate'],
])('%j gives no TLS, so the server does not start', (environment, message) => {
  expect(() => readTransport(environment)).toThrow(message);
});

test('a proxy is named by its addresses or counted', () => {
  const trusted = (TRUST_PROXY) => readTransport({ TRUST_PROXY }).trusted;
  expect(trusted('127.0.0.1, ::1/128')).toEqual(['127.0.0.1', '::1/128']);
  expect(trusted('2')).toEqual({ hops: 2 });
  expect(trusted('true')).toEqual({ hops: 1 });
});

test('a database needs TLS unless it is on this host', () => {
  expect(connectionConfig('postgres://127.0.0.1/pannier').ssl).toBe(false);
  expect(connectionConfig('postgres:///pannier?host=/var/run/postgresql').ssl).toBe(false);
  expect(connectionConfig('postgres://db.test/pannier').ssl).toBe(true);
  expect(() => connectionConfig('postgres://db.test/pannier?sslmode=disable')).toThrow('TLS');
});
