import { randomInt, randomUUID } from 'node:crypto';

import { distanceM, type Point } from '@pannier/domain';

import type { Sql } from '../../server/src/database';
import type { Places } from '../town';
import { anyOf, fillBasket } from './baskets';

const CUSTOMERS = ['Camille', 'Noor', 'Mateo', 'Ingrid', 'Yusuf', 'Amara', 'Hugo', 'Mei'];
const NOTES = [
  'Second floor, the blue door on the left.',
  'The bell is broken, so please knock.',
  'Baby asleep. Please do not ring.',
  null,
];
const PICKUP_NOTES = ['Collect from the shelf beside the tills.', 'Ask at the service desk.', null];

const TO_STORE_M = 700;
// Far enough for the customer to hear "on the way" well before "close by".
const TO_DOOR_M = 1700;

export interface OrderTerms {
  dueInMinutes: number;
  urgent: boolean;
  chilled: boolean;
  /** In minor units. */
  pay: number;
}

export interface NewOrder extends OrderTerms {
  /** Starts the platform's reference. */
  series: string;
  riderId: string | null;
  near: Point;
}

/** One of the `count` places that lie nearest to `metres` away. */
function placeAbout<P extends Point>(places: P[], from: Point, metres: number, count: number): P {
  const ranked = places
    .map((place) => ({ place, miss: Math.abs(distanceM(from, place) - metres) }))
    .sort((a, b) => a.miss - b.miss);
  return anyOf(ranked.slice(0, count)).place;
}

/** Makes up an order and inserts it as a platform's dispatcher does. */
export async function dispatchOrder(sql: Sql, places: Places, order: NewOrder): Promise<void> {
  const store = placeAbout(places.stores, order.near, TO_STORE_M, 2);
  const door = placeAbout(places.addresses, store, TO_DOOR_M, 60);
  const row = {
    platform_ref: `${order.series}-${randomInt(1e7, 1e8)}`,
    rider_id: order.riderId,
    store_name: store.name,
    store_address: store.address,
    store_lat: store.lat,
    store_lng: store.lng,
    pickup_code: `${anyOf([...'ABCDEFGHK'])}-${randomInt(10, 100)}`,
    pickup_notes: anyOf(PICKUP_NOTES),
    drop_address: door.address,
    drop_area: door.area,
    drop_lat: door.lat,
    drop_lng: door.lng,
    customer_id: randomUUID(),
    customer_first_name: anyOf(CUSTOMERS),
    customer_phone: `+3363998${randomInt(5000, 9000)}`,
    notes: anyOf(NOTES),
    items: JSON.stringify(fillBasket(order.chilled)),
    urgent: order.urgent,
    base_pay: order.pay,
    currency: places.zone.currency,
  };
  const values = Object.values(row);
  await sql.run(
    `INSERT INTO orders (due_at, ${Object.keys(row)})
     VALUES (now() + $1 * interval '1 minute', ${values.map((_, index) => `$${index + 2}`)})
     ON CONFLICT (platform_ref) DO NOTHING`,
    [order.dueInMinutes, ...values],
  );
}
