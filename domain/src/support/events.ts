import * as z from 'zod';

import { errorReplySchema } from '../common/errors';
import { idSchema } from '../common/fields';
import type { Sighting } from './caseFile';
import type { InboxTicket } from './inbox';
import { messageSchema, newMessageSchema } from './message';
import { ticketSchema } from './ticket';

/** A rider or an agent writes in a thread. The stored message comes back as its confirmation. */
export const sendMessageEventSchema = newMessageSchema.extend({
  type: z.literal('message'),
  ticketId: idSchema,
});

const threadEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), message: messageSchema }),
  errorReplySchema.extend({ type: z.literal('message_refused'), clientId: idSchema }),
]);

/** What a rider's socket receives about their tickets. */
export const riderSupportEventSchema = z.discriminatedUnion('type', [
  threadEventSchema,
  z.object({ type: z.literal('ticket_update'), ticket: ticketSchema }),
]);

/** What an agent's socket receives. The last two follow the threads that it has sent `ack` for. */
export type AgentEvent =
  | z.infer<typeof threadEventSchema>
  | { type: 'ticket_update'; ticket: InboxTicket }
  | { type: 'position'; ticketId: string; position: Sighting }
  | { type: 'case_update'; ticketId: string };
