import { randomUUID } from 'node:crypto';

import { type Challenge, CODE_LIFE_S } from '@pannier/domain';

import type { Gateways } from '../gateways';
import { ApiError, type App } from '../http';

export type Channel = Challenge['channel'];

export interface Recipient {
  phone: string | null;
  email: string | null;
}

export interface CodeRoute extends Pick<Challenge, 'channel' | 'sentTo'> {
  send: (text: string) => Promise<void>;
}

/** The preferred way to reach the recipient, or the other where only that one is set up. */
export function chooseCodeRoute(
  { sms, mail }: Gateways,
  { phone, email }: Recipient,
  preferred: Channel,
): CodeRoute {
  const routes: CodeRoute[] = [];
  if (sms && phone) {
    routes.push({
      channel: 'sms',
      sentTo: `•••• ${phone.slice(-4)}`,
      send: (text) => sms.send(randomUUID(), { to: phone, text }),
    });
  }
  if (mail && email) {
    const subject = 'Your Pannier sign-in code';
    routes.push({
      channel: 'email',
      sentTo: email.replace(/(?<=^.).*(?=@)/, '••••'),
      send: (text) => mail.send(randomUUID(), { to: email, subject, text }),
    });
  }
  const route = routes.find(({ channel }) => channel === preferred) ?? routes[0];
  if (route) return route;
  const message = 'We have no way to send you a code. Ask whoever set up your account.';
  throw new ApiError(409, 'no_code_channel', message);
}

export async function sendCode({ log }: App, route: CodeRoute, code: string): Promise<void> {
  try {
    await route.send(
      `${code} is your Pannier code. It works for ${CODE_LIFE_S / 60} minutes. Never share it.`,
    );
  } catch (error) {
    // A mail server's refusal can quote the address, so only its kind is logged.
    const { name, code: fault } = error as NodeJS.ErrnoException;
    log.error({ channel: route.channel, fault: fault ?? name }, 'could not send a sign-in code');
    throw new ApiError(503, 'code_not_sent', 'We could not send your code. Try again shortly.');
  }
}
