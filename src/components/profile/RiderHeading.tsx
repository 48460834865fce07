import type { Rider } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/src/components/ui';

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

interface RiderHeadingProps {
  rider: Rider;
}

export function RiderHeading({ rider }: RiderHeadingProps): ReactElement {
  return (
    <View className="flex-row items-start gap-4 py-1">
      <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-accent">
        <Text variant="title" color="onAccent" maxFontSizeMultiplier={1}>
          {initialsOf(rider.displayName)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {rider.displayName}
        </Text>
        <Text variant="detail" color="muted">
          {rider.phone}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {rider.ratingAvg === null ? (
            <Badge icon="star-outline" label="No ratings yet" />
          ) : (
            <Badge tone="warning" icon="star" label={`${rider.ratingAvg.toFixed(1)} rating`} />
          )}
          <Badge tone="accent" icon="location" label={rider.zone.name} />
        </View>
      </View>
    </View>
  );
}
