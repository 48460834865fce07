import { type ClientEvent, clientEventSchema, CLOSE_NOT_ALLOWED, SECOND_MS } from '@pannier/domain';
import type { WebSocket } from 'ws';
import * as z from 'zod';

import { ApiError, serverBusy } from '../http';
import type { Logger } from '../logging';
import { type EventOf, type Peer, sendEvent, type SocketHub } from './hub';

const HELLO_WITHIN_MS = 10 * SECOND_MS;
// Browsers run a hidden tab's heartbeat only once a minute.
const SILENCE_LIMIT_MS = 90 * SECOND_MS;
const RATE_WINDOW_MS = 10 * SECOND_MS;
const MAX_EVENTS_PER_WINDOW = 200;
const CLOSE_POLICY = 1008;
const CLOSE_TRY_AGAIN = 1013;

const eventSchema = z.compile(clientEventSchema);

function readEvent(frame: string): ClientEvent {
  try {
    return eventSchema.parse(JSON.parse(frame));
  } catch {
    throw new ApiError(400, 'invalid_event', 'This event could not be read.');
  }
}

/** Serves one socket: `hello` first, then its events one at a time, in the order sent. */
export function serveConnection(socket: WebSocket, hub: SocketHub, log: Logger): void {
  let peer: Peer | undefined;
  let deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  const window = { endsAt: 0, events: 0 };
  let previous = Promise.resolve();

  async function greet(hello: EventOf<'hello'>): Promise<void> {
    const answers = await Promise.all(hub.doorkeepers.map((doorkeeper) => doorkeeper(hello)));
    peer = answers.find(Boolean);
    if (!peer) return socket.close(CLOSE_NOT_ALLOWED);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(deadline);
    deadline = setTimeout(() => socket.terminate(), SILENCE_LIMIT_MS);
    hub.join(socket, peer);
    // Access taken away between the look-up and the join would otherwise go unnoticed.
    if (await peer.stillAllowed()) sendEvent(socket, { type: 'ready' });
    else socket.close(CLOSE_NOT_ALLOWED);
  }

  async function receive(frame: string): Promise<void> {
    const event = readEvent(frame);
    if (event.type === 'ping') return sendEvent(socket, { type: 'pong' });
    if (!peer) {
      if (event.type !== 'hello') return socket.close(CLOSE_POLICY);
      return greet(event).catch(() => socket.close(CLOSE_TRY_AGAIN));
    }
    for (const handler of hub.handlersOf(event.type)) {
      const answer = await handler(event, peer);
      if (answer) sendEvent(socket, answer);
    }
  }

  function report(err: unknown): void {
    if (!(err instanceof ApiError)) log.error({ err }, 'socket event failed');
    sendEvent(socket, { type: 'error', ...(err instanceof ApiError ? err : serverBusy()).body });
  }

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    const now = Date.now();
    if (now > window.endsAt) [window.endsAt, window.events] = [now + RATE_WINDOW_MS, 0];
    window.events += 1;
    if (window.events > MAX_EVENTS_PER_WINDOW) return socket.close(CLOSE_POLICY);
    if (peer) deadline.refresh();
    previous = previous.then(() => receive(data.toString())).catch(report);
  });
  socket.on('close', () => clearTimeout(deadline));
}
