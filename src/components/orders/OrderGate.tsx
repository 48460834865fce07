import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';

import { QueryView, Screen } from '@/src/components/layout';
import { Badge, Bones, Notice, type NoticeProps } from '@/src/components/ui';
import { useOrder } from '@/src/store';

import { DeliveredNotice } from './DeliveredNotice';
import { OrderClosed } from './OrderClosed';

const CANCELLED: NoticeProps = {
  icon: 'close-circle-outline',
  tone: 'warning',
  title: 'This order was cancelled',
  message: 'If you already have the bags, support will be in touch about them and your pay.',
};

const FAILED: NoticeProps = {
  icon: 'flag-outline',
  tone: 'warning',
  title: 'Marked as not delivered',
  message: 'Support will be in touch about the bags and your pay.',
};

export interface OrderGateProps {
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Shows an order's screen while the order is live, and otherwise says what became of it. */
export function OrderGate({ orderId, children }: OrderGateProps): ReactElement {
  const found = useOrder(orderId);
  switch (found.status) {
    case 'live':
      return children(found.order);
    case 'ended':
      return (
        <OrderClosed>
          {found.ending.state === 'delivered' ? (
            <DeliveredNotice {...found.ending} />
          ) : (
            <Notice {...(found.ending.state === 'failed' ? FAILED : CANCELLED)}>
              <Badge icon="storefront" label={found.ending.storeName} />
            </Notice>
          )}
        </OrderClosed>
      );
    case 'unavailable':
      return (
        <OrderClosed>
          <Notice
            icon="hourglass-outline"
            tone="neutral"
            title="No longer available"
            message={found.message}
          />
        </OrderClosed>
      );
    case 'failed':
      return (
        <Screen title="Order">
          <QueryView query={{ error: found.error, refetch: found.retry }}>{children}</QueryView>
        </Screen>
      );
    case 'loading':
      return (
        <Screen title="Order">
          <Bones />
        </Screen>
      );
  }
}
