import type { Sql } from '../database';

/**
 * Reads a table that has the `stamp_change` trigger: all of it at first, then what has changed. A
 * row may come twice, but a transaction that commits late is never missed.
 */
export function changeFeed<Row>(sql: Sql, table: string, columns: string): () => Promise<Row[]> {
  let oldestUnseen: string | undefined;
  return async () => {
    const { oldestRunning } = await sql.one<{ oldestRunning: string }>(
      'SELECT pg_snapshot_xmin(pg_current_snapshot()) AS oldest_running',
    );
    const all = `SELECT ${columns} FROM ${table}`;
    // Rows restored from another cluster can carry numbers that this one has not reached.
    const rows = await (oldestUnseen
      ? sql.rows<Row>(
          `${all} WHERE changed_in BETWEEN $1 AND pg_snapshot_xmax(pg_current_snapshot())`,
          [oldestUnseen],
        )
      : sql.rows<Row>(all));
    oldestUnseen = oldestRunning;
    return rows;
  };
}
