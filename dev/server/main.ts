import closeWithGrace from 'close-with-grace';

import { buildApp } from '../../server/src/app';
import { migrate, openDatabase } from '../../server/src/database';
import { connectGateways } from '../../server/src/gateways';
import { createLogger } from '../../server/src/logging';
import { readSettings } from '../../server/src/settings';
import { DEV_PAGES_DIR } from '../paths';

const WARNING_LEVEL = 40;
const ROUTINE = /^(request$|Server listening)/;

/** Prints a JSON log line for a person, leaving out the routine ones. */
function write(line: string): void {
  const { level, msg, err, time: _time, pid: _pid, hostname: _host, ...details } = JSON.parse(line);
  if (level < WARNING_LEVEL && ROUTINE.test(msg)) return;
  const facts = Object.entries(details).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  console.log([msg, ...facts, err?.stack].filter(Boolean).join(' '));
}

// The production server with its real adapters. Only this entry hands it plain HTTP.
const settings = readSettings(process.env);
await migrate(settings.DATABASE_URL);
const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
const app = await buildApp({
  settings,
  db,
  transport: { kind: 'plain' },
  log: createLogger(settings.LOG_LEVEL, { write }),
  gateways: connectGateways(settings, db),
  pagesDir: DEV_PAGES_DIR,
});
closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await app.close();
});
await app.listen({ host: settings.HOST, port: settings.PORT });
