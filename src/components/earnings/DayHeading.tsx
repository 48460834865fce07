import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';

interface DayHeadingProps {
  name: string;
  earned: string;
}

export function DayHeading({ name, earned }: DayHeadingProps): ReactElement {
  return (
    <View className="px-gutter pb-1 pt-6">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-b border-line pb-2">
        <Text role="heading" variant="subheading">
          {name}
        </Text>
        <Text variant="detail" color="muted" tabular>
          {earned} earned
        </Text>
      </View>
    </View>
  );
}
