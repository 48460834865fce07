import * as z from 'zod';

import { idSchema, textSchema } from '../common/fields';
import { MAX_NOTE_LENGTH, pinSchema } from '../orders/steps';
import { MAX_MESSAGE_LENGTH } from './ticket';

/** In minor units, either way. It catches a slipped finger, not a judgement. */
const MAX_ADJUSTMENT = 1_000_000;

const reason = textSchema(MAX_NOTE_LENGTH).min(1, 'Give a reason.');
const onOrderSchema = z.object({ orderId: idSchema, reason });

/** `POST /agent/tickets/:id/actions`. Each one is kept in the audit trail. */
export const agentActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('take') }),
  z.object({ kind: z.literal('release') }),
  z.object({ kind: z.literal('acknowledge') }),
  // Refused when something that needs an agent came after `lastSeenId`.
  z.object({ kind: z.literal('close'), lastSeenId: z.int32().nonnegative().optional() }),
  z.object({ kind: z.literal('reopen') }),
  // For other agents; the rider never sees it.
  z.object({
    kind: z.literal('note'),
    reason: textSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a note first.'),
  }),
  onOrderSchema.extend({ kind: z.literal('cancel_order') }),
  onOrderSchema.extend({ kind: z.literal('hand_back') }),
  onOrderSchema.extend({ kind: z.literal('finish_order'), pin: pinSchema }),
  z.object({
    kind: z.literal('adjust_pay'),
    orderId: idSchema.nullish(),
    amount: z
      .int()
      .min(-MAX_ADJUSTMENT, 'This amount is too large.')
      .max(MAX_ADJUSTMENT, 'This amount is too large.')
      .refine((amount) => amount !== 0, 'Enter an amount other than zero.'),
    reason,
  }),
]);
export type AgentAction = z.infer<typeof agentActionSchema>;
export type AgentActionKind = AgentAction['kind'];
export type AgentActionOf<Kind> = Extract<AgentAction, { kind: Kind }>;

export const agentActionKindSchema = z.enum(
  agentActionSchema.options.map((option) => option.shape.kind.value),
);
