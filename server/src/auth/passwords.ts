import { randomInt, randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { fingerprint } from '../hashing';

// Without letters and digits that look alike, since the code is read out or copied by hand.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

let decoyHash: Promise<string> | undefined;

/** argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose an accented letter.
  return hash(password.normalize('NFKC'));
}

/** Takes as long with no hash as with one, so that timing tells nothing of an account. */
export async function passwordMatches(password: string, stored?: string | null): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  const decoy = await decoyHash;
  return verify(stored ?? decoy, password.normalize('NFKC'));
}

/** "K7QM-2XHD-9RWC-T4BN": 79 bits, so a fast hash keeps it safe. */
export function randomPasswordCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

export function hashPasswordCode(typed: string): string {
  return fingerprint(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
