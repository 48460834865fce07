import { pointSchema, textSchema, type Zone } from '@pannier/domain';
import { isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';

import type { Sql } from '../database';
import { nameField, type TypedValues } from './fields';

const NOT_A_POINT = 'is not a latitude and a longitude, such as 52.09,5.12';
const upperCase = z.string().trim().toUpperCase();

const centerField = z.string().transform((typed, context) => {
  const [lat, lng, ...rest] = typed.trim().split(/\s*[,;\s]\s*/);
  const point = pointSchema.safeParse({ lat: Number(lat || NaN), lng: Number(lng || NaN) });
  if (point.success && rest.length === 0) return point.data;
  context.addIssue(NOT_A_POINT);
  return z.NEVER;
});

// Only names: PostgreSQL and Intl read an offset such as +01:00 with opposite signs.
const timezoneField = z.string().transform((typed, context) => {
  const name = typed.trim();
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    if (/^(\w+\/|UTC$)/i.test(name)) {
      return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
    }
  } catch {
    // Reported below.
  }
  context.addIssue('is not a time zone, such as Europe/Amsterdam');
  return z.NEVER;
});

export const zoneFields = z.object({
  id: textSchema(64).describe('a short, lasting id, such as utrecht'),
  name: nameField.describe('the name that riders see'),
  center: centerField.describe('LAT,LNG'),
  radiusKm: z
    .string()
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(z.number('is not a number').positive('is not above 0').max(500, 'is above 500'))
    .describe('the radius drawn on the map'),
  timezone: timezoneField.describe("where riders' days begin, such as Europe/Amsterdam"),
  currency: upperCase
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'is not an ISO 4217 code')
    .describe('such as EUR'),
  country: upperCase
    .refine(isSupportedCountry, 'is not a two-letter country code')
    .describe('such as NL; decides phone numbers and the side of the road'),
  emergencyNumber: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\+?\d{2,15}$/, 'is not a phone number')
    .describe('what Emergency dials, such as 112'),
});

function zoneValues(zone: Zone): unknown[] {
  const { id, name, center, radiusKm, timezone, currency, country, emergencyNumber } = zone;
  return [id, name, center.lat, center.lng, radiusKm, timezone, currency, country, emergencyNumber];
}

const COLUMNS =
  'id, name, center_lat, center_lng, radius_km, timezone, currency, country, emergency_number';
const VALUES = '$1, $2, $3, $4, $5, $6, $7, $8, $9';

export async function addZone(sql: Sql, zone: Zone): Promise<void> {
  const added = await sql.run(
    `INSERT INTO zones (${COLUMNS}) VALUES (${VALUES}) ON CONFLICT DO NOTHING`,
    zoneValues(zone),
  );
  if (!added) throw new Error(`There is already a zone with the id ${zone.id}.`);
}

export async function updateZone(sql: Sql, zone: Zone): Promise<void> {
  await sql.run(`UPDATE zones SET (${COLUMNS}) = (${VALUES}) WHERE id = $1`, zoneValues(zone));
}

/** Every zone, spelled as its options are typed. */
export function listZones(sql: Sql): Promise<TypedValues[]> {
  return sql.rows(
    `SELECT id, name, center_lat || ',' || center_lng AS center, radius_km::text, timezone,
            currency, country, emergency_number
       FROM zones ORDER BY id`,
  );
}
