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
    <View accessible className="flex-row items-center gap-3 rounded-card bg-accent-soft p-4">
      <View className="flex-1">
        <Text variant="label" color="accent">
          Available balance
        </Text>
        <Text variant="title" tabular maxFontSizeMultiplier={1.5} testID="available-balance">
          {formatMoney(availableBalance, currency)}
        </Text>
        <Text variant="detail" color="muted">
          {payoutRefusal(availableBalance, allowance)?.message ??
            `${countOf(payoutsLeftToday, 'payout')} left today`}
        </Text>
      </View>
      <Icon name="wallet-outline" size={28} color="accent" />
    </View>
  );
}
