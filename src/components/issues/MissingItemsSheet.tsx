import { countOf, type Order } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { Button, FieldError, Sheet, useToast } from '@/src/components/ui';
import { ignoreFailure, useAction } from '@/src/store';
import { reportIssue } from '@/src/store/api/supportApi';

import { ItemChoices } from './ItemChoices';

interface MissingItemsSheetProps {
  order: Order;
  /** The places of the items that start out marked. */
  likely: number[];
  onClose: () => void;
}

export function MissingItemsSheet({
  order,
  likely,
  onClose,
}: MissingItemsSheetProps): ReactElement {
  const toast = useToast();
  const report = useAction(reportIssue);
  const [missingItems, setMissingItems] = useState(likely);

  const send = async (): Promise<void> => {
    await report.run(order.id, { kind: 'store_problem', missingItems });
    onClose();
    toast('Support knows what is missing.');
  };

  return (
    <Sheet
      visible
      title="What is missing?"
      onClose={onClose}
      footer={
        <>
          <FieldError message={report.error?.message} />
          <Button
            label={
              missingItems.length > 0
                ? `Report ${countOf(missingItems.length, 'missing item')}`
                : 'Mark what is missing'
            }
            disabled={missingItems.length === 0}
            busy={report.pending}
            onPress={() => send().catch(ignoreFailure)}
          />
        </>
      }
    >
      <ItemChoices items={order.items} ticked={missingItems} onChange={setMissingItems} />
    </Sheet>
  );
}
