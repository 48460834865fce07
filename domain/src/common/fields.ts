import * as z from 'zod';

export const idSchema = z.guid();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** An ISO 8601 time. PostgreSQL has no year 0 and no offset past 15:59. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(/^[1-8].*(?:Z|[+-](?:0\d|1[0-5]):\d\d)$/, 'This time is out of range.');

/** Trimmed text that PostgreSQL can store, which rules out NUL and half a surrogate pair. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'This has a character that cannot be saved.');
}

/** The reply of a write that has nothing to return. A Wi-Fi portal's 200 does not fit it. */
export const doneSchema = z.object({ done: z.literal(true) });
export type Done = z.infer<typeof doneSchema>;
export const DONE: Done = { done: true };
