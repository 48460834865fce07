import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from '@/src/components/layout';
import { SyncLine } from '@/src/components/sync';
import { Button } from '@/src/components/ui';
import { useSettled } from '@/src/hooks/useSettled';

import { useLeaveOrder } from './useLeaveOrder';

/** The frame for an order with nothing left to do, whose one way on is Home. */
export function OrderClosed({ children }: PropsWithChildren): ReactElement {
  const leave = useLeaveOrder();
  const settled = useSettled('leave');
  return (
    <Screen
      title="Order"
      back={false}
      footer={<Button label="Back to orders" held={!settled} onPress={leave} />}
    >
      <SyncLine />
      {children}
    </Screen>
  );
}
