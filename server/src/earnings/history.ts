import {
  chartSpans,
  type DaySpan,
  type History,
  type HistoryQuery,
  type HistorySummary,
  onTimePercent,
  type PastDelivery,
  periodAround,
} from '@pannier/domain';

import type { Sql } from '../database';
import { PAY_SUMS } from './ledger';
import { PAGE_LIMIT, toPage } from './paging';
import type { Viewpoint } from './viewpoint';

/**
 * The deliveries of rider $1 from day $2 to day $3 in time zone $4. Pay and rating are looked up
 * order by order (the LIMIT keeps it so), since a join may be planned as a scan of everyone's past.
 */
const DELIVERIES = `
  SELECT id AS order_id, store_name, ended_at AS delivered_at, local_day(ended_at, $4) AS day,
         due_at, ended_at <= due_at AS on_time, rating.*,
         pay.*, base + tips + bonuses + adjustments AS payout
    FROM orders
   CROSS JOIN LATERAL (
     SELECT ${PAY_SUMS}, coalesce(sum(amount) FILTER (WHERE type = 'adjustment'), 0) AS adjustments
       FROM transactions WHERE order_id = orders.id AND rider_id = orders.rider_id
   ) pay
    LEFT JOIN LATERAL (
      SELECT stars, feedback FROM ratings WHERE order_id = orders.id LIMIT 1
    ) rating ON true
   WHERE rider_id = $1 AND state = 'delivered' AND within_days(ended_at, $2, $3, $4)`;

interface DayTally {
  day: string;
  count: number;
  onTime: number;
  rated: number;
  stars: number;
  earned: number;
}

function summarise(tallies: DayTally[], { from, to }: DaySpan): HistorySummary {
  const within = tallies.filter(({ day }) => day >= from && day <= to);
  const sum = (field: Exclude<keyof DayTally, 'day'>): number =>
    within.reduce((total, tally) => total + tally[field], 0);
  return {
    count: sum('count'),
    onTimePercent: onTimePercent(sum('onTime'), sum('count')),
    averageRating: sum('rated') === 0 ? null : sum('stars') / sum('rated'),
    earned: sum('earned'),
  };
}

/** A period's summary and chart, and one page of its deliveries. */
export async function readHistory(
  sql: Sql,
  { riderId, ...terms }: Viewpoint,
  { period, date = terms.today, before }: HistoryQuery,
): Promise<History> {
  const span = periodAround(date, period);
  const bars = chartSpans(date, period);
  const tallies = await sql.rows<DayTally>(
    `SELECT day, count(*), count(*) FILTER (WHERE on_time) AS on_time, count(stars) AS rated,
            coalesce(sum(stars), 0) AS stars, sum(payout) AS earned
       FROM (${DELIVERIES}) deliveries GROUP BY day`,
    [riderId, bars[0]?.from, bars.at(-1)?.to, terms.timezone],
  );
  const found = await sql.rows<PastDelivery>(
    `${DELIVERIES} AND ($5::uuid IS NULL OR (ended_at, id) < (
       SELECT ended_at, id FROM orders WHERE id = $5 AND rider_id = $1))
     ORDER BY ended_at DESC, id DESC ${PAGE_LIMIT}`,
    [riderId, span.from, span.to, terms.timezone, before],
  );
  const { firstDay } = await sql.one<Pick<History, 'firstDay'>>(
    `SELECT local_day(min(ended_at), $2) AS first_day
       FROM orders WHERE rider_id = $1 AND state = 'delivered'`,
    [riderId, terms.timezone],
  );
  const { rows, nextBefore } = toPage(found, (delivery) => delivery.orderId);
  return {
    ...terms,
    ...span,
    period,
    firstDay,
    summary: summarise(tallies, span),
    chart: bars.map((bar) => {
      const { count, earned } = summarise(tallies, bar);
      return { ...bar, count, earned };
    }),
    deliveries: rows,
    nextBefore,
  };
}
