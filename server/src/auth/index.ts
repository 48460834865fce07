import type { App } from '../http';
import { sweepChallenges } from './challenges';
import { registerAuthRoutes } from './routes';
import { sweepPasswordAttempts } from './throttle';

export * from './access';
export * from './accounts';
export { identifierReadings } from './firstFactor';
export type { Session } from './sessions';

const SWEEP_EVERY_S = 10 * 60;

export function registerAuth(app: App): void {
  registerAuthRoutes(app);
  app.jobs.every('auth.sweep', SWEEP_EVERY_S, async () => {
    await sweepChallenges(app.db);
    await sweepPasswordAttempts(app.db);
  });
}
