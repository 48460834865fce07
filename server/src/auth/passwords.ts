import { randomInt, randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// Without letters and digits that look alike, since the code is read out or copied by hand.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

let decoyHash: Promise<string> | undefined;

/** argon2id at the library's defaults: 19 MiB, two passes. */
export function hashSecret(secret: string): Promise<string> {
  // Keyboards differ in how they compose an accented letter.
  return hash(secret.normalize('NFKC'));
}

/** Takes as long with no hash as with one, so that timing tells nothing of an account. */
export async function secretMatches(secret: string, secretHash: string | null): Promise<boolean> {
  decoyHash ??= hashSecret(randomUUID());
  const decoy = await decoyHash;
  return verify(secretHash ?? decoy, secret.normalize('NFKC'));
}

/** "K7QM-2XHD-9RWC". */
export function randomPasswordCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}

export function plainPasswordCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
