import type { Payout } from '@pannier/domain';
import { useEffect, useRef } from 'react';

import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';
import { type Failure, toFailure, useConnection } from '@/src/store';
import { type PayoutAttempt, useRequestPayoutMutation } from '@/src/store/api/moneyApi';
import { isRefusal } from '@/src/store/failure';

interface PayoutRequest {
  /** Resolves to whether the server took it. */
  send: (amount: number) => Promise<boolean>;
  sending: boolean;
  failure: Failure | undefined;
  /** The amount of a request that got no answer, and so may or may not have been taken. */
  unconfirmed: number | undefined;
}

/** A rider who has stopped `watching` hears the outcome as a toast, and not through `onRequested`. */
export function usePayoutRequest(
  watching: boolean,
  onRequested: (payout: Payout) => void,
): PayoutRequest {
  const { newId, haptics } = useServices();
  const { reachable } = useConnection();
  const toast = useToast();
  const [request, { isLoading, error, originalArgs, reset }] = useRequestPayoutMutation();
  const failure = error && toFailure(error);
  // Held until the server answers, so that a retry is the same payout.
  const unanswered = useRef<PayoutAttempt>(undefined);
  // The second half of a double tap can come before the button has turned busy.
  const underWay = useRef(false);
  const watched = useRef(watching);

  useEffect(() => {
    watched.current = watching;
    // Once the list can show what became of a failed request, the next one is a new payout.
    if (error && !watching && reachable) {
      unanswered.current = undefined;
      reset();
    }
  }, [error, watching, reachable, reset]);

  async function send(amount: number): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    unanswered.current = unanswered.current ?? { amount, idempotencyKey: newId() };
    const outcome = await request(unanswered.current);
    underWay.current = false;

    if (outcome.data) {
      unanswered.current = undefined;
      if (watched.current) onRequested(outcome.data);
      else toast('Your payout is on its way.', 'success');
      return true;
    }
    const cause = toFailure(outcome.error);
    if (isRefusal(cause)) unanswered.current = undefined;
    haptics.play('error');
    if (!watched.current) {
      toast(isRefusal(cause) ? cause.message : 'Your payout was not confirmed.', 'error');
    }
    return false;
  }

  const unconfirmed = failure && !isRefusal(failure) ? originalArgs?.amount : undefined;
  return { send, sending: isLoading, failure, unconfirmed };
}
