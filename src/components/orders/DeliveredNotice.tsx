import { formatMoney } from '@pannier/domain';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon, Text } from '@/src/components/ui';

const POP = { duration: 450, dampingRatio: 0.5 };

interface DeliveredNoticeProps {
  storeName: string;
  basePay: number;
  currency: string;
  /** The proof is on the phone, and the server does not have it yet. */
  waiting: boolean;
}

export function DeliveredNotice({
  storeName,
  basePay,
  currency,
  waiting,
}: DeliveredNoticeProps): ReactElement {
  const scale = useSharedValue(0.4);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, POP)), [scale]);

  return (
    <View className="grow items-center justify-center gap-6 py-4">
      <Animated.View style={pop}>
        <View className="rounded-full bg-success-soft p-5">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-success">
            <Icon name="checkmark" size={60} color="onAccent" />
          </View>
        </View>
      </Animated.View>
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="title" className="text-center">
          Order delivered
        </Text>
        <Text color="muted" className="text-center">
          from {storeName}
        </Text>
      </View>
      <View className="gap-1 self-stretch rounded-card bg-success-soft px-4 py-5">
        <Text
          variant="display"
          color="success"
          tabular
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          +{formatMoney(basePay, currency)}
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          {waiting
            ? 'Saved on this phone. Your pay is added as soon as the photo is sent.'
            : 'Added to your earnings'}
        </Text>
      </View>
    </View>
  );
}
