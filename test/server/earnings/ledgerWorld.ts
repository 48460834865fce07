import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createPayoutProvider, type ProviderMode } from '../../../dev/money';
import { createWorld } from '../harness';
import { whereItIsNoon } from './zones';

export const DISPATCHER_INSERT = `INSERT INTO transactions (platform_ref, rider_id, type, amount, order_id)
                                  VALUES ($1, $2, $3, $4, $5)`;

/** Follows `nextBefore` to the end. The address ends in `?` or `&`. */
export async function readAllPages(rider, address: string) {
  const pages = [(await rider.get(address)).body];
  while (pages.at(-1).nextBefore) {
    pages.push((await rider.get(`${address}before=${pages.at(-1).nextBefore}`)).body);
  }
  return pages;
}

/** A world with a payout provider, and ways to give riders money. */
export async function createLedgerWorld(options = {}) {
  const provider = createPayoutProvider();
  const world = await createWorld({
    gateways: { payout: provider },
    zone: { timezone: whereItIsNoon() },
    ...options,
  });

  const credit = (riderId, type, amount, { orderId = null, ref = randomUUID() } = {}) =>
    world.db.run(DISPATCHER_INSERT, [ref, riderId, type, amount, orderId]);

  async function riderWith(balance: number, mode: ProviderMode = 'pay', details = {}) {
    const rider = await world.rider(details);
    if (balance) await credit(rider.id, 'bonus', balance);
    const providerWill = (next: ProviderMode) => provider.modeFor.set(rider.id, next);
    providerWill(mode);
    return {
      ...rider,
      providerWill,
      earnings: async () => (await rider.get('/earnings')).body,
      withdraw: (amount, headers?) => rider.post('/payouts', { amount }, headers),
      calls: () => provider.calls.filter((call) => call.riderId === rider.id),
      transfers: () => provider.transfers.filter((transfer) => transfer.riderId === rider.id),
      pushes: () => world.gateways.push.sent.filter((push) => push.recipient === rider.id),
    };
  }

  const payoutsOf = (riderId) =>
    world.db.rows<any>('SELECT * FROM payouts WHERE rider_id = $1 ORDER BY requested_at', [
      riderId,
    ]);

  /** Hurries the rider's payouts until all, or the one named, are paid or failed. */
  async function settled(riderId, payoutId?) {
    await expect
      .poll(async () => {
        await world.hurryJobs('payout.settle');
        const awaited = (await payoutsOf(riderId)).filter(({ id }) => id === (payoutId ?? id));
        return awaited.every((payout) => payout.settledAt);
      })
      .toBe(true);
    return payoutsOf(riderId);
  }

  return { ...world, provider, credit, riderWith, payoutsOf, settled };
}
