import type { App } from '../http';
import { switchOffSilentRiders } from './duty';
import { registerRiderPushes } from './pushes';
import { registerRiderRoutes } from './routes';

export { pushToRiders } from './pushes';
export * from './queries';

const SILENCE_CHECK_EVERY_S = 30;

export function registerRiders(app: App): void {
  registerRiderRoutes(app);
  registerRiderPushes(app);
  app.jobs.every('riders.switch_off_silent', SILENCE_CHECK_EVERY_S, () =>
    app.db.transaction(switchOffSilentRiders),
  );
  app.bus.on('rider', (riderIds) => {
    for (const id of riderIds) {
      app.sockets.send('rider', id, { type: 'changed', resource: 'rider' });
    }
  });
}
