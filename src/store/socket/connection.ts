import {
  type ClientEvent,
  CLOSE_NOT_ALLOWED,
  HEARTBEAT_SILENCE_LIMIT_S,
  RIDER_HEARTBEAT_S,
  RIDER_LONGEST_QUIET_S,
  type RiderEvent,
  riderEventSchema,
  SECOND_MS,
  SOCKET_PATH,
} from '@pannier/domain';
import ReconnectingSocket from 'partysocket/ws';

import type { PhoneServices, Stop } from '@/src/services';

import { refresh } from '../api/refresh';
import type { Session } from '../context';
import { ignoreFailure } from '../failure';
import { connectionChanged } from '../slices/connectionSlice';
import type { AppStore } from '../store';
import { every, stopAll, watch } from '../watch';
import { onSocketEvent, tellListeners } from './events';

const HEARTBEAT_MS = RIDER_HEARTBEAT_S * SECOND_MS;
const SILENCE_LIMIT_MS = HEARTBEAT_SILENCE_LIMIT_S * SECOND_MS;

onSocketEvent('ready', () => connectionChanged({ live: true, reachable: true }));
onSocketEvent('ready', () => refresh());
onSocketEvent('changed', ({ resource }) => refresh([resource]));

/** A newer server may send events that this app does not know. */
function readEvent(frame: string): RiderEvent | undefined {
  try {
    return riderEventSchema.parse(JSON.parse(frame));
  } catch {
    return undefined;
  }
}

function openSocket({ server }: PhoneServices): ReconnectingSocket {
  // Each phone has its own pace, so a fleet that lost the server together returns spread out.
  const jitter = 1 + Math.random();
  return new ReconnectingSocket(server.url.replace(/^http/, 'ws') + SOCKET_PATH, undefined, {
    WebSocket: server.WebSocket,
    minReconnectionDelay: SECOND_MS * jitter,
    maxReconnectionDelay: 15 * SECOND_MS * jitter,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 10 * SECOND_MS,
    maxEnqueuedMessages: 0,
  });
}

interface Connection {
  isSilent(): boolean;
  close: Stop;
}

function connect({ dispatch }: AppStore, services: PhoneServices, session: Session): Connection {
  const socket = openSocket(services);
  let unanswered: ReturnType<typeof setTimeout> | undefined;
  let heardAtMs = 0;
  let spokeAtMs = 0;
  let stopBeating = every(HEARTBEAT_MS, beat);

  function send(event: ClientEvent): boolean {
    spokeAtMs = services.clock.nowMs();
    return socket.readyState === socket.OPEN && socket.send(JSON.stringify(event));
  }

  // Only a ping that was really sent can go unanswered. In the background Android runs overdue
  // timers together, and a limit on silence alone would end a healthy socket each time.
  function beat(): void {
    if (!send({ type: 'ping' })) return;
    unanswered ??= setTimeout(() => socket.reconnect(), SILENCE_LIMIT_MS - HEARTBEAT_MS);
  }
  function stopWaiting(): void {
    clearTimeout(unanswered);
    unanswered = undefined;
  }
  function putOffBeat(): void {
    if (Math.abs(heardAtMs - spokeAtMs) > RIDER_LONGEST_QUIET_S * SECOND_MS) return;
    if (socket.readyState !== socket.OPEN) return;
    stopBeating();
    stopBeating = every(HEARTBEAT_MS, beat);
  }

  session.sendOnSocket = send;
  socket.onopen = () => {
    session.token().then((token) => send({ type: 'hello', token }), ignoreFailure);
  };
  socket.onmessage = ({ data }) => {
    heardAtMs = services.clock.nowMs();
    stopWaiting();
    putOffBeat();
    const event = readEvent(data);
    if (event) dispatch(tellListeners(event));
  };
  socket.onclose = ({ code }) => {
    stopWaiting();
    dispatch(connectionChanged({ live: false }));
    if (code === CLOSE_NOT_ALLOWED) void session.expire();
  };

  return {
    isSilent: () => services.clock.nowMs() - heardAtMs > SILENCE_LIMIT_MS,
    close: stopAll(
      () => stopBeating(),
      stopWaiting,
      () => socket.close(),
    ),
  };
}

/** Keeps one socket open for the session. Coming back, to the screen or into signal, skips the backoff. */
export function keepSocket(store: AppStore, services: PhoneServices, session: Session): Stop {
  let connection = connect(store, services, session);

  function revive(isBack: boolean): void {
    if (!isBack || (store.getState().connection.live && !connection.isSilent())) return;
    connection.close();
    connection = connect(store, services, session);
  }

  return stopAll(
    watch(store, (state) => state.phone.onScreen, revive),
    watch(store, (state) => state.connection.reachable, revive),
    () => connection.close(),
  );
}
