import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { type RowContent, RowFrame } from './RowFrame';
import { Text } from './Text';

export interface RowProps extends RowContent {
  value?: string;
  onPress?: () => void;
}

export function Row({ value, ...row }: RowProps): ReactElement {
  return (
    <RowFrame role="button" {...row}>
      {value !== undefined && (
        <Text color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {row.onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </RowFrame>
  );
}
