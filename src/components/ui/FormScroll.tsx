import { type ReactElement, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Enough for the field's error to show under it. */
const ROOM_BELOW = 48;

/** A scroll view whose buttons work, and whose focused field stays in sight, with the keyboard up. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;

  // Android does this by itself when the view shrinks.
  const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > 0) scroll.current?.scrollTo({ y });
      },
    );
  };

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      // Content that is only text could otherwise not be scrolled by keys.
      tabIndex={0}
      onLayout={Platform.OS === 'ios' ? revealField : undefined}
      {...props}
    />
  );
}
