import type { TicketCategory } from '@pannier/domain';

import type { Transaction } from '../../database';
import { HELD_TICKET_COLUMNS, type HeldTicket } from './queries';
import { wordsOf } from './words';

interface TicketOpening {
  riderId: string;
  orderId?: string | null | undefined;
  payoutId?: string;
  category: TicketCategory;
  subject: string;
  /** Names the cause. An occasion that already has a ticket gets no second one. */
  occasion?: string;
}

/** Gives the ticket, locked. The caller adds its first message in the same transaction. */
export async function openTicket(tx: Transaction, opening: TicketOpening): Promise<HeldTicket> {
  const { riderId, orderId, payoutId, category, subject, occasion } = opening;
  const names = await tx.one<Record<string, string | null>>(
    `SELECT display_name, phone, store_name, platform_ref
       FROM riders LEFT JOIN orders ON orders.id = $2 WHERE riders.id = $1`,
    [riderId, orderId],
  );
  return tx.one(
    `INSERT INTO support_tickets (rider_id, order_id, payout_id, category, subject, occasion, words)
     VALUES ($1, $2, $3, $4, $5, $6, array_to_tsvector($7))
     ON CONFLICT (occasion) DO UPDATE
       SET order_id = coalesce(support_tickets.order_id, excluded.order_id)
     RETURNING ${HELD_TICKET_COLUMNS}`,
    [
      riderId,
      orderId,
      payoutId,
      category,
      subject,
      occasion,
      wordsOf(subject, ...Object.values(names)),
    ],
  );
}
