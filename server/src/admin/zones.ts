import type { Zone } from '@pannier/domain';

import type { Sql } from '../database';

export async function addZone(sql: Sql, zone: Zone): Promise<void> {
  const { id, name, center, radiusKm, timezone, currency, country, emergencyNumber } = zone;
  await sql.run(
    `INSERT INTO zones
       (id, name, center_lat, center_lng, radius_km, timezone, currency, country, emergency_number)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, name, center.lat, center.lng, radiusKm, timezone, currency, country, emergencyNumber],
  );
}
