import { payoutRefusal } from '@pannier/domain';
import { type ReactElement, useEffect, useState } from 'react';

import { QueryView, Screen } from '@/src/components/layout';
import { Bones, Button } from '@/src/components/ui';
import { useKeptPages, useWhileFocused } from '@/src/hooks/useKeptPages';
import { useToday } from '@/src/hooks/useToday';
import { keptEarnings, useGetEarningsInfiniteQuery } from '@/src/store/api/moneyApi';

import { PayoutProgressSheet } from './PayoutProgressSheet';
import { PayoutSheet } from './PayoutSheet';
import { Statement } from './Statement';

export function EarningsScreen(): ReactElement {
  const query = useGetEarningsInfiniteQuery(undefined, useWhileFocused());
  const paging = useKeptPages(keptEarnings, query);
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const [payoutId, setPayoutId] = useState<string>();
  const earnings = paging.data?.[0];

  const { isSuccess, refetch } = query;
  const pastMidnight = isSuccess && earnings !== undefined && earnings.today < today;
  useEffect(() => {
    if (pastMidnight) void refetch();
  }, [pastMidnight, refetch]);

  return (
    <Screen
      title="Earnings"
      subtitle={paging.updating ? 'Updating…' : undefined}
      scroll={false}
      footer={
        earnings?.transactions[0] && (
          <Button
            label="Instant payout"
            icon="flash"
            disabled={payoutRefusal(earnings.availableBalance, earnings) !== undefined}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      <QueryView query={paging} skeleton={<Bones lead />} padded>
        {(pages) => (
          <Statement pages={pages} paging={paging} today={today} onOpenPayout={setPayoutId} />
        )}
      </QueryView>
      {earnings && (
        <PayoutSheet
          visible={asking}
          allowance={earnings}
          onClose={() => setAsking(false)}
          onRequested={(payout) => {
            setAsking(false);
            setPayoutId(payout.id);
          }}
        />
      )}
      {payoutId && (
        <PayoutProgressSheet payoutId={payoutId} onClose={() => setPayoutId(undefined)} />
      )}
    </Screen>
  );
}
