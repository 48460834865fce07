import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /** Given, the chip is one of a set of choices; left out, it is a shortcut button. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'min-h-target max-w-full flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70',
        selected ? 'border-accent bg-accent-soft' : 'border-line bg-card',
      )}
    >
      {selected && <Icon name="checkmark" size={16} color="accent" />}
      <Text variant="label" color={selected ? 'accent' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
