import * as z from 'zod';

import { vehicleSchema } from '../accounts/rider';
import { instantSchema, pointSchema, textSchema } from '../common/fields';
import { orderItemSchema, orderStateSchema, timelineEntrySchema } from '../orders/order';
import { MAX_FEEDBACK_LENGTH, MAX_STARS } from './limits';

export const ratingSchema = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  feedback: textSchema(MAX_FEEDBACK_LENGTH).nullish(),
});
export type Rating = z.infer<typeof ratingSchema>;

/** What changes as the rider moves. */
const progressSchema = z.object({
  /** When this was read, so that a slow reply can be told from a newer event. */
  asOf: instantSchema,
  position: pointSchema.extend({ at: instantSchema }).nullable(),
  /** Degrees clockwise from north, where the position shows and has one. */
  heading: z.number().nullable(),
  /** Includes any earlier stop. */
  etaAt: instantSchema.nullable(),
  etaRange: z.object({ earliestAt: instantSchema, latestAt: instantSchema }).nullable(),
  /** The rider goes somewhere else before this door, other than this order's store. */
  stopsFirst: z.boolean(),
  /** Null when there is no road to show. It changes whenever that road may have. */
  roadId: z.string().nullable(),
});
export type TrackingProgress = z.infer<typeof progressSchema>;

/** From the rider to the door. Empty unless the rider shows and this door is their next stop. */
export const roadAheadSchema = z.object({ points: z.array(pointSchema) });
export type RoadAhead = z.infer<typeof roadAheadSchema>;

/** An order as the holder of its link may see it. */
export const trackingSchema = progressSchema.extend({
  state: orderStateSchema,
  pin: z.string(),
  platformRef: z.string(),
  storeName: z.string(),
  /** With no house number, since links get forwarded. */
  maskedAddress: z.string(),
  /** Null once the order has ended. */
  places: z.object({ store: pointSchema, door: pointSchema }).nullable(),
  items: z.array(orderItemSchema),
  dueAt: instantSchema,
  /** The time zone of the door. */
  timezone: z.string(),
  timeline: z.array(timelineEntrySchema),
  rider: z.object({ firstName: z.string(), vehicle: vehicleSchema }).nullable(),
  /** Whether `approaching` has been recorded. */
  closeBy: z.boolean(),
  /** Until when a rider who cannot reach the customer stays at the door. */
  waitEndsAt: instantSchema.nullable(),
  hasPhoto: z.boolean(),
  rating: z.object({ stars: z.number(), feedback: z.string().nullable() }).nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;
