import type { PingBatch } from '@pannier/domain';

import { diskKeys } from '../disk';
import { ignoreFailure } from '../failure';
import { entryChanged, entryRemoved, type QueueEntry } from '../slices/queueSlice';
import type { AppThunk } from '../store';
import { PINGS_LANE } from './kinds';

// Each entry is a record of its own, so no write puts another entry at risk or outgrows
// Android's limit on one record.

export function pingsOf(entry: QueueEntry): PingBatch['pings'] {
  return (entry.payload as PingBatch).pings;
}

function writeEntry(id: string): AppThunk<Promise<'written' | 'full' | 'gone'>> {
  return async (_dispatch, getState, { disk, session }) => {
    const entry = getState().queue.entries.find((queued) => queued.id === id);
    if (!entry || !session) return 'gone';
    return disk.write(diskKeys.queue(session.riderId) + id, entry).then(
      () => 'written',
      () => 'full',
    );
  };
}

/** Resolves to whether the record is gone. One that stays is sent again, under the same key. */
export function removeEntry(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { disk, session }) => {
    if (!session) return false;
    dispatch(entryRemoved(id));
    const removed = disk.remove(diskKeys.queue(session.riderId) + id).then(() => true);
    return (await removed.catch(ignoreFailure)) ?? false;
  };
}

/** Drops every second ping of the oldest among the fullest batches. False when none is left. */
function thinOldPings(sparedId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const [batch] = getState()
      .queue.entries.filter(({ id, lane }) => lane === PINGS_LANE && id !== sparedId)
      .sort((a, b) => pingsOf(b).length - pingsOf(a).length || a.position - b.position);
    if (!batch) return false;
    const pings = pingsOf(batch).filter((_ping, index) => index % 2 === 1);
    dispatch(entryChanged({ ...batch, payload: { pings } }));
    // A disk can be too full even for a smaller record.
    if (pings.length === 0 || (await dispatch(writeEntry(batch.id))) === 'full') {
      await dispatch(removeEntry(batch.id));
    }
    return true;
  };
}

/** Puts a queued entry on disk, at the cost of old pings if need be. Resolves to whether it is. */
export function saveEntry(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    let outcome = await dispatch(writeEntry(id));
    while (outcome === 'full' && (await dispatch(thinOldPings(id)))) {
      outcome = await dispatch(writeEntry(id));
    }
    return outcome === 'written';
  };
}

export function changeEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(entryChanged(entry));
    return dispatch(saveEntry(entry.id));
  };
}
