import { useRider, useServerClock } from '@/src/store';
import { formatClock, formatDay } from '@/src/utils/time';

type Format = (instant: string | number) => string;

/** Times in the rider's zone: "14:05", "Yesterday" and "Yesterday, 14:05". */
export function useTimes(): Record<'clock' | 'day' | 'dayAndClock', Format> {
  const timeZone = useRider()?.zone.timezone;
  const now = useServerClock();
  const clock: Format = (instant) => formatClock(instant, timeZone);
  const day: Format = (instant) => formatDay(instant, now(), timeZone);
  return { clock, day, dayAndClock: (instant) => `${day(instant)}, ${clock(instant)}` };
}
