import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const newSecret = () => `whsec_${randomBytes(24).toString('base64')}`;

/** Written from the Standard Webhooks scheme, so that it shares no code with the sender. */
function isSigned(secret: string, headers, body: string) {
  const { 'webhook-id': id, 'webhook-timestamp': timestamp } = headers;
  const signature = createHmac('sha256', Buffer.from(secret.replace('whsec_', ''), 'base64'))
    .update(`${id}.${timestamp}.${body}`)
    .digest('base64');
  return (
    Math.abs(Date.now() / 1000 - Number(timestamp)) < 300 &&
    headers['webhook-signature'].split(' ').includes(`v1,${signature}`)
  );
}

/** An operator's endpoints. Push to `answers` to script replies; the default is 204. */
export async function startReceiver() {
  const secret = newSecret();
  const accepted: { path: string; id: string; body: any }[] = [];
  const answers: { status?: number; headers?: Record<string, string>; body?: unknown }[] = [];

  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    const body = await text(request);
    if (!isSigned(secret, headers, body)) return response.writeHead(401).end();
    if (headers['content-type'] !== 'application/json') return response.writeHead(415).end();
    accepted.push({ path, id: String(headers['webhook-id']), body: JSON.parse(body) });
    const answer = answers.shift() ?? { status: 204 };
    response.writeHead(answer.status ?? 200, answer.headers).end(JSON.stringify(answer.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, secret, accepted, answers, close: () => void server.close() };
}
