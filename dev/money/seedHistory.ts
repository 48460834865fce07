import { randomInt } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, payoutFee } from '@pannier/domain';

import type { Database } from '../../server/src/database';
import { addPastDeliveries, type SeededDelivery } from './pastDeliveries';
import { DECLINE_REASON } from './payoutProvider';

const DAYS = 42;
const DAYS_BETWEEN_PAYOUTS = 4;
const FAILED_PAYOUT_DAYS_AGO = 6;
const LUNCH = [11.5, 14] as const;
const EVENING = [17, 21] as const;

const PRAISE = [
  'Quick, friendly, and the eggs all made it.',
  'Carried everything up three floors. Thank you!',
  'Ice cream still frozen. Perfect.',
  'Knocked quietly as I asked, so the baby slept on.\nSmall thing, but it made my evening.',
  'Came through pouring rain with a smile, and not one bag was wet. I hope you got home and dry soon afterwards.',
  'Found our back entrance first time.',
  'Very polite. Waited while I looked for the PIN.',
];
const REMARKS = ['All good, though the bread was a little squashed.', 'Fine, thanks.'];
const COMPLAINTS = [
  'Later than promised, but the rider did call ahead.',
  'Took a while.\nI know the bridge was busy, so no hard feelings.',
];

const chance = (percent: number): boolean => randomInt(100) < percent;
const pick = <Item>(items: Item[]): Item => items[randomInt(items.length)] as Item;

function ratingFor(late: boolean): Pick<SeededDelivery, 'stars' | 'feedback'> {
  if (chance(35)) return {};
  const [stars, words] = late ? [3, COMPLAINTS] : chance(82) ? [5, PRAISE] : [4, REMARKS];
  return { stars, feedback: chance(45) ? pick(words) : undefined };
}

function rideShift(startMs: number, endMs: number, storeNames: string[]): SeededDelivery[] {
  const deliveries: SeededDelivery[] = [];
  for (let atMs = startMs; (atMs += randomInt(26, 52) * MINUTE_MS) < endMs;) {
    const late = chance(7);
    deliveries.push({
      deliveredAt: new Date(atMs).toISOString(),
      storeName: pick(storeNames),
      basePay: 5 * randomInt(85, 180),
      minutesLate: late ? randomInt(2, 14) : -randomInt(1, 16),
      tip: !late && chance(40) ? pick([100, 100, 150, 200, 200, 300, 500]) : undefined,
      bonus: chance(12) ? pick([100, 150, 250]) : undefined,
      ...ratingFor(late),
    });
  }
  return deliveries;
}

/** Gives a rider six weeks of shifts, tips, ratings and payouts, up to a few minutes ago. */
export async function seedHistory(
  db: Database,
  { riderId, storeNames }: { riderId: string; storeNames: string[] },
): Promise<void> {
  const { midnight } = await db.one<{ midnight: string }>(
    `SELECT date_trunc('day', now(), timezone) AS midnight
       FROM riders JOIN zones ON zones.id = zone_id WHERE riders.id = $1`,
    [riderId],
  );
  const deliveries: SeededDelivery[] = [];
  const payouts = [];
  let owed = 0;
  for (let daysAgo = DAYS; daysAgo > 0; daysAgo -= 1) {
    const atHour = (hour: number): number =>
      Date.parse(midnight) - daysAgo * DAY_MS + hour * HOUR_MS;
    const shifts = daysAgo % 7 === 3 ? [] : chance(60) ? [LUNCH, EVENING] : [EVENING];
    const ridden = shifts.flatMap(([from, to]) => rideShift(atHour(from), atHour(to), storeNames));
    deliveries.push(...ridden);
    for (const { basePay = 0, tip = 0, bonus = 0 } of ridden) owed += basePay + tip + bonus;

    if (daysAgo % DAYS_BETWEEN_PAYOUTS !== 2) continue;
    const failed = daysAgo === FAILED_PAYOUT_DAYS_AGO;
    payouts.push({
      amount: owed,
      fee: payoutFee(owed),
      at: new Date(atHour(21.25)),
      ...(failed ? { status: 'failed', reason: DECLINE_REASON } : { status: 'paid' }),
    });
    if (!failed) owed = 0;
  }
  const shiftStartMs = Math.max(Date.parse(midnight), Date.now() - 3.5 * HOUR_MS);
  const [first, ...later] = rideShift(shiftStartMs, Date.now() - 10 * MINUTE_MS, storeNames);
  // Today's total always has all three of its parts to show.
  if (first) deliveries.push({ ...first, tip: 300, bonus: 150 }, ...later);

  await addPastDeliveries(db, riderId, deliveries);
  await db.run(
    `INSERT INTO payouts (rider_id, amount, fee, status, failure_reason, requested_at, settled_at)
     SELECT $1, amount, fee, status, reason, at, at + interval '4 seconds'
       FROM json_to_recordset($2)
            AS (amount integer, fee integer, status text, reason text, at timestamptz)`,
    [riderId, JSON.stringify(payouts)],
  );
}
