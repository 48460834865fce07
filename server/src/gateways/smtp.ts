import { createTransport, type Transporter } from 'nodemailer';

import { fingerprint } from '../hashing';
import { isThisHost } from '../settings';
import type { MailGateway } from './gateways';
import { GATEWAY_TIMEOUT_MS } from './signedPost';

export function smtpTransport(url: string): Transporter {
  const { protocol, hostname, port, username, password } = new URL(url);
  const local = isThisHost(hostname);
  return createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    // A mail server on this host rarely has a certificate for the name "localhost".
    ignoreTLS: local,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: GATEWAY_TIMEOUT_MS,
    greetingTimeout: GATEWAY_TIMEOUT_MS,
    socketTimeout: GATEWAY_TIMEOUT_MS,
  });
}

export function smtpGateway(url: string, from: string, ownHost: string): MailGateway {
  const transport = smtpTransport(url);
  return {
    async send(id, mail) {
      await transport.sendMail({ ...mail, from, messageId: `<${fingerprint(id)}@${ownHost}>` });
    },
  };
}
