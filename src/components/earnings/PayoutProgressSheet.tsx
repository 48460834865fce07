import type { ReactElement } from 'react';

import { QueryView } from '@/src/components/layout';
import { Bones, Button, Sheet } from '@/src/components/ui';
import { useSettled } from '@/src/hooks/useSettled';

import { PayHelpButton } from './PayHelpButton';
import { PayoutProgress } from './PayoutProgress';
import { usePayoutProgress } from './usePayoutProgress';

interface PayoutProgressSheetProps {
  payoutId: string;
  onClose: () => void;
}

export function PayoutProgressSheet({ payoutId, onClose }: PayoutProgressSheetProps): ReactElement {
  const query = usePayoutProgress(payoutId);
  // Done appears where Pay out was just pressed.
  const settled = useSettled(payoutId);
  return (
    <Sheet
      visible
      title="Your payout"
      onClose={onClose}
      footer={<Button label="Done" held={!settled} onPress={onClose} />}
    >
      <QueryView query={query} skeleton={<Bones lead cards={1} />}>
        {(payout) => <PayoutProgress payout={payout} />}
      </QueryView>
      {query.data?.status === 'failed' && <PayHelpButton onLeave={onClose} />}
    </Sheet>
  );
}
