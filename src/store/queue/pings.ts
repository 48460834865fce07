import { doneSchema, type Ping, type PingBatch } from '@pannier/domain';

import type { AppThunk, RootState } from '../store';
import { defineQueuedCall } from './defineQueuedCall';
import { changeEntry, pingsOf } from './entries';
import { PINGS_LANE } from './kinds';

// Below the server's limit, since the newest batch is written again with every ping.
const PINGS_PER_BATCH = 200;
const BULKY_FROM_PINGS = 30;

const pingBatch = defineQueuedCall({
  kind: 'pings',
  lane: () => PINGS_LANE,
  label: () => null,
  request: (batch: PingBatch) => ({
    url: '/pings',
    method: 'POST',
    body: batch,
    reply: doneSchema,
    bulky: batch.pings.length >= BULKY_FROM_PINGS,
    idempotencyKey: null,
  }),
});

/** Adds a ping to the newest batch, unless that one is full or on its way. */
export function queuePing(ping: Ping): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { session }) => {
    const newest = getState().queue.entries.findLast(({ lane }) => lane === PINGS_LANE);
    const isOpen =
      newest &&
      pingsOf(newest).length < PINGS_PER_BATCH &&
      newest.id !== session?.lanes.get(PINGS_LANE)?.sendingId;
    return isOpen
      ? dispatch(changeEntry({ ...newest, payload: { pings: [...pingsOf(newest), ping] } }))
      : dispatch(pingBatch.enqueue({ pings: [ping] }));
  };
}

export function selectWaitingPingCount({ queue }: RootState): number {
  const batches = queue.entries.filter(({ lane }) => lane === PINGS_LANE);
  return batches.reduce((count, batch) => count + pingsOf(batch).length, 0);
}
