import * as z from 'zod';

import { idSchema, instantSchema } from '../common/fields';
import { formatMoney } from './format';
import { MAX_AMOUNT, readTypedAmount } from './typedAmount';

export const MIN_PAYOUT = 1000;
export const MIN_PAYOUT_FEE = 50;
export const PAYOUT_FEE_PERCENT = 1.5;
export const PAYOUTS_PER_DAY = 3;

/** The fee, which comes out of the amount asked for. Halves round up. */
export function payoutFee(amount: number): number {
  return Math.max(MIN_PAYOUT_FEE, Math.round((amount * PAYOUT_FEE_PERCENT) / 100));
}

/** What decides whether a rider can take a payout now. */
export const payoutAllowanceSchema = z.object({
  currency: z.string(),
  availableBalance: z.number(),
  payoutsLeftToday: z.number(),
  /** False where the operator has set up no payout gateway. */
  payoutsAvailable: z.boolean(),
});
export type PayoutAllowance = z.infer<typeof payoutAllowanceSchema>;

export interface PayoutRefusal {
  code: 'payouts_unavailable' | 'payout_limit' | 'below_minimum' | 'insufficient_balance';
  message: string;
}

/** Why this amount cannot be paid out, if it cannot. The form and the server both ask. */
export function payoutRefusal(
  amount: number,
  { currency, availableBalance, payoutsLeftToday, payoutsAvailable }: PayoutAllowance,
): PayoutRefusal | undefined {
  if (!payoutsAvailable) {
    const message = 'Instant payouts are not available. Ask support how you are paid.';
    return { code: 'payouts_unavailable', message };
  }
  if (payoutsLeftToday <= 0) {
    const message = `You have had today's ${PAYOUTS_PER_DAY} payouts. You can take more after midnight.`;
    return { code: 'payout_limit', message };
  }
  if (amount < MIN_PAYOUT) {
    const message = `The smallest payout is ${formatMoney(MIN_PAYOUT, currency)}.`;
    return { code: 'below_minimum', message };
  }
  if (amount > availableBalance) {
    const message = `You have only ${formatMoney(availableBalance, currency)} available.`;
    return { code: 'insufficient_balance', message };
  }
  return undefined;
}

/** The payout form: typed text in, minor units out. */
export function payoutFormSchema(
  allowance: PayoutAllowance,
): z.ZodType<{ amount: number }, { amount: string }> {
  const amountSchema = z.string().transform((text, context) => {
    const { amount = 0, problem } = readTypedAmount(text, allowance.currency);
    const message = problem ?? payoutRefusal(amount, allowance)?.message;
    if (message) context.addIssue(message);
    return amount;
  });
  return z.object({ amount: amountSchema });
}

export const payoutRequestSchema = z.object({ amount: z.int().positive().max(MAX_AMOUNT) });

export const payoutSchema = z.object({
  id: idSchema,
  /** What leaves the balance. The rider receives this less the fee. */
  amount: z.number(),
  fee: z.number(),
  currency: z.string(),
  status: z.enum(['requested', 'processing', 'paid', 'failed']),
  providerRef: z.string().nullable(),
  /** In the provider's words. */
  failureReason: z.string().nullable(),
  requestedAt: instantSchema,
  settledAt: instantSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;
