import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FRAME = 'min-h-action flex-row items-center gap-3 px-4 py-3';

export interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Beside the words, or under them when they need the room. */
  badge?: BadgeProps;
  danger?: boolean;
  disabled?: boolean;
}

interface RowFrameProps extends RowContent, Pick<ViewProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  children: ReactNode;
}

/** What every kind of row shares. `children` stand at its right end. */
export function RowFrame({
  title,
  detail,
  icon,
  badge,
  danger,
  children,
  ...control
}: RowFrameProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink gap-0.5">
          <Text color={danger ? 'danger' : 'ink'}>{title}</Text>
          {detail !== undefined && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {children}
    </>
  );
  return control.onPress ? (
    <Pressable
      className={classes(FRAME, 'active:bg-fill', control.disabled && 'opacity-50')}
      {...control}
    >
      {content}
    </Pressable>
  ) : (
    <View className={FRAME}>{content}</View>
  );
}
