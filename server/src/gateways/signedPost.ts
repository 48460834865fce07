import { Webhook } from 'standardwebhooks';
import { Agent, request } from 'undici';

export const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts JSON and gives the text of a 2xx reply. */
export type SignedPost = (id: string, payload: object) => Promise<string>;

/** A poster to one of the operator's endpoints, signing by the Standard Webhooks scheme. */
export function signedPost(url: string, secret: string): SignedPost {
  const webhook = new Webhook(secret);
  // It follows no redirect, which could lead a request out of TLS.
  const dispatcher = new Agent();
  return async (id, payload) => {
    const body = JSON.stringify(payload);
    const now = new Date();
    const { statusCode, body: reply } = await request(url, {
      dispatcher,
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'user-agent': 'Pannier',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': webhook.sign(id, now, body),
      },
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    const text = await reply.text();
    if (statusCode >= 300) throw new Error(`The gateway answered ${statusCode}`);
    return text;
  };
}
