import { ACTIVE_PING_INTERVAL_S, IDLE_PING_INTERVAL_S, SECOND_MS } from '@pannier/domain';

import type { Fix, TrackingPace } from '@/src/services';

import { selectRider } from '../api/riderApi';
import { bothClocks } from '../clock';
import { selectActiveOrders } from '../orders/selectors';
import { queuePing, sendDueLanes } from '../queue';
import { fixReceived, selectLatestFix } from '../slices/phoneSlice';
import type { AppThunk, RootState } from '../store';

export const PING_INTERVAL_MS: Record<TrackingPace, number> = {
  active: ACTIVE_PING_INTERVAL_S * SECOND_MS,
  idle: IDLE_PING_INTERVAL_S * SECOND_MS,
};

// A fix that comes a moment early must not make its ping wait for the next one.
const EARLY_MS = 500;

/** Null while the rider's position is nobody's business. */
export function selectPace(state: RootState): TrackingPace | null {
  if (selectActiveOrders(state).length > 0) return 'active';
  return selectRider(state)?.onDuty ? 'idle' : null;
}

/** Android may date a fix by the satellites, which agree with the server and not with a wrong phone. */
function onPhoneClock(fix: Fix, nowMs: number, { connection }: RootState): Fix {
  const ageMs = nowMs - fix.takenAtMs;
  const bySatellites = Math.abs(ageMs + connection.clockOffsetMs) < Math.abs(ageMs);
  const takenAtMs = fix.takenAtMs - (bySatellites ? connection.clockOffsetMs : 0);
  return { ...fix, takenAtMs: Math.min(takenAtMs, nowMs) };
}

/** A time in the future is from before the phone's clock was set back, and counts for nothing. */
function msSince(earlierMs: number | undefined, fix: Fix, nowMs: number): number {
  return earlierMs === undefined || earlierMs > nowMs ? Infinity : fix.takenAtMs - earlierMs;
}

/** Takes a fix as the rider's position, unless a newer one is known. It is sent nowhere. */
export function showFix(reported: Fix): AppThunk {
  return (dispatch, getState, { services }) => {
    const nowMs = services.clock.nowMs();
    const fix = onPhoneClock(reported, nowMs, getState());
    if (msSince(selectLatestFix(getState())?.takenAtMs, fix, nowMs) >= 0)
      dispatch(fixReceived(fix));
  };
}

function pingIfDue(reported: Fix): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    const nowMs = services.clock.nowMs();
    const fix = onPhoneClock(reported, nowMs, getState());
    const pace = selectPace(getState());
    if (!session || !pace) return;
    if (msSince(session.lastPingAtMs, fix, nowMs) < PING_INTERVAL_MS[pace] - EARLY_MS) return;
    const { takenAtMs, ...position } = fix;
    session.lastPingAtMs = takenAtMs;
    await dispatch(queuePing({ ...position, ...bothClocks(getState(), takenAtMs) }));
  };
}

/** Shows the newest fix, makes pings of those that are due, and sends whatever waits. */
export function receiveFixes(reported: Fix[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const fixes = [...reported].sort((a, b) => a.takenAtMs - b.takenAtMs);
    for (const newest of fixes.slice(-1)) dispatch(showFix(newest));
    await Promise.all([...fixes.map((fix) => dispatch(pingIfDue(fix))), dispatch(sendDueLanes())]);
  };
}
