import * as z from 'zod';

import { idSchema, instantSchema, textSchema } from '../common/fields';
import { messageSchema } from './message';
import { ticketCategorySchema, ticketSchema } from './ticket';

/** Counting stops here, so that a long queue opens as fast as a short one. */
export const MAX_QUEUE_COUNT = 100;
export const MAX_SEARCH_LENGTH = 100;

/** Whom a ticket waits for, if anyone. */
const ticketQueueSchema = z.enum(['agent', 'rider', 'closed']);

/** A ticket as agents see it. */
export const inboxTicketSchema = ticketSchema.extend({
  riderName: z.string(),
  queue: ticketQueueSchema,
  queuedAt: instantSchema,
  lastAuthor: messageSchema.shape.author.nullable(),
  takenBy: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** The last message that the rider has had on screen. */
  riderReadId: z.number(),
});
export type InboxTicket = z.infer<typeof inboxTicketSchema>;

/** `GET /agent/inbox`. A search looks through every queue. */
export const inboxQuerySchema = z.object({
  queue: ticketQueueSchema.default('agent'),
  category: ticketCategorySchema.optional(),
  takenBy: z.enum(['me', 'nobody']).optional(),
  search: textSchema(MAX_SEARCH_LENGTH).optional(),
  /** The `next` of the page before. */
  after: z
    .string()
    .regex(/^\d{1,13}_\d{1,15}$/)
    .optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxSchema = z.object({
  /** Every emergency that is not closed, whatever the filters. */
  emergencies: z.array(inboxTicketSchema),
  tickets: z.array(inboxTicketSchema),
  counts: z.object({ agent: z.number(), rider: z.number() }),
  next: z.string().nullable(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export function isSounding({ alert }: Pick<InboxTicket, 'alert'>): boolean {
  return alert !== null && alert.acknowledgedAt === null;
}
