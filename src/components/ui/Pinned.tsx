import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { TextScaleLimit } from './Text';

const MAX_PINNED_TEXT_SCALE = 1.4;

/** A part that never scrolls away. Its text grows less, to leave room for the part that does. */
export function Pinned(props: ViewProps): ReactElement {
  return (
    <TextScaleLimit value={MAX_PINNED_TEXT_SCALE}>
      <View {...props} />
    </TextScaleLimit>
  );
}
