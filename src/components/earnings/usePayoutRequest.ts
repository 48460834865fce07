import { type Payout, SECOND_MS } from '@pannier/domain';
import { useEffect, useRef } from 'react';

import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/providers/ServicesProvider';
import { type Failure, toFailure, useConnection, useKept, useServerClock } from '@/src/store';
import { keptPayoutKey, useRequestPayoutMutation } from '@/src/store/api/moneyApi';
import { isRefusal } from '@/src/store/failure';

/** How far the phone's idea of the server's clock can be out. */
const CLOCK_DOUBT_MS = 10 * SECOND_MS;

interface PayoutRequest {
  /** Resolves to whether the server took it. */
  send: (amount: number) => Promise<boolean>;
  sending: boolean;
  failure: Failure | undefined;
  /** The amount of a request that got no answer, and so may or may not have been taken. */
  unconfirmed: number | undefined;
  /** Such a request still stands, even if it was made before a restart or a sign-out. */
  unanswered: boolean;
}

/** A rider who has stopped `watching` hears the outcome as a toast, and not through `onRequested`. */
export function usePayoutRequest(
  watching: boolean,
  onRequested: (payout: Payout) => void,
): PayoutRequest {
  const { haptics } = useServices();
  const { reachable } = useConnection();
  const toast = useToast();
  const [request, { isLoading, error, originalArgs, reset }] = useRequestPayoutMutation();
  const failure = error && toFailure(error);
  const [key] = useKept(keptPayoutKey);
  const now = useServerClock();
  // The second half of a double tap can come before the button has turned busy.
  const underWay = useRef(false);
  const watched = useRef(watching);

  useEffect(() => {
    watched.current = watching;
    if (error && !watching && reachable) reset();
  }, [error, watching, reachable, reset]);

  async function send(amount: number): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    const askedAtMs = now();
    const outcome = await request(amount);
    underWay.current = false;

    if (outcome.data) {
      const isEarlier = key && Date.parse(outcome.data.requestedAt) < askedAtMs - CLOCK_DOUBT_MS;
      if (isEarlier)
        toast('Your earlier request had gone through. No second payout was made.', 'info');
      else if (!watched.current) toast('Your payout is on its way.', 'success');
      if (watched.current) onRequested(outcome.data);
      return true;
    }
    const cause = toFailure(outcome.error);
    haptics.play('error');
    if (!watched.current) {
      toast(isRefusal(cause) ? cause.message : 'Your payout was not confirmed.', 'error');
    }
    return false;
  }

  const unconfirmed = failure && !isRefusal(failure) ? originalArgs : undefined;
  return { send, sending: isLoading, failure, unconfirmed, unanswered: Boolean(key) && !isLoading };
}
