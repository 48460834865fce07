import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

import { runner } from 'node-pg-migrate';

import { MIGRATIONS_DIR } from '../paths';
import { connectionConfig } from './connection';
import type { Sql } from './sql';

export async function missingMigrations(sql: Sql): Promise<string[]> {
  const applied = await sql.rows<{ name: string }>('SELECT name FROM migrations');
  const known = (await readdir(MIGRATIONS_DIR)).map((file) => basename(file, '.sql'));
  return known.filter((name) => !applied.some((migration) => migration.name === name));
}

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
