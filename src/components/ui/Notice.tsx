import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Stands where content would: why there is none, and what to do next. */
export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-gutter py-6">
      <IconTile icon={icon} tone={tone} large />
      <View className="max-w-80 gap-1">
        <Text role="heading" variant="subheading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
