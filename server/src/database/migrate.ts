import { runner } from 'node-pg-migrate';

import { MIGRATIONS_DIR } from '../paths';
import { connectionConfig } from './connection';

/** Applies the missing migrations in one transaction and names them. Servers take turns. */
export async function migrate(url: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl: connectionConfig(url),
    dir: MIGRATIONS_DIR,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return applied.map((migration) => migration.name);
}
