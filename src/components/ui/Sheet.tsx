import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/src/design-system';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Pinned } from './Pinned';
import { Text } from './Text';

const RISE = { duration: motion.settle, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG = 96;
const CLOSING_SPEED = 800;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const lowered = useSharedValue(height);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: lowered.get() }] }));

  useEffect(() => {
    lowered.set(visible ? withTiming(0, RISE) : height);
  }, [visible, height, lowered]);

  if (!visible) return null;

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => lowered.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      lowered.set(withTiming(0, RISE));
    });

  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <Animated.View style={[{ flexShrink: 1 }, position]}>
        <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pb-1 pl-gutter pr-1 pt-2">
              <View className="mr-3 h-1 w-10 self-center rounded-full bg-line" />
              <View className="flex-row items-center gap-2">
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.3}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScroll alwaysBounceVertical={false} contentContainerClassName="gap-4 px-gutter pb-4">
            {children}
          </FormScroll>
          {footer ? <Pinned className="gap-2 px-gutter pb-4 pt-1">{footer}</Pinned> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}
