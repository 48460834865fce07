import * as z from 'zod';

import { idSchema, instantSchema } from '../common/fields';
import { daySchema, daySpanSchema, periodSchema } from './calendar';
import { pageQuerySchema, paySchema } from './earnings';

export const historyQuerySchema = pageQuerySchema.extend({
  period: periodSchema.default('week'),
  /** Any day of the period. Today by default. */
  date: daySchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const pastDeliverySchema = paySchema.extend({
  orderId: idSchema,
  storeName: z.string(),
  deliveredAt: instantSchema,
  /** The day of `deliveredAt` in the rider's zone. */
  day: z.iso.date(),
  dueAt: instantSchema,
  onTime: z.boolean(),
  /** What support added or took away afterwards. */
  adjustments: z.number(),
  /** Base, tips, bonuses and adjustments together. */
  payout: z.number(),
  stars: z.number().nullable(),
  feedback: z.string().nullable(),
});
export type PastDelivery = z.infer<typeof pastDeliverySchema>;

const historySummarySchema = z.object({
  count: z.number(),
  /** Null with no delivery. */
  onTimePercent: z.number().nullable(),
  /** Null with no rating. */
  averageRating: z.number().nullable(),
  /** The `payout` of all these deliveries. */
  earned: z.number(),
});
export type HistorySummary = z.infer<typeof historySummarySchema>;

const chartBarSchema = daySpanSchema.extend({ count: z.number(), earned: z.number() });
export type ChartBar = z.infer<typeof chartBarSchema>;

export const historySchema = daySpanSchema.extend({
  period: periodSchema,
  currency: z.string(),
  asOf: instantSchema,
  today: z.iso.date(),
  /** The day of the rider's first delivery, before which there is nothing to step back to. */
  firstDay: z.iso.date().nullable(),
  summary: historySummarySchema,
  chart: z.array(chartBarSchema),
  /** Newest first. */
  deliveries: z.array(pastDeliverySchema),
  nextBefore: idSchema.nullable(),
});
export type History = z.infer<typeof historySchema>;

/** A whole percentage that reads 100 only when all were on time, and 0 only when none was. */
export function onTimePercent(onTime: number, count: number): number | null {
  if (count === 0) return null;
  const percent = (100 * onTime) / count;
  return onTime === 0 || onTime === count
    ? percent
    : Math.min(99, Math.max(1, Math.round(percent)));
}
