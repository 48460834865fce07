import { type Earnings, formatMoney, type Transaction } from '@pannier/domain';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/src/components/ui';
import type { Pages, Paging } from '@/src/hooks/useKeptPages';
import { nameOfDay } from '@/src/utils/dates';

import { BalanceCard } from './BalanceCard';
import { DayHeading } from './DayHeading';
import { PagedList } from './PagedList';
import { TodayCard } from './TodayCard';
import { TransactionRow } from './TransactionRow';

type Line = Transaction | { type: 'day'; id: string; day: string; earned: number };

function underDayHeadings(pages: Earnings[]): Line[] {
  const lines: Line[] = [];
  for (const { transactions, dayTotals } of pages) {
    for (const transaction of transactions) {
      const { day } = transaction;
      if (lines.at(-1)?.day !== day) {
        lines.push({ type: 'day', id: day, day, earned: dayTotals[day] ?? 0 });
      }
      lines.push(transaction);
    }
  }
  return lines;
}

interface StatementProps {
  pages: Pages<Earnings>;
  paging: Paging;
  today: string;
  onOpenPayout: (payoutId: string) => void;
}

export function Statement({ pages, paging, today, onOpenPayout }: StatementProps): ReactElement {
  const [earnings] = pages;
  const { currency } = earnings;
  const lines = useMemo(() => underDayHeadings(pages), [pages]);
  return (
    <PagedList
      paging={paging}
      asOf={earnings.asOf}
      header={
        <>
          <TodayCard earnings={earnings} today={today} />
          <BalanceCard allowance={earnings} />
        </>
      }
      data={lines}
      keyExtractor={(line) => line.id}
      getItemType={(line) => line.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeading
            name={nameOfDay(item.day, today)}
            earned={formatMoney(item.earned, currency)}
          />
        ) : (
          <TransactionRow transaction={item} currency={currency} onOpenPayout={onOpenPayout} />
        )
      }
      ListEmptyComponent={
        <Notice
          icon="receipt-outline"
          title="No earnings yet"
          message="Deliver an order and its pay shows here at once, with any tip."
        />
      }
    />
  );
}
