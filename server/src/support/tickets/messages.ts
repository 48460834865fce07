import { randomUUID } from 'node:crypto';

import type { Message } from '@pannier/domain';

import type { Transaction } from '../../database';
import { pushToRiders } from '../../riders';
import { type HeldTicket, MESSAGE_COLUMNS } from './queries';
import { wordsOf } from './words';

// Keeps a very long thread's row small. Its later messages are stored, but not searched.
const MAX_WORDS_PER_TICKET = 3000;

interface Utterance {
  author: Message['author'];
  text: string;
  /** The same one again adds nothing. */
  clientId?: string;
  agentId?: string;
}

export interface StoredMessage {
  message: Message;
  isRepeat: boolean;
}

/** Adds to a held ticket's thread, and hands the turn to the other side. */
export async function addMessage(
  tx: Transaction,
  ticket: HeldTicket,
  said: Utterance,
): Promise<StoredMessage> {
  const { author, text, clientId = randomUUID(), agentId } = said;
  const stored =
    said.clientId &&
    (await tx.first<Message>(
      `SELECT ${MESSAGE_COLUMNS} FROM support_messages WHERE ticket_id = $1 AND client_id = $2`,
      [ticket.id, clientId],
    ));
  if (stored) return { message: stored, isRepeat: true };

  const message = await tx.one<Message>(
    `WITH ticket AS (
       UPDATE support_tickets
          SET last_message_id = last_message_id + 1,
              last_message_at = clock_timestamp(),
              state = CASE WHEN $3 = 'agent' THEN 'waiting_rider'
                           WHEN last_message_id = 0 THEN 'open'
                           ELSE 'waiting_agent' END,
              agent_id = coalesce(agent_id, $4),
              words = CASE WHEN length(words) > ${MAX_WORDS_PER_TICKET} THEN words
                           ELSE words || array_to_tsvector($6::text[] || number::text) END
        WHERE id = $1
       RETURNING id, last_message_id, last_message_at
     )
     INSERT INTO support_messages (ticket_id, id, at, client_id, author, agent_id, text)
     SELECT id, last_message_id, last_message_at, $2, $3, $4, $5 FROM ticket
     RETURNING ${MESSAGE_COLUMNS}`,
    [ticket.id, clientId, author, agentId, text, wordsOf(text)],
  );
  if (author === 'agent') await pushReply(tx, ticket, message);
  return { message, isRepeat: false };
}

function pushReply(tx: Transaction, { id, riderId }: HeldTicket, message: Message): Promise<void> {
  return pushToRiders(tx, [
    {
      riderId,
      ticketId: id,
      kind: 'support_reply',
      occasion: `${id} ${message.id}`,
      title: 'Support replied',
      body: 'Tap to read the message.',
      path: `support/${id}`,
    },
  ]);
}
