import type { Zone } from '@pannier/domain';

/** "14:05:09" on the zone's clock, which is also the one that the app shows. */
export function clockTime(moment: string | number, { timezone }: Zone): string {
  return new Date(moment).toLocaleTimeString('en-GB', { timeZone: timezone });
}
