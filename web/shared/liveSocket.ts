import {
  type ClientEvent,
  CLOSE_NOT_ALLOWED,
  type ConnectionEvent,
  HEARTBEAT_INTERVAL_S,
  SECOND_MS,
  SOCKET_PATH,
} from '@pannier/domain';
import ReconnectingSocket from 'partysocket/ws';

// The server ends a socket that says nothing for 90 s, and a hidden tab beats once a minute.
const LONGEST_QUIET_MS = 25 * SECOND_MS;

export type Credentials = Omit<Extract<ClientEvent, { type: 'hello' }>, 'type'>;

export interface SocketListeners<Event> {
  /** `ready` comes after every gap: fetch what was missed. */
  onEvent: (event: Event | ConnectionEvent) => void;
  onDown: () => void;
  /** The token or link does not work, and the socket stays closed. */
  onRefused: () => void;
}

export interface LiveSocket {
  /** False when the socket is down. Nothing is kept for later. */
  send: (event: ClientEvent) => boolean;
  close: () => void;
}

/** A socket to Pannier that says hello, notices a dead line and reconnects with backoff. */
export function openLiveSocket<Event>(
  credentials: Credentials,
  listeners: SocketListeners<Event>,
): LiveSocket {
  const socket = new ReconnectingSocket(location.origin.replace('http', 'ws') + SOCKET_PATH, null, {
    // Pages that lost one server together come back apart.
    minReconnectionDelay: SECOND_MS * (1 + Math.random() * 2),
    connectionTimeout: HEARTBEAT_INTERVAL_S * SECOND_MS,
    maxEnqueuedMessages: 0,
  });
  const send: LiveSocket['send'] = (event) => socket.send(JSON.stringify(event));

  // Beats are counted, not timed, because a hidden tab's timers run late.
  let unanswered = false;
  let hadNews = false;
  let pingedAt = Date.now();
  const heartbeat = setInterval(() => {
    if (unanswered) socket.reconnect();
    else if (!hadNews || Date.now() - pingedAt > LONGEST_QUIET_MS) {
      unanswered = send({ type: 'ping' });
      pingedAt = Date.now();
    }
    hadNews = false;
  }, HEARTBEAT_INTERVAL_S * SECOND_MS);

  function close(): void {
    clearInterval(heartbeat);
    socket.onclose = null;
    socket.close();
  }

  socket.onopen = () => send({ type: 'hello', ...credentials });
  socket.onmessage = ({ data }) => {
    unanswered = false;
    const event = JSON.parse(data);
    hadNews ||= event.type === 'position';
    listeners.onEvent(event);
  };
  socket.onclose = ({ code }) => {
    unanswered = false;
    listeners.onDown();
    if (code !== CLOSE_NOT_ALLOWED) return;
    close();
    listeners.onRefused();
  };
  return { send, close };
}
