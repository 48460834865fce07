import { formatDuration } from '@pannier/domain';

import type { Sql } from '../database';
import { ApiError } from '../http';

const MAX_ATTEMPTS = 10;
const WINDOW_S = 15 * 60;

export function tooManyTries(retryAfterS: number): ApiError {
  const message = `Too many tries. Try again in ${formatDuration(retryAfterS)}.`;
  return new ApiError(429, 'too_many_tries', message, { retryAfterS });
}

/** Counts a try before the password is checked, so that guesses sent together all count. */
export async function countPasswordAttempt(sql: Sql, keys: string[]): Promise<void> {
  const windows = await sql.rows<{ count: number; leftS: number }>(
    `INSERT INTO password_attempts AS earlier (key, count, window_ends_at)
     SELECT key, 1, now() + $2 * interval '1 second' FROM unnest($1::text[]) key ORDER BY key
     ON CONFLICT (key) DO UPDATE
       SET count = CASE WHEN earlier.window_ends_at > now() THEN earlier.count + 1 ELSE 1 END,
           window_ends_at = CASE WHEN earlier.window_ends_at > now() THEN earlier.window_ends_at
                                 ELSE excluded.window_ends_at END
     RETURNING count, ceil(extract(epoch FROM window_ends_at - now())) AS left_s`,
    [keys, WINDOW_S],
  );
  const spent = windows.find((window) => window.count > MAX_ATTEMPTS);
  if (spent) throw tooManyTries(spent.leftS);
}

export async function forgetPasswordAttempts(sql: Sql, key: string): Promise<void> {
  await sql.run('DELETE FROM password_attempts WHERE key = $1', [key]);
}

/** Takes back one try from keys that were counted only because the identifier could mean them. */
export async function refundPasswordAttempt(sql: Sql, keys: string[]): Promise<void> {
  await sql.run('UPDATE password_attempts SET count = count - 1 WHERE key = ANY ($1)', [keys]);
}

export async function sweepPasswordAttempts(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM password_attempts WHERE window_ends_at < now()');
}
