import { FRESH_POSITION_S, isUsableAccuracy, type Ping, SECOND_MS } from '@pannier/domain';

import type { Sql } from '../database';

const MAX_HEADING = 360;
const MAX_SPEED_M_S = 150;
const MAX_ACCURACY_M = 1_000_000;
// This rule for `approaching` commits with its ping. The one by time needs a route, and comes later.
const CLOSE_BY_M = 500;

export interface RiderPings {
  riderId: string;
  pings: Ping[];
}

/** A reading that no sensor means is unknown. Rounding keeps the rest within a `real`. */
function reading(value: number | null | undefined, max: number): number | undefined {
  const plausible = typeof value === 'number' && value >= 0 && value <= max;
  return plausible ? Math.round(value * 100) / 100 : undefined;
}

function toRow(rider: string, ping: Ping): object {
  return {
    rider,
    sent: Date.parse(ping.at) / SECOND_MS,
    claimed: ping.correctedAt && Date.parse(ping.correctedAt) / SECOND_MS,
    lat: ping.lat,
    lng: ping.lng,
    heading: reading(ping.heading, MAX_HEADING),
    speed: reading(ping.speed, MAX_SPEED_M_S),
    accuracy: reading(ping.accuracy, MAX_ACCURACY_M),
    usable: isUsableAccuracy(ping.accuracy),
  };
}

// The first two inserts are sorted, and each needs all of the one before. Servers therefore take
// their locks in one sequence, and cannot deadlock.
const STORE_PINGS = `
  WITH fixes AS (
    SELECT rider AS rider_id, to_timestamp(coalesce(claimed, sent)) AS claimed,
           to_timestamp(sent) AS sent, lat, lng, heading, speed, accuracy, usable
      FROM json_to_recordset($1) AS fix (
             rider uuid, sent float8, claimed float8, lat float8, lng float8,
             heading real, speed real, accuracy real, usable boolean)
  ), stored AS (
    INSERT INTO location_pings
      (rider_id, corrected_at, at, lat, lng, heading, speed, accuracy, usable)
    SELECT rider_id, least(claimed, now()), sent, lat, lng, heading, speed, accuracy, usable
      FROM fixes
     WHERE (claimed > now() OR utc_day(claimed) IN (SELECT day FROM ping_days WHERE open))
       AND CASE WHEN claimed > now() OR claimed <= (
                       SELECT ahead_until FROM rider_positions WHERE rider_id = fixes.rider_id)
                THEN NOT is_repeated_ping(rider_id, sent) ELSE true END
     ORDER BY 1, 2, 3
        ON CONFLICT DO NOTHING
    RETURNING *
  ), newest AS MATERIALIZED (
    SELECT DISTINCT ON (rider_id) * FROM stored WHERE usable
     ORDER BY rider_id, corrected_at DESC, at DESC
  ), placed AS (
    INSERT INTO rider_positions AS known (rider_id, lat, lng, heading, speed, at, ahead_until)
    SELECT rider_id, lat, lng, heading, speed, corrected_at, ahead_until
      FROM (SELECT rider_id, max(claimed) FILTER (WHERE claimed > now()) AS ahead_until
              FROM fixes GROUP BY rider_id) heard
      FULL JOIN newest USING (rider_id)
     ORDER BY rider_id
        ON CONFLICT (rider_id) DO UPDATE
       SET heard_at = now(), ahead_until = greatest(known.ahead_until, excluded.ahead_until),
           (lat, lng, heading, speed, at) = (
             VALUES (known.lat, known.lng, known.heading, known.speed, known.at),
                    (excluded.lat, excluded.lng, excluded.heading, excluded.speed, excluded.at)
              ORDER BY 5 DESC NULLS LAST LIMIT 1)
    RETURNING rider_id, lat, lng, at
  ), moved AS (
    TABLE placed INTERSECT SELECT rider_id, lat, lng, corrected_at FROM newest
  ), nearby AS (
    INSERT INTO customer_notices (order_id, kind)
    SELECT close_by.id, 'approaching'
      FROM moved, LATERAL (
             SELECT id FROM orders
              WHERE rider_id = moved.rider_id AND ended_at IS NULL AND state = 'picked_up'
                AND metres_between(lat, lng, drop_lat, drop_lng) <= ${CLOSE_BY_M}
                -- A dispatcher that holds one order must not stall every rider's pings.
                FOR KEY SHARE SKIP LOCKED
           ) close_by
     WHERE at > now() - interval '${FRESH_POSITION_S} seconds'
        ON CONFLICT DO NOTHING
  )
  SELECT to_json(ARRAY(SELECT rider_id FROM moved)) AS moved`;

/** Stores many riders' pings in one statement, and names the riders who have a newer position. */
export async function storePings(sql: Sql, batches: RiderPings[]): Promise<string[]> {
  // A request with no fix still shows that the phone is there.
  const rows = batches.flatMap(({ riderId, pings }) =>
    pings.length > 0 ? pings.map((ping) => toRow(riderId, ping)) : { rider: riderId },
  );
  const { moved } = await sql.one<{ moved: string[] }>(STORE_PINGS, [JSON.stringify(rows)]);
  return moved;
}
