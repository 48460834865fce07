import * as z from 'zod';

import { instantSchema, pointSchema } from '../common/fields';

export const MAX_PINGS_PER_BATCH = 500;
export const ACTIVE_PING_INTERVAL_S = 10;
export const IDLE_PING_INTERVAL_S = 60;

/** A fix that states a worse accuracy than this decides nothing. */
export const WORST_USABLE_ACCURACY_M = 50;

/** An iPhone marks coordinates that mean nothing with a negative accuracy. */
export function isUsableAccuracy(accuracyM: number | null | undefined): boolean {
  const stated = accuracyM ?? 0;
  return stated >= 0 && stated <= WORST_USABLE_ACCURACY_M;
}

/** Phones report an unknown heading or speed as null or as a negative number. */
const pingSchema = pointSchema.extend({
  heading: z.number().nullish(),
  /** Metres a second. */
  speed: z.number().nullish(),
  accuracy: z.number().nullish(),
  at: instantSchema,
  correctedAt: instantSchema.optional(),
});
export type Ping = z.infer<typeof pingSchema>;

export const pingBatchSchema = z.object({ pings: z.array(pingSchema).max(MAX_PINGS_PER_BATCH) });
export type PingBatch = z.infer<typeof pingBatchSchema>;
