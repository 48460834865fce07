import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderDetail, OrderGate } from '@/src/components/orders';

export default function OrderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderGate orderId={id}>{(order) => <OrderDetail order={order} />}</OrderGate>;
}
