import type {
  InboxTicket,
  LinkableOrders,
  Message,
  MessagePage,
  TicketState,
} from '@pannier/domain';

import type { Session } from '../../auth';
import type { Sql, Transaction } from '../../database';
import { notFound } from '../../http';

const PREVIEW_LENGTH = 140;
const MESSAGES_PER_PAGE = 200;
const LINKABLE_ORDERS = 15;

const UNREAD = `support_messages.id > rider_read_id AND author <> 'rider'`;

/**
 * Reads the rows of `support_tickets` that `chosen` selects, in its order. A route's reply schema
 * leaves out what only agents may see.
 */
export function readTickets(sql: Sql, chosen: string, values: unknown[]): Promise<InboxTicket[]> {
  return sql.rows(
    `SELECT t.id, number, t.version, t.rider_id, order_id, category, subject, t.state, channel_id,
            created_at, last_message_id, last_message_at, rider_read_id, wait_ends_at, queue,
            queued_at, coalesce(left(last.text, ${PREVIEW_LENGTH}), '') AS preview,
            last.author AS last_author,
            (SELECT display_name FROM riders WHERE id = t.rider_id) AS rider_name,
            (SELECT store_name FROM orders WHERE id = t.order_id) AS store_name,
            (SELECT json_build_object('id', id, 'name', display_name)
               FROM agents WHERE id = t.agent_id) AS taken_by,
            (SELECT count(*) FROM support_messages
              WHERE ticket_id = t.id AND ${UNREAD}) AS unread,
            (SELECT json_build_object(
                      'raisedAt', raised_at, 'acknowledgedAt', acknowledged_at, 'safeAt', safe_at)
               FROM emergency_alerts WHERE ticket_id = t.id) AS alert
       FROM unnest(ARRAY(SELECT id FROM support_tickets ${chosen})) WITH ORDINALITY AS chosen (id, place)
       JOIN support_tickets t USING (id)
       LEFT JOIN support_messages last ON (last.ticket_id, last.id) = (t.id, last_message_id)
      ORDER BY place`,
    values,
  );
}

export async function readTicket(sql: Sql, ticketId: string): Promise<InboxTicket> {
  const [ticket] = await readTickets(sql, 'WHERE id = $1', [ticketId]);
  if (!ticket) throw notFound('ticket');
  return ticket;
}

/** The rider's tickets: those still open first, each part by its last message. */
export function ticketsOfRider(
  sql: Sql,
  riderId: string,
  limit: number,
  onlyNews = false,
): Promise<InboxTicket[]> {
  return readTickets(
    sql,
    `WHERE rider_id = $1 AND (NOT $3 OR last_message_at > now() - interval '1 day' OR EXISTS (
       SELECT FROM support_messages
        WHERE ticket_id = support_tickets.id AND ${UNREAD}
     ))
     ORDER BY state = 'closed', last_message_at DESC LIMIT $2`,
    [riderId, limit, onlyNews],
  );
}

/** Agents may read every thread, and a rider their own. */
export async function checkMayRead(sql: Sql, reader: Session, ticketId: string): Promise<void> {
  const found = await sql.run(
    'SELECT FROM support_tickets WHERE id = $1 AND (rider_id = $2 OR $3)',
    [ticketId, reader.accountId, reader.role === 'agent'],
  );
  if (!found) throw notFound('ticket');
}

export interface HeldTicket {
  id: string;
  riderId: string;
  state: TicketState;
  lastMessageId: number;
  waitEndsAt: string | null;
}

export const HELD_TICKET_COLUMNS = 'id, rider_id, state, last_message_id, wait_ends_at';

/** Locks the ticket until the transaction ends. Lock any order and rider first. */
export async function holdTicket(tx: Transaction, ticketId: string): Promise<HeldTicket> {
  const ticket = await tx.first<HeldTicket>(
    `SELECT ${HELD_TICKET_COLUMNS} FROM support_tickets WHERE id = $1 FOR UPDATE`,
    [ticketId],
  );
  if (!ticket) throw notFound('ticket');
  return ticket;
}

/** The select list of a `Message`. Riders learn only an agent's first name. */
export const MESSAGE_COLUMNS = `
  support_messages.id, ticket_id, client_id, author, text, at,
  (SELECT split_part(display_name, ' ', 1) FROM agents
    WHERE agents.id = support_messages.agent_id) AS agent_name`;

export function readMessage(sql: Sql, ticketId: string, messageId: number): Promise<Message> {
  return sql.one(
    `SELECT ${MESSAGE_COLUMNS} FROM support_messages WHERE ticket_id = $1 AND id = $2`,
    [ticketId, messageId],
  );
}

export async function messagesAfter(
  sql: Sql,
  ticketId: string,
  afterId: number,
): Promise<MessagePage> {
  const rows = await sql.rows<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM support_messages
      WHERE ticket_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
    [ticketId, afterId, MESSAGES_PER_PAGE + 1],
  );
  return { messages: rows.slice(0, MESSAGES_PER_PAGE), more: rows.length > MESSAGES_PER_PAGE };
}

/** An order taken back from the rider shows as cancelled: the rest is another rider's business. */
export function linkableOrders(sql: Sql, riderId: string): Promise<LinkableOrders['orders']> {
  return sql.rows(
    `SELECT id, store_name, accepted_at,
            CASE WHEN rider_id = $1 AND state <> 'offered' THEN state ELSE 'cancelled' END AS state
       FROM (SELECT order_id AS id, max(corrected_at) AS accepted_at
               FROM (SELECT * FROM status_events WHERE rider_id = $1 AND state = 'accepted'
                      ORDER BY corrected_at DESC LIMIT $2) acceptances
              GROUP BY order_id) latest
       JOIN orders USING (id)
      ORDER BY accepted_at DESC`,
    [riderId, LINKABLE_ORDERS],
  );
}
