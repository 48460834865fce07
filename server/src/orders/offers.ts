import { MAX_ACTIVE_ORDERS } from '@pannier/domain';

import type { Sql, Transaction } from '../database';
import { type ApiError, notFound } from '../http';
import { type HeldRider, holdRider } from '../riders';
import { belongsTo, isOfferedTo, onceAccepted } from './queries';
import { refusal, whyEnded } from './refusals';
import { holdOrder, type OrderRow } from './rows';
import { moveOrder } from './steps';

/** Why an order that is neither the rider's nor offered to them is out of reach. */
async function whyUnavailable(sql: Sql, rider: HeldRider, order: OrderRow): Promise<ApiError> {
  if (await onceAccepted(sql, rider.id, order.id)) return refusal('order_withdrawn');
  const isNamedOffer = order.state === 'offered' && order.riderId !== null;
  if (isNamedOffer ? order.riderId !== rider.id : order.zoneId !== rider.zoneId) {
    return notFound('order');
  }
  if (order.state === 'cancelled') return refusal('order_cancelled');
  if (order.state !== 'offered') return refusal('offer_taken');
  if (order.offerExpiresAt <= order.readAt) return refusal('offer_expired');
  if (!rider.onDuty) return refusal('rider_offline');
  return refusal(rider.activeOrders >= MAX_ACTIVE_ORDERS ? 'rider_full' : 'offer_declined');
}

/** Holds the order, so that it cannot become another rider's before it is shown. */
export async function checkMaySee(
  tx: Transaction,
  riderId: string,
  orderId: string,
): Promise<void> {
  const order = await holdOrder(tx, orderId);
  if (belongsTo(riderId, order) || (await isOfferedTo(tx, riderId, orderId))) return;
  throw await whyUnavailable(tx, await holdRider(tx, riderId), order);
}

/** A repeat by the winner succeeds, even past the deadline: their first reply may have been lost. */
export async function acceptOffer(
  tx: Transaction,
  riderId: string,
  orderId: string,
): Promise<void> {
  const order = await holdOrder(tx, orderId);
  if (belongsTo(riderId, order)) {
    if (!order.endedAt) return;
    throw refusal(whyEnded(order.state));
  }
  // These run in this order, so the offer is read under the rider's lock.
  const [rider, isOffered] = await Promise.all([
    holdRider(tx, riderId),
    isOfferedTo(tx, riderId, orderId),
  ]);
  if (!isOffered) throw await whyUnavailable(tx, rider, order);
  if (rider.activeOrders >= MAX_ACTIVE_ORDERS) throw refusal('rider_full');
  moveOrder(tx, { ...order, riderId }, 'accepted', { at: order.readAt });
}

/** Hides an open offer from this rider, and returns a named one to the dispatcher. */
export async function declineOffer(
  tx: Transaction,
  riderId: string,
  orderId: string,
): Promise<void> {
  const order = await holdOrder(tx, orderId);
  if (belongsTo(riderId, order)) throw refusal('step_not_allowed');
  if (!(await isOfferedTo(tx, riderId, orderId))) {
    const reason = await whyUnavailable(tx, await holdRider(tx, riderId), order);
    if (reason.code !== 'offer_declined') throw reason;
  } else if (order.riderId) {
    tx.queue('UPDATE orders SET rider_id = NULL, offer_expires_at = now() WHERE id = $1', [
      orderId,
    ]);
  } else {
    tx.queue(
      `INSERT INTO offer_replies (order_id, rider_id, declined) VALUES ($1, $2, true)
       ON CONFLICT (order_id, rider_id) DO UPDATE SET declined = true`,
      [orderId, riderId],
    );
  }
}

export interface OfferSeen {
  orderId: string;
  riderId: string;
}

export async function markOffersSeen(sql: Sql, seen: OfferSeen[]): Promise<void> {
  await sql.run(
    `INSERT INTO offer_replies (order_id, rider_id, declined)
     SELECT id, seen.rider_id, false
       FROM unnest($1::uuid[], $2::uuid[]) AS seen (id, rider_id) JOIN orders USING (id)
      WHERE state = 'offered'
     ON CONFLICT DO NOTHING`,
    [seen.map(({ orderId }) => orderId), seen.map(({ riderId }) => riderId)],
  );
}
