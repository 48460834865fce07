import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/src/components/ui';

interface PhotoFrameProps {
  uri: string | undefined;
  busy: boolean;
  onRetake: () => void;
}

export function PhotoFrame({ uri, busy, onRetake }: PhotoFrameProps): ReactElement {
  if (!uri) {
    return (
      <View className="items-center gap-2 rounded-card border border-dashed border-edge bg-fill p-5">
        <Icon name="camera-outline" size={36} color="accent" />
        <Text variant="strong" className="text-center">
          Show the bags and the door
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          Keep people out of the picture.
        </Text>
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-card bg-fill">
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel="Your photo of the delivery"
          cachePolicy="none"
          contentFit="contain"
          style={{ aspectRatio: 4 / 3 }}
        />
      </View>
      <Button
        label="Retake photo"
        icon="camera-outline"
        variant="secondary"
        busy={busy}
        onPress={onRetake}
      />
    </View>
  );
}
