import type { Order, Point, ServerEvent } from '@pannier/domain';

import { batched } from '../database';
import type { App } from '../http';
import { markOffersSeen, type OfferSeen } from './offers';
import { metresToStore, RIDER_POSITION, riderView } from './riderView';
import { ORDER_COLUMNS, type OrderRow } from './rows';

type OrderWithAudience = OrderRow & { audience: [riderId: string, position: Point | null][] };

// No text can hold this, since JSON escapes its quotes.
const DISTANCE_FIELD = `"${'distanceToStoreM' satisfies keyof Order}":`;

/** Serializes an order once for a whole zone, whose riders differ only in their way to the store. */
function framesOf(row: OrderRow): (position: Point | null) => string {
  const order = riderView(row);
  const event: ServerEvent =
    order.state === 'offered'
      ? { type: 'offer', order }
      : { type: 'order_update', orderId: order.id, order };
  const [before, after] = JSON.stringify(event).split(`${DISTANCE_FIELD}null`);
  return (position) => `${before}${DISTANCE_FIELD}${metresToStore(position, row)}${after}`;
}

/** Sends each changed order to whoever may see it now, as read in that same snapshot. */
async function sendOrders({ db, sockets }: App, orderIds: string[]): Promise<void> {
  const rows = await db.hot.rows<OrderWithAudience>(
    `SELECT ${ORDER_COLUMNS}, to_json(ARRAY(
              SELECT json_build_array(rider_id, rider_position) FROM (
                SELECT rider_id, ${RIDER_POSITION}
                  FROM (SELECT rider_id FROM live_offers WHERE order_id = orders.id
                        UNION ALL
                        SELECT orders.rider_id
                         WHERE orders.state <> 'offered' AND orders.rider_id IS NOT NULL) viewers
                  LEFT JOIN rider_positions USING (rider_id)
              ) placed
            )) AS audience
       FROM orders WHERE id = ANY ($1)`,
    [orderIds],
  );
  for (const row of rows) {
    const frameFor = framesOf(row);
    for (const [riderId, position] of row.audience) {
      sockets.sendJson('rider', riderId, frameFor(position));
    }
  }
}

/** Takes changed open offers off the screens of the zone's riders who no longer have them. */
async function withdrawOpenOffers({ db, sockets }: App, orderIds: string[]): Promise<void> {
  const withdrawn = await db.hot.rows<{ orderId: string; riderIds: string[] }>(
    `SELECT id AS order_id, to_json(ARRAY(
              SELECT id FROM riders
               WHERE zone_id = orders.zone_id AND on_duty AND id IS DISTINCT FROM orders.rider_id
              EXCEPT SELECT rider_id FROM live_offers WHERE order_id = orders.id
            )) AS rider_ids
       FROM orders WHERE id = ANY ($1)`,
    [orderIds],
  );
  for (const { orderId, riderIds } of withdrawn) {
    sockets.sendToEach('rider', riderIds, { type: 'order_update', orderId, order: null });
  }
}

/** Keeps the order lists of this server's connected riders current. */
export function registerOrderFeed(app: App): void {
  const { bus, sockets, db } = app;
  bus.on('order', (orderIds) => sendOrders(app, orderIds));
  bus.on('open_offer', (orderIds) => withdrawOpenOffers(app, orderIds));
  bus.on('rider_orders', (riderIds) => {
    for (const id of riderIds) sockets.send('rider', id, { type: 'changed', resource: 'orders' });
  });

  const markSeen = batched((seen: OfferSeen[]) => markOffersSeen(db, seen));
  sockets.on('ack', async ({ orderId }, peer) => {
    if (orderId && peer.audience === 'rider') await markSeen({ orderId, riderId: peer.id });
  });
}
