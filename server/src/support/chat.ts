import { CATEGORY_LABELS, type NewMessage, type NewTicket } from '@pannier/domain';

import type { Session } from '../auth';
import type { Sql, Transaction } from '../database';
import { notFound } from '../http';
import { onceAccepted } from '../orders';
import { acknowledgeAlert, raiseAlert } from './emergencies/alerts';
import { addMessage, checkMayRead, holdTicket, openTicket, type StoredMessage } from './tickets';

/** Gives the new ticket's id. One about an emergency sounds in the console like any alert. */
export async function startThread(
  tx: Transaction,
  riderId: string,
  asked: NewTicket,
): Promise<string> {
  const { category, orderId, text } = asked;
  if (orderId && !(await onceAccepted(tx, riderId, orderId))) throw notFound('order');
  const ticket =
    category === 'emergency'
      ? await raiseAlert(tx, riderId, { at: new Date().toISOString() }, orderId)
      : await openTicket(tx, { riderId, orderId, category, subject: CATEGORY_LABELS[category] });
  await addMessage(tx, ticket, { author: 'rider', text });
  return ticket.id;
}

/** A message from the socket or from HTTP. An agent who answers an alert has acknowledged it. */
export async function writeInThread(
  tx: Transaction,
  writer: Session,
  ticketId: string,
  { clientId, text }: NewMessage,
): Promise<StoredMessage> {
  await checkMayRead(tx, writer, ticketId);
  const ticket = await holdTicket(tx, ticketId);
  if (writer.role === 'rider') return addMessage(tx, ticket, { author: 'rider', clientId, text });
  await acknowledgeAlert(tx, ticket, writer.accountId);
  return addMessage(tx, ticket, { author: 'agent', agentId: writer.accountId, clientId, text });
}

export async function markRead(
  sql: Sql,
  riderId: string,
  ticketId: string,
  messageId: number,
): Promise<void> {
  await sql.run(
    `UPDATE support_tickets SET rider_read_id = least($3, last_message_id)
      WHERE id = $1 AND rider_id = $2 AND rider_read_id < least($3, last_message_id)`,
    [ticketId, riderId, messageId],
  );
}
