import type { ReactElement } from 'react';

import { Dialog, Text } from '@/src/components/ui';
import { failOrder, ignoreFailure, useAction } from '@/src/store';

interface FailDialogProps {
  orderId: string;
  reason: string;
  onCancel: () => void;
}

/** Once confirmed, it goes away with the order's screen. */
export function FailDialog({ orderId, reason, onCancel }: FailDialogProps): ReactElement {
  const failing = useAction(failOrder);
  return (
    <Dialog
      visible
      destructive
      title="Mark as not delivered?"
      message="This cannot be undone. Support will be in touch about the bags and your pay."
      confirmLabel="Yes, end the order"
      cancelLabel="Keep the order"
      busy={failing.pending}
      error={failing.error?.message}
      onConfirm={() => failing.run(orderId, reason).catch(ignoreFailure)}
      onCancel={onCancel}
    >
      <Text variant="strong">Reason: {reason}</Text>
    </Dialog>
  );
}
