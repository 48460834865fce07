import type { Order } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { declineOffer, useAction } from '@/src/store';

import { NextAction } from './NextAction';
import { OfferTimer } from './OfferTimer';
import { useLeaveOrder } from './useLeaveOrder';

interface OrderActionsProps {
  order: Order;
}

export function OrderActions({ order }: OrderActionsProps): ReactElement {
  const router = useRouter();
  const leave = useLeaveOrder();
  const showFailure = useFailureToast();
  const decline = useAction(declineOffer);
  const offered = order.state === 'offered';
  return (
    <>
      {offered && <OfferTimer expiresAt={order.offerExpiresAt} />}
      <View className="flex-row items-center gap-3">
        {offered ? (
          <Button
            label="Decline"
            variant="outline"
            size="large"
            busy={decline.pending}
            onPress={() => decline.run(order.id).then(leave, showFailure)}
          />
        ) : (
          <IconButton
            icon="navigate"
            label="Navigate"
            variant="secondary"
            large
            onPress={() => router.navigate(`/orders/${order.id}/navigation`)}
          />
        )}
        <NextAction order={order} className="flex-1" />
      </View>
    </>
  );
}
