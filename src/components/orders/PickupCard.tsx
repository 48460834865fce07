import { formatDistance, isOnBoard, type Order } from '@pannier/domain';
import type { ReactElement } from 'react';

import { StopCard } from './StopCard';

const RIGHT_HERE_M = 30;

interface PickupCardProps {
  order: Order;
}

function captionFor({ state, distanceToStoreM }: Order): string {
  if (isOnBoard(state)) return 'Picked up at';
  if (state === 'at_store' || distanceToStoreM === null) return 'Pick-up';
  if (distanceToStoreM < RIGHT_HERE_M) return 'Pick-up · right here';
  return `Pick-up · ${formatDistance(distanceToStoreM)} away`;
}

export function PickupCard({ order }: PickupCardProps): ReactElement {
  const current = order.state === 'accepted' || order.state === 'at_store';
  return (
    <StopCard
      icon="storefront"
      caption={captionFor(order)}
      name={order.storeName}
      address={order.storeAddress}
      notes={current ? order.pickupNotes : null}
      current={current}
    />
  );
}
