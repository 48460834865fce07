import * as z from 'zod';

import { instantSchema, latitudeSchema, longitudeSchema } from '../common/fields';

/** An alert that no agent acknowledges within this goes to the on-call contact. */
export const ON_CALL_AFTER_S = 60;

/** `POST /emergency`, for the first tap and every further one. The reply is the alert's ticket. */
export const emergencySchema = z.object({
  at: instantSchema,
  correctedAt: instantSchema.optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  /** How old the position was at the tap. Below zero for a fix that came after it. */
  fixAgeS: z.number().nullish(),
});
export type Emergency = z.infer<typeof emergencySchema>;
