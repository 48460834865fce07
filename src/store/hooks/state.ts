import type { Rider } from '@pannier/domain';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { selectRider } from '../api/riderApi';
import { serverNowMs } from '../clock';
import { type LocationProblem, selectLocationProblem } from '../permissions';
import { selectWaitingCount } from '../queue';
import type { Permissions } from '../slices/phoneSlice';
import type { SessionState } from '../slices/sessionSlice';
import type { Settings } from '../slices/settingsSlice';
import { keptOutbox } from '../support';
import { useAppDispatch, useAppSelector } from './store';

export function useSession(): SessionState {
  return useAppSelector((state) => state.session);
}

/** Undefined only between a sign-in and the first reply after it. */
export function useRider(): Rider | undefined {
  return useAppSelector(selectRider);
}

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

export function usePermissions(): Permissions {
  return useAppSelector((state) => state.phone.permissions);
}

export function useLocationProblem(): LocationProblem | null {
  return useAppSelector(selectLocationProblem);
}

export function useConnection(): { reachable: boolean; live: boolean } {
  return useAppSelector(
    ({ connection: { reachable, live } }) => ({ reachable, live }),
    shallowEqual,
  );
}

export function useWaitingCount(): number {
  return useAppSelector(selectWaitingCount);
}

/** All that leaving would leave unsent: queued work, and messages to support. */
export function useUnsentCount(): number {
  return useWaitingCount() + useAppSelector((state) => keptOutbox.select(state)?.length ?? 0);
}

/** A stable function that reads the server's clock, in epoch milliseconds. */
export function useServerClock(): () => number {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(serverNowMs()), [dispatch]);
}
