import { formatPoint, type Point } from '@pannier/domain';

import type { Sql } from '../../database';

export const SIGHTING_LIFE_S = 600;

/** A point on a road, with the direction of travel that is meant. Null means both. */
export interface RoadSpot extends Point {
  heading: number | null;
}

export interface Report extends RoadSpot {
  id: string;
  speedKmh: number;
  evidence: number | null;
  reportedAt: string;
  expiresAt: string;
}

export const REPORT_COLUMNS = 'id, lat, lng, heading, speed_kmh, evidence, reported_at, expires_at';

/** An operator's word on some roads, which outranks the fleet's. A speed of 0 closes them. */
export async function reportTraffic(
  sql: Sql,
  spots: RoadSpot[],
  { speedKmh, minutes }: { speedKmh: number; minutes: number },
): Promise<void> {
  const named = spots.map((spot) => ({ ...spot, id: `${formatPoint(spot)} ${spot.heading}` }));
  await sql.run(
    `INSERT INTO traffic_reports (id, lat, lng, heading, speed_kmh, expires_at)
     SELECT DISTINCT ON (id) id, lat, lng, heading, $2::real, now() + $3 * interval '1 minute'
       FROM json_populate_recordset(NULL::traffic_reports, $1)
     ON CONFLICT (id) DO UPDATE
        SET speed_kmh = excluded.speed_kmh, reported_at = now(), expires_at = excluded.expires_at`,
    [JSON.stringify(named), speedKmh, minutes],
  );
}

export function listOperatorReports(sql: Sql): Promise<Report[]> {
  return sql.rows(
    `SELECT ${REPORT_COLUMNS} FROM traffic_reports
      WHERE evidence IS NULL AND expires_at > now() ORDER BY reported_at, id`,
  );
}

/** Ends these reports, well enough in the past for a server whose clock is behind. */
export async function endReports(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(
    `UPDATE traffic_reports SET expires_at = now() - interval '5 minutes' WHERE id = ANY ($1)`,
    [ids],
  );
}

/** An operator's ended report stays for a day, for an engine that was cut off when it was ended. */
export async function sweepTraffic(sql: Sql): Promise<void> {
  await sql.run(
    `WITH sightings AS (DELETE FROM road_sightings WHERE seen_at < now() - $1 * interval '1 second'),
          paces AS (DELETE FROM ride_paces WHERE seen_at < now() - $1 * interval '1 second')
     DELETE FROM traffic_reports
      WHERE expires_at < now() - CASE WHEN evidence IS NULL THEN interval '1 day' ELSE '10 min' END`,
    [SIGHTING_LIFE_S],
  );
}
