import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePullToRefresh } from '@/src/components/layout';
import { Button, FieldError } from '@/src/components/ui';
import type { Paging } from '@/src/hooks/useKeptPages';
import { useConnection } from '@/src/store';

import { AgeBanner } from './AgeBanner';

// FlashList would otherwise hold the first row in place, and so scroll each new one out of sight.
const FREE_POSITION = { disabled: true };

export interface PagedListProps<Item> extends FlashListProps<Item> {
  paging: Paging;
  /** When the server read these figures. */
  asOf: string;
  header: ReactNode;
}

/** Figures above rows that load as they are reached. It says how old they are once they may be stale. */
export function PagedList<Item>({
  paging,
  asOf,
  header,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } = paging;
  const offline = !useConnection().reachable;
  const stale = offline || (error !== undefined && !isFetchNextPageError);
  return (
    <FlashList
      tabIndex={0}
      refreshControl={usePullToRefresh(refetch)}
      maintainVisibleContentPosition={FREE_POSITION}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListHeaderComponent={
        <View className="gap-3 px-gutter pt-gutter">
          {stale && <AgeBanner asOf={asOf} offline={offline} />}
          {header}
        </View>
      }
      ListFooterComponent={
        <View className="gap-2 p-gutter">
          <FieldError message={isFetchNextPageError ? error?.message : undefined} />
          {hasNextPage && (
            <Button
              label="Show earlier"
              variant="secondary"
              busy={isFetching}
              onPress={() => fetchNextPage()}
            />
          )}
        </View>
      }
      {...list}
    />
  );
}
