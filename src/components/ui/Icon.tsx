import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/src/design-system';

import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, minHeight: size }}
    >
      <Ionicons name={name} size={size} color={palette[color]} />
    </View>
  );
}
