import { countOf, ERASURE_DELAY_DAYS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Banner, Button, Explainer, FieldError, Sheet } from '@/src/components/ui';
import { useSettled } from '@/src/hooks/useSettled';
import {
  deleteMyData,
  ignoreFailure,
  useAction,
  useActiveOrders,
  useWaitingCount,
} from '@/src/store';
import { useGetOperatorQuery } from '@/src/store/api/profileApi';

function useObstacle(): string | undefined {
  const active = useActiveOrders().length;
  const unsent = useWaitingCount();
  if (active > 0) return 'You cannot delete your data during an order. Finish it first.';
  if (unsent > 0)
    return 'Some of your work is not sent yet. Connect first, so that you are paid for it.';
  return undefined;
}

interface DeletionSheetProps {
  onClose: () => void;
}

export function DeletionSheet({ onClose }: DeletionSheetProps): ReactElement {
  const years = useGetOperatorQuery().data?.ledgerRetentionYears;
  const deletion = useAction(deleteMyData);
  const obstacle = useObstacle();
  const settled = useSettled('delete');

  return (
    <Sheet
      visible
      title="Delete your data?"
      onClose={onClose}
      footer={
        <>
          <FieldError message={deletion.error?.message} />
          {obstacle ? (
            <Banner tone="warning" message={obstacle} />
          ) : (
            <Button
              label="Delete for good"
              variant="danger"
              busy={deletion.pending}
              held={!settled}
              onPress={() => deletion.run().catch(ignoreFailure)}
            />
          )}
          <Button
            label="Keep my account"
            variant="secondary"
            disabled={deletion.pending}
            onPress={onClose}
          />
        </>
      }
    >
      <Explainer
        icon="log-out-outline"
        title="Right away"
        text="You are signed out and cannot sign in again. Your balance is paid out, with no fee."
      />
      <Explainer
        icon="trash-outline"
        tone="danger"
        title={`Erased in ${ERASURE_DELAY_DAYS} days`}
        text="Your profile, emergency contact, locations, photos, messages and feedback. This cannot be undone."
      />
      <Explainer
        icon="receipt-outline"
        title={years ? `Kept for ${countOf(years, 'year')}` : 'Kept as long as the law requires'}
        text="The amounts and dates of your pay, without your name or details."
      />
    </Sheet>
  );
}
