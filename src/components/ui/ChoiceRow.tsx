import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { type RowContent, RowFrame } from './RowFrame';

export interface ChoiceRowProps extends RowContent {
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ selected, ...row }: ChoiceRowProps): ReactElement {
  return (
    <RowFrame role="radio" aria-checked={selected} {...row}>
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        color={selected ? 'accent' : 'edge'}
      />
    </RowFrame>
  );
}
