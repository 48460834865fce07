import type { Order, TimelineEntry } from '@pannier/domain';

import type { Sql, Transaction } from '../database';
import { notFound } from '../http';

type Derived =
  | 'maskedAddress'
  | 'dropArea'
  | 'priorityScore'
  | 'distanceToStoreM'
  | 'tripDistanceM'
  | 'pinTriesLeft';

/** A whole order, secrets included. Riders get it only through `riderView`. */
export interface OrderRow extends Omit<Order, Derived> {
  zoneId: string;
  dropArea: string | null;
  customerId: string;
  customerPhone: string | null;
  deliveryPin: string;
  wrongPinTries: string[];
  trackingToken: string;
  endedAt: string | null;
  customerErasedAt: string | null;
  /** The steps since the order was last handed to the dispatcher, on the server's clock. */
  timeline: TimelineEntry[];
  /** The database's clock at the moment of reading. */
  readAt: string;
}

/** The select list of an `OrderRow`, for a statement that reads from `orders`. */
export const ORDER_COLUMNS = `
  orders.*, statement_timestamp() AS read_at,
  (SELECT json_agg(json_build_object('state', step.state, 'at', step.corrected_at) ORDER BY step.id)
     FROM status_events step
    WHERE step.order_id = orders.id
      AND step.id >= (SELECT max(offer.id) FROM status_events offer
                       WHERE offer.order_id = orders.id AND offer.state = 'offered')
  ) AS timeline`;

export async function readOrder(sql: Sql, orderId: string): Promise<OrderRow> {
  const order = await sql.first<OrderRow>(`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = $1`, [
    orderId,
  ]);
  if (!order) throw notFound('order');
  return order;
}

/** Locks the order until the transaction ends. Take it before any lock on its rider. */
export function holdOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  // A statement that waited for the lock would still read the timeline as it was before.
  tx.queue('SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE', [orderId]);
  return readOrder(tx, orderId);
}
