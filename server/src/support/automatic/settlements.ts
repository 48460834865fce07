import { type OrderState, STATE_LABELS, type TicketCategory } from '@pannier/domain';

import type { Transaction } from '../../database';
import { addMessage, openTicket } from '../tickets';

interface Settlement {
  orderId: string;
  riderId: string;
  category?: TicketCategory;
  subject: string;
  /** Names this piece of news, so that a job which runs twice tells it once. */
  clientId: string;
  news: string;
}

/** All that went wrong with one order lands in one ticket, so that its pay is settled once. */
async function askToSettle(
  tx: Transaction,
  { clientId, news, ...about }: Settlement,
): Promise<void> {
  const occasion = `settle:${about.orderId}:${about.riderId}`;
  const ticket = await openTicket(tx, { category: 'payment', ...about, occasion });
  const text = ticket.lastMessageId
    ? news
    : `${news}\nAn agent will settle the pay for this order.`;
  await addMessage(tx, ticket, { author: 'system', clientId, text });
}

interface EndedOrder {
  riderId: string;
  state: OrderState;
  reason: string | null;
  waitedForCustomer: boolean;
}

/** For an order that failed, or was cancelled after pick-up. */
export async function settleEndedOrder(tx: Transaction, orderId: string): Promise<void> {
  const { riderId, state, reason, waitedForCustomer } = await tx.one<EndedOrder>(
    `SELECT rider_id, state,
            (SELECT max(note) FROM status_events WHERE order_id = $1 AND state = 'failed') AS reason,
            EXISTS (SELECT FROM support_tickets
                     WHERE rider_id = orders.rider_id AND order_id = $1 AND wait_ends_at IS NOT NULL
            ) AS waited_for_customer
       FROM orders WHERE id = $1`,
    [orderId],
  );
  const failed = state === 'failed';
  await askToSettle(tx, {
    orderId,
    riderId,
    category: failed && waitedForCustomer ? 'customer_unreachable' : 'payment',
    subject: failed ? 'Order not delivered' : 'Cancelled after pick-up',
    clientId: 'ended',
    news: failed
      ? `The order was not delivered. Reason: ${reason ?? 'none given'}`
      : 'The order was cancelled after pick-up.',
  });
}

export async function settleRefusedWork(tx: Transaction, workId: string): Promise<void> {
  const work = await tx.first<{ orderId: string; riderId: string; state: OrderState }>(
    'SELECT order_id, rider_id, state FROM refused_work WHERE id = $1',
    [workId],
  );
  if (!work) return;
  const { state, ...about } = work;
  await askToSettle(tx, {
    ...about,
    subject: 'Work not recorded',
    clientId: `refused:${state}`,
    news: `The step "${STATE_LABELS[state]}" could not be added to the order, but it has been kept.`,
  });
}
