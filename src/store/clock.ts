import { MINUTE_MS, type PhoneTime, type Tap } from '@pannier/domain';

import { selectLatestFix } from './slices/phoneSlice';
import type { AppThunk, RootState } from './store';

// An older fix would put the tap somewhere that the rider has since left.
const OLDEST_FIX_FOR_TAP_MS = 2 * MINUTE_MS;

export function serverNowMs(): AppThunk<number> {
  return (_dispatch, getState, { services }) =>
    services.clock.nowMs() + getState().connection.clockOffsetMs;
}

/** A moment as the phone read it, and as the server would have. */
export function bothClocks(state: RootState, phoneMs: number): Required<PhoneTime> {
  return {
    at: new Date(phoneMs).toISOString(),
    correctedAt: new Date(phoneMs + state.connection.clockOffsetMs).toISOString(),
  };
}

/** When and where the rider is tapping. */
export function stampTap(): AppThunk<Tap> {
  return (_dispatch, getState, { services }) => {
    const nowMs = services.clock.nowMs();
    const fix = selectLatestFix(getState());
    const isFresh = fix && nowMs - fix.takenAtMs <= OLDEST_FIX_FOR_TAP_MS;
    return { ...bothClocks(getState(), nowMs), ...(isFresh && { lat: fix.lat, lng: fix.lng }) };
  };
}
