import { secondsUntil } from '@/src/utils/time';

import { useClockReading } from './useClockReading';

/** Counts down to zero, redrawing every second, so call it in the smallest component. */
export function useSecondsUntil(instant: string | number): number {
  return useClockReading((nowMs) => Math.max(0, secondsUntil(instant, nowMs)));
}
