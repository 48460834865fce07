import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui';

import { ItemLine } from './ItemLine';

interface ItemsCardProps {
  order: Order;
}

export function ItemsCard({ order }: ItemsCardProps): ReactElement {
  return (
    <Card title={order.pickupCode ? `Items in bag ${order.pickupCode}` : 'Items'}>
      {order.items.map((item, index) => (
        <View key={index} accessible className="flex-row">
          <ItemLine item={item} />
        </View>
      ))}
    </Card>
  );
}
