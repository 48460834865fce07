import { formatMoney, isOnBoard, type Order } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CustomerWait, ItemChecklist, ReportIssueButton } from '@/src/components/issues';
import { Screen } from '@/src/components/layout';
import { AddedMinutes } from '@/src/components/plan';
import { SyncLine, SyncNotices } from '@/src/components/sync';
import { Text } from '@/src/components/ui';

import { BagLabel } from './BagLabel';
import { DropOffCard } from './DropOffCard';
import { DueLine } from './DueLine';
import { ItemsCard } from './ItemsCard';
import { OfferBar } from './OfferBar';
import { OrderActions } from './OrderActions';
import { OrderBadges } from './OrderBadges';
import { PickupCard } from './PickupCard';
import { ProgressCard } from './ProgressCard';
import { TripMap } from './TripMap';

export interface OrderDetailProps {
  order: Order;
}

/** What the rider needs for the next step comes first. */
export function OrderDetail({ order }: OrderDetailProps): ReactElement {
  const offered = order.state === 'offered';
  const atStore = order.state === 'at_store';
  const onBoard = isOnBoard(order.state);
  const leg = onBoard ? 'Drop-off' : 'Pick-up';
  return (
    <Screen
      title={offered ? 'New offer' : leg}
      topic={order.state}
      footer={
        <>
          {!offered && <OfferBar />}
          <SyncLine />
          <CustomerWait order={order} />
          <OrderActions order={order} />
        </>
      }
    >
      <SyncNotices />
      {atStore && order.pickupCode ? (
        <BagLabel code={order.pickupCode} customerFirstName={order.customerFirstName} />
      ) : null}
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant={offered ? 'display' : 'title'} tabular>
            {formatMoney(order.basePay, order.currency)}
          </Text>
          <OrderBadges order={order} />
        </View>
        <DueLine dueAt={order.dueAt} />
      </View>
      {offered && <AddedMinutes order={order} />}
      {offered && <TripMap order={order} />}
      {!onBoard && <PickupCard order={order} />}
      {atStore && <ItemChecklist order={order} />}
      <DropOffCard order={order} />
      {!offered && <ReportIssueButton order={order} />}
      {!atStore && <ItemsCard order={order} />}
      {onBoard && <PickupCard order={order} />}
      <ProgressCard order={order} />
    </Screen>
  );
}
