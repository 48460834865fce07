import type { Order } from '@pannier/domain';

import { useAppSelector } from '@/src/store';
import { selectTickets } from '@/src/store/support';

/** When the wait for this order's customer ends, if one has been started. */
export function useWaitEndsAt({ id }: Order): string | undefined {
  return useAppSelector((state) => {
    const waiting = selectTickets(state)?.find(
      (ticket) => ticket.orderId === id && ticket.waitEndsAt,
    );
    return waiting?.waitEndsAt ?? undefined;
  });
}
