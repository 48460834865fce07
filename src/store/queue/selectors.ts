import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../store';

/** The rider's own work that the server does not have yet. Pings do not change it. */
export const selectWaitingEntries = createSelector(
  [(state: RootState) => state.queue],
  ({ entries, unsavedIds }) =>
    entries.filter(({ id, label }) => label !== null && !unsavedIds.includes(id)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectWaitingCount(state: RootState): number {
  return selectWaitingEntries(state).length;
}
