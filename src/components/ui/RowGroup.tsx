import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

export interface RowGroupProps {
  title?: string;
  /** Small print under the rows. */
  note?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

export function RowGroup({ title, note, role, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
      )}
      <Card flush role={role} aria-label={role && title}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
      {note !== undefined && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
