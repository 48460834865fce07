import type { Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/src/components/ui';

import { IssueSheet } from './IssueSheet';

export interface ReportIssueButtonProps {
  order: Order;
  className?: string;
}

export function ReportIssueButton({ order, className }: ReportIssueButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Report issue"
        variant="secondary"
        icon="flag-outline"
        className={className}
        onPress={() => setOpen(true)}
      />
      <IssueSheet key={order.id} order={order} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
