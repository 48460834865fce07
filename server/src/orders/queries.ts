import { type Order, type Point, rankOrders } from '@pannier/domain';

import { batched, type Sql } from '../database';
import { metresToStore, RIDER_POSITION, riderView } from './riderView';
import { ORDER_COLUMNS, type OrderRow } from './rows';

type PlacedOrder = OrderRow & { riderPosition: Point | null };

function placedView(row: PlacedOrder): Order {
  return { ...riderView(row), distanceToStoreM: metresToStore(row.riderPosition, row) };
}

/** Lists a rider's active orders and live offers, best first. After an outage a whole fleet asks. */
export function createOrderLister(sql: Sql): (riderId: string) => Promise<Order[]> {
  const read = batched(async (riderIds: string[]) => {
    const lists = new Map<string, PlacedOrder[]>(riderIds.map((id) => [id, []]));
    const rows = await sql.rows<PlacedOrder & { asking: string }>(
      `SELECT asking, ${ORDER_COLUMNS}, ${RIDER_POSITION}
         FROM unnest($1::uuid[]) asking
         LEFT JOIN rider_positions ON rider_positions.rider_id = asking
         JOIN orders ON orders.id = ANY (ARRAY(
           SELECT id FROM orders WHERE rider_id = asking AND ended_at IS NULL AND state <> 'offered'
           UNION ALL
           SELECT order_id FROM live_offers WHERE rider_id = asking
         ))`,
      [[...lists.keys()]],
    );
    for (const row of rows) lists.get(row.asking)?.push(row);
    return lists;
  });
  return async (riderId) => {
    const rows = (await read(riderId)).get(riderId);
    return rows?.[0] ? rankOrders(rows.map(placedView), Date.parse(rows[0].readAt)) : [];
  };
}

/** The order as this rider sees it. The caller has checked that they may. */
export async function showOrder(sql: Sql, riderId: string, orderId: string): Promise<Order> {
  const row = await sql.one<PlacedOrder>(
    `SELECT ${ORDER_COLUMNS}, ${RIDER_POSITION}
       FROM orders LEFT JOIN rider_positions ON rider_positions.rider_id = $1
      WHERE orders.id = $2`,
    [riderId, orderId],
  );
  return placedView(row);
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
