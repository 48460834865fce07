import { type AgentActionOf, formatMoney, isOnBoard, nextStep } from '@pannier/domain';

import type { Transaction } from '../../database';
import { addAdjustment } from '../../earnings';
import { ApiError, notFound } from '../../http';
import {
  belongsTo,
  checkPin,
  completeDelivery,
  holdOrder,
  moveOrder,
  onceAccepted,
  type OrderRow,
  refusal,
} from '../../orders';
import { readRider } from '../../riders';
import { recordAction } from '../audit';
import { addMessage, holdTicket, readTicket } from '../tickets';

type OrderRemedy = AgentActionOf<'cancel_order' | 'hand_back' | 'finish_order'>;
type Remedy = OrderRemedy | AgentActionOf<'adjust_pay'>;

export interface Actor {
  agentId: string;
  ticketId: string;
  /** The same for a request that is sent again, so that its wrong PIN counts once. */
  fingerprint: string;
}

async function handBack(tx: Transaction, order: OrderRow): Promise<void> {
  if (isOnBoard(order.state)) {
    const message = 'The rider has already picked this order up, so it cannot be handed back.';
    throw new ApiError(409, 'already_picked_up', message);
  }
  await tx.run(
    `UPDATE orders
        SET state = 'offered', rider_id = NULL, offer_expires_at = now(), wrong_pin_tries = '{}',
            times_handed_back = times_handed_back + 1
      WHERE id = $1`,
    [order.id],
  );
}

/** A dead phone may have taken unsent steps with it, so any that are missing are filled in. */
async function finishForRider(tx: Transaction, order: OrderRow, pin: string): Promise<void> {
  const tap = { at: order.readAt, note: 'Recorded by support' };
  for (let step = nextStep(order.state); step && step !== 'delivered'; step = nextStep(step)) {
    moveOrder(tx, order, step, tap);
  }
  completeDelivery(tx, order, { ...tap, pin });
}

function forAgent(pinRefusal: ApiError): ApiError {
  if (pinRefusal.code !== 'pin_locked') return pinRefusal;
  const message = 'Too many wrong PINs. Cancel the order and adjust the pay instead.';
  return new ApiError(pinRefusal.statusCode, pinRefusal.code, message, pinRefusal.details);
}

/** Gives what to tell the rider. */
async function changeOrder(
  tx: Transaction,
  riderId: string,
  remedy: OrderRemedy,
  fingerprint: string,
): Promise<string | ApiError> {
  const order = await holdOrder(tx, remedy.orderId);
  if (!belongsTo(riderId, order)) {
    throw new ApiError(409, 'order_withdrawn', 'This rider no longer has this order.');
  }
  if (order.endedAt) throw refusal('order_ended');

  const named = `the order from ${order.storeName}`;
  switch (remedy.kind) {
    case 'cancel_order':
      await tx.run(`UPDATE orders SET state = 'cancelled' WHERE id = $1`, [order.id]);
      return `I have cancelled ${named}.`;
    case 'hand_back':
      await handBack(tx, order);
      return `I have taken back ${named}. You no longer need to collect it.`;
    case 'finish_order': {
      const refused = await checkPin(tx, order, { pin: remedy.pin, fingerprint });
      if (refused) return forAgent(refused);
      await finishForRider(tx, order, remedy.pin);
      return `I have marked ${named} as delivered. Its pay is in your balance.`;
    }
  }
}

async function adjustPay(
  tx: Transaction,
  riderId: string,
  { amount, orderId }: AgentActionOf<'adjust_pay'>,
): Promise<string> {
  await addAdjustment(tx, { riderId, amount, orderId });
  const sum = formatMoney(Math.abs(amount), (await readRider(tx, riderId)).zone.currency);
  return amount > 0
    ? `I have added ${sum} to your balance.`
    : `I have taken ${sum} off your balance.`;
}

/**
 * Changes the order or the pay of the ticket's rider, and tells them in the thread. The reason
 * stays among agents. A wrong PIN's refusal is returned, not thrown, so that its count commits.
 */
export async function applyRemedy(
  tx: Transaction,
  { agentId, ticketId, fingerprint }: Actor,
  remedy: Remedy,
): Promise<ApiError | undefined> {
  const { riderId } = await readTicket(tx, ticketId);
  if (remedy.orderId && !(await onceAccepted(tx, riderId, remedy.orderId))) throw notFound('order');
  const outcome =
    remedy.kind === 'adjust_pay'
      ? await adjustPay(tx, riderId, remedy)
      : await changeOrder(tx, riderId, remedy, fingerprint);
  if (outcome instanceof ApiError) return outcome;

  const ticket = await holdTicket(tx, ticketId);
  await recordAction(tx, ticket, agentId, remedy);
  await addMessage(tx, ticket, { author: 'agent', agentId, text: outcome });
  return undefined;
}
