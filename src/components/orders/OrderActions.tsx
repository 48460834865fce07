import type { Order } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useGoBack } from '@/src/components/layout';
import { Button } from '@/src/components/ui';
import { useFailureToast } from '@/src/hooks/useFailureToast';
import { declineOffer, useAction } from '@/src/store';

import { NavigateButton } from './NavigateButton';
import { NextAction } from './NextAction';
import { OfferTimer } from './OfferTimer';

interface OrderActionsProps {
  order: Order;
}

export function OrderActions({ order }: OrderActionsProps): ReactElement {
  const goBack = useGoBack();
  const showFailure = useFailureToast();
  const decline = useAction(declineOffer);
  const offered = order.state === 'offered';
  return (
    <>
      {offered && <OfferTimer expiresAt={order.offerExpiresAt} />}
      <View className="flex-row gap-2">
        {offered ? (
          <Button
            label="Decline"
            variant="outline"
            size="large"
            busy={decline.pending}
            onPress={() => decline.run(order.id).then(goBack, showFailure)}
          />
        ) : (
          <NavigateButton orderId={order.id} />
        )}
        <NextAction order={order} className="flex-1" />
      </View>
    </>
  );
}
