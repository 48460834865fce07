import { setTimeout as sleep } from 'node:timers/promises';

import { batched } from '../database';
import type { App } from '../http';
import { openWorklist } from '../realtime';
import { outdateJourneys } from './journeys/rows';

// Each rider who hears asks the engine twice, so a jam on a main road is told a few at a time.
const PACE = { most: 3, gatherMs: 75 };
// With their calls on top, this leaves the engine room to plan their journeys anew.
const MOST_WAITING_CALLS = 8;
const LONGEST_PAUSE_MS = 1000;

/** Each server tells its own riders, once its own engine knows what they will then ask about. */
export function createTrafficNews(
  { db, sockets, log }: App,
  waitingCalls: () => number,
): (roadMarks: number[]) => void {
  const tell = openWorklist(async (riderIds) => {
    const untilMs = Date.now() + LONGEST_PAUSE_MS;
    while (waitingCalls() > MOST_WAITING_CALLS && Date.now() < untilMs) await sleep(PACE.gatherMs);
    sockets.sendToEach('rider', riderIds, { type: 'changed', resource: 'route' });
  }, PACE);

  const spread = batched(async (changes: number[][]) => {
    for (const riderId of await outdateJourneys(db, changes.flat())) {
      if (sockets.has('rider', riderId)) tell(riderId);
    }
  });
  return (roadMarks) => {
    spread(roadMarks).catch((err) => log.warn({ err }, 'riders were not told of traffic'));
  };
}
