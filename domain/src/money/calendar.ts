import * as z from 'zod';

import { DAY_MS } from '../common/time';

// Days are calendar dates such as "2027-01-30". They carry no time zone, so they are counted here
// in UTC, where every day has 24 hours.

export const daySchema = z.iso.date().regex(/^(?:19|2\d)/, 'This date is out of range.');

export const periodSchema = z.enum(['day', 'week', 'month']);
export type Period = z.infer<typeof periodSchema>;

/** Both days are included. */
export const daySpanSchema = z.object({ from: z.iso.date(), to: z.iso.date() });
export type DaySpan = z.infer<typeof daySpanSchema>;

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The day, the week from Monday to Sunday, or the month that holds this day. */
export function periodAround(day: string, period: Period): DaySpan {
  if (period === 'day') return { from: day, to: day };
  if (period === 'week') {
    const from = addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
    return { from, to: addDays(from, 6) };
  }
  const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** What a period's chart has a bar for: each day of its week, or each week of a month. */
export function chartSpans(day: string, period: Period): DaySpan[] {
  const [whole, part] = period === 'month' ? [period, 'week' as const] : (['week', 'day'] as const);
  const { from: first, to: last } = periodAround(day, whole);
  const spans: DaySpan[] = [];
  for (let from = first; from <= last;) {
    const { to } = periodAround(from, part);
    spans.push({ from, to: to < last ? to : last });
    from = addDays(to, 1);
  }
  return spans;
}
