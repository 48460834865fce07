import type { Claim } from '@pannier/domain';

import type { Sql } from '../database';
import { keyedFingerprint } from '../hashing';
import type { App } from '../http';
import { toE164 } from '../phoneNumbers';
import type { Recipient } from './codeDelivery';
import { countPasswordAttempt, forgetPasswordAttempts, refundPasswordAttempt } from './throttle';

interface Candidate extends Recipient {
  accountId: string;
  /** The phone number or e-mail address by which it was found. */
  foundBy: string;
  passwordHash: string | null;
  passwordCodeHash: string | null;
}

interface Attempt {
  claim: Claim;
  sourceAddress: string;
  /** Also called, with nobody, when the claim names no account. */
  proves: (candidate?: Candidate) => Promise<boolean> | boolean;
}

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

/** The stored forms that an identifier can stand for: a national number has one per country. */
export async function identifierReadings(sql: Sql, identifier: string): Promise<string[]> {
  if (isEmail(identifier)) return [identifier.toLowerCase()];
  const zones = await sql.rows<{ country: string }>('SELECT DISTINCT country FROM zones');
  const numbers = zones.flatMap(({ country }) => toE164(identifier, country) ?? []);
  return numbers.length > 0 ? [...new Set(numbers)] : [identifier];
}

/** The account that the claim and secret open. An unknown account costs the same as a known one. */
export async function checkFirstFactor(
  { db, settings }: App,
  { claim, sourceAddress, proves }: Attempt,
): Promise<Candidate | undefined> {
  const identifiers = await identifierReadings(db, claim.identifier);
  const throttleKey = (identifier: string): string =>
    keyedFingerprint(settings.APP_SECRET, identifier, sourceAddress);
  await countPasswordAttempt(db, identifiers.map(throttleKey));

  const candidates = await db.rows<Candidate>(
    `SELECT id AS account_id, phone, email, password_hash,
            CASE WHEN phone = ANY ($1::text[]) THEN phone::text ELSE email END AS found_by,
            CASE WHEN password_code_expires_at > now() THEN password_code_hash END
              AS password_code_hash
       FROM people JOIN accounts USING (id)
      WHERE (phone = ANY ($1::text[]) OR email = ANY ($1::text[]))
        AND role = coalesce($2, role) AND disabled_at IS NULL
      ORDER BY role DESC`,
    [identifiers, claim.role],
  );
  if (candidates.length === 0) await proves();
  for (const candidate of candidates) {
    if (!(await proves(candidate))) continue;
    await forgetPasswordAttempts(db, throttleKey(candidate.foundBy));
    await refundPasswordAttempt(db, identifiers.map(throttleKey));
    return candidate;
  }
  return undefined;
}
