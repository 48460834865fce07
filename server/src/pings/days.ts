import pg from 'pg';

import type { Database, Sql } from '../database';

const DAYS_AHEAD = 3;

export async function makeComingPingDays(sql: Sql): Promise<void> {
  await sql.run('SELECT make_ping_day(utc_day(now()) + ahead) FROM generate_series(0, $1) ahead', [
    DAYS_AHEAD,
  ]);
}

/**
 * Drops the days that ended more than `keptDays` ago, while pings go on being written. A run that
 * was cut short is finished by the next.
 */
export async function dropOldPingDays(db: Database, keptDays: number): Promise<void> {
  const days = await db.rows<{ partitionName: string; halfDetached: boolean | null }>(
    `WITH closed AS (
       UPDATE ping_days SET open = false WHERE day < utc_day(now()) - $1::integer OR NOT open
       RETURNING day, partition_name
     )
     SELECT partition_name, inhdetachpending AS half_detached
       FROM closed LEFT JOIN pg_inherits ON inhrelid = to_regclass(partition_name)
      ORDER BY inhdetachpending DESC, day`,
    [keptDays],
  );
  for (const { partitionName, halfDetached } of days) {
    const table = pg.escapeIdentifier(partitionName);
    if (halfDetached !== null) {
      const manner = halfDetached ? 'FINALIZE' : 'CONCURRENTLY';
      await db.run(`ALTER TABLE location_pings DETACH PARTITION ${table} ${manner}`);
    }
    await db.run(`DROP TABLE IF EXISTS ${table}`);
    await db.run('DELETE FROM ping_days WHERE partition_name = $1', [partitionName]);
  }
}
