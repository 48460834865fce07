import { formatDistance, formatMoney, isOnBoard, type Order } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddedMinutes } from '@/src/components/plan';
import { Card, IconTile, Text, useIsCramped } from '@/src/components/ui';
import { classes } from '@/src/utils/classes';

import { DueLine } from './DueLine';
import { OfferTimer } from './OfferTimer';
import { OrderBadges } from './OrderBadges';

export interface QueueCardProps {
  order: Order;
}

export function QueueCard({ order }: QueueCardProps): ReactElement {
  const router = useRouter();
  const isCramped = useIsCramped();
  const offered = order.state === 'offered';
  const onBoard = isOnBoard(order.state);
  const distanceM = order.tripDistanceM + (onBoard ? 0 : (order.distanceToStoreM ?? 0));
  return (
    <Card highlighted={!offered} onPress={() => router.navigate(`/orders/${order.id}`)}>
      <View className="flex-row gap-3">
        {!isCramped && <IconTile icon={onBoard ? 'bag-check' : 'storefront'} solid={!offered} />}
        <View className="flex-1">
          <View className={classes(!isCramped && 'flex-row items-start justify-between gap-3')}>
            <Text variant="subheading" numberOfLines={3} className="min-w-0 shrink">
              {order.storeName}
            </Text>
            <Text variant="subheading" tabular className="shrink-0">
              {formatMoney(order.basePay, order.currency)}
            </Text>
          </View>
          <Text variant="detail" color="muted">
            {formatDistance(distanceM)} · to {order.dropArea}
          </Text>
        </View>
      </View>
      <OrderBadges order={order} withState={!offered} />
      <DueLine dueAt={order.dueAt} />
      {offered && <AddedMinutes order={order} />}
      {offered && <OfferTimer expiresAt={order.offerExpiresAt} />}
    </Card>
  );
}
