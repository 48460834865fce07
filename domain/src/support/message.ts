import * as z from 'zod';

import { idSchema, instantSchema, textSchema } from '../common/fields';
import { MAX_MESSAGE_LENGTH } from './ticket';

export const messageSchema = z.object({
  /** Counts 1, 2, 3 within its ticket, in the order of commit, so a gap shows a missed one. */
  id: z.number(),
  ticketId: idSchema,
  /** The sender's own name for it. Sent again under the same one, it is stored once. */
  clientId: z.string(),
  author: z.enum(['rider', 'agent', 'system']),
  /** The first name of the agent who wrote it. */
  agentName: z.string().nullable(),
  text: z.string(),
  at: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `POST /tickets/:id/messages`, and the body of the socket's `message`. */
export const newMessageSchema = z.object({
  clientId: idSchema,
  text: textSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message first.'),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** `GET /tickets/:id/messages?after=ID`, oldest first. */
export const messagePageSchema = z.object({ messages: z.array(messageSchema), more: z.boolean() });
export type MessagePage = z.infer<typeof messagePageSchema>;

/** Each message once, in order, however the socket and HTTP delivered them. */
export function mergeMessages(held: readonly Message[], arrived: readonly Message[]): Message[] {
  const byId = new Map([...held, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => a.id - b.id);
}

/** The id to fetch after: the last one with none missing before it. */
export function lastUnbrokenId(merged: readonly Message[]): number {
  const gap = merged.findIndex((message, index) => message.id !== index + 1);
  return gap === -1 ? merged.length : gap;
}
