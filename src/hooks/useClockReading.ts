import { useSyncExternalStore } from 'react';

import { useServerClock } from '@/src/store';

/** Twice a second, so that a late timer never makes a countdown skip. */
const TICK_MS = 500;

const readers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function onTick(reader: () => void): () => void {
  if (readers.size === 0) timer = setInterval(() => readers.forEach((read) => read()), TICK_MS);
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size === 0) clearInterval(timer);
  };
}

/** A value worked out from the server's clock. The component redraws only when it changes. */
export function useClockReading<Reading extends string | number | boolean>(
  read: (nowMs: number) => Reading,
): Reading {
  const now = useServerClock();
  return useSyncExternalStore(onTick, () => read(now()));
}
