import { SECOND_MS } from '@pannier/domain';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { PAYOUT_IS_STUCK } from '../earnings';
import { fingerprint } from '../hashing';
import { type App, notFound } from '../http';

/** With a city connected, these would stop the server for tens of milliseconds at each scrape. */
const WALKS_EVERY_SOCKET = /^nodejs_active_|^process_open_fds$/;

/** Read from the database at each scrape, so every server reports the same. */
const FLEET_GAUGES = [
  {
    name: 'unsent_notices',
    help: 'Pushes and texts to customers that no gateway has accepted yet',
    sql: `SELECT count(*) FROM jobs WHERE kind IN ('notice.push', 'notice.sms')`,
  },
  {
    name: 'stuck_payouts',
    help: 'Payouts with no final answer after an hour',
    sql: `SELECT count(*) FROM payouts WHERE ${PAYOUT_IS_STUCK}`,
  },
  {
    name: 'unacknowledged_emergencies',
    help: 'Open emergency alerts that no agent has acknowledged',
    sql: `SELECT count(*) FROM emergency_alerts JOIN support_tickets ON id = ticket_id
           WHERE category = 'emergency' AND state <> 'closed' AND acknowledged_at IS NULL`,
  },
  {
    name: 'pending_erasures',
    help: "Riders' deletion requests that are not done yet",
    sql: `SELECT count(*) FROM deletion_requests WHERE state = 'pending'`,
  },
  {
    name: 'failing_jobs',
    help: 'Jobs that have failed three times or more in a row',
    sql: 'SELECT count(*) FROM jobs WHERE attempts > 3',
  },
  {
    name: 'active_orders',
    help: 'Orders that riders have accepted and not yet ended',
    sql: 'SELECT coalesce(sum(active_orders), 0) AS count FROM riders',
  },
];

export function registerMetrics(app: App): void {
  const { METRICS_TOKEN } = app.settings;
  if (!METRICS_TOKEN) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  for (const { name } of registry.getMetricsAsArray()) {
    if (WALKS_EVERY_SOCKET.test(name)) registry.removeSingleMetric(name);
  }
  const addGauge = (name: string, help: string, read: () => Promise<number> | number): Gauge =>
    new Gauge({
      name: `pannier_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  for (const { name, help, sql } of FLEET_GAUGES) {
    // The process's own figures matter most when the database is down.
    addGauge(name, help, () =>
      app.db.one<{ count: number }>(sql).then(
        ({ count }) => count,
        () => NaN,
      ),
    );
  }
  addGauge('routing_up', '1 while routing works', () => Number(app.directions.status() === 'up'));
  addGauge('connected_riders', 'Riders with a socket', () => app.sockets.count('rider'));
  addGauge('database_backlog', 'Statements waiting for a connection', app.db.backlog);

  const requestSeconds = new Histogram({
    name: 'pannier_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestSeconds.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  app.get(
    '/metrics',
    { config: { access: 'public', rateLimit: false }, logLevel: 'warn', schema: { hide: true } },
    async ({ headers }, reply) => {
      // Comparing hashes keeps the time taken from telling how much of a guess was right.
      const given = fingerprint(headers.authorization ?? '');
      if (given !== fingerprint(`Bearer ${METRICS_TOKEN}`)) throw notFound();
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
