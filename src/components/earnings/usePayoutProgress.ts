import { type Payout, SECOND_MS } from '@pannier/domain';
import { useEffect, useRef } from 'react';

import type { QueryState } from '@/src/components/layout';
import { useServices } from '@/src/providers/ServicesProvider';
import { useAppDispatch, useConnection } from '@/src/store';
import { useGetPayoutQuery } from '@/src/store/api/moneyApi';
import { refresh } from '@/src/store/api/refresh';

const POLL_MS = 3 * SECOND_MS;

/** Follows a payout to its end: by the socket, or by asking while the socket is down. */
export function usePayoutProgress(payoutId: string): QueryState<Payout> {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { live } = useConnection();
  const query = useGetPayoutQuery(payoutId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: live ? 0 : POLL_MS,
  });
  const status = query.data?.status;
  const seenUnderWay = useRef(false);

  useEffect(() => {
    const underWay = status === 'requested' || status === 'processing';
    if (seenUnderWay.current && !underWay) {
      haptics.play(status === 'paid' ? 'success' : 'error');
      if (!live) dispatch(refresh(['earnings']));
    }
    seenUnderWay.current = underWay;
  }, [status, live, haptics, dispatch]);

  return query;
}
