import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, type IconName, IconTile, Text, useIsCramped } from '@/src/components/ui';

import { StopNotes } from './StopNotes';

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
  const isCramped = useIsCramped();
  return (
    <Card>
      <View className="flex-row gap-3">
        {!isCramped && <IconTile icon={icon} solid={current} />}
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          <Text variant="subheading">{name}</Text>
          {address ? <Text>{address}</Text> : null}
        </View>
      </View>
      <StopNotes notes={notes} />
      {children}
    </Card>
  );
}
