import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon = ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { soft, color } = TONES[tone];
  return (
    <View role="alert" className={classes('flex-row items-start gap-3 rounded-card p-3', soft)}>
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <Text variant="label">{title}</Text>}
        {message !== undefined && <Text variant="detail">{message}</Text>}
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-3 -mt-2 min-h-target flex-row items-center gap-1 active:opacity-60"
          >
            <Text variant="label" color={color} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={color} />
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" onPress={onDismiss} className="-m-3" />
      )}
    </View>
  );
}
