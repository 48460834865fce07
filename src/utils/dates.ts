import { addDays, type DaySpan, type Period, periodAround } from '@pannier/domain';
import moment from 'moment';

import { formatDay } from './time';

// These name calendar dates such as "2027-01-30", which are already in the rider's zone.

export function formatDate(day: string, pattern: string): string {
  return moment.utc(day).format(pattern);
}

/** "Today", "Yesterday" or "Mon 4 Jan". */
export function nameOfDay(day: string, today: string): string {
  return formatDay(Date.parse(day), Date.parse(today), 'UTC');
}

/** "4 – 10 Jan", "28 Dec – 3 Jan", or "7 – 13 Dec 2026" in another year. */
export function nameOfSpan({ from, to }: DaySpan, today: string): string {
  const end = formatDate(
    to,
    moment.utc(to).isSame(moment.utc(today), 'year') ? 'D MMM' : 'D MMM YYYY',
  );
  if (from === to) return end;
  const oneMonth = moment.utc(from).isSame(moment.utc(to), 'month');
  return `${formatDate(from, oneMonth ? 'D' : 'D MMM')} – ${end}`;
}

/** "Yesterday", "This week", "21 – 27 Dec" or "January 2027". */
export function nameOfPeriod(period: Period, day: string, today: string): string {
  if (period === 'day') return nameOfDay(day, today);
  if (period === 'month') return formatDate(day, 'MMMM YYYY');
  const week = periodAround(day, period);
  if (week.to >= today) return 'This week';
  return addDays(week.to, 7) >= today ? 'Last week' : nameOfSpan(week, today);
}
