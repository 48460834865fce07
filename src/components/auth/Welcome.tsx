import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/src/components/ui';
import { corners } from '@/src/design-system';

import { BrandMark } from './BrandMark';

/** On a shorter phone the picture would push the form out of sight. */
const PICTURE_FROM_HEIGHT = 700;

export function Welcome(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View className="gap-5 pt-2">
      <BrandMark />
      {height / fontScale >= PICTURE_FROM_HEIGHT && (
        <View aria-hidden>
          <Image
            source={require('@/assets/images/street.png')}
            style={{ aspectRatio: 7 / 3, borderRadius: corners.sheet }}
          />
        </View>
      )}
      <Text role="heading" variant="title">
        Sign in
      </Text>
    </View>
  );
}
