import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '../run/addresses';
import type { Inbox } from './inbox';

export interface MailServer {
  url: string;
  stop(): Promise<void>;
}

/** An SMTP server on a free port that puts every message in the inbox. */
export async function startMailServer(inbox: Inbox): Promise<MailServer> {
  async function receive(message: Readable, to: string): Promise<void> {
    const mail = await PostalMime.parse(await buffer(message));
    const { messageId = randomUUID(), subject = '', text = '' } = mail;
    inbox.add({ id: messageId, kind: 'mail', to, title: subject, text: text.trim() });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(message, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      receive(message, to).then(() => done(), done);
    },
  });
  // A server that restarts mid-message drops its connection.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, LOOPBACK);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
