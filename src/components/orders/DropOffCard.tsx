import { formatDistance, isOnBoard, type Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { CallCustomerButton } from '@/src/components/calls';
import { Button } from '@/src/components/ui';

import { StopCard } from './StopCard';

interface DropOffCardProps {
  order: Order;
}

export function DropOffCard({ order }: DropOffCardProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const onBoard = isOnBoard(order.state);
  return (
    <StopCard
      icon="home"
      caption={`Drop-off · ${formatDistance(order.tripDistanceM)} from the store`}
      name={order.customerFirstName}
      address={onBoard && revealed ? order.dropAddress : order.maskedAddress}
      notes={order.notes}
      current={onBoard}
    >
      {onBoard && (
        <Button
          variant="secondary"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide full address' : 'Show full address'}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {order.state !== 'offered' && <CallCustomerButton order={order} />}
    </StopCard>
  );
}
