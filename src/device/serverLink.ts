import { getAdapter } from 'axios';

import type { ServerLink } from '@/src/services';

class SocketMessage extends Event {
  data: unknown;

  constructor(type: string, { data }: MessageEventInit) {
    super(type);
    this.data = data;
  }
}

// partysocket copies each message into a `MessageEvent`, and React Native has no such global.
Object.assign(globalThis, { MessageEvent: SocketMessage });

export function serverLink(url: string): ServerLink {
  // XMLHttpRequest streams an upload from its file, which Expo's fetch does not.
  return { url, http: getAdapter('xhr'), WebSocket };
}
