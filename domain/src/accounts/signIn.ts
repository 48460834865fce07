import * as z from 'zod';

import { idSchema, textSchema } from '../common/fields';

export const CODE_LENGTH = 6;
export const CODE_LIFE_S = 5 * 60;
export const RESEND_AFTER_S = 60;
export const MAX_WRONG_CODES = 5;
export const LOCK_S = 15 * 60;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const roleSchema = z.enum(['rider', 'agent']);
export type Role = z.infer<typeof roleSchema>;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const claimSchema = z.object({
  identifier: textSchema(254).min(1, 'Enter your phone number or e-mail.'),
  /** Limits the match to riders or to agents. */
  role: roleSchema.optional(),
});
export type Claim = z.infer<typeof claimSchema>;

export const loginSchema = claimSchema.extend({
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type Login = z.infer<typeof loginSchema>;

/** Starts a sign-in whose second factor, once passed, also sets the password. */
export const setPasswordSchema = claimSchema.extend({
  passwordCode: textSchema(40).min(1, 'Enter the code that you were given.'),
  password: newPasswordSchema,
});
export type SetPassword = z.infer<typeof setPasswordSchema>;

export const challengeSchema = z.object({
  challengeId: idSchema,
  channel: z.enum(['sms', 'email']),
  /** Where the code went, mostly hidden: "•••• 5678". */
  sentTo: z.string(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const resendSchema = z.object({ challengeId: idSchema });

export const verifySchema = resendSchema.extend({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter the six-digit code.'),
});
export type Verify = z.infer<typeof verifySchema>;

export const signedInSchema = z.object({
  token: z.string(),
  accountId: idSchema,
  role: roleSchema,
  displayName: z.string(),
});
export type SignedIn = z.infer<typeof signedInSchema>;
