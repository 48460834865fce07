import type { Role } from '@pannier/domain';

import type { Sql } from '../database';
import { hashPassword, hashPasswordCode, randomPasswordCode } from './passwords';
import { endSession, type TokenSession } from './sessions';

export const PASSWORD_CODE_LIFE_DAYS = 7;

export interface NewAccount {
  id: string;
  /** Lets the owner of an account made without a password set one. */
  passwordCode?: string;
}

export async function createAccount(tx: Sql, role: Role, password?: string): Promise<NewAccount> {
  const { id } = await tx.one<{ id: string }>(
    'INSERT INTO accounts (role, password_hash) VALUES ($1, $2) RETURNING id',
    [role, password ? await hashPassword(password) : null],
  );
  return password ? { id } : { id, passwordCode: await issuePasswordCode(tx, id) };
}

/** A single-use code for setting a password. It replaces any earlier one. */
export async function issuePasswordCode(tx: Sql, accountId: string): Promise<string> {
  const code = randomPasswordCode();
  await tx.run(
    `UPDATE accounts
        SET password_code_hash = $2, password_code_expires_at = now() + $3 * interval '1 day'
      WHERE id = $1`,
    [accountId, hashPasswordCode(code), PASSWORD_CODE_LIFE_DAYS],
  );
  await tx.run(
    'DELETE FROM sign_in_challenges WHERE account_id = $1 AND new_password_hash IS NOT NULL',
    [accountId],
  );
  return code;
}

/** Signs the account out and stops it from signing in. */
export async function disableAccount(tx: Sql, accountId: string): Promise<void> {
  // Signing in also locks the account before its session.
  await tx.run('UPDATE accounts SET disabled_at = coalesce(disabled_at, now()) WHERE id = $1', [
    accountId,
  ]);
  await signOut(tx, accountId);
}

export async function enableAccount(tx: Sql, accountId: string): Promise<void> {
  await tx.run('UPDATE accounts SET disabled_at = NULL WHERE id = $1', [accountId]);
}

export async function unlockAccount(tx: Sql, accountId: string): Promise<void> {
  await tx.run('UPDATE accounts SET wrong_codes = 0, locked_until = NULL WHERE id = $1', [
    accountId,
  ]);
}

async function signOut(tx: Sql, accountId: string): Promise<void> {
  await tx.run('UPDATE riders SET on_duty = false WHERE id = $1', [accountId]);
  await endSession(tx, accountId);
}

/** Does nothing once a sign-in on another phone has replaced this session. */
export async function signOutOf(tx: Sql, { accountId, tokenHash }: TokenSession): Promise<void> {
  await tx.run('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
  const isCurrent = await tx.run('SELECT FROM sessions WHERE token_hash = $1', [tokenHash]);
  if (isCurrent) await signOut(tx, accountId);
}
