import { OFFER_LIFE_S, SECOND_MS } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text, usePalette } from '@/src/components/ui';
import { useSecondsUntil } from '@/src/hooks/useSecondsUntil';
import { formatCountdown } from '@/src/utils/time';

const LAST_CALL_S = 15;
const DRAIN = { duration: SECOND_MS, easing: Easing.linear };

interface OfferTimerProps {
  expiresAt: string;
}

export function OfferTimer({ expiresAt }: OfferTimerProps): ReactElement {
  const palette = usePalette();
  const secondsLeft = useSecondsUntil(expiresAt);
  const color = secondsLeft <= LAST_CALL_S ? 'warning' : 'accent';
  const shareLeft = Math.min(1, Math.max(0, secondsLeft - 1) / OFFER_LIFE_S);
  const drain = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(shareLeft, DRAIN) }] }));
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
        <Animated.View
          style={[{ flex: 1, transformOrigin: 'left', backgroundColor: palette[color] }, drain]}
        />
      </View>
      <Text variant="label" color={color} tabular maxFontSizeMultiplier={1.5}>
        {formatCountdown(secondsLeft)} to accept
      </Text>
    </View>
  );
}
