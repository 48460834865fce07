import { APP_SCHEME, type Device, textSchema } from '@pannier/domain';
import * as z from 'zod';

import { batchedLookup, type Database } from '../database';
import type { CallGateway, PayoutGateway, PushGateway, SmsGateway } from './gateways';
import type { SignedPost } from './signedPost';

// Pauses and tones are allowed, since a relay may need an extension dialled after its number.
const callAnswerSchema = z.object({ dialNumber: z.string().regex(/^\+?[\d\s().,;#*-]{3,60}$/) });

// A payout's status counts even when the details beside it are unusable.
const payoutAnswerSchema = z.object({
  status: z.enum(['paid', 'processing', 'failed']),
  providerRef: textSchema(500).nullish().catch(null),
  reason: textSchema(500).nullish().catch(null),
});

export function smsAdapter(post: SignedPost): SmsGateway {
  return { send: async (id, sms) => void (await post(id, sms)) };
}

export function pushAdapter(post: SignedPost, db: Database): PushGateway {
  const deviceOf = batchedLookup('accountId', (riderIds) =>
    db.hot.rows<{ accountId: string; device: Device }>(
      'SELECT account_id, device FROM sessions WHERE account_id = ANY ($1) AND device IS NOT NULL',
      [riderIds],
    ),
  );
  return {
    async registerDevice(riderId, device) {
      // A phone that changes hands stops ringing for its previous rider.
      await db.run(
        `UPDATE sessions SET device = CASE WHEN account_id = $1 THEN $2::jsonb END
          WHERE account_id = $1 OR device = $2`,
        [riderId, device],
      );
    },
    async send(id, push) {
      const opensRiderApp = push.url.startsWith(`${APP_SCHEME}:`);
      const session = opensRiderApp ? await deviceOf(push.recipient) : undefined;
      await post(id, { ...push, ...(session && { device: session.device }) });
    },
  };
}

export function callAdapter(post: SignedPost): CallGateway {
  return { connect: async (id, call) => callAnswerSchema.parse(JSON.parse(await post(id, call))) };
}

export function payoutAdapter(post: SignedPost): PayoutGateway {
  return {
    pay: async (payout) =>
      payoutAnswerSchema.parse(JSON.parse(await post(payout.payoutId, payout))),
  };
}
