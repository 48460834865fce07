import * as z from 'zod';

import { idSchema } from '../common';

/** A rider or an agent writes in a thread. */
export const sendMessageEventSchema = z.object({ type: z.literal('message'), ticketId: idSchema });

/** What a rider's socket receives about their tickets. */
export const riderSupportEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), ticketId: idSchema }),
]);

/** What an agent's socket receives. */
export type AgentEvent = z.infer<typeof riderSupportEventSchema>;
