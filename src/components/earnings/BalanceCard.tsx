import { countOf, formatMoney, type PayoutAllowance, payoutRefusal } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';

interface BalanceCardProps {
  allowance: PayoutAllowance;
}

export function BalanceCard({ allowance }: BalanceCardProps): ReactElement {
  const { availableBalance, currency, payoutsLeftToday } = allowance;
  return (
    <View accessible className="gap-0.5 rounded-card bg-accent p-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" color="onAccent" className="shrink">
          Available balance
        </Text>
        <Icon name="wallet-outline" color="onAccent" />
      </View>
      <Text variant="title" color="onAccent" tabular testID="available-balance">
        {formatMoney(availableBalance, currency)}
      </Text>
      <Text variant="detail" color="onAccent">
        {payoutRefusal(availableBalance, allowance)?.message ??
          `${countOf(payoutsLeftToday, 'payout')} left today`}
      </Text>
    </View>
  );
}
