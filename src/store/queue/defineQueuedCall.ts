import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { serverNowMs } from '../clock';
import { failure } from '../failure';
import { entryAdded, entryReleased, entryRemoved, type QueueEntry } from '../slices/queueSlice';
import type { AppThunk, RootState } from '../store';
import { saveEntry } from './entries';
import { type CallKind, callKinds, EMERGENCY_LANE, PINGS_LANE } from './kinds';
import { sendLane } from './lanes';
import { selectWaitingEntries } from './selectors';

export interface QueuedCall<Payload> {
  /** Resolves once the work is on disk, and rejects with `not_saved` when it cannot be. */
  enqueue(payload: Payload): AppThunk<Promise<void>>;
  /** Oldest first, without what was refused. */
  selectWaiting(state: RootState): Payload[];
}

function enqueue<Payload>(
  call: CallKind<Payload, unknown>,
  payload: Payload,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    if (!session) throw failure('signed_out');
    const lane = call.lane(payload);
    const entry: QueueEntry = {
      id: services.newId(),
      position: (getState().queue.entries.at(-1)?.position ?? 0) + 1,
      kind: call.kind,
      lane,
      label: call.label(payload),
      subject: call.subject?.(payload),
      queuedAtMs: dispatch(serverNowMs()),
      payload,
    };
    // An alert and a position are worth sending even from a phone that cannot store them.
    const held = lane !== EMERGENCY_LANE && lane !== PINGS_LANE;
    dispatch(entryAdded({ entry, held }));
    const saving = dispatch(saveEntry(entry.id));
    if (lane === EMERGENCY_LANE) void dispatch(sendLane(lane));
    const saved = await saving;
    if (!held) return;

    if (!saved) dispatch(entryRemoved(entry.id));
    dispatch(entryReleased(entry.id));
    void dispatch(sendLane(lane));
    if (!saved) throw failure('not_saved');
  };
}

export function defineQueuedCall<Payload, Reply>(
  call: CallKind<Payload, Reply>,
): QueuedCall<Payload> {
  callKinds.set(call.kind, call);
  return {
    enqueue: (payload) => enqueue(call, payload),
    selectWaiting: createSelector(
      [selectWaitingEntries],
      (entries) =>
        entries
          .filter(({ kind, refusedAs }) => kind === call.kind && !refusedAs)
          .map(({ payload }) => payload as Payload),
      { memoizeOptions: { resultEqualityCheck: shallowEqual } },
    ),
  };
}
