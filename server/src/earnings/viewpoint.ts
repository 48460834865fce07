import type { Database, Sql } from '../database';

/** Whose money is looked at, when, and in which zone's terms. */
export interface Viewpoint {
  riderId: string;
  currency: string;
  timezone: string;
  asOf: string;
  today: string;
}

export function readViewpoint(sql: Sql, riderId: string): Promise<Viewpoint> {
  return sql.one(
    `SELECT riders.id AS rider_id, currency, timezone, now() AS as_of,
            local_day(now(), timezone) AS today
       FROM riders JOIN zones ON zones.id = zone_id WHERE riders.id = $1`,
    [riderId],
  );
}

/** Reads from one snapshot, so that totals agree with the rows beside them. */
export function inSnapshot<Result>(
  db: Database,
  riderId: string,
  read: (sql: Sql, viewpoint: Viewpoint) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.run('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return read(tx, await readViewpoint(tx, riderId));
  });
}
