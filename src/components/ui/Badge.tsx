import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, solid }: BadgeProps): ReactElement {
  const color = solid ? 'onAccent' : TONES[tone].color;
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1',
        TONES[tone][solid ? 'solid' : 'soft'],
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} tabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
