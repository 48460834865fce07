import { formatDuration, type OfferImpact, type Order } from '@pannier/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useAppSelector, useOrders } from '@/src/store';
import { classes } from '@/src/utils/classes';

import { useServerPlan } from './useStopPlan';

/** Always two lines, so that nothing moves under a finger when the answer comes. */
function describeImpact(impact: OfferImpact | undefined, loading: boolean): [string, string] {
  if (!impact)
    return ['A second order', loading ? 'Checking how it fits…' : 'Its extra time is not known'];
  return [
    impact.addedMinutes > 0 ? `Adds ${formatDuration(impact.addedMinutes * 60)}` : 'Adds no time',
    impact.makesLate ? 'Makes your current order late' : 'Fits with your current order',
  ];
}

export interface AddedMinutesProps {
  order: Order;
}

/** What an offer would cost a rider who already has an order. Nothing for any other order. */
export function AddedMinutes({ order }: AddedMinutesProps): ReactElement | null {
  const { orders } = useOrders();
  // An open offer reaches a whole zone at once, so only a rider who can see the answer asks.
  const onScreen = useAppSelector((state) => state.phone.onScreen);
  const asked = useServerPlan(useIsFocused() && onScreen ? orders : []);
  if (!asked || order.state !== 'offered') return null;
  const impact = asked.plan?.offers.find(({ orderId }) => orderId === order.id);
  const [title, detail] = describeImpact(impact, asked.loading);
  const late = impact?.makesLate;
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 rounded-badge px-3 py-2',
        late ? 'bg-warning-soft' : 'bg-fill',
      )}
    >
      <Icon
        name={late ? 'warning' : 'git-merge-outline'}
        size={18}
        color={late ? 'warning' : 'accent'}
      />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}
