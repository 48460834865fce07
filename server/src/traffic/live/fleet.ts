import type { Point, Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import type { Engine } from '../../routing/engine/engine';
import { type Fix, type MatchedTrail, matchTrail, tidyFixes } from '../matching';
import { pingsBetween } from '../pings';
import { passagesOf } from '../usual/passages';
import { type RidePace, savePaces } from './pace';
import { SIGHTING_LIFE_S } from './reports';
import { sightingsOf, whileRiding } from './sightings';

export const TRAIL_S = 300;
/** Of a larger fleet, each round looks at a random sample. */
const MOST_TRAILS_A_ROUND = 200;
const LEAST_WITNESSES = 2;

export interface Trail {
  /** Tells one vehicle from another. */
  witness: string;
  vehicle: Vehicle;
  fixes: Fix[];
  /** The stores and doors that it has business at. */
  errands: Point[];
}

function readTrails(sql: Sql): Promise<Trail[]> {
  const since = `now() - $1 * interval '1 second'`;
  return sql.rows(
    `SELECT rider_id AS witness, vehicle_type AS vehicle,
            ${pingsBetween('sample.rider_id', since, 'now()')} AS fixes,
            ARRAY(
              SELECT json_build_object('lat', place.lat, 'lng', place.lng)
                FROM orders, LATERAL (VALUES (store_lat, store_lng), (drop_lat, drop_lng)) place (lat, lng)
               WHERE (orders.rider_id = sample.rider_id AND ended_at IS NULL)
                  OR (orders.rider_id = sample.rider_id AND ended_at > ${since})
            ) AS errands
       FROM (SELECT rider_id, vehicle_type FROM rider_positions JOIN riders ON id = rider_id
              WHERE vehicle_type <> 'bike' AND at > ${since} AND heard_at > now() - interval '1 minute'
              ORDER BY random() LIMIT $2) sample`,
    [TRAIL_S, MOST_TRAILS_A_ROUND],
  );
}

/**
 * A road's speed is the median of its sightings, where newer ones weigh more. It is never the
 * slowest of them, so that one slow rider is no jam.
 */
async function reportRoads(sql: Sql, roads: string[], now: Date): Promise<void> {
  await sql.run(
    `WITH fresh AS (
       SELECT *, least(1, 1 - date_part('epoch', $2 - seen_at) / $3) AS weight
         FROM road_sightings
        WHERE road = ANY ($1) AND seen_at > $2::timestamptz - $3 * interval '1 second'
     ), ranked AS (
       SELECT *, sum(weight) OVER whole AS evidence, max(seen_at) OVER whole AS last_seen_at,
              row_number() OVER slowest_first AS place, sum(weight) OVER slowest_first AS as_slow
         FROM fresh
       WINDOW whole AS (PARTITION BY road), slowest_first AS (whole ORDER BY speed_kmh, witness)
     )
     INSERT INTO traffic_reports (id, lat, lng, heading, speed_kmh, evidence, reported_at, expires_at)
     SELECT DISTINCT ON (road) road, lat, lng, heading, speed_kmh, evidence, $2,
            last_seen_at + $3 * interval '1 second'
       FROM ranked WHERE place >= $4 AND as_slow > evidence / 2
      ORDER BY road, place
     ON CONFLICT (id) DO UPDATE
        SET speed_kmh = excluded.speed_kmh, evidence = excluded.evidence,
            reported_at = excluded.reported_at, expires_at = excluded.expires_at`,
    [roads, now, SIGHTING_LIFE_S, LEAST_WITNESSES],
  );
}

/** Gives the roads of which something new was seen. */
async function saveSightings(sql: Sql, sightings: object[]): Promise<string[]> {
  const seen = await sql.rows<{ road: string }>(
    `INSERT INTO road_sightings (road, witness, lat, lng, heading, speed_kmh, seen_at)
     SELECT DISTINCT ON (road, witness)
            road, witness, lat, lng, heading, "speedKmh", to_timestamp("seenAtS")
       FROM json_to_recordset($1) AS (road text, witness text, lat float8, lng float8, heading real,
                                      "speedKmh" real, "seenAtS" float8)
      ORDER BY road, witness, "seenAtS" DESC
     ON CONFLICT (road, witness) DO UPDATE
        SET speed_kmh = excluded.speed_kmh, seen_at = excluded.seen_at
      WHERE excluded.seen_at > road_sightings.seen_at
     RETURNING road`,
    [JSON.stringify(sightings)],
  );
  return seen.map(({ road }) => road);
}

function paceOf(engine: Engine, { witness, vehicle }: Trail, riding: MatchedTrail): RidePace {
  const start = riding.path.line.at(0);
  const moment = engine.zones.momentAt(start, engine.nowMs());
  const pace = { witness, zoneId: engine.zones.nearest(start).id, takenS: 0, usualS: 0 };
  const zoneFactor = engine.pace.factorIn(pace.zoneId);
  for (const { piece, mapS, takenS } of passagesOf(riding)) {
    const factor = engine.usual.factorOn(piece, vehicle, moment);
    // What a road's live speed adds to the zone's pace must not count for the whole zone as well.
    const zoneS = (piece.lengthM / piece.speed) * factor * zoneFactor;
    const roadS = engine.live.roadUnder(piece)?.secondsOver(piece.lengthM, zoneS) ?? zoneS;
    pace.takenS += (takenS * zoneS) / roadS;
    pace.usualS += mapS * factor;
  }
  return pace;
}

/** Turns recent trails into live traffic. Seeing the same pings again adds no evidence. */
export async function observeTrails(engine: Engine, trails: Trail[]): Promise<void> {
  if (trails.length === 0) return;
  const sightings: object[] = [];
  const paces: RidePace[] = [];
  for (const trail of trails) {
    const matched = await matchTrail(engine, tidyFixes(trail.fixes), trail.vehicle);
    if (!matched) continue;
    const riding = whileRiding(matched, trail.errands);
    paces.push(paceOf(engine, trail, riding));
    for (const { edgeId, ...sighting } of sightingsOf(riding)) {
      sightings.push({
        ...sighting,
        witness: trail.witness,
        road: `${engine.graphVersion} ${edgeId}`,
      });
    }
  }
  const now = new Date(engine.nowMs());
  await reportRoads(engine.db, await saveSightings(engine.db, sightings), now);
  await savePaces(
    engine.db,
    paces.filter(({ usualS }) => usualS > 0),
    now,
  );
}

export async function watchFleet(engine: Engine): Promise<void> {
  await observeTrails(engine, await readTrails(engine.db));
}
