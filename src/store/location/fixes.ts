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
function onPhoneClock(fix: Fix, nowMs: number, offsetMs: number): Fix {
  const ageMs = nowMs - fix.takenAtMs;
  const bySatellites = Math.abs(ageMs + offsetMs) < Math.abs(ageMs);
  return { ...fix, takenAtMs: Math.min(fix.takenAtMs - (bySatellites ? offsetMs : 0), nowMs) };
}

/** Shows the newest fix, makes pings of those that are due, and sends whatever waits. */
export function receiveFixes(reported: Fix[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    const nowMs = services.clock.nowMs();
    const pace = selectPace(getState());
    // A time in the future is one from before the phone's clock was set back.
    const hasPassed = (gapMs: number, sinceMs: number | undefined, { takenAtMs }: Fix): boolean =>
      sinceMs === undefined || sinceMs > nowMs || takenAtMs - sinceMs >= gapMs;
    const fixes = reported
      .map((fix) => onPhoneClock(fix, nowMs, getState().connection.clockOffsetMs))
      .sort((a, b) => a.takenAtMs - b.takenAtMs);

    const newest = fixes.at(-1);
    if (newest && hasPassed(0, selectLatestFix(getState())?.takenAtMs, newest)) {
      dispatch(fixReceived(newest));
    }
    const saves = [];
    for (const fix of fixes) {
      if (!session || !pace) break;
      if (!hasPassed(PING_INTERVAL_MS[pace] - EARLY_MS, session.lastPingAtMs, fix)) continue;
      const { takenAtMs, ...position } = fix;
      session.lastPingAtMs = takenAtMs;
      saves.push(dispatch(queuePing({ ...position, ...bothClocks(getState(), takenAtMs) })));
    }
    await Promise.all([...saves, dispatch(sendDueLanes())]);
  };
}
