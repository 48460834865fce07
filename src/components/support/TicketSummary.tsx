import type { Ticket } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';

import { CATEGORY_ICONS, STATE_BADGES } from './looks';

interface TicketSummaryProps {
  ticket: Ticket;
}

export function TicketSummary({ ticket }: TicketSummaryProps): ReactElement {
  const { category, storeName, unread } = ticket;
  const router = useRouter();
  const { dayAndClock } = useTimes();
  return (
    <Card
      highlighted={unread > 0}
      className="mb-3"
      onPress={() => router.navigate(`/support/${ticket.id}`)}
    >
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={CATEGORY_ICONS[category]}
          tone={category === 'emergency' ? 'danger' : 'accent'}
        />
        <View className="flex-1">
          <Text variant="strong">{ticket.subject}</Text>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {dayAndClock(ticket.lastMessageAt)}
            {storeName ? ` · ${storeName}` : ''}
          </Text>
        </View>
      </View>
      <Text color={unread > 0 ? 'ink' : 'muted'} numberOfLines={2}>
        {ticket.preview}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge {...STATE_BADGES[ticket.state]} />
        {unread > 0 && <Badge label={`${unread} unread`} tone="accent" solid />}
      </View>
    </Card>
  );
}
