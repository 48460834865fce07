import type { Database } from '../database';
import type { Settings } from '../settings';
import { callAdapter, payoutAdapter, pushAdapter, smsAdapter } from './adapters';
import type { Gateways } from './gateways';
import { type SignedPost, signedPost } from './signedPost';
import { smtpGateway } from './smtp';

/** The production adapter of each gateway that the settings name. */
export function connectGateways(settings: Settings, db: Database): Gateways {
  const { GATEWAY_SECRET, SMTP_URL, MAIL_FROM, PUBLIC_URL } = settings;
  const over = <Gateway>(
    url: string | undefined,
    adapter: (post: SignedPost, db: Database) => Gateway,
  ): Gateway | undefined =>
    url && GATEWAY_SECRET ? adapter(signedPost(url, GATEWAY_SECRET), db) : undefined;

  return {
    mail:
      SMTP_URL && MAIL_FROM
        ? smtpGateway(SMTP_URL, MAIL_FROM, new URL(PUBLIC_URL).hostname)
        : undefined,
    sms: over(settings.SMS_GATEWAY_URL, smsAdapter),
    push: over(settings.PUSH_GATEWAY_URL, pushAdapter),
    call: over(settings.CALL_GATEWAY_URL, callAdapter),
    payout: over(settings.PAYOUT_GATEWAY_URL, payoutAdapter),
  };
}
