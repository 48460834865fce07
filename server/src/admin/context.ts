import { type Database, openDatabase, type Sql } from '../database';
import { readStorageSettings, type StorageSettings } from '../settings';

/** Runs a command's work on the database that the settings name, then closes it. */
export async function withDatabase<T>(
  work: (db: Database, settings: StorageSettings) => Promise<T>,
): Promise<T> {
  const settings = readStorageSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL, 2);
  try {
    return await work(db, settings);
  } finally {
    await db.close();
  }
}

export function withTransaction<T>(work: (tx: Sql) => Promise<T>): Promise<T> {
  return withDatabase((db) => db.transaction(work));
}

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}
