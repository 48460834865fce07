import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '../../../server/src/app';
import { openDatabase } from '../../../server/src/database';
import { createLogger } from '../../../server/src/logging';
import { readSettings } from '../../../server/src/settings';
import { recordingGateways } from '../../stand-ins/gateways';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://pannier.test',
  APP_SECRET: 'a secret that only the tests ever use',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Pannier <no-reply@pannier.test>',
};

export interface ServerOptions {
  environment?: Record<string, string>;
  gateways?: object;
  pagesDir?: string;
}

/** The real server on a free port, with recording gateways. Several can share one database. */
export async function startServer(databaseUrl: string, options: ServerOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'pannier-test-'));
  const settings = readSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    DATA_DIR: dataDir,
    ...options.environment,
  });
  const gateways = { ...recordingGateways(), ...options.gateways };
  const logLines: string[] = [];
  const log = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (process.env.SHOW_SERVER_LOG && !line.startsWith('{"level":30')) console.error(line);
    },
  });
  const app = await buildApp({
    settings,
    log,
    gateways,
    transport: { kind: 'plain' },
    db: openDatabase(databaseUrl, settings.DATABASE_POOL_SIZE),
    pagesDir: options.pagesDir ?? dataDir,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function stop() {
    await app.close();
    rmSync(dataDir, { recursive: true, force: true });
  }
  return { app, url, gateways, logLines, stop };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
