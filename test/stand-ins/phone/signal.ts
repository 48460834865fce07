import { type AxiosAdapter, AxiosError } from 'axios';

import type { Network, ServerLink } from '@/src/services';

import { createListeners } from './listeners';

/** What becomes of one request. A promise holds its reply back until it resolves. */
export type Fate = 'delivered' | 'request lost' | 'reply lost' | 'portal' | Promise<unknown>;

/** The air between the phone and a server. */
export function createSignal(server: ServerLink) {
  const changes = createListeners<boolean>();
  const sockets = new Set<WebSocket>();
  const signal = {
    connected: true,
    /** Decides for a request such as `POST /proof`. */
    fate: (_line: string): Fate => 'delivered',
    /** Every request that the app tried to send. */
    tried: [] as string[],
    /** Has netinfo say this, true or not. */
    report: changes.tell,
    async cut() {
      signal.connected = false;
      sockets.forEach((socket) => socket.close());
      await changes.tell(false);
    },
    async restore() {
      signal.connected = true;
      await changes.tell(true);
    },
  };

  const http: AxiosAdapter = async (config) => {
    const line = `${config.method!.toUpperCase()} ${config.url}`;
    const fate = signal.connected ? signal.fate(line) : 'request lost';
    signal.tried.push(line);
    if (fate === 'portal') {
      return { status: 200, statusText: 'OK', headers: {}, config, data: '<h1>Free Wi-Fi</h1>' };
    }
    const reply = fate === 'request lost' ? undefined : server.http(config);
    await Promise.allSettled([reply, fate]);
    if (reply && fate !== 'reply lost') return reply;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  function SocketInTheAir(url: string) {
    if (!signal.connected) throw new Error('No connection');
    const socket = new server.WebSocket(url);
    sockets.add(socket);
    socket.addEventListener('close', () => sockets.delete(socket));
    return socket;
  }

  const network: Network = {
    onChange(listener) {
      listener(signal.connected);
      return changes.add(listener);
    },
  };
  return Object.assign(signal, {
    network,
    link: { url: server.url, http, WebSocket: SocketInTheAir as any },
  });
}
