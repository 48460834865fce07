import { formatMoney, type Payout, SECOND_MS } from '@pannier/domain';

import type { Sql } from '../database';
import type { PayoutAnswer, PayoutRequest } from '../gateways';
import type { App } from '../http';
import { holdRider, pushToRiders } from '../riders';
import { payOutClosingBalance, SETTLEMENT_JOB } from './payouts';

/** True for a row of `payouts` that has waited too long for the provider's last word. */
export const PAYOUT_IS_STUCK = `settled_at IS NULL AND requested_at < now() - interval '1 hour'`;

// A provider that hangs holds a slot for the whole of its timeout.
const PAYOUTS_AT_ONCE = 32;
const MIN_RECHECK_S = 1;
const MAX_RECHECK_S = 55;
const NO_GATEWAY: PayoutAnswer = { status: 'failed', reason: 'Payouts are not set up.' };

interface Unsettled extends PayoutRequest {
  fee: number;
  closing: boolean;
}

function readUnsettled(sql: Sql, payoutId: string): Promise<Unsettled | undefined> {
  return sql.first(
    `SELECT payouts.id AS payout_id, rider_id, payouts.payee_ref, amount - fee AS amount, currency,
            fee, closing
       FROM payouts JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = zone_id
      WHERE payouts.id = $1 AND settled_at IS NULL`,
    [payoutId],
  );
}

/** Locks the rider, so that a deletion under way is either seen or sees this settlement. */
async function isLeaving(tx: Sql, riderId: string): Promise<boolean> {
  await holdRider(tx, riderId);
  return Boolean(
    await tx.first('SELECT true FROM deletion_requests WHERE rider_id = $1', [riderId]),
  );
}

/** Records the first final answer, provided that the payout is still in the state `from`. */
async function settle(
  tx: Sql,
  { payoutId, riderId, amount, fee, currency, closing }: Unsettled,
  from: Payout['status'],
  { status, providerRef, reason }: PayoutAnswer,
): Promise<void> {
  const failed = status === 'failed';
  const missedTheClosing = failed && !closing && (await isLeaving(tx, riderId));
  const settled = await tx.run(
    `UPDATE payouts
        SET status = $3, settled_at = now(), payee_ref = NULL,
            provider_ref = coalesce($4, provider_ref), failure_reason = nullif($5, '')
      WHERE id = $1 AND status = $2`,
    [payoutId, from, status, providerRef, failed ? reason : null],
  );
  if (!settled) return;
  // Money that returns to a rider who can no longer sign in would otherwise lie there unnoticed.
  if (missedTheClosing) await payOutClosingBalance(tx, riderId);
  await pushToRiders(tx, [
    {
      riderId,
      kind: 'earnings',
      occasion: payoutId,
      path: 'earnings',
      title: failed ? 'Payout failed' : 'Payout paid',
      body: failed
        ? `${formatMoney(amount + fee, currency)} is back in your balance.`
        : `${formatMoney(amount, currency)} was sent to your account.`,
    },
  ]);
}

/**
 * Sends each payout to the provider, and asks again under the same id until it says paid or failed.
 * A call that throws settles nothing, since the money may have gone.
 */
export function registerSettlement({ jobs, db, gateways }: App): void {
  const markProcessing = (payoutId: string, providerRef?: string | null): Promise<number> =>
    db.run(
      `UPDATE payouts SET status = 'processing', provider_ref = coalesce($2, provider_ref)
        WHERE id = $1 AND settled_at IS NULL`,
      [payoutId, providerRef],
    );

  jobs.handle(
    SETTLEMENT_JOB,
    async ({ key: payoutId, createdAt }) => {
      const payout = await readUnsettled(db, payoutId);
      if (!payout) return undefined;
      if (!gateways.payout) {
        // Only a payout that no provider has seen can be returned without asking.
        await db.transaction((tx) => settle(tx, payout, 'requested', NO_GATEWAY));
        return { againInS: MAX_RECHECK_S };
      }

      if (!(await markProcessing(payoutId))) return undefined;
      const { riderId, payeeRef, amount, currency } = payout;
      const answer = await gateways.payout.pay({ payoutId, riderId, payeeRef, amount, currency });
      if (answer.status !== 'processing') {
        return db.transaction((tx) => settle(tx, payout, 'processing', answer));
      }
      await markProcessing(payoutId, answer.providerRef);
      const waitedS = (Date.now() - Date.parse(createdAt)) / SECOND_MS;
      return { againInS: Math.min(MAX_RECHECK_S, Math.max(MIN_RECHECK_S, waitedS / 4)) };
    },
    PAYOUTS_AT_ONCE,
  );
}
