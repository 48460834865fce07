import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, type App } from '../http';
import { sweepTraffic } from './live/reports';

const WATCH_INTERVAL_S = 15;
const LEARNING_AT_ONCE = 1;
// Keeps the slot, or every waiting ride would be claimed and refused in turn.
const REST_AFTER_REFUSAL_MS = 500;

/** An engine that is busy or restarting is no failure of the job's. */
async function tryLater(error: unknown): Promise<{ againInS: number } | undefined> {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'no_map') return undefined;
  await sleep(REST_AFTER_REFUSAL_MS);
  return { againInS: WATCH_INTERVAL_S };
}

export function registerTraffic({ jobs, db, directions }: App): void {
  jobs.every('traffic.watch', WATCH_INTERVAL_S, async () => {
    await sweepTraffic(db);
    return directions.ask('watchFleet', undefined).catch(tryLater);
  });
  jobs.handle(
    'traffic.learn',
    ({ key }) => directions.ask('learnFromRide', Number(key)).catch(tryLater),
    LEARNING_AT_ONCE,
  );
}
