import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { type Kept, useOfflineCopy } from '@/src/store';

import { useSettled } from './useSettled';

/** The part of an RTK infinite query that a list needs in order to load more. */
export interface Paging {
  error?: { message?: string };
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export type Pages<Page> = [first: Page, ...later: Page[]];

export interface KeptPages<Page> extends Paging {
  data: Pages<Page> | undefined;
  /** The copy on disk is showing, and its replacement is slow to come. */
  updating: boolean;
}

/** Query options for a tab: fresh on every visit, and no mobile data spent in between. */
export function useWhileFocused(): { skip: boolean; refetchOnMountOrArgChange: true } {
  return { skip: !useIsFocused(), refetchOnMountOrArgChange: true };
}

/** The pages fetched so far, or until then the first page as it was last kept on disk. */
export function useKeptPages<Page>(
  kept: Kept<Page>,
  query: Paging & { currentData?: { pages: Page[] }; isLoading: boolean },
  id?: string,
): KeptPages<Page> {
  const fetched = query.currentData?.pages;
  const { data: first } = useOfflineCopy(kept, { ...query, currentData: fetched?.[0] }, id);
  const data = useMemo<Pages<Page> | undefined>(
    () => (first === undefined ? undefined : [first, ...(fetched?.slice(1) ?? [])]),
    [first, fetched],
  );
  const awaited = Boolean(data && !fetched && query.isFetching);
  return { ...query, data, updating: useSettled(String(awaited)) && awaited };
}
