import { formatMoney, type PastDelivery } from '@pannier/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';

import { PunctualityBadge } from './PunctualityBadge';
import { Stars } from './Stars';

interface DeliveryRowProps {
  delivery: PastDelivery;
  currency: string;
  onPress: () => void;
}

export function DeliveryRow({ delivery, currency, onPress }: DeliveryRowProps): ReactElement {
  const { storeName, payout, deliveredAt, stars, feedback } = delivery;
  const { dayAndClock } = useTimes();
  return (
    <Pressable role="button" onPress={onPress} className="px-gutter active:bg-fill">
      <View className="gap-1 border-b border-line py-3">
        <View className="flex-row gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {storeName}
          </Text>
          <Text variant="strong" tabular>
            {formatMoney(payout, currency)}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <View className="min-h-6 flex-1 flex-row flex-wrap content-center items-center gap-x-2">
            <Text variant="detail" color="muted">
              {dayAndClock(deliveredAt)}
            </Text>
            {stars !== null && <Stars stars={stars} />}
          </View>
          <PunctualityBadge delivery={delivery} />
        </View>
        {feedback ? (
          <Text variant="detail" numberOfLines={1}>
            “{feedback.replace(/\s*\n[^]*/, ' …')}”
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
