import type { Sql } from '../database';
import type { App } from '../http';

const VACUUM_EVERY_S = 20;

/**
 * Tidies the small tables that have doubled or turned over, as `jobs` does every few seconds in a
 * city. Autovacuum comes once a minute at best, and not at all while large tables keep it busy.
 */
export async function vacuumBusyTables(sql: Sql): Promise<void> {
  const tables = await sql.rows<{ name: string }>(
    `SELECT relid::regclass::text AS name FROM pg_stat_user_tables JOIN pg_class ON oid = relid
      WHERE schemaname = current_schema AND pg_has_role(relowner, 'USAGE')
        AND n_dead_tup + n_ins_since_vacuum > reltuples + 1000
        AND pg_total_relation_size(relid) < pg_size_bytes('100 MB')`,
  );
  // Truncating would stop writes for a moment, to free pages that are needed again at once.
  for (const { name } of tables) await sql.run(`VACUUM (SKIP_LOCKED, TRUNCATE false) ${name}`);
}

export function registerVacuum({ jobs, db }: App): void {
  jobs.every('database.vacuum', VACUUM_EVERY_S, () => vacuumBusyTables(db));
}
