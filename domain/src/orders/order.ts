import * as z from 'zod';

import { idSchema, instantSchema } from '../common/fields';
import { ORDER_STATES } from './states';

export const orderStateSchema = z.enum(ORDER_STATES);

export const orderItemSchema = z.object({
  name: z.string(),
  qty: z.number(),
  perishable: z.boolean(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

export const timelineEntrySchema = z.object({ state: orderStateSchema, at: instantSchema });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/**
 * An order as a rider may see it. The whole address, the exact door and the notes are there
 * only while it is active.
 */
export const orderSchema = z.object({
  id: idSchema,
  /** Grows with every change, so a slow reply can be told from a newer one. */
  version: z.number(),
  platformRef: z.string(),
  state: orderStateSchema,
  riderId: idSchema.nullable(),
  storeName: z.string(),
  storeAddress: z.string().nullable(),
  storeLat: z.number(),
  storeLng: z.number(),
  /** The label on the bag. */
  pickupCode: z.string().nullable(),
  pickupNotes: z.string().nullable(),
  dropLat: z.number(),
  dropLng: z.number(),
  dropAddress: z.string(),
  maskedAddress: z.string(),
  dropArea: z.string(),
  customerFirstName: z.string(),
  notes: z.string().nullable(),
  items: z.array(orderItemSchema),
  urgent: z.boolean(),
  priorityScore: z.number(),
  dueAt: instantSchema,
  createdAt: instantSchema,
  offerExpiresAt: instantSchema,
  basePay: z.number(),
  currency: z.string(),
  /** Straight line from the rider's last known position. */
  distanceToStoreM: z.number().nullable(),
  /** Straight line from the store to the drop-off. */
  tripDistanceM: z.number(),
  pinTriesLeft: z.number(),
  timeline: z.array(timelineEntrySchema),
});
export type Order = z.infer<typeof orderSchema>;

export const orderListSchema = z.object({ orders: z.array(orderSchema) });
export type OrderList = z.infer<typeof orderListSchema>;
