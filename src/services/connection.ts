import type { AxiosAdapter } from 'axios';

import type { Stop } from './subscription';

/** How the app reaches its server. */
export interface ServerLink {
  /** With no trailing slash, such as `https://pannier.example.com`. */
  url: string;
  http: AxiosAdapter;
  WebSocket: new (url: string) => WebSocket;
}

/** What the phone believes about its connection. It can be wrong, so it never stops a request. */
export interface Network {
  /** Reports the present state, then each change. */
  onChange(listener: (connected: boolean) => void): Stop;
}
