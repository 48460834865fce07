import type { OrderItem } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/src/components/ui';

interface ItemLineProps {
  item: OrderItem;
}

export function ItemLine({ item: { qty, name, perishable } }: ItemLineProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-start gap-2">
      <Text variant="strong" color="muted" tabular className="min-w-6">
        {qty}×
      </Text>
      <View className="flex-1 flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
        <Text className="shrink">{name}</Text>
        {perishable && <Badge icon="snow" label="Chilled" />}
      </View>
    </View>
  );
}
