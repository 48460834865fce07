import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { type RowContent, RowFrame } from './RowFrame';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export interface ChoiceRowProps extends RowContent {
  kind?: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ kind = 'radio', selected, ...row }: ChoiceRowProps): ReactElement {
  return (
    <RowFrame role={kind} aria-checked={selected} {...row}>
      <Icon
        name={MARKS[kind][selected ? 'on' : 'off']}
        size={26}
        color={selected ? 'accent' : 'edge'}
      />
    </RowFrame>
  );
}
