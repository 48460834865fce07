import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';

export interface StopNotesProps {
  notes: string | null;
}

export function StopNotes({ notes }: StopNotesProps): ReactElement | null {
  if (!notes) return null;
  return (
    <View className="flex-row items-start gap-2 rounded-badge bg-warning-soft p-3">
      <Icon name="chatbox-ellipses-outline" size={20} color="warning" />
      <Text className="flex-1">{notes}</Text>
    </View>
  );
}
