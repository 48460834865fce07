import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui';
import { corners } from '@/src/design-system';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';

import { BrandMark } from './BrandMark';

export function Welcome(): ReactElement {
  const isShort = useIsShortScreen();
  return (
    <View className="gap-5 pt-2">
      <BrandMark />
      {!isShort && (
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
