import * as z from 'zod';

export const idSchema = z.guid();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

const EARLIEST_MS = Date.UTC(1000, 0);
const LATEST_MS = Date.UTC(9000, 0);

function isStorableTime(text: string): boolean {
  const ms = Date.parse(text);
  return ms >= EARLIEST_MS && ms <= LATEST_MS && !/[+-](?:1[6-9]|2\d):\d\d$/.test(text);
}

/** An ISO 8601 time that PostgreSQL can read (no offset past 15:59), and still one when read back. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .overwrite((text) => text.replace(/(\.\d{6})\d+/, '$1'))
  .refine(isStorableTime, 'This time is out of range.');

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
