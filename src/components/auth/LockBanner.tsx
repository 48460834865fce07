import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Text } from '@/src/components/ui';
import { useSecondsUntil } from '@/src/hooks/useSecondsUntil';
import { formatCountdown } from '@/src/utils/time';

interface LockBannerProps {
  message: string;
  untilMs: number;
}

/** The countdown stands outside the alert, which a screen reader would otherwise repeat each second. */
export function LockBanner({ message, untilMs }: LockBannerProps): ReactElement {
  const secondsLeft = useSecondsUntil(untilMs);
  return (
    <View className="gap-3">
      <Banner tone="danger" icon="lock-closed" title={message} />
      <Text variant="title" tabular>
        Try again in {formatCountdown(secondsLeft)}
      </Text>
    </View>
  );
}
