import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';

import { useWaitEndsAt } from './useWaitEndsAt';
import { WaitCountdown } from './WaitCountdown';

export interface CustomerWaitProps {
  order: Order;
}

/** Shows nothing until the rider has reported the customer as unreachable. */
export function CustomerWait({ order }: CustomerWaitProps): ReactElement | null {
  const endsAt = useWaitEndsAt(order);
  return endsAt ? <WaitCountdown orderId={order.id} endsAt={endsAt} /> : null;
}
