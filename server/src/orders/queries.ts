import { type Order, type Point, rankOrders } from '@pannier/domain';

import type { Sql } from '../database';
import { RIDER_POSITION, riderView, seenFrom } from './riderView';
import { ORDER_COLUMNS, type OrderRow } from './rows';

type PlacedOrder = OrderRow & { riderPosition: Point | null };

const FOR_RIDER = `SELECT ${ORDER_COLUMNS}, ${RIDER_POSITION}
                     FROM orders LEFT JOIN rider_positions ON rider_positions.rider_id = $1`;

function placedView(row: PlacedOrder): Order {
  return seenFrom(row.riderPosition, riderView(row));
}

/** The rider's active orders and live offers, best first. */
export async function listOrders(sql: Sql, riderId: string): Promise<Order[]> {
  const rows = await sql.rows<PlacedOrder>(
    `${FOR_RIDER}
      WHERE orders.id IN (
        SELECT id FROM orders WHERE rider_id = $1 AND ended_at IS NULL AND state <> 'offered'
        UNION ALL
        SELECT order_id FROM live_offers WHERE rider_id = $1
      )`,
    [riderId],
  );
  return rows[0] ? rankOrders(rows.map(placedView), Date.parse(rows[0].readAt)) : [];
}

/** The order as this rider sees it. The caller has checked that they may. */
export async function showOrder(sql: Sql, riderId: string, orderId: string): Promise<Order> {
  return placedView(await sql.one(`${FOR_RIDER} WHERE orders.id = $2`, [riderId, orderId]));
}

export function belongsTo(riderId: string, order: OrderRow): boolean {
  return order.riderId === riderId && order.state !== 'offered';
}

export async function isOfferedTo(sql: Sql, riderId: string, orderId: string): Promise<boolean> {
  const offers = await sql.run('SELECT FROM live_offers WHERE order_id = $1 AND rider_id = $2', [
    orderId,
    riderId,
  ]);
  return offers > 0;
}

/** Also true once support has taken the order back from them. */
export async function onceAccepted(sql: Sql, riderId: string, orderId: string): Promise<boolean> {
  const events = await sql.run('SELECT FROM status_events WHERE order_id = $1 AND rider_id = $2', [
    orderId,
    riderId,
  ]);
  return events > 0;
}
