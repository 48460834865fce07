import { formatDuration, type Order } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';

import { useServerPlan } from './useStopPlan';

export interface AddedMinutesProps {
  order: Order;
}

/** What an offer would cost a rider who already has an order. Nothing for any other order. */
export function AddedMinutes({ order }: AddedMinutesProps): ReactElement | null {
  const impact = useServerPlan()?.offers.find(({ orderId }) => orderId === order.id);
  if (!impact || order.state !== 'offered') return null;
  const { addedMinutes, makesLate } = impact;
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 rounded-badge px-3 py-2',
        makesLate ? 'bg-warning-soft' : 'bg-fill',
      )}
    >
      <Icon
        name={makesLate ? 'warning' : 'git-merge-outline'}
        size={18}
        color={makesLate ? 'warning' : 'accent'}
      />
      <View className="flex-1">
        <Text variant="label">Adds {formatDuration(addedMinutes * 60)}</Text>
        <Text variant="detail">
          {makesLate ? 'Makes your current order late' : 'Fits in with your current order'}
        </Text>
      </View>
    </View>
  );
}
