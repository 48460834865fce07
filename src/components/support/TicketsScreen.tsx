import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryView, Screen, usePullToRefresh } from '@/src/components/layout';
import { SyncLine } from '@/src/components/sync';
import { Button } from '@/src/components/ui';
import { GUTTER } from '@/src/design-system';
import { useAppSelector } from '@/src/store';
import { useSyncTicketsQuery } from '@/src/store/api/supportApi';
import { selectTickets } from '@/src/store/support';

import { TicketSummary } from './TicketSummary';
import { useFreshness } from './useFreshness';

export function TicketsScreen(): ReactElement {
  const router = useRouter();
  const sync = useSyncTicketsQuery({}, useFreshness());
  const tickets = useAppSelector(selectTickets);
  const refreshControl = usePullToRefresh(sync.refetch);
  return (
    <Screen
      title="Support"
      scroll={false}
      footer={
        <>
          <SyncLine />
          <Button label="New ticket" icon="add" onPress={() => router.navigate('/support/new')} />
        </>
      }
    >
      <QueryView
        padded
        query={{ ...sync, data: tickets }}
        empty={{
          when: (listed) => listed.length === 0,
          icon: 'chatbubbles-outline',
          title: 'No tickets yet',
          message:
            'Stuck on an order, or unsure about your pay? Write to us and a person will answer.',
        }}
      >
        {(listed) => (
          <FlashList
            data={listed}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <TicketSummary ticket={item} />}
            refreshControl={refreshControl}
            contentContainerStyle={{ padding: GUTTER }}
            // A ticket that moves to the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
