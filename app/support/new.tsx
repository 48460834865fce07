import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewTicketScreen } from '@/src/components/support';

export default function NewTicketRoute(): ReactElement {
  const { category, orderId } = useLocalSearchParams<{ category?: string; orderId?: string }>();
  return <NewTicketScreen category={category} orderId={orderId} />;
}
