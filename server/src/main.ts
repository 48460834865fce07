import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { migrate, openDatabase } from './database';
import { exitWithCause } from './failure';
import { connectGateways } from './gateways';
import { createLogger } from './logging';
import { BUILT_PAGES_DIR } from './paths';
import { readSettings, readTransport } from './settings';

// Longer than any gateway call, so that work under way can finish.
const SHUTDOWN_LIMIT_MS = 20_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const transport = readTransport(process.env);
  const log = createLogger(settings.LOG_LEVEL);

  const applied = await migrate(settings.DATABASE_URL);
  if (applied.length > 0) log.info({ applied }, 'migrated the database');

  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const gateways = connectGateways(settings, db);
  const app = await buildApp({ settings, transport, log, db, gateways, pagesDir: BUILT_PAGES_DIR });

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: log }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'shutting down after an error');
    else log.info({ signal }, 'shutting down');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await serve().catch(exitWithCause);
