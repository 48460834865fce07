import { randomUUID } from 'node:crypto';

import { LOCK_S, loginSchema, MAX_WRONG_CODES, type Rider, verifySchema } from '@pannier/domain';

import { Refusal, type Router } from './router';
import { CODE, PASSWORD } from './samples';

export function serveSignIn({ route }: Router, account: { rider: Rider; issueToken(): string }) {
  const challenge = () => ({ challengeId: randomUUID(), channel: 'sms', sentTo: '•••• 5678' });
  let wrongCodes = 0;
  let lockedUntilMs = 0;

  function checkLock() {
    const retryAfterS = Math.ceil((lockedUntilMs - Date.now()) / 1000);
    if (retryAfterS <= 0) return;
    const message = 'Too many wrong codes. Sign-in is locked for 15 minutes.';
    throw new Refusal(423, 'locked', message, { retryAfterS });
  }

  route('POST /auth/login', ({ body }) => {
    if (loginSchema.parse(body).password !== PASSWORD) {
      throw new Refusal(422, 'wrong_credentials', 'These details do not match an account.');
    }
    checkLock();
    return challenge();
  });
  route('POST /auth/password', challenge);
  route('POST /auth/resend', challenge);
  route('POST /auth/verify', ({ body }) => {
    checkLock();
    if (verifySchema.parse(body).code === CODE) {
      const { id, displayName } = account.rider;
      return { token: account.issueToken(), accountId: id, role: 'rider', displayName };
    }
    wrongCodes = (wrongCodes + 1) % MAX_WRONG_CODES;
    if (wrongCodes === 0) lockedUntilMs = Date.now() + LOCK_S * 1000;
    checkLock();
    const triesLeft = MAX_WRONG_CODES - wrongCodes;
    throw new Refusal(422, 'wrong_code', 'That code is not right.', { triesLeft });
  });
}
