import type { App } from '../http';
import { registerOrderFeed } from './feed';
import { registerOrderJobs } from './jobs';
import { registerOrderRoutes } from './routes';

export { checkPin, completeDelivery } from './proof';
export { belongsTo, onceAccepted } from './queries';
export { refusal, whyEnded } from './refusals';
export * from './rows';
export { moveOrder } from './steps';

export function registerOrders(app: App): void {
  registerOrderRoutes(app);
  registerOrderJobs(app);
  registerOrderFeed(app);
}
