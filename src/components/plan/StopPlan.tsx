import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Text } from '@/src/components/ui';

import { PlannedStopRow } from './PlannedStopRow';
import { useStopPlan } from './useStopPlan';

export interface StopPlanProps {
  /** By default a stop opens the way to its order's next stop. */
  onOpen?: (orderId: string) => void;
}

/** The order in which to make the stops of two orders. With one order there is nothing to show. */
export function StopPlan({ onOpen }: StopPlanProps): ReactElement | null {
  const router = useRouter();
  const stops = useStopPlan();
  if (new Set(stops.map(({ orderId }) => orderId)).size < 2) return null;
  const open = onOpen ?? ((orderId: string) => router.navigate(`/orders/${orderId}/navigation`));
  return (
    <Card flush className="pb-2">
      <Text role="heading" variant="subheading" className="px-4 pb-1 pt-4">
        Your stops
      </Text>
      {stops.map((stop, index) => (
        <PlannedStopRow
          key={`${stop.orderId} ${stop.kind}`}
          stop={stop}
          place={index + 1}
          last={index === stops.length - 1}
          onPress={() => open(stop.orderId)}
        />
      ))}
    </Card>
  );
}
