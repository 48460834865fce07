import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

import { isThisHost } from '../settings';

export const STATEMENT_TIMEOUT_MS = 15_000;
const CONNECT_TIMEOUT_MS = 5000;
const SESSION_SETTINGS = [
  // Times are read in this one spelling, whatever the database's own defaults are.
  'TimeZone=UTC',
  'DateStyle=ISO',
  // A vanished server would otherwise keep its connections, and any migration lock, for two hours.
  'tcp_keepalives_idle=25',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
  // Compiling takes longer than any of these statements, and a plan's disabled steps would set it off.
  'jit=off',
];

/** How every client reaches PostgreSQL: over TLS, unless it is on this host. */
export function connectionConfig(url: string, moreSettings: string[] = []): pg.ClientConfig {
  const config = parseIntoClientConfig(url);
  const remote = !isThisHost(config.host || process.env.PGHOST || '');
  if (remote && config.ssl === false) {
    throw new Error('DATABASE_URL: must use TLS unless the database is on this host');
  }
  return {
    application_name: 'pannier',
    ...config,
    options: [config.options, ...SESSION_SETTINGS, ...moreSettings].join(' -c '),
    ssl: config.ssl ?? remote,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  };
}
