import { randomUUID } from 'node:crypto';

import {
  chartSpans,
  type Earnings,
  type History,
  type Payout,
  payoutFee,
  payoutRefusal,
  payoutRequestSchema,
  PAYOUTS_PER_DAY,
  periodAround,
} from '@pannier/domain';

import type { MemoryServer } from '.';
import { Refusal } from './router';

/** Adds Earnings, History and payouts for a rider who made one delivery, paid `base`, just now. */
export function serveMoney(server: MemoryServer, base: number) {
  const { currency, timezone } = server.rider.zone;
  const terms = () => ({
    currency,
    asOf: new Date().toISOString(),
    today: new Date().toLocaleDateString('sv', { timeZone: timezone }),
  });
  const { asOf: at, today: day } = terms();
  const source = { orderId: randomUUID(), storeName: 'Corner Grocer', day };
  const payouts: Payout[] = [];

  function earnings(): Earnings {
    const standing = payouts.filter((payout) => payout.status !== 'failed');
    const todayTotal = terms().today === day ? base : 0;
    const credit = { id: source.orderId, type: 'delivery', status: 'completed' } as const;
    return {
      ...terms(),
      todayTotal,
      todayPay: { base: todayTotal, tips: 0, bonuses: 0 },
      yesterdayTotal: base - todayTotal,
      availableBalance: standing.reduce((left, payout) => left - payout.amount, base),
      payoutsLeftToday: PAYOUTS_PER_DAY - standing.length,
      payoutsAvailable: true,
      transactions: base ? [{ ...source, ...credit, amount: base, at, payoutId: null }] : [],
      dayTotals: { [day]: base },
      nextBefore: null,
    };
  }

  server.route('GET /earnings', earnings);
  server.route('GET /payouts/:id', ({ params }) => payouts.find(({ id }) => id === params.id));
  server.route('POST /payouts', ({ body }) => {
    const { amount } = payoutRequestSchema.parse(body);
    const refusal = payoutRefusal(amount, earnings());
    if (refusal) throw new Refusal(409, refusal.code, refusal.message);
    payouts.push({
      id: randomUUID(),
      amount,
      fee: payoutFee(amount),
      currency,
      status: 'requested',
      providerRef: null,
      failureReason: null,
      requestedAt: terms().asOf,
      settledAt: null,
    });
    return payouts.at(-1);
  });
  server.route('GET /history', ({ query: { period, date } }): History => {
    const tally = ({ from, to }) =>
      from <= day && day <= to ? { count: 1, earned: base } : { count: 0, earned: 0 };
    const span = periodAround(date, period);
    const { count } = tally(span);
    const pay = { base, tips: 0, bonuses: 0, adjustments: 0, payout: base };
    const outcome = { deliveredAt: at, dueAt: at, onTime: true, stars: null, feedback: null };
    return {
      ...terms(),
      ...span,
      period,
      firstDay: day,
      summary: { ...tally(span), onTimePercent: count ? 100 : null, averageRating: null },
      chart: chartSpans(date, period).map((bar) => ({ ...bar, ...tally(bar) })),
      deliveries: count ? [{ ...source, ...pay, ...outcome }] : [],
      nextBefore: null,
    };
  });

  return {
    payouts,
    settle(status: 'paid' | 'failed') {
      Object.assign(payouts.at(-1)!, { status, settledAt: terms().asOf });
      server.socket.emit({ type: 'changed', resource: 'earnings' });
    },
  };
}
