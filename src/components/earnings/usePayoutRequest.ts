import type { Payout } from '@pannier/domain';
import { useRef } from 'react';

import { useServices } from '@/src/providers/ServicesProvider';
import { type Failure, toFailure } from '@/src/store';
import { type PayoutAttempt, useRequestPayoutMutation } from '@/src/store/api/moneyApi';
import { isRefusal } from '@/src/store/failure';

interface PayoutRequest {
  send: (amount: number) => Promise<void>;
  sending: boolean;
  failure: Failure | undefined;
  /** The amount of a request that got no answer, and so may or may not have been taken. */
  unconfirmed: number | undefined;
  /** Forgets a failure, after which the next request is a new payout. */
  dismiss: () => void;
}

export function usePayoutRequest(onRequested: (payout: Payout) => void): PayoutRequest {
  const { newId, haptics } = useServices();
  const [request, { isLoading, error, originalArgs, reset }] = useRequestPayoutMutation();
  // Held until the server answers, so that a double tap or a retry is the same payout.
  const unanswered = useRef<PayoutAttempt>(undefined);
  const failure = error && toFailure(error);

  return {
    sending: isLoading,
    failure,
    unconfirmed: failure && !isRefusal(failure) ? originalArgs?.amount : undefined,
    async send(amount) {
      unanswered.current = unanswered.current ?? { amount, idempotencyKey: newId() };
      const outcome = await request(unanswered.current);
      if (outcome.data || isRefusal(toFailure(outcome.error))) unanswered.current = undefined;
      if (outcome.data) onRequested(outcome.data);
      else haptics.play('error');
    },
    dismiss() {
      unanswered.current = undefined;
      reset();
    },
  };
}
