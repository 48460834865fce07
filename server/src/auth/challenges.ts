import { randomInt, randomUUID } from 'node:crypto';

import {
  type Challenge,
  CODE_LENGTH,
  CODE_LIFE_S,
  countOf,
  formatDuration,
  LOCK_S,
  MAX_WRONG_CODES,
  RESEND_AFTER_S,
  type Role,
  type SignedIn,
  type Verify,
} from '@pannier/domain';

import type { Sql } from '../database';
import { keyedFingerprint } from '../hashing';
import { ApiError, type App } from '../http';
import { type Channel, chooseCodeRoute, type Recipient, sendCode } from './codeDelivery';
import { startSession } from './sessions';
import { tooManyTries } from './throttle';

/** After this the password is asked for again, however often the code was resent. */
const CHALLENGE_LIFE_S = 30 * 60;
/** Caps the texts that a stolen password can cause. */
const MAX_OPEN_CHALLENGES = 20;

const LOCK_LEFT_S = 'greatest(0, ceil(extract(epoch FROM locked_until - now()))) AS lock_left_s';

interface OpenChallenge extends Recipient {
  accountId: string;
  role: Role;
  displayName: string;
  channel: Channel;
  codeHash: string;
  newPasswordHash: string | null;
  sentAt: string;
  codeAgeS: number;
  wrongCodes: number;
}

function locked(retryAfterS: number): ApiError {
  const message = `Too many wrong codes. Sign-in is locked for ${formatDuration(retryAfterS)}.`;
  return new ApiError(423, 'locked', message, { retryAfterS });
}

function newCode({ settings }: App, challengeId: string): { code: string; codeHash: string } {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return { code, codeHash: keyedFingerprint(settings.APP_SECRET, challengeId, code) };
}

/** Holds the account until the transaction ends, so that tries sent together are counted. */
async function holdUnlockedAccount(tx: Sql, accountId: string | undefined): Promise<void> {
  const account = await tx.first<{ lockLeftS: number }>(
    `SELECT ${LOCK_LEFT_S} FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
    [accountId],
  );
  if (account?.lockLeftS) throw locked(account.lockLeftS);
}

async function holdChallenge(tx: Sql, challengeId: string): Promise<OpenChallenge> {
  const read = (): Promise<OpenChallenge | undefined> =>
    tx.first(
      `SELECT account_id, role, display_name, phone, email, channel, code_hash, new_password_hash,
              wrong_codes, sent_at, extract(epoch FROM now() - sent_at) AS code_age_s
         FROM sign_in_challenges challenge
         JOIN accounts ON accounts.id = account_id
         JOIN people ON people.id = account_id
        WHERE challenge.id = $1 AND disabled_at IS NULL
          AND created_at > now() - $2 * interval '1 second'`,
      [challengeId, CHALLENGE_LIFE_S],
    );
  await holdUnlockedAccount(tx, (await read())?.accountId);
  // Whoever held the account before may have used or replaced the code.
  const challenge = await read();
  if (challenge) return challenge;
  throw new ApiError(410, 'challenge_ended', 'This sign-in has ended. Enter your password again.');
}

export async function startChallenge(
  app: App,
  account: Recipient & { accountId: string },
  preferred: Channel,
  newPasswordHash?: string,
): Promise<Challenge> {
  const route = chooseCodeRoute(app.gateways, account, preferred);
  const challengeId = randomUUID();
  const { code, codeHash } = newCode(app, challengeId);
  await app.db.transaction(async (tx) => {
    await holdUnlockedAccount(tx, account.accountId);
    const added = await tx.run(
      `INSERT INTO sign_in_challenges (id, account_id, channel, code_hash, new_password_hash)
       SELECT $1, $2, $3, $4, $5
        WHERE (SELECT count(*) FROM sign_in_challenges WHERE account_id = $2) < $6`,
      [
        challengeId,
        account.accountId,
        route.channel,
        codeHash,
        newPasswordHash,
        MAX_OPEN_CHALLENGES,
      ],
    );
    if (!added) throw tooManyTries(CHALLENGE_LIFE_S);
  });
  await sendCode(app, route, code).catch(async (error) => {
    await app.db.run('DELETE FROM sign_in_challenges WHERE id = $1', [challengeId]);
    throw error;
  });
  return { challengeId, channel: route.channel, sentTo: route.sentTo };
}

export async function resendCode(app: App, challengeId: string): Promise<Challenge> {
  const { code, codeHash } = newCode(app, challengeId);
  const storeCode = (sql: Sql, hash: string, sentAt?: string): Promise<number> =>
    sql.run(
      'UPDATE sign_in_challenges SET code_hash = $2, sent_at = coalesce($3, now()) WHERE id = $1',
      [challengeId, hash, sentAt],
    );
  const earlier = await app.db.transaction(async (tx) => {
    const challenge = await holdChallenge(tx, challengeId);
    const retryAfterS = Math.ceil(RESEND_AFTER_S - challenge.codeAgeS);
    if (retryAfterS > 0) {
      const message = `You can ask for a new code in ${countOf(retryAfterS, 'second')}.`;
      throw new ApiError(429, 'resend_too_soon', message, { retryAfterS });
    }
    await storeCode(tx, codeHash);
    return challenge;
  });
  const route = chooseCodeRoute(app.gateways, earlier, earlier.channel);
  await sendCode(app, route, code).catch(async (error) => {
    await storeCode(app.db, earlier.codeHash, earlier.sentAt);
    throw error;
  });
  return { challengeId, channel: route.channel, sentTo: route.sentTo };
}

async function countWrongCode(tx: Sql, challenge: OpenChallenge): Promise<ApiError> {
  const triesLeft = MAX_WRONG_CODES - challenge.wrongCodes - 1;
  if (triesLeft > 0) {
    await tx.run('UPDATE accounts SET wrong_codes = wrong_codes + 1 WHERE id = $1', [
      challenge.accountId,
    ]);
    const message = `That code is not right. ${countOf(triesLeft, 'try', 'tries')} left.`;
    return new ApiError(422, 'wrong_code', message, { triesLeft });
  }
  await tx.run(
    `UPDATE accounts SET wrong_codes = 0, locked_until = now() + $2 * interval '1 second'
      WHERE id = $1`,
    [challenge.accountId, LOCK_S],
  );
  return locked(LOCK_S);
}

async function completeSignIn(tx: Sql, challenge: OpenChallenge): Promise<SignedIn> {
  const { accountId, role, displayName, newPasswordHash } = challenge;
  await tx.run('DELETE FROM sign_in_challenges WHERE account_id = $1', [accountId]);
  await tx.run(
    `UPDATE accounts
        SET wrong_codes = 0,
            password_hash = coalesce($2, password_hash),
            password_code_hash = CASE WHEN $2 IS NULL THEN password_code_hash END
      WHERE id = $1`,
    [accountId, newPasswordHash],
  );
  return { token: await startSession(tx, accountId), accountId, role, displayName };
}

export async function verifyCode(app: App, { challengeId, code }: Verify): Promise<SignedIn> {
  const outcome = await app.db.transaction(async (tx) => {
    const challenge = await holdChallenge(tx, challengeId);
    if (challenge.codeAgeS > CODE_LIFE_S) {
      throw new ApiError(410, 'code_expired', 'That code has expired. Ask for a new one.');
    }
    const codeHash = keyedFingerprint(app.settings.APP_SECRET, challengeId, code);
    return codeHash === challenge.codeHash
      ? completeSignIn(tx, challenge)
      : countWrongCode(tx, challenge);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export async function sweepChallenges(sql: Sql): Promise<void> {
  await sql.run(
    `DELETE FROM sign_in_challenges WHERE created_at < now() - $1 * interval '1 second'`,
    [CHALLENGE_LIFE_S],
  );
}
