import { countOf, type Order, STATE_LABELS } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/src/components/ui';

interface OrderBadgesProps {
  order: Order;
  /** Shows the state in place of the number of items. */
  withState?: boolean;
}

export function OrderBadges({ order, withState }: OrderBadgesProps): ReactElement {
  const { state, urgent, items } = order;
  const itemCount = items.reduce((count, item) => count + item.qty, 0);
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
      {withState && <Badge tone="accent" label={STATE_LABELS[state]} />}
      {urgent && <Badge tone="danger" icon="flash" label="Urgent" solid />}
      {items.some((item) => item.perishable) && <Badge icon="snow" label="Chilled" />}
      {!withState && <Badge label={countOf(itemCount, 'item')} />}
    </View>
  );
}
