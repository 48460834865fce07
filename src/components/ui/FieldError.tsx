import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="detail" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
