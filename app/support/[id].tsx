import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/src/components/support';

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} ticketId={id} />;
}
