import { Children, Fragment, isValidElement, type ReactElement } from 'react';

import { Captioned, type CaptionedProps } from './Captioned';
import { Card } from './Card';
import { Divider } from './Divider';

export interface RowGroupProps extends CaptionedProps {
  role?: 'radiogroup';
}

export function RowGroup({ title, note, role, children }: RowGroupProps): ReactElement {
  return (
    <Captioned title={title} note={note}>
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
    </Captioned>
  );
}
