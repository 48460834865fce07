import { SECOND_MS } from '@pannier/domain';

import { toFailure } from '../failure';
import type { QueueEntry } from '../slices/queueSlice';
import type { AppThunk, RootState } from '../store';
import { callKinds, EMERGENCY_LANE } from './kinds';
import { sendEntry } from './send';

const LONGEST_PAUSE_S = 30;
const LONGEST_EMERGENCY_PAUSE_S = 4;

export interface Lane {
  name: string;
  /** Failures in a row. */
  failures: number;
  running?: Promise<void> | undefined;
  /** The entry that is on its way, and must not change. */
  sendingId?: string | undefined;
  pause?: { fromMs: number; untilMs: number; timer: ReturnType<typeof setTimeout> } | undefined;
}

function pauseMs({ name, failures }: Lane, retryAfterS = 0): number {
  const longestS = name === EMERGENCY_LANE ? LONGEST_EMERGENCY_PAUSE_S : LONGEST_PAUSE_S;
  // The jitter keeps a fleet that lost the server together from returning together.
  const backoffS = Math.min(2 ** failures, longestS) * (0.5 + Math.random() / 2);
  return (retryAfterS + backoffS) * SECOND_MS;
}

function nextIn({ queue }: RootState, lane: Lane): QueueEntry | undefined {
  const first = queue.entries.find((entry) => entry.lane === lane.name);
  return first && queue.unsavedIds.includes(first.id) ? undefined : first;
}

function run(lane: Lane): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { session, services } = context;
    const entry = nextIn(getState(), lane);
    const kind = entry && callKinds.get(entry.kind);
    lane.sendingId = kind && entry.id;
    if (!kind) return;
    try {
      await dispatch(sendEntry(entry, kind));
    } catch (error) {
      lane.sendingId = undefined;
      if (context.session !== session) return;
      const waitMs = pauseMs(lane, toFailure(error).retryAfterS);
      const fromMs = services.clock.nowMs();
      const timer = setTimeout(() => dispatch(sendLane(lane.name)), waitMs);
      lane.pause = { fromMs, untilMs: fromMs + waitMs, timer };
      lane.failures += 1;
      return;
    }
    lane.failures = 0;
    if (context.session === session) await dispatch(run(lane));
  };
}

/** Sends a lane now, and resolves when it is empty or has to wait. */
export function sendLane(name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    if (!session) return;
    const lane = session.lanes.get(name) ?? { name, failures: 0 };
    session.lanes.set(name, lane);
    clearTimeout(lane.pause?.timer);
    lane.pause = undefined;
    // The request under way may have left before the connection came back.
    if (lane.sendingId) lane.failures = 0;
    else lane.running = dispatch(run(lane));
    await lane.running;
  };
}

function waitingLanes({ queue }: RootState): string[] {
  return [...new Set([EMERGENCY_LANE, ...queue.entries.map(({ lane }) => lane)])];
}

/** Sends every lane now, emergency first. */
export function sendQueue(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all(waitingLanes(getState()).map((name) => dispatch(sendLane(name))));
}

/** Sends the lanes whose pause is over. In the background, their timers do not run. */
export function sendDueLanes(): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { session, services }) => {
    const nowMs = services.clock.nowMs();
    const due = waitingLanes(getState()).filter((name) => {
      const { pause, sendingId } = session?.lanes.get(name) ?? {};
      return !sendingId && (!pause || nowMs >= pause.untilMs || nowMs < pause.fromMs);
    });
    return Promise.all(due.map((name) => dispatch(sendLane(name))));
  };
}
