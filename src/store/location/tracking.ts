import { SECOND_MS } from '@pannier/domain';

import type { Fix, PhoneServices, Stop, TrackingPace } from '@/src/services';

import { ignoreFailure } from '../failure';
import { readPermissions, selectCanLocate } from '../permissions';
import type { AppStore, RootState } from '../store';
import { createTurns } from '../turns';
import { every, runWhile, stopAll, watch } from '../watch';
import { PING_INTERVAL_MS, receiveFixes, selectPace, showFix } from './fixes';

const CHECK_EVERY_MS = 10 * SECOND_MS;
const GRACE_MS = 30 * SECOND_MS;

function selectTrackedPace(state: RootState): TrackingPace | null {
  return state.phone.permissions.location.foreground === 'granted' ? selectPace(state) : null;
}

/** Runs the phone's location at the pace that the rider's state calls for, and restarts it when silent. */
export function keepTracking(store: AppStore, { location, clock }: PhoneServices): Stop {
  const { dispatch, getState } = store;
  const inTurn = createTurns();
  const receive = (fix: Fix): void => void dispatch(receiveFixes([fix]));
  let stopWatching: Stop | undefined;
  let startedAtMs = 0;

  async function apply(): Promise<void> {
    const pace = selectTrackedPace(getState());
    const { onScreen } = getState().phone;
    startedAtMs = clock.nowMs();
    stopWatching?.();
    stopWatching = undefined;
    // An alert needs a position even from a rider who is offline.
    if (onScreen && selectCanLocate(getState())) {
      location.lastKnown().then((fix) => fix && dispatch(showFix(fix)), ignoreFailure);
    }
    if (!pace) return location.stopBackground();
    // Android refuses this in the background. The earlier pace then runs until the next resume.
    await location.startBackground(pace).catch(ignoreFailure);
    if (onScreen) stopWatching = await location.watch(pace, receive);
  }
  const restart = (): void => void inTurn(apply).catch(ignoreFailure);

  function restartIfSilent(pace: TrackingPace): void {
    const heardAtMs = Math.max(startedAtMs, getState().phone.latestFix?.takenAtMs ?? 0);
    if (clock.nowMs() - heardAtMs > PING_INTERVAL_MS[pace] + GRACE_MS) restart();
    // The location switch can be flipped from the notification shade, with no resume to tell us.
    if (clock.nowMs() - heardAtMs > CHECK_EVERY_MS || !selectCanLocate(getState())) {
      void dispatch(readPermissions());
    }
  }

  restart();
  return stopAll(
    watch(store, selectTrackedPace, restart),
    watch(store, (state) => state.phone.onScreen, restart),
    watch(store, (state) => state.phone.permissions.location, restart),
    runWhile(store, selectTrackedPace, (pace) =>
      every(CHECK_EVERY_MS, () => restartIfSilent(pace)),
    ),
    () => void inTurn(async () => stopWatching?.()),
  );
}
