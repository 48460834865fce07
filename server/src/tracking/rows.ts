import type { Point, Tracking } from '@pannier/domain';

import type { Sql } from '../database';
import { ORDER_COLUMNS, type OrderRow } from '../orders';

/** What decides whether a customer sees their rider, all from one snapshot. */
export interface WhereaboutsRow extends Pick<
  OrderRow,
  'id' | 'state' | 'readAt' | 'storeLat' | 'storeLng' | 'dropLat' | 'dropLng'
> {
  position: Tracking['position'];
  heading: number | null;
  heardAt: string | null;
  pickedUpAt: string | null;
  otherDoors: Point[];
}

export type TrackingRow = OrderRow &
  WhereaboutsRow &
  Pick<Tracking, 'timezone' | 'rider' | 'closeBy' | 'waitEndsAt' | 'hasPhoto' | 'rating'>;

export const RIDER_FIRST_NAME = `substring(riders.display_name FROM '\\S+')`;

const WHEREABOUTS_COLUMNS = `
  CASE WHEN seen.at IS NOT NULL THEN json_build_object('lat', seen.lat, 'lng', seen.lng, 'at', seen.at)
  END AS position,
  seen.heading, seen.heard_at, pickup.corrected_at AS picked_up_at,
  to_json(ARRAY(
    SELECT json_build_object('lat', other.drop_lat, 'lng', other.drop_lng)
      FROM (SELECT id, drop_lat, drop_lng FROM orders carried
             WHERE rider_id = orders.rider_id
               AND ended_at IS NULL AND state IN ('picked_up', 'near_customer')
            UNION ALL
            SELECT id, drop_lat, drop_lng FROM orders ended
             WHERE rider_id = orders.rider_id
               AND ended_at >= least(pickup.corrected_at, seen.at - interval '2 minutes')) other
     WHERE other.id <> orders.id
  )) AS other_doors`;

const WHEREABOUTS_TABLES = `
  orders
  LEFT JOIN rider_positions seen ON seen.rider_id = orders.rider_id
  LEFT JOIN status_events pickup ON pickup.order_id = orders.id AND pickup.state = 'picked_up'`;

export function readWhereabouts(sql: Sql, orderIds: string[]): Promise<WhereaboutsRow[]> {
  return sql.rows(
    `SELECT orders.id, orders.state, statement_timestamp() AS read_at,
            store_lat, store_lng, drop_lat, drop_lng, ${WHEREABOUTS_COLUMNS}
       FROM ${WHEREABOUTS_TABLES} WHERE orders.id = ANY ($1)`,
    [orderIds],
  );
}

export function readTrackingRows(sql: Sql, orderIds: string[]): Promise<TrackingRow[]> {
  return sql.rows(
    `SELECT ${ORDER_COLUMNS}, ${WHEREABOUTS_COLUMNS},
            (SELECT timezone FROM zones WHERE id = orders.zone_id),
            (SELECT json_build_object('firstName', ${RIDER_FIRST_NAME}, 'vehicle', vehicle_type)
               FROM riders WHERE id = orders.rider_id AND orders.state <> 'offered') AS rider,
            EXISTS (SELECT FROM customer_notices
                     WHERE order_id = orders.id AND kind = 'approaching') AS close_by,
            (SELECT wait_ends_at FROM customer_notices
              WHERE order_id = orders.id AND kind = 'rider_waiting' AND orders.ended_at IS NULL),
            EXISTS (SELECT FROM proofs_of_delivery
                     WHERE order_id = orders.id AND photo_id IS NOT NULL) AS has_photo,
            (SELECT json_build_object('stars', stars, 'feedback', feedback)
               FROM ratings WHERE order_id = orders.id) AS rating
       FROM ${WHEREABOUTS_TABLES} WHERE orders.id = ANY ($1)`,
    [orderIds],
  );
}
