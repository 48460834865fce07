import { formatMoney, formatMoneyChange, type PastDelivery } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PayHelpButton, Receipt, type ReceiptLine } from '@/src/components/earnings';
import { Card, Sheet, Text } from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';

import { PunctualityBadge } from './PunctualityBadge';
import { Stars } from './Stars';

interface DeliverySheetProps {
  delivery: PastDelivery;
  currency: string;
  onClose: () => void;
}

export function DeliverySheet({ delivery, currency, onClose }: DeliverySheetProps): ReactElement {
  const { base, tips, bonuses, adjustments, stars, feedback } = delivery;
  const { clock, dayAndClock } = useTimes();
  const extras = Object.entries({ Tip: tips, Bonus: bonuses, Adjustment: adjustments })
    .filter(([, amount]) => amount !== 0)
    .map(([label, amount]): ReceiptLine => [label, formatMoneyChange(amount, currency)]);
  const silence = stars ? 'The customer left no comment.' : 'The customer has not rated this one.';
  return (
    <Sheet visible title={delivery.storeName} onClose={onClose}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible>
          <Text variant="strong">{dayAndClock(delivery.deliveredAt)}</Text>
          <Text variant="detail" color="muted">
            Due at {clock(delivery.dueAt)}
          </Text>
        </View>
        <PunctualityBadge delivery={delivery} />
      </View>
      <Card>
        {stars !== null && <Stars stars={stars} size={24} />}
        <Text color={feedback ? 'ink' : 'muted'}>{feedback || silence}</Text>
      </Card>
      <Receipt
        lines={[['Base pay', formatMoney(base, currency)], ...extras]}
        total={['Your pay', formatMoney(delivery.payout, currency)]}
      />
      <PayHelpButton orderId={delivery.orderId} onLeave={onClose} />
    </Sheet>
  );
}
