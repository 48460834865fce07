import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/src/components/layout';
import { QueueCard } from '@/src/components/orders';
import { Bones, type NoticeProps } from '@/src/components/ui';
import { useOrders } from '@/src/store';

const WHILE_ONLINE: NoticeProps = {
  icon: 'bag-handle-outline',
  title: 'No orders right now',
  message: 'Stay in your zone. New offers show up here.',
};

const WHILE_OFFLINE: NoticeProps = {
  icon: 'moon-outline',
  tone: 'neutral',
  title: 'Go online to receive orders',
  message: 'Until then, your location stays private.',
};

interface OrderQueueProps {
  onDuty: boolean;
}

export function OrderQueue({ onDuty }: OrderQueueProps): ReactElement {
  const { orders, isLoading, error, refresh } = useOrders();
  const known = orders.length > 0 || !(isLoading || error);
  return (
    <QueryView
      query={{ data: known ? orders : undefined, error, refetch: refresh }}
      skeleton={<Bones cards={2} />}
      empty={{ when: ({ length }) => length === 0, ...(onDuty ? WHILE_ONLINE : WHILE_OFFLINE) }}
    >
      {(ranked) => (
        <View className="gap-3">
          {ranked.map((order) => (
            <QueueCard key={order.id} order={order} />
          ))}
        </View>
      )}
    </QueryView>
  );
}
