import { randomBytes } from 'node:crypto';

import { findPostgres, runOnce, withDatabaseName } from '../../../dev/database/postgres';
import { type Database, migrate } from '../../../server/src/database';

export async function createScratchDatabase({ migrated = true } = {}) {
  const postgres = await findPostgres();
  const name = `pannier_test_${randomBytes(6).toString('hex')}`;
  await runOnce(postgres, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = withDatabaseName(postgres, name);
  const drop = () => runOnce(postgres, `DROP DATABASE ${name} WITH (FORCE)`);
  if (migrated) {
    await migrate(url).catch(async (error) => {
      await drop();
      throw error;
    });
  }
  return { url, name, drop };
}

/** Runs an UPDATE past the table's triggers, to make its rows look older than they are. */
export function backdate(db: Database, table: string, change: string, values: unknown[] = []) {
  return db.transaction(async (tx) => {
    await tx.run(`ALTER TABLE ${table} DISABLE TRIGGER USER`);
    await tx.run(`UPDATE ${table} SET ${change}`, values);
    await tx.run(`ALTER TABLE ${table} ENABLE TRIGGER USER`);
  });
}
