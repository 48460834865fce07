import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface CaptionedProps {
  title?: string;
  /** Small print underneath. */
  note?: string;
  children: ReactNode;
}

export function Captioned({ title, note, children }: CaptionedProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="strong" className="pt-2">
          {title}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
