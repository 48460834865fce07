import { afterAll, describe, expect, test } from 'vitest';

import { payOutClosingBalance, readBalance } from '../../../server/src/earnings';
import { clientOf } from '../harness';
import { createLedgerWorld } from './ledgerWorld';

const world = await createLedgerWorld();
const servers = [world.server, await world.addServer()];
afterAll(world.close);

/** Sends them all at once, to the two servers in turn, and gives each one's outcome. */
async function withdrawTogether(rider, amounts: number[]) {
  const replies = await Promise.all(
    amounts.map((amount, index) =>
      clientOf(servers[index % 2], rider.token).post('/payouts', { amount }),
    ),
  );
  return replies.map((reply) => reply.code ?? 'ok').sort();
}

const payoutPushes = (rider) => rider.pushes().filter((push) => push.title.startsWith('Payout'));

describe('an instant payout', () => {
  test('of 5,000 costs 75 and sends 4,925', async () => {
    const rider = await world.riderWith(5000);
    const { body } = await rider.withdraw(5000);
    expect(body).toMatchObject({ amount: 5000, fee: 75, status: 'requested' });
    expect(await rider.earnings()).toMatchObject({ availableBalance: 0, payoutsLeftToday: 2 });

    expect(await world.settled(rider.id)).toMatchObject([{ status: 'paid', payeeRef: null }]);
    expect(rider.transfers()).toEqual([
      {
        payoutId: body.id,
        riderId: rider.id,
        payeeRef: rider.payeeRef,
        amount: 4925,
        currency: 'EUR',
      },
    ]);
    const { transactions } = await rider.earnings();
    expect(transactions.map((row) => row.status)).toEqual(Array(3).fill('completed'));
    await expect
      .poll(() => payoutPushes(rider))
      .toMatchObject([{ body: '€49.25 was sent to your account.' }]);
  });

  test('that fails returns amount and fee, says why, and is not one of the three', async () => {
    const rider = await world.riderWith(5000, 'fail');
    const { body } = await rider.withdraw(5000);
    await world.settled(rider.id);
    expect((await rider.get(`/payouts/${body.id}`)).body).toMatchObject({
      status: 'failed',
      failureReason: 'Your bank declined the transfer.',
    });
    expect(await rider.earnings()).toMatchObject({
      availableBalance: 5000,
      payoutsLeftToday: 3,
      transactions: [{ status: 'failed' }, { status: 'failed' }, { status: 'completed' }],
    });
    await expect
      .poll(() => payoutPushes(rider))
      .toMatchObject([{ body: '€50.00 is back in your balance.' }]);
  });

  test('is refused below the minimum, above the balance, or when it is no amount', async () => {
    const rider = await world.riderWith(5000);
    const refusalOf = async (amount) => (await rider.withdraw(amount)).body.error.message;
    expect(await refusalOf(999)).toBe('The smallest payout is €10.00.');
    expect(await refusalOf(5001)).toBe('You have only €50.00 available.');
    for (const amount of [-1000, 0, 1000.5, '1000', 1e30, null]) {
      expect(await refusalOf(amount)).toMatch(/^amount: /);
    }
    expect((await rider.earnings()).availableBalance).toBe(5000);
  });

  test('sent again under the same key is the same payout', async () => {
    const rider = await world.riderWith(5000);
    const send = () => rider.withdraw(1000, { 'idempotency-key': 'tap-1' });
    const replies = await Promise.all([send(), send(), send()]);
    const [payout, ...others] = await world.settled(rider.id);
    expect(others).toEqual([]);
    expect(replies.map((reply) => reply.body.id)).toEqual(Array(3).fill(payout.id));
  });

  test('is hidden from other riders', async () => {
    const { body } = await (await world.riderWith(5000)).withdraw(1000);
    expect((await (await world.rider()).get(`/payouts/${body.id}`)).status).toBe(404);
  });
});

describe('across two servers', () => {
  test('ten simultaneous payouts of the whole balance pay once', async () => {
    const rider = await world.riderWith(5000);
    expect(await withdrawTogether(rider, Array(10).fill(5000))).toEqual([
      ...Array(9).fill('insufficient_balance'),
      'ok',
    ]);
    await world.settled(rider.id);
    expect(rider.transfers()).toMatchObject([{ amount: 4925 }]);
    expect((await rider.earnings()).availableBalance).toBe(0);
  });

  test('ten simultaneous small payouts make three, and the next day allows three more', async () => {
    const rider = await world.riderWith(50_000);
    const threeOfTen = [...Array(3).fill('ok'), ...Array(7).fill('payout_limit')];
    expect(await withdrawTogether(rider, Array(10).fill(1000))).toEqual(threeOfTen);
    await world.db.run(
      `UPDATE payouts SET requested_at = date_trunc('day', now(), $2) - interval '1 second'
        WHERE rider_id = $1`,
      [rider.id, world.zone.timezone],
    );
    expect(await withdrawTogether(rider, Array(10).fill(1000))).toEqual(threeOfTen);
  });
});

describe('with no final answer from the provider', () => {
  test.each(['pay-then-hang', 'hang', 'processing'] as const)(
    '(%s) the money stays reserved, and the same request is repeated until it is paid once',
    async (mode) => {
      const rider = await world.riderWith(5000, mode);
      const { body } = await rider.withdraw(5000);
      await expect.poll(rider.calls).not.toEqual([]);
      await world.db.run("UPDATE riders SET payee_ref = 'moved' WHERE id = $1", [rider.id]);
      await world.hurryJobs('payout.settle');
      await expect.poll(() => rider.calls().length).toBeGreaterThan(1);
      expect((await rider.get(`/payouts/${body.id}`)).body.status).toBe('processing');
      expect((await rider.earnings()).availableBalance).toBe(0);

      rider.providerWill('pay');
      expect(await world.settled(rider.id)).toMatchObject([{ status: 'paid' }]);
      expect(rider.transfers()).toHaveLength(1);
      for (const call of rider.calls()) expect(call).toEqual(rider.transfers()[0]);
      expect((await rider.earnings()).availableBalance).toBe(0);
    },
  );
});

describe('a closing payout', () => {
  const close = (rider) => world.db.transaction((tx) => payOutClosingBalance(tx, rider.id));

  test('has no fee, minimum or daily limit, and happens once', async () => {
    const rider = await world.riderWith(3007);
    await withdrawTogether(rider, [1000, 1000, 1000]);
    await Promise.all([close(rider), close(rider)]);
    expect((await world.settled(rider.id)).slice(3)).toMatchObject([
      { amount: 7, fee: 0, closing: true, status: 'paid' },
    ]);
    expect(await readBalance(world.db, rider.id)).toBe(0);
  });

  test('that fails leaves the debt in the ledger', async () => {
    const rider = await world.riderWith(700, 'fail');
    await close(rider);
    expect(await world.settled(rider.id)).toMatchObject([{ closing: true, status: 'failed' }]);
    expect(await readBalance(world.db, rider.id)).toBe(700);
  });

  test('follows an instant payout that fails after the rider has left', async () => {
    const rider = await world.riderWith(5000, 'hang');
    await rider.withdraw(5000);
    await world.db.run('INSERT INTO deletion_requests (rider_id) VALUES ($1)', [rider.id]);
    rider.providerWill('fail');
    expect(await world.settled(rider.id)).toMatchObject([
      { closing: false, status: 'failed' },
      { closing: true, amount: 5000, fee: 0 },
    ]);
  });
});
