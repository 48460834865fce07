import type { Sql } from '../database';
import { wordsOf } from '../support/tickets';

/** A PostgreSQL pattern for any of these texts, where it is not a part of a longer word. */
function anyOf(texts: string[]): string {
  const literals = texts.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return `(?<![[:alnum:]])(${literals.join('|')})(?![[:alnum:]])`;
}

/** Blanks a customer's details where a ticket quotes them. The thread stays: it is the rider's. */
export async function eraseQuotedDetails(tx: Sql, orderIds: string[]): Promise<void> {
  const tickets = await tx.rows<{ id: string; details: (string | null)[] }>(
    `SELECT ticket.id,
            ARRAY[customer_first_name, customer_phone, drop_address,
                  split_part(drop_address, ',', 1), notes] AS details
       FROM support_tickets ticket JOIN orders ON orders.id = order_id
      WHERE order_id = ANY ($1)`,
    [orderIds],
  );
  for (const ticket of tickets) {
    const details = ticket.details.flatMap((detail) => detail?.trim() || []);
    await tx.run(
      `WITH messages AS (
         UPDATE support_messages SET text = regexp_replace(text, $2, '[erased]', 'gi')
          WHERE ticket_id = $1 AND text ~* $2
       ), actions AS (
         UPDATE agent_actions SET reason = regexp_replace(reason, $2, '[erased]', 'gi')
          WHERE ticket_id = $1 AND reason ~* $2
       )
       UPDATE support_tickets SET words = ts_delete(words, $3::text[]) WHERE id = $1`,
      [ticket.id, anyOf(details), wordsOf(...details)],
    );
  }
}
