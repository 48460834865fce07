import {
  challengeSchema,
  type Claim,
  DONE,
  doneSchema,
  loginSchema,
  resendSchema,
  setPasswordSchema,
  signedInSchema,
  verifySchema,
} from '@pannier/domain';

import { ApiError, type App } from '../http';
import { caller } from './access';
import { signOutOf } from './accounts';
import { resendCode, startChallenge, verifyCode } from './challenges';
import type { Channel } from './codeDelivery';
import { checkFirstFactor, isEmail } from './firstFactor';
import { hashPassword, hashPasswordCode, passwordMatches } from './passwords';

// Each of these requests costs a password hash.
const config = { access: 'public', rateLimit: { max: 600 } } as const;

function preferredChannel({ identifier }: Claim): Channel {
  return isEmail(identifier) ? 'email' : 'sms';
}

export function registerAuthRoutes(app: App): void {
  app.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Check a password and send a code',
        body: loginSchema,
        response: { 200: challengeSchema },
      },
    },
    async ({ body, ip }) => {
      const account = await checkFirstFactor(app, {
        claim: body,
        sourceAddress: ip,
        proves: (candidate) => passwordMatches(body.password, candidate?.passwordHash),
      });
      if (account) return startChallenge(app, account, preferredChannel(body));
      const message = 'These details do not match an account. Check them and try again.';
      throw new ApiError(422, 'wrong_credentials', message);
    },
  );

  app.post(
    '/auth/password',
    {
      config,
      schema: {
        summary: "Check the operator's password code and send a code; verifying sets the password",
        body: setPasswordSchema,
        response: { 200: challengeSchema },
      },
    },
    async ({ body, ip }) => {
      const account = await checkFirstFactor(app, {
        claim: body,
        sourceAddress: ip,
        proves: (candidate) => candidate?.passwordCodeHash === hashPasswordCode(body.passwordCode),
      });
      if (!account) {
        const message = 'That code does not match this account, or it has expired.';
        throw new ApiError(422, 'wrong_credentials', message);
      }
      return startChallenge(
        app,
        account,
        preferredChannel(body),
        await hashPassword(body.password),
      );
    },
  );

  app.post(
    '/auth/resend',
    {
      config,
      schema: {
        summary: 'Replace the code with a new one',
        body: resendSchema,
        response: { 200: challengeSchema },
      },
    },
    ({ body }) => resendCode(app, body.challengeId),
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Exchange the code for a token',
        body: verifySchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => verifyCode(app, body),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Revoke the token and go offline', response: { 200: doneSchema } },
    },
    async (request) => {
      await app.db.transaction((tx) => signOutOf(tx, caller(request)));
      return DONE;
    },
  );
}
