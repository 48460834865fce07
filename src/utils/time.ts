import { SECOND_MS } from '@pannier/domain';
import moment, { type Moment } from 'moment';

/** An ISO 8601 time, or epoch milliseconds. */
type Instant = string | number;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(timeZone: string): Intl.DateTimeFormat {
  const numeric = 'numeric';
  const format =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
  wallClocks.set(timeZone, format);
  return format;
}

/**
 * The instant as clocks in that time zone read it; with none, as the phone does. The offset comes
 * from the system, which spares the app a time zone database that would go out of date.
 */
export function inZone(instant: Instant, timeZone: string | undefined): Moment {
  const time = moment(instant);
  if (!timeZone) return time;
  const wall = moment.utc(wallClockOf(timeZone).format(time.toDate()), 'M/D/YYYY h:mm A');
  return time.utcOffset(wall.diff(time.clone().utc().startOf('minute'), 'minutes'));
}

/** "14:05". */
export function formatClock(instant: Instant, timeZone: string | undefined): string {
  return inZone(instant, timeZone).format('HH:mm');
}

/** "Today", "Yesterday", "Mon 4 Jan", or "4 Jan 2025" in another year. */
export function formatDay(instant: Instant, nowMs: number, timeZone: string | undefined): string {
  const dateOf = (time: Instant): Moment => inZone(time, timeZone).utc(true).startOf('day');
  const [date, today] = [dateOf(instant), dateOf(nowMs)];
  const nearby = ['Yesterday', 'Today', 'Tomorrow'][date.diff(today, 'days') + 1];
  return nearby ?? date.format(date.year() === today.year() ? 'ddd D MMM' : 'D MMM YYYY');
}

/** Rounded up, and negative once the instant has passed. */
export function secondsUntil(instant: Instant, nowMs: number): number {
  return Math.ceil(moment(instant).diff(nowMs) / SECOND_MS);
}

/** "0:42", "14:59", "1:05:00". */
export function formatCountdown(seconds: number): string {
  const left = moment.duration(Math.max(0, seconds), 'seconds');
  const rest = moment.utc(left.asMilliseconds());
  const hours = Math.floor(left.asHours());
  return hours > 0 ? `${hours}:${rest.format('mm:ss')}` : rest.format('m:ss');
}
