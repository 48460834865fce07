import * as z from 'zod';

import { riderSchema } from '../accounts/rider';
import { instantSchema, textSchema } from '../common/fields';

export const emergencyContactSchema = z.object({
  name: textSchema(100).min(1, "Enter your contact's name."),
  /** As typed. The server reads it as a number of the zone's country. */
  phone: textSchema(40).min(1, "Enter your contact's phone number."),
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** `PATCH /me`. A null contact removes it. */
export const profileChangeSchema = riderSchema
  .pick({
    vehicleType: true,
    emergencyDialsFirst: true,
    notifyOffers: true,
    notifySupport: true,
    notifyEarnings: true,
  })
  .extend({ emergencyContact: emergencyContactSchema.nullable() })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `GET /operator`: what the app says about whoever runs this server. */
export const operatorSchema = z.object({
  /** Whom to ask for an account or a password code. */
  accountHelp: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  /** How long pay records outlive a deleted profile. */
  ledgerRetentionYears: z.number(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const ERASURE_DELAY_DAYS = 7;

/** The reply to `POST /deletion`. */
export const deletionRequestSchema = z.object({
  requestedAt: instantSchema,
  state: z.enum(['pending', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
