import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, type IconName, IconTile, Text } from '@/src/components/ui';

export interface StopCardProps {
  icon: IconName;
  caption: string;
  name: string;
  address: string | null;
  notes: string | null;
  /** Where the rider is headed, or stands. */
  current: boolean;
  children?: ReactNode;
}

export function StopCard({
  icon,
  caption,
  name,
  address,
  notes,
  current,
  children,
}: StopCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon={icon} solid={current} />
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          <Text variant="subheading">{name}</Text>
          {address ? <Text>{address}</Text> : null}
        </View>
      </View>
      {notes ? (
        <View className="flex-row items-start gap-2 rounded-badge bg-warning-soft p-3">
          <Icon name="chatbox-ellipses-outline" size={20} color="warning" />
          <Text className="flex-1">{notes}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
