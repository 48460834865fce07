import type { App } from '../http';
import { sweepTraffic } from './live/reports';

const WATCH_INTERVAL_S = 15;

export function registerTraffic({ jobs, db, directions }: App): void {
  jobs.every('traffic.watch', WATCH_INTERVAL_S, async () => {
    await sweepTraffic(db);
    if (directions.status() === 'up') await directions.ask('watchFleet', undefined);
  });

  jobs.handle(
    'traffic.learn',
    async ({ key }) => {
      const status = directions.status();
      if (status === 'no_map' || status === 'broken_map') return;
      await directions.ask('learnFromRide', Number(key));
    },
    1,
  );
}
