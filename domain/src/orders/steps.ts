import * as z from 'zod';

import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
} from '../common/fields';
import { orderStateSchema } from './order';

export const PIN_LENGTH = 4;
export const MAX_WRONG_PINS = 3;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

export const pinSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'Enter the four-digit PIN.');

/** When and where the rider tapped, and what they wrote. */
const tapSchema = z.object({
  at: instantSchema,
  correctedAt: instantSchema.optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  note: textSchema(MAX_NOTE_LENGTH).nullish(),
});
export type Tap = z.infer<typeof tapSchema>;

/** `POST /orders/:id/state`. The note of a failure is its reason. */
export const stepSchema = tapSchema
  .extend({ state: orderStateSchema })
  .refine((step) => step.state !== 'failed' || Boolean(step.note), {
    path: ['note'],
    error: 'Say why the order could not be delivered.',
  });
export type Step = z.infer<typeof stepSchema>;

/** `POST /proof`: JSON with `pin`, or these fields as multipart with a `photo` file. */
export const proofSchema = tapSchema.extend({ orderId: idSchema, pin: pinSchema.optional() });
export type Proof = z.infer<typeof proofSchema>;

/**
 * `POST /orders/:id/refused-work`, as JSON or as multipart with a `photo` file: a step that the
 * server turned down, handed over so that support can settle the rider's pay.
 */
export const refusedWorkSchema = tapSchema.extend({
  state: orderStateSchema,
  /** The error code of the refusal. */
  reason: textSchema(100).min(1),
});
export type RefusedWork = z.infer<typeof refusedWorkSchema>;
