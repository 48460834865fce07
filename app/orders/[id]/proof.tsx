import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderGate } from '@/src/components/orders';
import { ProofScreen } from '@/src/components/proof';

export default function ProofRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderGate orderId={id}>{(order) => <ProofScreen order={order} />}</OrderGate>;
}
