import type { ReactElement } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  solid?: boolean;
  large?: boolean;
}

export function IconTile({ icon, tone = 'accent', solid, large }: IconTileProps): ReactElement {
  return (
    <View
      className={classes(
        'items-center justify-center',
        large ? 'h-16 w-16 rounded-sheet' : 'h-tile w-tile rounded-card',
        TONES[tone][solid ? 'solid' : 'soft'],
      )}
    >
      <Icon name={icon} size={large ? 32 : 22} color={solid ? 'onAccent' : TONES[tone].color} />
    </View>
  );
}
