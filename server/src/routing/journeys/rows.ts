import { randomUUID } from 'node:crypto';

import type { MovingPoint, PlannableOrder, Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import type { StoredChoice, StoredPlan } from './plan';

/** A busy rider as the database has them. */
export interface Situation {
  riderId: string;
  vehicle: Vehicle;
  position: (MovingPoint & { at: string }) | null;
  orders: PlannableOrder[];
  revision: string | null;
  outdated: boolean | null;
  /** These two are left out when the reader already holds this revision. */
  plan: StoredPlan | null;
  choice: StoredChoice | null;
}

export const PLANNABLE_ORDER = `json_build_object(
  'id', id, 'state', state, 'dueAt', due_at,
  'storeLat', store_lat, 'storeLng', store_lng, 'dropLat', drop_lat, 'dropLng', drop_lng)`;

/** `held` gives each rider's id with the revision of their journey that the caller has. */
export function readSituations(
  sql: Sql,
  held: Map<string, Pick<Situation, 'revision'> | undefined>,
): Promise<Situation[]> {
  return sql.rows(
    `SELECT rider_id, vehicle_type AS vehicle, revision, outdated,
            CASE WHEN lat IS NOT NULL THEN
              json_build_object('lat', lat, 'lng', lng, 'heading', heading, 'speed', speed, 'at', at)
            END AS position,
            to_json(ARRAY(
              SELECT ${PLANNABLE_ORDER} FROM orders
               WHERE orders.rider_id = held.rider_id AND ended_at IS NULL AND state <> 'offered'
               ORDER BY due_at, id
            )) AS orders,
            CASE WHEN revision IS DISTINCT FROM held_revision THEN plan END AS plan,
            CASE WHEN revision IS DISTINCT FROM held_revision THEN choice END AS choice
       FROM unnest($1::uuid[], $2::uuid[]) AS held (rider_id, held_revision)
       JOIN riders ON riders.id = rider_id
       LEFT JOIN rider_positions USING (rider_id)
       LEFT JOIN journeys USING (rider_id)
      WHERE active_orders > 0`,
    [[...held.keys()], Array.from(held.values(), (journey) => journey?.revision)],
  );
}

/**
 * Gives the new revision, or nothing when the journey or one of its orders changed in the meantime.
 * The lock keeps an order from ending, and leaving its route behind, while the plan is written.
 */
export async function savePlan(
  sql: Sql,
  { riderId, revision, orders }: Situation,
  plan: StoredPlan,
  roadMarks: number[],
): Promise<string | undefined> {
  const saved = await sql.first<{ revision: string }>(
    `INSERT INTO journeys (rider_id, revision, plan, road_marks, outdated)
     SELECT $1, $2, $3, $4, false
      WHERE cardinality($5::uuid[]) = (SELECT count(*) FROM (
              SELECT FROM orders WHERE id = ANY ($5) AND is_active(state) FOR SHARE SKIP LOCKED
            ) active)
     ON CONFLICT (rider_id) DO UPDATE
        SET revision = $2, plan = $3, road_marks = $4, outdated = false
      WHERE journeys.revision = $6
     RETURNING revision`,
    [riderId, randomUUID(), plan, roadMarks, orders.map(({ id }) => id), revision],
  );
  return saved?.revision;
}

export async function saveChoice(
  tx: Sql,
  riderId: string,
  choice: StoredChoice,
  roadMarks: number[],
): Promise<void> {
  await tx.run(
    `INSERT INTO journeys (rider_id, revision, choice, road_marks, outdated)
     VALUES ($1, $2, $3, $4, true)
     ON CONFLICT (rider_id) DO UPDATE
        SET revision = $2, choice = $3, road_marks = $4, outdated = true`,
    [riderId, randomUUID(), choice, roadMarks],
  );
}

/**
 * Marks the journeys that use these roads as outdated, and gives their riders. It waits for no
 * lock, which could deadlock with a dispatcher who cancels many orders at once.
 */
export async function outdateJourneys(sql: Sql, roadMarks: number[]): Promise<string[]> {
  const rows = await sql.rows<{ riderId: string }>(
    `WITH touched AS (
       SELECT rider_id FROM journeys
        WHERE EXISTS (SELECT FROM unnest(road_marks) mark WHERE mark = ANY ($1::bigint[]))
     ), marked AS (
       UPDATE journeys SET outdated = true, revision = gen_random_uuid()
        WHERE rider_id IN (SELECT rider_id FROM journeys WHERE rider_id IN (TABLE touched)
                              FOR NO KEY UPDATE SKIP LOCKED)
     )
     TABLE touched`,
    [roadMarks],
  );
  return rows.map((row) => row.riderId);
}
