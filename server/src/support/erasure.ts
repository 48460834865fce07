import type { Transaction } from '../database';

/** Removes all that a rider and support said to each other. Tickets about a payout stay. */
export async function eraseSupportHistory(tx: Transaction, riderId: string): Promise<void> {
  await tx.run('DELETE FROM support_tickets WHERE rider_id = $1 AND payout_id IS NULL', [riderId]);
  // Their first message is the server's own, and holds only an amount.
  await tx.run(
    `WITH kept AS (
       UPDATE support_tickets
          SET last_message_id = 1, rider_read_id = 0, words = array_to_tsvector(ARRAY[number::text])
        WHERE rider_id = $1 RETURNING id
     )
     DELETE FROM support_messages WHERE ticket_id IN (SELECT id FROM kept) AND id > 1`,
    [riderId],
  );
  await tx.run('UPDATE agent_actions SET reason = NULL WHERE rider_id = $1', [riderId]);
}
