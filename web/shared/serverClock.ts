import { useEffect, useState } from 'react';

let offsetMs = 0;

export function noteServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
}

/** The time on the server's clock, however this device's is set. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/** Redraws its component every `everyMs`. */
export function useServerNow(everyMs: number): number {
  const [nowMs, setNowMs] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs;
}
