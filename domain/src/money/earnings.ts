import * as z from 'zod';

import { idSchema, instantSchema } from '../common/fields';
import { payoutAllowanceSchema } from './payout';

const transactionSchema = z.object({
  id: idSchema,
  type: z.enum(['delivery', 'tip', 'bonus', 'payout', 'payout_fee', 'adjustment']),
  /** Signed: what the row adds to the balance, unless it failed. */
  amount: z.number(),
  status: z.enum(['pending', 'completed', 'failed']),
  at: instantSchema,
  /** The day of `at` in the rider's zone. */
  day: z.iso.date(),
  orderId: idSchema.nullable(),
  storeName: z.string().nullable(),
  payoutId: idSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const paySchema = z.object({ base: z.number(), tips: z.number(), bonuses: z.number() });
export type Pay = z.infer<typeof paySchema>;

export function totalPay({ base, tips, bonuses }: Pay): number {
  return base + tips + bonuses;
}

/** A later page is asked for with the `nextBefore` of the page before it. */
export const pageQuerySchema = z.object({ before: idSchema.optional() });

export const earningsSchema = payoutAllowanceSchema.extend({
  asOf: instantSchema,
  /** The day of `asOf` in the rider's zone. */
  today: z.iso.date(),
  todayTotal: z.number(),
  todayPay: paySchema,
  yesterdayTotal: z.number(),
  /** Newest first. */
  transactions: z.array(transactionSchema),
  /** What was earned in the whole of each day that this page touches. */
  dayTotals: z.record(z.string(), z.number()),
  nextBefore: idSchema.nullable(),
});
export type Earnings = z.infer<typeof earningsSchema>;
