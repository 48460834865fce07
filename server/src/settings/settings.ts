import { resolve } from 'node:path';

import * as z from 'zod';

import { type Environment, readEnvironment } from './environment';
import { isThisHost } from './hosts';

const secureUrl = z
  .string()
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true }))
  .refine((address) => {
    const { protocol, hostname } = new URL(address);
    return protocol === 'https:' || isThisHost(hostname);
  }, 'must be an https:// address unless it is on this host');

const path = z.string().overwrite((typed) => resolve(typed));

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

export const GATEWAY_URLS = [
  'SMS_GATEWAY_URL',
  'PUSH_GATEWAY_URL',
  'CALL_GATEWAY_URL',
  'PAYOUT_GATEWAY_URL',
] as const;

/** What the admin commands need. */
const storageSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(12),
  DATA_DIR: path.prefault('.data'),
  MAP_FILE: path.optional(),
});

const settingsSchema = storageSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(8443),
    PUBLIC_URL: secureUrl.overwrite((address) => address.replace(/\/+$/, '')),
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    SMS_GATEWAY_URL: secureUrl.optional(),
    PUSH_GATEWAY_URL: secureUrl.optional(),
    CALL_GATEWAY_URL: secureUrl.optional(),
    PAYOUT_GATEWAY_URL: secureUrl.optional(),
    GATEWAY_SECRET: z
      .string()
      .regex(/^whsec_[A-Za-z0-9+/]{22,}={0,2}$/, 'must be whsec_ plus 16 or more bytes in base64')
      .optional(),
    ON_CALL_PHONE: z.e164('must be a number such as +31612345678').optional(),
    ON_CALL_EMAIL: z.email('must be an e-mail address').optional(),
    ACCOUNT_HELP: z.string().max(300).optional(),
    PRIVACY_URL: secureUrl.optional(),
    METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
    PING_RETENTION_DAYS: wholeNumber(1, 3650).default(30),
    // At least as long as a tracking link works.
    PHOTO_RETENTION_DAYS: wholeNumber(2, 3650).default(30),
    CUSTOMER_RETENTION_DAYS: wholeNumber(2, 3650).default(90),
    LEDGER_RETENTION_YEARS: wholeNumber(1, 30).default(7),
  })
  .superRefine((settings, context) => {
    const demand = (name: keyof typeof settings, message: string): void => {
      if (!settings[name]) context.addIssue({ code: 'custom', path: [name], message });
    };
    if (!settings.SMS_GATEWAY_URL) demand('SMTP_URL', 'this or SMS_GATEWAY_URL must be set');
    if (settings.SMTP_URL) demand('MAIL_FROM', 'must be set with SMTP_URL');
    if (settings.ON_CALL_PHONE) demand('SMS_GATEWAY_URL', 'must be set with ON_CALL_PHONE');
    if (settings.ON_CALL_EMAIL) demand('SMTP_URL', 'must be set with ON_CALL_EMAIL');
    const gateway = GATEWAY_URLS.find((name) => settings[name]);
    if (gateway) demand('GATEWAY_SECRET', `must be set with ${gateway}`);
  });

export type StorageSettings = z.infer<typeof storageSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export function readStorageSettings(environment: Environment): StorageSettings {
  return readEnvironment(storageSchema, environment);
}

export function readSettings(environment: Environment): Settings {
  return readEnvironment(settingsSchema, environment);
}
