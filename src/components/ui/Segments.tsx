import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { classes } from '@/src/utils/classes';

import { Text } from './Text';

export interface SegmentsProps<Value extends string> {
  /** Read out as the name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-card bg-fill">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-target flex-1 p-1 active:opacity-70"
          >
            <View
              className={classes('grow justify-center rounded-badge p-1', chosen && 'bg-accent')}
            >
              <Text
                variant="label"
                color={chosen ? 'onAccent' : 'ink'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
