import type { ReactElement } from 'react';

import { type RowContent, RowFrame } from './RowFrame';
import { Toggle } from './Toggle';

export interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <RowFrame role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <Toggle on={value} />
    </RowFrame>
  );
}
