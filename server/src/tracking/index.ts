import type { App } from '../http';
import { watchApproaches } from './approach';
import { registerCalls } from './calls';
import { registerCustomerFeed } from './feed';
import { registerNotices } from './notices';
import { registerTrackingRoutes } from './routes';

export { followLink, linkParamsSchema } from './links';
export { startCustomerWait } from './notices';

export function registerTracking(app: App): void {
  registerTrackingRoutes(app);
  registerCustomerFeed(app);
  registerNotices(app);
  watchApproaches(app);
  registerCalls(app);
}
