import { randomBytes } from 'node:crypto';

import type { Role } from '@pannier/domain';

import { batchedLookup, type BatchOptions, type Sql } from '../database';
import { fingerprint } from '../hashing';

export interface Session {
  accountId: string;
  role: Role;
}

export interface TokenSession extends Session {
  tokenHash: string;
}

export type SessionFinder = (token: string) => Promise<TokenSession | undefined>;

/** Revokes the account's token, which also closes its sockets on every server. */
export async function endSession(sql: Sql, accountId: string): Promise<void> {
  await sql.run('DELETE FROM sessions WHERE account_id = $1', [accountId]);
}

/** Gives a new token, in place of any earlier one. */
export async function startSession(tx: Sql, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await endSession(tx, accountId);
  await tx.run('INSERT INTO sessions (account_id, token_hash) VALUES ($1, $2)', [
    accountId,
    fingerprint(token),
  ]);
  return token;
}

/** Looks tokens up in batches and caches none, so a revoked one stops working at once. */
export function createSessionFinder(sql: Sql, options?: BatchOptions): SessionFinder {
  const lookUp = batchedLookup('tokenHash', (hashes) => readSessions(sql, hashes), options);
  return (token) => lookUp(fingerprint(token));
}

async function readSessions(sql: Sql, tokenHashes: string[]): Promise<TokenSession[]> {
  // Every request comes through here, and pg takes far longer over rows than over one value.
  const { sessions, stale } = await sql.one<{ sessions: TokenSession[]; stale: string[] | null }>(
    `SELECT coalesce(json_agg(found), '[]') AS sessions,
            json_agg(token_hash) FILTER (WHERE last_used_at < now() - interval '1 hour') AS stale
       FROM sessions JOIN accounts ON accounts.id = account_id,
            LATERAL (SELECT token_hash AS "tokenHash", account_id AS "accountId", role) found
      WHERE token_hash = ANY (string_to_array($1, ',')) AND disabled_at IS NULL
        AND last_used_at > now() - interval '30 days'`,
    [tokenHashes.join()],
  );
  if (stale) await markUsed(sql, stale);
  return sessions;
}

async function markUsed(sql: Sql, tokenHashes: string[]): Promise<void> {
  await sql.run(
    `UPDATE sessions SET last_used_at = now()
      WHERE account_id IN (
        SELECT account_id FROM sessions WHERE token_hash = ANY ($1) FOR UPDATE SKIP LOCKED
      )`,
    [tokenHashes],
  );
}
