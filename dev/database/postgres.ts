import { userInfo } from 'node:os';

import pg from 'pg';

import { connectionConfig } from '../../server/src/database';

/** Where Homebrew, Postgres.app, Debian and the usual container leave a fresh PostgreSQL. */
function usualAddresses(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    `postgres://${user}@127.0.0.1:5432/postgres`,
    `postgres://${user}@%2Fvar%2Frun%2Fpostgresql/postgres`,
    'postgres://postgres:postgres@127.0.0.1:5432/postgres',
  ];
}

/** Runs one statement outside any pool, as CREATE and DROP DATABASE need. */
export async function runOnce(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(connectionConfig(url));
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The PostgreSQL in which development and tests make databases of their own. */
export async function findPostgres(): Promise<string> {
  const given = process.env.DATABASE_URL;
  for (const url of given ? [given] : usualAddresses()) {
    const mayCreate = await runOnce(
      url,
      'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
    ).catch(() => undefined);
    if (mayCreate?.rowCount) return url;
  }
  throw new Error(
    `Start PostgreSQL ${given ? 'at DATABASE_URL' : 'on port 5432'}, or set DATABASE_URL to a running one whose role may create databases (postgres://USER:PASSWORD@HOST:PORT/postgres).`,
  );
}

export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}
