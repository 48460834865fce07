import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Sql } from '../../../server/src/database';

export const ZONE = {
  id: 'centre',
  name: 'Centre',
  center: { lat: 48.8566, lng: 2.3522 },
  radiusKm: 5,
  timezone: 'Europe/Paris',
  currency: 'EUR',
  country: 'FR',
  emergencyNumber: '112',
};

export const STORE = { lat: 48.8566, lng: 2.3522 };
export const DOOR = { lat: 48.86913, lng: 2.33127 };

export const now = () => new Date().toISOString();
export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

/** The dispatcher's INSERT. `columns` adds to or replaces a plain order's, in snake_case. */
export function dispatchOrder(sql: Sql, columns: Record<string, unknown> = {}) {
  const row = {
    platform_ref: randomUUID(),
    store_name: 'Marché Rivoli',
    store_lat: STORE.lat,
    store_lng: STORE.lng,
    drop_lat: DOOR.lat,
    drop_lng: DOOR.lng,
    drop_address: 'Flat 4B, 12 Rue de la Paix, 75002 Paris',
    customer_first_name: 'Camille',
    customer_id: `customer-${randomUUID()}`,
    items: [{ name: 'Rice', qty: 2, perishable: false }],
    due_at: inMinutes(30),
    base_pay: 650,
    currency: 'EUR',
    ...columns,
  };
  const values = Object.values({ ...row, items: JSON.stringify(row.items) });
  return sql.one<{ id: string; trackingToken: string; deliveryPin: string; customerId: string }>(
    `INSERT INTO orders (${Object.keys(row)}) VALUES (${values.map((_, i) => `$${i + 1}`)})
     ON CONFLICT (platform_ref) DO NOTHING RETURNING id, tracking_token, delivery_pin, customer_id`,
    values,
  );
}

export function samplePhoto({ width = 320, height = 240 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#7a9' } })
    .withExif({ IFD0: { Make: 'TellingCamera' }, IFD3: { GPSLatitude: '48/1 52/1 8/1' } })
    .jpeg()
    .toBuffer();
}

export function photoForm(fields: Record<string, unknown>, photo: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set('photo', new Blob([photo], { type: 'image/jpeg' }), 'proof.jpg');
  return form;
}
