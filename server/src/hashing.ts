import { createHmac, hash } from 'node:crypto';

/** For values too random to guess, such as tokens. */
export function fingerprint(...parts: string[]): string {
  return hash('sha256', parts.join('\n'), 'base64url');
}

/** For values few enough to guess, such as codes: a stolen table is no use without the secret. */
export function keyedFingerprint(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');
}
