import * as z from 'zod';

import { idSchema, instantSchema } from '../common/fields';
import { pointTextSchema } from './route';

const stopKindSchema = z.enum(['pickup', 'dropoff']);
export type StopKind = z.infer<typeof stopKindSchema>;

const plannedStopSchema = z.object({
  orderId: idSchema,
  kind: stopKindSchema,
  etaAt: instantSchema,
  /** How long after its due time a drop-off is expected. 0 when on time, and for a pick-up. */
  lateS: z.number(),
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;

/** What taking an offer would do to a rider who already has an order. */
const offerImpactSchema = z.object({
  orderId: idSchema,
  addedMinutes: z.number(),
  /** Whether the order in hand would then be late, or later than it already is. */
  makesLate: z.boolean(),
});
export type OfferImpact = z.infer<typeof offerImpactSchema>;

/** Both lists are empty for a rider with no active order. */
export const stopPlanSchema = z.object({
  stops: z.array(plannedStopSchema),
  offers: z.array(offerImpactSchema),
});
export type StopPlan = z.infer<typeof stopPlanSchema>;

/** Without `from`, the plan starts at the rider's last ping. */
export const stopPlanQuerySchema = z.object({ from: pointTextSchema.optional() });
