import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { Icon } from './Icon';
import { TONES } from './tones';

const TRAVEL = 20;
const SLIDE = { duration: motion.quick };

export interface ToggleProps {
  on: boolean;
  tone?: 'accent' | 'success';
}

/** The picture of a switch. Its whole row is the control, since a glove misses a thumb this small. */
export function Toggle({ on, tone = 'accent' }: ToggleProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, SLIDE) }],
  }));
  return (
    <View
      className={classes(
        'w-[52px] items-start rounded-full p-1',
        on ? TONES[tone].solid : 'bg-edge',
      )}
    >
      <Animated.View style={slide}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-page">
          {on && <Icon name="checkmark" size={16} color={tone} />}
        </View>
      </Animated.View>
    </View>
  );
}
