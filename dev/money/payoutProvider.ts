import { setTimeout as sleep } from 'node:timers/promises';

import type { PayoutAnswer, PayoutGateway, PayoutRequest } from '../../server/src/gateways';

/**
 * - `pay`, `fail`: settles the payout.
 * - `hang`: gives no answer, and moves no money.
 * - `pay-then-hang`: moves the money, then gives no answer.
 * - `processing`: answers that it is still at work.
 */
export type ProviderMode = 'pay' | 'fail' | 'hang' | 'pay-then-hang' | 'processing';

export const DECLINE_REASON = 'Your bank declined the transfer.';

export interface PayoutProvider extends PayoutGateway {
  /** Applies to every payout that is not settled yet. */
  mode: ProviderMode;
  /** Takes the place of `mode` for a payout or a rider, by id. */
  modeFor: Map<string, ProviderMode>;
  /** Every call, repeats included. */
  calls: PayoutRequest[];
  /** The money that has left. */
  transfers: PayoutRequest[];
}

/** Stands in for a payout provider. Like a real one, it settles each payout id once. */
export function createPayoutProvider({ answerAfterMs = 0 } = {}): PayoutProvider {
  const settled = new Map<string, PayoutAnswer>();
  const provider: PayoutProvider = {
    mode: 'pay',
    modeFor: new Map(),
    calls: [],
    transfers: [],
    async pay(payout) {
      const { payoutId, riderId } = payout;
      const mode = provider.modeFor.get(payoutId) ?? provider.modeFor.get(riderId) ?? provider.mode;
      provider.calls.push(payout);
      if (!settled.has(payoutId) && mode === 'fail') {
        settled.set(payoutId, { status: 'failed', reason: DECLINE_REASON });
      } else if (!settled.has(payoutId) && (mode === 'pay' || mode === 'pay-then-hang')) {
        provider.transfers.push(payout);
        const providerRef = `TR-${payoutId.slice(0, 8).toUpperCase()}`;
        settled.set(payoutId, { status: 'paid', providerRef });
      }
      await sleep(answerAfterMs);
      if (mode === 'hang' || mode === 'pay-then-hang') throw new Error('The provider timed out');
      return settled.get(payoutId) ?? { status: 'processing' };
    },
  };
  return provider;
}
