import { createHash } from 'node:crypto';

import pg from 'pg';

import { migrate } from '../../server/src/database';
import { ROOT } from '../paths';
import { runOnce, withDatabaseName } from './postgres';

/** One database for each clone and map, since its migrations and its zone come from them. */
export function demoDatabaseName(mapFile: string | undefined): string {
  const digest = createHash('sha256').update(`${ROOT}\n${mapFile}`).digest('hex');
  return `pannier_dev_${digest.slice(0, 6)}`;
}

/** Creates the database if it is missing, migrates it, and gives its address. */
export async function prepareDatabase(
  postgres: string,
  name: string,
  reset: boolean,
): Promise<string> {
  const quoted = pg.escapeIdentifier(name);
  if (reset) await runOnce(postgres, `DROP DATABASE IF EXISTS ${quoted} WITH (FORCE)`);
  const found = await runOnce(
    postgres,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (found.rowCount === 0) {
    await runOnce(postgres, `CREATE DATABASE ${quoted} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  const url = withDatabaseName(postgres, name);
  await migrate(url).catch((cause: Error) => {
    throw new Error(`${cause.message}\nTo start with new demo data, run: npm run dev -- --reset`);
  });
  return url;
}
