import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  type Credentials,
  type LiveSocket,
  openLiveSocket,
  type SocketListeners,
} from './liveSocket';

interface SocketState extends Pick<LiveSocket, 'send'> {
  /** Whether events are flowing. Poll while they are not. */
  live: boolean;
}

/** Holds a socket open while the component is mounted. */
export function useLiveSocket<Event extends { type: string }>(
  { token, trackingToken }: Credentials,
  listeners: Omit<SocketListeners<Event>, 'onDown'>,
): SocketState {
  const [live, setLive] = useState(false);
  const socket = useRef<LiveSocket>(null);
  const onEvent = useEffectEvent(listeners.onEvent);
  const onRefused = useEffectEvent(listeners.onRefused);

  useEffect(() => {
    socket.current = openLiveSocket<Event>(
      { token, trackingToken },
      {
        onEvent: (event) => {
          if (event.type === 'ready') setLive(true);
          onEvent(event);
        },
        onDown: () => setLive(false),
        onRefused: () => onRefused(),
      },
    );
    return socket.current.close;
  }, [token, trackingToken]);

  const send = useCallback<LiveSocket['send']>((event) => socket.current?.send(event) ?? false, []);
  return { live, send };
}
