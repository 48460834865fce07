import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';
import { sizes } from '@/src/design-system';

export function BrandMark(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden>
        <Image
          source={require('@/assets/images/mark.png')}
          style={{ width: sizes.target, height: sizes.target }}
        />
      </View>
      <Text variant="title" color="accent">
        Pannier
      </Text>
    </View>
  );
}
