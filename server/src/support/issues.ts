import {
  CATEGORY_LABELS,
  CUSTOMER_WAIT_MIN,
  ISSUE_CATEGORIES,
  type IssueKind,
  type IssueReport,
  MINUTE_MS,
} from '@pannier/domain';

import type { Transaction } from '../database';
import { ApiError, notFound } from '../http';
import { belongsTo, holdOrder, type OrderRow, refusal, whyEnded } from '../orders';
import { startCustomerWait } from '../tracking';
import { addMessage, type HeldTicket, openTicket } from './tickets';

const OPENINGS: Record<IssueKind, string> = {
  running_late: "I'm running late.",
  store_problem: 'There is a problem at the store.',
  customer_unreachable: "I'm at the door and can't reach the customer.",
};

function describeIssue({ kind, note, missingItems }: IssueReport, order: OrderRow): string {
  const places = new Set(missingItems);
  const missing = order.items.filter((_item, place) => places.has(place));
  if (missing.length < places.size) {
    throw new ApiError(409, 'items_changed', "This order's items have changed. Check them again.");
  }
  return [
    OPENINGS[kind],
    ...missing.map(({ qty, name }) => `Missing: ${qty} × ${name}`),
    ...(note ? [note] : []),
  ].join('\n');
}

/** Reporting it again neither restarts the wait nor tells the customer twice. */
async function waitForCustomer(
  tx: Transaction,
  ticket: HeldTicket,
  order: OrderRow,
): Promise<void> {
  if (order.state !== 'near_customer') {
    throw new ApiError(409, 'not_at_customer', 'Tap "Arrived at customer" first.');
  }
  if (ticket.waitEndsAt) return;
  const endsAt = new Date(Date.parse(order.readAt) + CUSTOMER_WAIT_MIN * MINUTE_MS).toISOString();
  await tx.run('UPDATE support_tickets SET wait_ends_at = $2 WHERE id = $1', [ticket.id, endsAt]);
  await startCustomerWait(tx, order.id, endsAt);
}

/** Gives the id of the ticket that holds all of this order's reports of that kind. */
export async function reportIssue(
  tx: Transaction,
  riderId: string,
  orderId: string,
  report: IssueReport,
): Promise<string> {
  const order = await holdOrder(tx, orderId);
  if (!belongsTo(riderId, order)) throw notFound('order');
  if (order.endedAt) throw refusal(whyEnded(order.state));
  const category = ISSUE_CATEGORIES[report.kind];
  const ticket = await openTicket(tx, {
    riderId,
    orderId,
    category,
    subject: CATEGORY_LABELS[category],
    occasion: `${report.kind}:${order.id}:${riderId}`,
  });
  if (report.kind === 'customer_unreachable') await waitForCustomer(tx, ticket, order);
  await addMessage(tx, ticket, { author: 'rider', text: describeIssue(report, order) });
  return ticket.id;
}
