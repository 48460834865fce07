import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { GATEWAY_TIMEOUT_MS, signedPost } from '../../../server/src/gateways/signedPost';
import { smtpGateway } from '../../../server/src/gateways/smtp';
import { newSecret } from './receiver';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Says this much to whoever connects, and then nothing more. */
async function stallAfter(opening: string) {
  const server = createServer((socket: Socket) => {
    socket.on('error', () => undefined).once('data', () => socket.write(opening));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return { server, address: `127.0.0.1:${(server.address() as AddressInfo).port}` };
}

test.each([
  ['before its reply', ''],
  ['in the middle of its reply', 'HTTP/1.1 200 OK\r\ncontent-length: 99\r\n\r\n{"status":'],
])('a gateway that stalls %s is given up on', async (_when, opening) => {
  const { server, address } = await stallAfter(opening);
  const deadline = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  const headersCame = new Promise((resolve) => subscribe('undici:request:headers', resolve));

  const posting = signedPost(`http://${address}`, newSecret())('id', {});
  await (opening ? headersCame : once(server, 'connection'));
  await new Promise(setImmediate);
  collectGarbage();
  deadline.abort(new Error('Time is up'));
  await expect(posting).rejects.toThrow('Time is up');
});

test('a mail server that never greets is given up on', async () => {
  const { address } = await stallAfter('');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const gaveUp = vi.fn();
  smtpGateway(`smtp://${address}`, 'a@pannier.test', 'pannier.test')
    .send('id', { to: 'b@pannier.test', subject: 'Hello', text: 'Hello' })
    .catch(gaveUp);
  await expect
    .poll(() => vi.advanceTimersByTime(GATEWAY_TIMEOUT_MS / 4) && gaveUp.mock.calls)
    .toMatchObject([[{ code: 'ETIMEDOUT' }]]);
});
