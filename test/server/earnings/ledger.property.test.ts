import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { addAdjustment } from '../../../server/src/earnings';
import { now } from '../harness';
import { createLedgerWorld } from './ledgerWorld';

const world = await createLedgerWorld();
afterAll(world.close);

const times = fc.integer({ min: 1, max: 3 });
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const step = fc.oneof(
  fc.record({ kind: fc.constant('delivery'), amount: between(0, 4000), times }),
  fc.record({ kind: fc.constantFrom('tip', 'bonus'), amount: between(1, 6000), times }),
  fc.record({ kind: fc.constant('adjustment'), amount: between(-800, 800).filter(Boolean) }),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('payout'),
      amount: fc.oneof(between(800, 1500), between(1000, 5000), fc.constant('all')),
      provider: fc.constantFrom('pay', 'fail', 'hang', 'pay-then-hang'),
      times,
    }),
  },
);
const shift = fc.record({
  steps: fc.array(step, { minLength: 10, maxLength: 16 }),
  inTheEnd: fc.constantFrom('pay', 'fail'),
});

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const repeat = (count, act) => Promise.all(Array.from({ length: count }, act));
const seen = new Set<string>();

/** Works through the steps, keeping its own books beside the server's. */
async function ride({ steps, inTheEnd }) {
  const rider = await world.riderWith(0, 'hang');
  const credits: number[] = [];
  const payouts: { id: string; amount: number; fate: string }[] = [];
  const standing = () => payouts.filter((payout) => payout.fate !== 'fail');
  const balance = () => sum(credits) - sum(standing().map((payout) => payout.amount));

  async function withdraw({ amount: asked, provider, times }, key: string) {
    const amount = asked === 'all' ? Math.max(1, balance()) : asked;
    const allowed = amount >= 1000 && amount <= balance() && standing().length < 3;
    const replies = await repeat(times, () => rider.withdraw(amount, { 'idempotency-key': key }));
    expect(replies.map((reply) => reply.status === 200)).toEqual(Array(times).fill(allowed));
    seen.add(replies[0].code ?? provider);
    if (!allowed) return;

    const { id } = replies[0].body;
    payouts.push({ id, amount, fate: provider });
    world.provider.modeFor.set(id, provider);
    if (provider === 'pay' || provider === 'fail') await world.settled(rider.id, id);
    if (provider === 'pay-then-hang') {
      await world.hurryJobs('payout.settle');
      await expect.poll(() => rider.transfers().map((sent) => sent.payoutId)).toContain(id);
    }
  }

  for (const [index, { kind, ...step }] of steps.entries()) {
    const key = `${rider.id} ${index}`;
    if (kind === 'payout') {
      await withdraw(step, key);
    } else if (kind === 'delivery') {
      const { id, deliveryPin } = await world.orderAt('near_customer', rider, {
        base_pay: step.amount,
      });
      const proof = { orderId: id, at: now(), pin: deliveryPin };
      await repeat(step.times, () => rider.post('/proof', proof));
    } else if (kind === 'adjustment') {
      await addAdjustment(world.db, { riderId: rider.id, amount: step.amount });
    } else {
      for (let sent = 0; sent < step.times; sent += 1) {
        await world.credit(rider.id, kind, step.amount, { ref: key });
      }
    }
    if (kind !== 'payout') credits.push(step.amount);
    expect((await rider.earnings()).availableBalance).toBe(balance());
  }

  for (const payout of payouts) {
    world.provider.modeFor.set(payout.id, inTheEnd);
    if (payout.fate === 'hang') payout.fate = inTheEnd;
  }
  await world.settled(rider.id);
  const { availableBalance, transactions } = await rider.earnings();
  const completed = transactions.filter((row) => row.status === 'completed');
  const paidOut = completed.filter((row) => row.type === 'payout');
  expect(availableBalance).toBe(balance());
  expect(sum(completed.map((row) => row.amount))).toBe(balance());
  expect(rider.transfers()).toHaveLength(standing().length);
  expect(sum(rider.transfers().map((sent) => sent.amount))).toBe(
    sum(paidOut.map((row) => -row.amount)),
  );
}

test('balance, ledger and provider agree after any run of credits, payouts and repeats', async () => {
  // Riders go side by side, which shares the waits for the job runner.
  const fleet = fc.array(shift, { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fleet, async (shifts) => void (await Promise.all(shifts.map(ride)))),
    { seed: 6, numRuns: 3, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual([
    'below_minimum',
    'fail',
    'hang',
    'insufficient_balance',
    'pay',
    'pay-then-hang',
    'payout_limit',
  ]);
}, 120_000);
