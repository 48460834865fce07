import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

export interface ExplainerProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  text: string;
}

export function Explainer({ title, text, ...tile }: ExplainerProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconTile {...tile} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}
