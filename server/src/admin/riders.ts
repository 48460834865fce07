import { textSchema, type Vehicle, vehicleSchema } from '@pannier/domain';
import * as z from 'zod';

import { createAccount, type NewAccount } from '../auth';
import type { Sql } from '../database';
import { toE164 } from '../phoneNumbers';
import { isShortenedNumber } from './csv';
import { emailField, nameField } from './fields';
import { type Roster, SIGN_IN_STATE } from './roster';

export interface NewRider {
  name: string;
  /** In E.164 form. */
  phone: string;
  email?: string | undefined;
  vehicle: Vehicle;
  zone: string;
  payeeRef?: string | undefined;
}

const VEHICLE_WORDS = new Map<string, Vehicle>([
  ['bicycle', 'bike'],
  ['ebike', 'bike'],
  ['motorcycle', 'motorbike'],
  ['moped', 'motorbike'],
]);

/** Digits that a spreadsheet may have taken for a number. */
const digitsField = textSchema(200).refine(
  (typed) => !isShortenedNumber(typed),
  'was shortened by a spreadsheet: format the column as text and type it again',
);

const riderFields = z.object({
  name: nameField.describe('full name; customers see the first word'),
  phone: digitsField
    .overwrite((typed) => typed.replace(/^(\d+)[.,]0+$/, '$1'))
    .describe("international, or national in the zone's country"),
  email: emailField.optional().describe('e-mail address'),
  vehicle: z
    .string()
    .transform((typed) => typed.toLowerCase().replace(/[\s-]/g, ''))
    .transform((word): string => VEHICLE_WORDS.get(word) ?? word)
    .pipe(z.enum(vehicleSchema.options, 'is not bike, motorbike or car'))
    .describe('bike, motorbike or car'),
  zone: nameField.describe("the zone's id or name"),
  payeeRef: digitsField.optional().describe("the payout provider's id of this rider"),
});

async function riderSchema(sql: Sql): Promise<z.ZodType<NewRider>> {
  const zones = await sql.rows<{ id: string; name: string; country: string }>(
    'SELECT id, name, country FROM zones',
  );
  return riderFields.transform((rider, context) => {
    const refuse = (field: keyof NewRider, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const alike = zones.filter(({ id, name }) =>
      [id, name].some((word) => word.toLowerCase() === rider.zone.toLowerCase()),
    );
    const zone = alike.length === 1 ? alike[0] : alike.find(({ id }) => id === rider.zone);
    if (!zone) return refuse('zone', 'is not the id of a zone (see "admin zone list")');
    const phone = toE164(rider.phone, zone.country);
    if (!phone) return refuse('phone', 'is not a phone number');
    return { ...rider, phone, zone: zone.id };
  });
}

const COLUMNS = 'id, display_name, phone, email, vehicle_type, zone_id, payee_ref';
const VALUES = '$1, $2, $3, $4, $5, $6, $7';

function riderValues(id: string, rider: NewRider): unknown[] {
  return [id, rider.name, rider.phone, rider.email, rider.vehicle, rider.zone, rider.payeeRef];
}

export async function addRider(tx: Sql, rider: NewRider, password?: string): Promise<NewAccount> {
  const account = await createAccount(tx, 'rider', password);
  await tx.run(
    `INSERT INTO riders (${COLUMNS}) VALUES (${VALUES})`,
    riderValues(account.id, rider),
  );
  return account;
}

async function updateRider(tx: Sql, id: string, rider: NewRider): Promise<void> {
  const workingIn = await tx.first<{ currency: string }>(
    `SELECT currency FROM riders JOIN zones ON zones.id = zone_id
      WHERE riders.id = $1 AND currency <> (SELECT currency FROM zones WHERE id = $2)
        AND (on_duty OR active_orders > 0)`,
    [id, rider.zone],
  );
  if (workingIn) {
    throw new Error(
      `This rider works in ${workingIn.currency}, which zone ${rider.zone} does not use.`,
    );
  }
  await tx.run(
    `UPDATE riders SET (${COLUMNS}) = (${VALUES}) WHERE id = $1`,
    riderValues(id, rider),
  );
}

export const riderRoster: Roster<NewRider> = {
  role: 'rider',
  fields: riderFields,
  schema: riderSchema,
  add: addRider,
  update: updateRider,
  list: (sql) =>
    sql.rows(
      `SELECT id, display_name AS name, phone, email, vehicle_type AS vehicle, zone_id AS zone,
              payee_ref, status,
              CASE WHEN deletion.rider_id IS NULL THEN ${SIGN_IN_STATE} ELSE 'deleted' END AS sign_in
         FROM riders JOIN accounts USING (id)
         LEFT JOIN deletion_requests deletion ON deletion.rider_id = id
        WHERE erased_at IS NULL ORDER BY display_name, id`,
    ),
};
