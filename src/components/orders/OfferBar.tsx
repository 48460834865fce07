import { formatMoney } from '@pannier/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useOrders } from '@/src/store';

import { OfferTimer } from './OfferTimer';

/** Shows the best waiting offer to a rider who is busy on another order's screen. */
export function OfferBar(): ReactElement | null {
  const router = useRouter();
  const offer = useOrders().orders.find(({ state }) => state === 'offered');
  if (!offer) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/orders/${offer.id}`)}
      className="min-h-target flex-row items-center gap-2 rounded-card border border-accent bg-accent-soft px-3 py-1.5 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong" tabular numberOfLines={1}>
          New offer · {formatMoney(offer.basePay, offer.currency)}
        </Text>
        <OfferTimer expiresAt={offer.offerExpiresAt} />
      </View>
      <Icon name="chevron-forward" size={20} color="accent" />
    </Pressable>
  );
}
