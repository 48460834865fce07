import * as z from 'zod';

import { errorReplySchema } from '../common/errors';
import { idSchema, textSchema } from '../common/fields';
import { orderSchema } from '../orders/order';
import {
  type AgentEvent,
  riderSupportEventSchema,
  sendMessageEventSchema,
} from '../support/events';
import type { CustomerEvent } from '../tracking/events';

export const clientEventSchema = z.discriminatedUnion('type', [
  // The first event names the caller, which keeps tokens out of URLs and proxy logs.
  z.object({
    type: z.literal('hello'),
    token: textSchema(200).optional(),
    trackingToken: textSchema(200).optional(),
  }),
  z.object({ type: z.literal('ping') }),
  // Confirms an offer (`orderId`), or a thread's messages up to `messageId`.
  z.object({
    type: z.literal('ack'),
    orderId: idSchema.optional(),
    ticketId: idSchema.optional(),
    messageId: z.int32().nonnegative().optional(),
  }),
  sendMessageEventSchema,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

/** What every socket receives. */
const connectionEventSchema = z.discriminatedUnion('type', [
  // Events flow from here on: fetch what came before. Sent again after any gap on the server.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  errorReplySchema.extend({ type: z.literal('error') }),
]);
export type ConnectionEvent = z.infer<typeof connectionEventSchema>;

export const riderEventSchema = z.discriminatedUnion('type', [
  connectionEventSchema,
  z.object({ type: z.literal('offer'), order: orderSchema }),
  // A null order is no longer this rider's to see: taken, declined, withdrawn or handed back.
  z.object({ type: z.literal('order_update'), orderId: idSchema, order: orderSchema.nullable() }),
  // Fetch this resource again.
  z.object({
    type: z.literal('changed'),
    resource: z.enum(['rider', 'orders', 'route', 'earnings', 'history', 'tickets']),
  }),
  riderSupportEventSchema,
]);
export type RiderEvent = z.infer<typeof riderEventSchema>;

export type ServerEvent = RiderEvent | CustomerEvent | AgentEvent;
