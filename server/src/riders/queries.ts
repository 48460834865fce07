import type { Rider } from '@pannier/domain';

import type { Sql } from '../database';

export interface HeldRider {
  id: string;
  zoneId: string;
  onDuty: boolean;
  activeOrders: number;
}

/**
 * Locks the rider until the transaction ends; lock any order first. A plain FOR UPDATE would also
 * stall every batch of pings that holds one of theirs.
 */
export function holdRider(tx: Sql, riderId: string): Promise<HeldRider> {
  return tx.one(
    'SELECT id, zone_id, on_duty, active_orders FROM riders WHERE id = $1 FOR NO KEY UPDATE',
    [riderId],
  );
}

const RIDERS = `
  SELECT riders.id, display_name, phone, email, vehicle_type, status, on_duty, set_offline_at,
         emergency_contact_name, emergency_contact_phone, emergency_dials_first,
         notify_offers, notify_support, notify_earnings, rating_avg, created_at, zone_id,
         json_build_object(
           'id', zones.id, 'name', name, 'radiusKm', radius_km, 'timezone', timezone,
           'center', json_build_object('lat', center_lat, 'lng', center_lng),
           'currency', currency, 'country', country, 'emergencyNumber', emergency_number
         ) AS zone
    FROM riders JOIN zones ON zones.id = zone_id`;

export function readRider(sql: Sql, riderId: string): Promise<Rider> {
  return sql.one(`${RIDERS} WHERE riders.id = $1`, [riderId]);
}

export function readRiders(sql: Sql, riderIds: string[]): Promise<Rider[]> {
  return sql.rows(`${RIDERS} WHERE riders.id = ANY ($1)`, [riderIds]);
}
