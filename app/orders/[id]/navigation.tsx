import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NavigationScreen } from '@/src/components/navigation';
import { OrderGate } from '@/src/components/orders';

export default function NavigationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrderGate orderId={id}>{(order) => <NavigationScreen key={id} order={order} />}</OrderGate>
  );
}
