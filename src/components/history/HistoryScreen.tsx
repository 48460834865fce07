import { type Period, periodAround } from '@pannier/domain';
import { type ReactElement, useState } from 'react';

import { QueryView, Screen } from '@/src/components/layout';
import { Bones } from '@/src/components/ui';
import { useKeptPages, useWhileFocused } from '@/src/hooks/useKeptPages';
import { useToday } from '@/src/hooks/useToday';
import { keptHistory, useGetHistoryInfiniteQuery } from '@/src/store/api/moneyApi';

import { DeliveryList } from './DeliveryList';
import { PeriodPicker } from './PeriodPicker';

export function HistoryScreen(): ReactElement {
  const today = useToday();
  // With no day chosen, the screen follows today across midnight.
  const [{ period, day = today }, setChoice] = useState<{ period: Period; day?: string }>({
    period: 'week',
  });
  const choose = (nextPeriod: Period, nextDay: string): void =>
    setChoice({ period: nextPeriod, day: nextDay < today ? nextDay : undefined });

  const { from, to } = periodAround(day, period);
  const query = useGetHistoryInfiniteQuery({ period, date: from }, useWhileFocused());
  // The disk holds the current day, week and month, and the last earlier one of each.
  const paging = useKeptPages(keptHistory, query, to < today ? `earlier-${period}` : period);
  const kept = paging.data?.[0];
  const data = kept?.from === from ? paging.data : undefined;

  return (
    <Screen
      title="History"
      subtitle={data && paging.updating ? 'Updating…' : undefined}
      scroll={false}
    >
      <PeriodPicker
        period={period}
        day={day}
        today={today}
        hasEarlier={!kept || (kept.firstDay ?? today) < from}
        onChoose={choose}
      />
      <QueryView query={{ ...paging, data }} skeleton={<Bones lead />} padded>
        {(pages) => (
          <DeliveryList
            key={period + from}
            pages={pages}
            paging={paging}
            today={today}
            onChoose={choose}
          />
        )}
      </QueryView>
    </Screen>
  );
}
