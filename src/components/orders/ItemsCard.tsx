import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Text } from '@/src/components/ui';

interface ItemsCardProps {
  order: Order;
}

export function ItemsCard({ order }: ItemsCardProps): ReactElement {
  return (
    <Card title={order.pickupCode ? `Items in bag ${order.pickupCode}` : 'Items'}>
      {order.items.map((item, index) => (
        <View key={index} accessible className="flex-row items-start gap-2">
          <Text variant="strong" color="muted" tabular className="min-w-8">
            {item.qty}×
          </Text>
          <Text className="flex-1">{item.name}</Text>
          {item.perishable && <Badge icon="snow" label="Chilled" />}
        </View>
      ))}
    </Card>
  );
}
