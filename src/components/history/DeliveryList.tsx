import type { History, Period } from '@pannier/domain';
import { type ReactElement, useMemo, useState } from 'react';

import { PagedList } from '@/src/components/earnings';
import { Notice } from '@/src/components/ui';
import type { Pages, Paging } from '@/src/hooks/useKeptPages';

import { DeliveryChart } from './DeliveryChart';
import { DeliveryRow } from './DeliveryRow';
import { DeliverySheet } from './DeliverySheet';
import { SummaryTiles } from './SummaryTiles';

interface DeliveryListProps {
  pages: Pages<History>;
  paging: Paging;
  today: string;
  onChoose: (period: Period, day: string) => void;
}

export function DeliveryList({ pages, paging, today, onChoose }: DeliveryListProps): ReactElement {
  const [history] = pages;
  const { currency, period } = history;
  const deliveries = useMemo(() => pages.flatMap((page) => page.deliveries), [pages]);
  const [openId, setOpenId] = useState<string>();
  const opened = deliveries.find((delivery) => delivery.orderId === openId);
  return (
    <>
      <PagedList
        paging={paging}
        asOf={history.asOf}
        header={
          <>
            <SummaryTiles summary={history.summary} />
            {history.chart.some((bar) => bar.count > 0) && (
              <DeliveryChart history={history} today={today} onChoose={onChoose} />
            )}
          </>
        }
        data={deliveries}
        keyExtractor={(delivery) => delivery.orderId}
        renderItem={({ item }) => (
          <DeliveryRow
            delivery={item}
            currency={currency}
            onPress={() => setOpenId(item.orderId)}
          />
        )}
        ListEmptyComponent={
          <Notice
            icon="bag-outline"
            title={history.firstDay ? 'No deliveries' : 'No deliveries yet'}
            message={
              history.firstDay
                ? `Use the arrows above to see another ${period}.`
                : 'Each order that you deliver shows here, with its pay and rating.'
            }
          />
        }
      />
      {opened && (
        <DeliverySheet delivery={opened} currency={currency} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
