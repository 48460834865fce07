import {
  type Payout,
  payoutFee,
  type PayoutRefusal,
  payoutRefusal,
  PAYOUTS_PER_DAY,
} from '@pannier/domain';

import type { Sql } from '../database';
import { ApiError, notFound } from '../http';
import { scheduleJobs } from '../jobs';
import { holdBalance } from './ledger';
import { readViewpoint, type Viewpoint } from './viewpoint';

export const SETTLEMENT_JOB = 'payout.settle';

const REFUSAL_STATUS: Record<PayoutRefusal['code'], number> = {
  payouts_unavailable: 409,
  payout_limit: 409,
  below_minimum: 422,
  insufficient_balance: 409,
};

export async function readPayout(sql: Sql, riderId: string, payoutId: string): Promise<Payout> {
  const payout = await sql.first<Payout>(
    `SELECT payouts.id, amount, fee, currency, payouts.status, provider_ref, failure_reason,
            requested_at, settled_at
       FROM payouts JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = zone_id
      WHERE payouts.id = $1 AND rider_id = $2`,
    [payoutId, riderId],
  );
  if (!payout) throw notFound('payout');
  return payout;
}

export async function countPayoutsLeft(sql: Sql, viewpoint: Viewpoint): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    `SELECT count(*) FROM payouts
      WHERE rider_id = $1 AND within_days(requested_at, $2, $2, $3) AND status <> 'failed'`,
    [viewpoint.riderId, viewpoint.today, viewpoint.timezone],
  );
  return Math.max(0, PAYOUTS_PER_DAY - count);
}

interface NewPayout {
  riderId: string;
  amount: number;
  fee: number;
  closing: boolean;
}

/** A trigger writes the ledger rows that reserve the money. */
async function startPayout(tx: Sql, payout: NewPayout): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO payouts (rider_id, amount, fee, closing, payee_ref)
     VALUES ($1, $2, $3, $4, (SELECT payee_ref FROM riders WHERE id = $1)) RETURNING id`,
    [payout.riderId, payout.amount, payout.fee, payout.closing],
  );
  await scheduleJobs(tx, [{ kind: SETTLEMENT_JOB, key: id }]);
  return id;
}

export async function requestPayout(
  tx: Sql,
  { riderId, amount }: Pick<NewPayout, 'riderId' | 'amount'>,
  payoutsAvailable: boolean,
): Promise<Payout> {
  // Held first, so that the count sees every payout that got the lock earlier.
  const availableBalance = await holdBalance(tx, riderId);
  const viewpoint = await readViewpoint(tx, riderId);
  const refusal = payoutRefusal(amount, {
    currency: viewpoint.currency,
    availableBalance,
    payoutsAvailable,
    payoutsLeftToday: await countPayoutsLeft(tx, viewpoint),
  });
  if (refusal) throw new ApiError(REFUSAL_STATUS[refusal.code], refusal.code, refusal.message);
  const id = await startPayout(tx, { riderId, amount, fee: payoutFee(amount), closing: false });
  return readPayout(tx, riderId, id);
}

/** Pays a leaving rider all that they are owed, with no fee, minimum or daily limit. */
export async function payOutClosingBalance(tx: Sql, riderId: string): Promise<void> {
  const amount = await holdBalance(tx, riderId);
  if (amount > 0) await startPayout(tx, { riderId, amount, fee: 0, closing: true });
}
