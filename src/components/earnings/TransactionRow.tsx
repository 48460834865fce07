import { formatMoneyChange, type Transaction } from '@pannier/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  type IconName,
  IconTile,
  Text,
  type TextColor,
  type Tone,
  useIsCramped,
} from '@/src/components/ui';
import { useTimes } from '@/src/hooks/useTimes';
import { classes } from '@/src/utils/classes';

const FRAME = 'flex-row items-center gap-3 px-gutter py-2.5';

const TYPES: Record<Transaction['type'], { name: string; icon: IconName; tone: Tone }> = {
  delivery: { name: 'Delivery', icon: 'bag-check-outline', tone: 'accent' },
  tip: { name: 'Tip', icon: 'heart-outline', tone: 'success' },
  bonus: { name: 'Bonus', icon: 'gift-outline', tone: 'warning' },
  payout: { name: 'Payout', icon: 'flash-outline', tone: 'neutral' },
  payout_fee: { name: 'Payout fee', icon: 'receipt-outline', tone: 'neutral' },
  adjustment: { name: 'Adjustment', icon: 'create-outline', tone: 'neutral' },
};

const STATUSES: Record<Transaction['status'], { name: string; color: TextColor }> = {
  completed: { name: 'Completed', color: 'muted' },
  pending: { name: 'Pending', color: 'warning' },
  failed: { name: 'Failed', color: 'danger' },
};

interface TransactionRowProps {
  transaction: Transaction;
  currency: string;
  onOpenPayout: (payoutId: string) => void;
}

export function TransactionRow({
  transaction: { type, status, amount, at, storeName, payoutId },
  currency,
  onOpenPayout,
}: TransactionRowProps): ReactElement {
  const { clock } = useTimes();
  const isCramped = useIsCramped();
  const { name, icon, tone } = TYPES[type];
  const failed = status === 'failed';
  const content = (
    <>
      {!isCramped && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{name}</Text>
          <Text
            variant="strong"
            color={failed ? 'muted' : 'ink'}
            tabular
            className={classes(failed && 'line-through')}
          >
            {formatMoneyChange(amount, currency)}
          </Text>
        </View>
        <View className="flex-row gap-3">
          <Text variant="detail" color="muted" numberOfLines={2} className="min-w-0 flex-1">
            {storeName ? `${clock(at)} · ${storeName}` : clock(at)}
          </Text>
          <Text
            variant={status === 'completed' ? 'detail' : 'label'}
            color={STATUSES[status].color}
            maxFontSizeMultiplier={1.3}
          >
            {STATUSES[status].name}
          </Text>
        </View>
      </View>
    </>
  );
  return payoutId ? (
    <Pressable
      role="button"
      onPress={() => onOpenPayout(payoutId)}
      className={classes(FRAME, 'active:bg-fill')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={FRAME}>
      {content}
    </View>
  );
}
