import { Webhook } from 'standardwebhooks';

export const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts JSON and gives the text of a 2xx reply. */
export type SignedPost = (id: string, payload: object) => Promise<string>;

/** A poster to one of the operator's endpoints, signing by the Standard Webhooks scheme. */
export function signedPost(url: string, secret: string): SignedPost {
  const webhook = new Webhook(secret);
  return async (id, payload) => {
    const body = JSON.stringify(payload);
    const now = new Date();
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
        'webhook-signature': webhook.sign(id, now, body),
      },
      // A redirect could lead the request out of TLS. With 'error', Node's fetch can lose its signal
      // to the garbage collector, and then waits on a stalled body.
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
    return text;
  };
}
