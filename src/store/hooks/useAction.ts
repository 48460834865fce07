import { useCallback, useState } from 'react';

import { type Failure, toFailure } from '../failure';
import type { AppThunk } from '../store';
import { useAppDispatch } from './store';

export interface Action<Args extends unknown[], Result> {
  /** Rejects with the same `Failure` that `error` then holds. */
  run: (...args: Args) => Promise<Result>;
  pending: boolean;
  error: Failure | undefined;
}

export function useAction<Args extends unknown[], Result>(
  thunk: (...args: Args) => AppThunk<Promise<Result>>,
): Action<Args, Result> {
  const dispatch = useAppDispatch();
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<Failure>();

  const run = useCallback(
    async (...args: Args) => {
      setRunning((count) => count + 1);
      setError(undefined);
      try {
        return await dispatch(thunk(...args));
      } catch (cause) {
        setError(toFailure(cause));
        throw toFailure(cause);
      } finally {
        setRunning((count) => count - 1);
      }
    },
    [dispatch, thunk],
  );
  return { run, pending: running > 0, error };
}
