import { APP_SCHEME } from '@pannier/domain';
import {
  callOutline,
  chatbubbleOutline,
  mailOutline,
  notificationsOutline,
  openOutline,
  settingsOutline,
  swapHorizontalOutline,
} from 'ionicons/icons';

import type { InboxEntry } from '../../../gateways/inbox';
import type { Effect } from '../../../handset';
import type { Scene } from '../scene';

export interface Message {
  key: string;
  icon: string;
  heading: string;
  text: string;
  atMs: number;
  tag?: string | undefined;
  code?: string | undefined;
  url?: string | undefined;
}

const SENT: Record<InboxEntry['kind'], [icon: string, heading: string]> = {
  mail: [mailOutline, 'E-mail to'],
  sms: [chatbubbleOutline, 'Text to'],
  push: [notificationsOutline, 'Push to'],
  relay: [swapHorizontalOutline, 'Relay number for'],
};

const DONE: Record<Exclude<Effect['kind'], 'spoken'>, [icon: string, heading: string]> = {
  dialled: [callOutline, 'The phone dialled'],
  opened: [openOutline, 'The phone opened another app'],
  settings: [settingsOutline, 'The phone opened its settings'],
  rang: [notificationsOutline, 'The phone rang'],
};

export function signInCodeIn(text: string): string | undefined {
  return /^\d{6}/.exec(text)?.[0];
}

/** What the server sent and what the handset did, newest first. */
export function listMessages({ inbox, riders, orders }: Scene, effects: Effect[]): Message[] {
  const names = new Map([
    ...riders.map(({ id, displayName }) => [id, displayName] as const),
    ...orders.map(({ customerId, customerFirstName }) => [customerId, customerFirstName] as const),
  ]);

  const sent = inbox.map(({ id, kind, to, title, text, tag, url, atMs }): Message => {
    const [icon, heading] = SENT[kind];
    const [link = ''] = /http\S+/.exec(text) ?? [];
    const code = signInCodeIn(text);
    const stranger = url?.startsWith(APP_SCHEME) ? 'a rider' : 'a customer';
    return {
      key: kind + id,
      icon,
      heading: `${heading} ${kind === 'push' ? (names.get(to) ?? stranger) : to}`,
      text: code ? 'Sign-in code' : [title, text.replace(link, '')].filter(Boolean).join(' · '),
      url: url ?? link,
      tag,
      code,
      atMs,
    };
  });

  const done = effects.flatMap(({ kind, ...effect }): Message[] => {
    if (kind === 'spoken') return [];
    const [icon, heading] = DONE[kind];
    return [{ ...effect, key: kind + effect.atMs + effect.text, icon, heading }];
  });

  return [...sent, ...done].sort((a, b) => b.atMs - a.atMs);
}
