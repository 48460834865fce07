import { MINUTE_MS } from '@pannier/domain';

import { useRider } from '@/src/store';
import { inZone } from '@/src/utils/time';

import { useClockReading } from './useClockReading';

/** Midnight falls on a quarter of an hour in every time zone. */
const QUARTER_MS = 15 * MINUTE_MS;

/** The date in the rider's zone, such as "2027-01-30". It moves on at midnight, even offline. */
export function useToday(): string {
  const quarterStartMs = useClockReading((nowMs) => nowMs - (nowMs % QUARTER_MS));
  return inZone(quarterStartMs, useRider()?.zone.timezone).format('YYYY-MM-DD');
}
