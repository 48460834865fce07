import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { motion } from '@/src/design-system';
import { classes } from '@/src/utils/classes';

import { Icon } from './Icon';
import { TONES } from './tones';

const TRAVEL = 20;
const SLIDE = { duration: motion.quick, useNativeDriver: Platform.OS !== 'web' };

export interface ToggleProps {
  on: boolean;
  tone?: 'accent' | 'success';
}

/** The picture of a switch. Its whole row is the control, since a glove misses a thumb this small. */
export function Toggle({ on, tone = 'accent' }: ToggleProps): ReactElement {
  const toValue = on ? TRAVEL : 0;
  // Not Reanimated, which Home would otherwise have to load before its first frame.
  const [translateX] = useState(() => new Animated.Value(toValue));
  const target = useRef(toValue);
  useEffect(() => {
    if (target.current !== toValue) Animated.timing(translateX, { ...SLIDE, toValue }).start();
    target.current = toValue;
  }, [translateX, toValue]);
  return (
    <View
      className={classes(
        'w-[52px] items-start rounded-full p-1',
        on ? TONES[tone].solid : 'bg-edge',
      )}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-page">
          {on && <Icon name="checkmark" size={16} color={tone} />}
        </View>
      </Animated.View>
    </View>
  );
}
