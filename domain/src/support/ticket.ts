import * as z from 'zod';

import { idSchema, instantSchema, textSchema } from '../common/fields';
import { orderStateSchema } from '../orders/order';

export const MAX_MESSAGE_LENGTH = 2000;

export const ticketCategorySchema = z.enum(
  ['delay', 'store_issue', 'customer_unreachable', 'payment', 'app_problem', 'emergency'],
  'Choose what this is about.',
);
export type TicketCategory = z.infer<typeof ticketCategorySchema>;

export const CATEGORY_LABELS: Record<TicketCategory, string> = {
  delay: 'Running late',
  store_issue: 'Store problem',
  customer_unreachable: 'Customer unreachable',
  payment: 'Payment',
  app_problem: 'App problem',
  emergency: 'Emergency',
};

/** `open` until someone adds to the first message; from then on it follows who spoke last. */
const ticketStateSchema = z.enum(['open', 'waiting_agent', 'waiting_rider', 'closed']);
export type TicketState = z.infer<typeof ticketStateSchema>;

const alertStatusSchema = z.object({
  /** The rider's latest tap. */
  raisedAt: instantSchema,
  acknowledgedAt: instantSchema.nullable(),
  safeAt: instantSchema.nullable(),
});

export const ticketSchema = z.object({
  id: idSchema,
  /** Short enough to say on the phone. */
  number: z.number(),
  /** Grows with every change, so a slow reply can be told from a newer one. */
  version: z.number(),
  riderId: idSchema,
  orderId: idSchema.nullable(),
  storeName: z.string().nullable(),
  category: ticketCategorySchema,
  subject: z.string(),
  state: ticketStateSchema,
  channelId: z.string(),
  createdAt: instantSchema,
  lastMessageId: z.number(),
  lastMessageAt: instantSchema,
  /** The start of the last message. */
  preview: z.string(),
  /** Messages that the rider has not yet acknowledged. */
  unread: z.number(),
  alert: alertStatusSchema.nullable(),
  /** When the wait for an unreachable customer is over. */
  waitEndsAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketListSchema = z.object({ tickets: z.array(ticketSchema) });
export type TicketList = z.infer<typeof ticketListSchema>;

/** `POST /tickets`. */
export const newTicketSchema = z.object({
  category: ticketCategorySchema,
  text: textSchema(MAX_MESSAGE_LENGTH).min(1, 'Tell us what happened.'),
  orderId: idSchema.nullish(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

/** `GET /tickets/orders`: the rider's latest orders, for linking one to a new ticket. */
export const linkableOrdersSchema = z.object({
  orders: z.array(
    z.object({
      id: idSchema,
      storeName: z.string(),
      state: orderStateSchema,
      acceptedAt: instantSchema,
    }),
  ),
});
export type LinkableOrders = z.infer<typeof linkableOrdersSchema>;
