import { addDays, type Earnings, type Pay, totalPay, type Transaction } from '@pannier/domain';

import type { Sql } from '../database';
import { PAY_SUMS, readBalance } from './ledger';
import { type Page, PAGE_LIMIT, toPage } from './paging';
import { countPayoutsLeft } from './payouts';
import type { Viewpoint } from './viewpoint';

const NO_PAY: Pay = { base: 0, tips: 0, bonuses: 0 };

async function listTransactions(
  sql: Sql,
  { riderId, timezone }: Viewpoint,
  before: string | undefined,
): Promise<Page<Transaction>> {
  const found = await sql.rows<Transaction>(
    `SELECT id, type, amount, status, at, local_day(at, $2) AS day, order_id, payout_id,
            (SELECT store_name FROM orders WHERE orders.id = order_id)
       FROM transactions
      WHERE rider_id = $1 AND ($3::uuid IS NULL OR (at, position) < (
              SELECT at, position FROM transactions WHERE id = $3 AND rider_id = $1))
      ORDER BY at DESC, position DESC ${PAGE_LIMIT}`,
    [riderId, timezone, before],
  );
  return toPage(found, (transaction) => transaction.id);
}

async function readPayByDay(
  sql: Sql,
  { riderId, timezone }: Viewpoint,
  days: string[],
): Promise<(day: string) => Pay> {
  const sums = await sql.rows<Pay & { day: string }>(
    `SELECT day, pay.* FROM unnest($2::date[]) AS day, LATERAL (
       SELECT ${PAY_SUMS} FROM transactions WHERE rider_id = $1 AND within_days(at, day, day, $3)
     ) pay`,
    [riderId, [...new Set(days)], timezone],
  );
  const byDay = new Map(sums.map(({ day, ...pay }) => [day, pay]));
  return (day) => byDay.get(day) ?? NO_PAY;
}

/** Today's figures and one page of the ledger. It reads only the days that it shows. */
export async function readStatement(
  sql: Sql,
  viewpoint: Viewpoint,
  before?: string,
): Promise<Omit<Earnings, 'payoutsAvailable'>> {
  const { riderId, ...terms } = viewpoint;
  const yesterday = addDays(terms.today, -1);
  const { rows, nextBefore } = await listTransactions(sql, viewpoint, before);
  const days = rows.map((row) => row.day);
  const payOn = await readPayByDay(sql, viewpoint, [terms.today, yesterday, ...days]);
  return {
    ...terms,
    todayTotal: totalPay(payOn(terms.today)),
    todayPay: payOn(terms.today),
    yesterdayTotal: totalPay(payOn(yesterday)),
    availableBalance: await readBalance(sql, riderId),
    payoutsLeftToday: await countPayoutsLeft(sql, viewpoint),
    transactions: rows,
    dayTotals: Object.fromEntries(days.map((day) => [day, totalPay(payOn(day))])),
    nextBefore,
  };
}
