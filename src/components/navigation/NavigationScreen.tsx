import { type Order, stopsOf } from '@pannier/domain';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useStopPlan } from '@/src/components/plan';

import { Leg } from './Leg';

export interface NavigationScreenProps {
  order: Order;
}

/** The way to an order's next stop. After a pick-up it moves on to whichever stop the plan puts next. */
export function NavigationScreen({ order }: NavigationScreenProps): ReactElement {
  const [stop] = stopsOf(order);
  const [planned] = useStopPlan();
  const [guidingTo, setGuidingTo] = useState(stop?.kind);

  if (!stop || order.state === 'offered') return <Redirect href={`/orders/${order.id}`} />;
  if (stop.kind !== guidingTo) {
    if (planned && planned.orderId !== order.id) {
      return <Redirect href={`/orders/${planned.orderId}/navigation`} />;
    }
    setGuidingTo(stop.kind);
  }
  return <Leg key={stop.kind} order={order} stop={stop} />;
}
