import { useCallback, useEffect } from 'react';

import type { Kept } from '../kept';
import { useAppDispatch, useAppSelector } from './store';

export function useKept<Value>(
  kept: Kept<Value>,
  id?: string,
): [Value | undefined, (value: Value) => Promise<boolean>] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => kept.select(state, id)),
    useCallback((value) => dispatch(kept.save(value, id)), [dispatch, kept, id]),
  ];
}

interface QueryResult<Value> {
  currentData?: Value | undefined;
  isLoading: boolean;
}

export type WithOfflineCopy<Query, Value> = Omit<Query, 'data' | 'currentData' | 'isLoading'> & {
  data: Value | undefined;
  currentData: Value | undefined;
  isLoading: boolean;
  /** When the copy was made, on the server's clock. Set only while the copy is what shows. */
  copiedAtMs: number | undefined;
};

/** Keeps a query's replies on disk, and shows the last one until a new one comes. */
export function useOfflineCopy<Value, Query extends QueryResult<Value>>(
  kept: Kept<Value>,
  query: Query,
  id?: string,
): WithOfflineCopy<Query, Value> {
  const [copy, save] = useKept(kept, id);
  const savedAtMs = useAppSelector((state) => kept.selectSavedAtMs(state, id));
  const fresh = query.currentData;
  useEffect(() => {
    if (fresh !== undefined) void save(fresh);
  }, [fresh, save]);

  const data = fresh ?? copy;
  return {
    ...query,
    data,
    currentData: data,
    isLoading: query.isLoading && data === undefined,
    copiedAtMs: fresh === undefined ? savedAtMs : undefined,
  };
}
