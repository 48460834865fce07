import { SECOND_MS } from '@pannier/domain';

import type { Sql } from '../../database';
import { SIGHTING_LIFE_S } from './reports';

const REFRESH_MS = 2 * SECOND_MS;
const LEAST_WITNESSES = 10;
/** Seconds of riding that it takes to move a zone's factor half-way from 1 to what was seen. */
const DOUBT_S = 3000;

export interface RidePace {
  witness: string;
  zoneId: string;
  takenS: number;
  usualS: number;
}

export async function savePaces(sql: Sql, paces: RidePace[], now: Date): Promise<void> {
  await sql.run(
    `INSERT INTO ride_paces (witness, zone_id, taken_s, usual_s, seen_at)
     SELECT *, $2 FROM json_to_recordset($1) AS (witness text, "zoneId" text, "takenS" real, "usualS" real)
     ON CONFLICT (witness) DO UPDATE
        SET zone_id = excluded.zone_id, taken_s = excluded.taken_s, usual_s = excluded.usual_s,
            seen_at = excluded.seen_at`,
    [JSON.stringify(paces), now],
  );
}

/** How much slower or quicker than usual a whole zone is just now, as in rain or on a holiday. */
export class ZonePace {
  private factors = new Map<string, number>();
  private readAtMs = 0;

  constructor(private readonly sql: Sql) {}

  async catchUp(nowMs: number): Promise<void> {
    if (nowMs - this.readAtMs < REFRESH_MS) return;
    // A rider in a jam counts as no more than twice as slow: the jam is that road's own.
    const zones = await this.sql.rows<{ zoneId: string; factor: number }>(
      `SELECT zone_id, (sum(least(taken_s, 2 * usual_s)) + $3) / (sum(usual_s) + $3) AS factor
         FROM ride_paces WHERE seen_at > $1::timestamptz - $2 * interval '1 second'
        GROUP BY zone_id HAVING count(*) >= $4`,
      [new Date(nowMs), SIGHTING_LIFE_S, DOUBT_S, LEAST_WITNESSES],
    );
    this.factors = new Map(zones.map(({ zoneId, factor }) => [zoneId, factor]));
    this.readAtMs = nowMs;
  }

  factorIn(zoneId: string): number {
    return this.factors.get(zoneId) ?? 1;
  }
}
