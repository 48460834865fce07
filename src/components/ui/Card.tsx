import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Text } from './Text';

export interface CardProps extends ViewProps {
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** No padding or gap, for content that runs to the edges. */
  flush?: boolean;
  highlighted?: boolean;
}

export function Card({
  title,
  onPress,
  flush,
  highlighted,
  className,
  children,
  ...rest
}: CardProps): ReactElement {
  const frame = classes(
    'rounded-card border bg-card',
    highlighted ? 'border-accent' : 'border-line',
    flush ? 'overflow-hidden' : 'gap-3 p-4',
    className,
  );
  const content = (
    <>
      {title !== undefined && (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={classes(frame, 'active:bg-fill')}
      {...rest}
    >
      {content}
    </Pressable>
  ) : (
    <View className={frame} {...rest}>
      {content}
    </View>
  );
}
