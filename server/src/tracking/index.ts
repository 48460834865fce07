import type { App } from '../http';
import { watchApproaches } from './approach';
import { registerCalls } from './calls';
import { registerCustomerFeed } from './feed';
import { createLookups } from './lookups';
import { registerNotices } from './notices';
import { registerTrackingRoutes } from './routes';

export { followLink, linkParamsSchema } from './links';
export { startCustomerWait } from './notices';

export function registerTracking(app: App): void {
  const lookups = createLookups(app.db);
  registerTrackingRoutes(app, lookups);
  registerCustomerFeed(app, lookups);
  registerNotices(app);
  watchApproaches(app);
  registerCalls(app);
}
