import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/src/components/layout';
import { describeStop, useStopPlan } from '@/src/components/plan';
import { SyncLine } from '@/src/components/sync';
import { Button, IconButton, Text } from '@/src/components/ui';
import { useSettled } from '@/src/hooks/useSettled';

import { OfferBar } from './OfferBar';
import { useLeaveOrder } from './useLeaveOrder';

/** The frame for an order with nothing left to do. It leads to the rider's next stop, or else Home. */
export function OrderClosed({ children }: PropsWithChildren): ReactElement {
  const router = useRouter();
  const leave = useLeaveOrder();
  const settled = useSettled('leave');
  const [next] = useStopPlan();

  const rideTo = (orderId: string): void => {
    leave();
    router.push(`/orders/${orderId}/navigation`);
  };

  return (
    <Screen
      title="Order"
      back={false}
      footer={
        <>
          <OfferBar />
          {next ? (
            <>
              <Text variant="strong" numberOfLines={2} className="text-center">
                Next: {describeStop(next.order, next.kind).task}
              </Text>
              <View className="flex-row items-center gap-2">
                <IconButton
                  large
                  variant="secondary"
                  icon="home-outline"
                  label="Back to orders"
                  held={!settled}
                  onPress={leave}
                />
                <Button
                  className="flex-1"
                  label="Navigate"
                  icon="navigate"
                  held={!settled}
                  onPress={() => rideTo(next.orderId)}
                />
              </View>
            </>
          ) : (
            <Button label="Back to orders" held={!settled} onPress={leave} />
          )}
        </>
      }
    >
      <SyncLine />
      {children}
    </Screen>
  );
}
