import { randomUUID } from 'node:crypto';

import type { Database } from '../../server/src/database';

export interface SeededDelivery {
  /** Now, by default. */
  deliveredAt?: string;
  storeName?: string;
  basePay?: number;
  /** Negative for a delivery ahead of its due time. */
  minutesLate?: number;
  tip?: number | undefined;
  bonus?: number | undefined;
  stars?: number | undefined;
  feedback?: string | undefined;
}

const SEEDED = `json_to_recordset($2) AS seeded (
  id uuid, "deliveredAt" timestamptz, "storeName" text, "basePay" integer, "minutesLate" integer,
  tip integer, bonus integer, stars smallint, feedback text
)`;

const INSERTS = [
  `INSERT INTO orders (id, platform_ref, state, zone_id, rider_id, store_name, store_lat, store_lng,
                       pickup_code, drop_address, drop_lat, drop_lng, customer_id,
                       customer_first_name, items, due_at, base_pay, currency, delivery_pin,
                       created_at, offer_expires_at, ended_at)
   SELECT seeded.id, 'PAST-' || upper(left(seeded.id::text, 13)), 'delivered', zone_id, riders.id,
          "storeName", center_lat, center_lng, 'A1', '1 Market Street', center_lat + 0.005, center_lng,
          'past-' || seeded.id, 'Alex', '[{"name": "Groceries", "qty": 1, "perishable": false}]',
          "deliveredAt" - "minutesLate" * interval '1 minute', "basePay", currency, '0000',
          "deliveredAt" - interval '25 minutes', "deliveredAt" - interval '24 minutes', "deliveredAt"
     FROM ${SEEDED}, riders JOIN zones ON zones.id = zone_id WHERE riders.id = $1`,
  `INSERT INTO status_events (order_id, rider_id, state, at, corrected_at, received_at)
   SELECT id, $1, state, at, at, at
     FROM ${SEEDED},
          (VALUES ('accepted', 24), ('at_store', 17), ('picked_up', 13), ('near_customer', 2),
                  ('delivered', 0)) AS step (state, minutes_before),
          LATERAL (SELECT "deliveredAt" - minutes_before * interval '1 minute' AS at) taken
    ORDER BY at`,
  `INSERT INTO ratings (order_id, rider_id, stars, feedback, at)
   SELECT id, $1, stars, feedback, "deliveredAt" FROM ${SEEDED} WHERE stars IS NOT NULL`,
  `INSERT INTO transactions (rider_id, type, amount, order_id, at)
   SELECT $1, type, amount, id, "deliveredAt"
     FROM ${SEEDED},
          LATERAL (VALUES ('delivery', "basePay"), ('bonus', bonus), ('tip', tip)) credit (type, amount)
    WHERE amount IS NOT NULL`,
];

/** Writes finished deliveries with their pay and ratings, and gives the orders' ids. */
export async function addPastDeliveries(
  db: Database,
  riderId: string,
  deliveries: SeededDelivery[],
): Promise<string[]> {
  const rows = deliveries.map((delivery) => ({
    id: randomUUID(),
    deliveredAt: new Date().toISOString(),
    storeName: 'Corner Grocer',
    basePay: 650,
    minutesLate: -5,
    ...delivery,
  }));
  await db.transaction(async (tx) => {
    // The rules would have each order offered, walked through its steps and announced.
    await tx.run('ALTER TABLE orders DISABLE TRIGGER USER');
    for (const insert of INSERTS) await tx.run(insert, [riderId, JSON.stringify(rows)]);
    await tx.run('ALTER TABLE orders ENABLE TRIGGER USER');
  });
  return rows.map((row) => row.id);
}
