import type { App } from '../http';
import { registerOrderFeed } from './feed';
import { registerOrderJobs } from './jobs';
import { registerOrderRoutes } from './routes';
import { uploadRoutes } from './uploadRoutes';

export { checkPin, completeDelivery } from './proof';
export { belongsTo, onceAccepted } from './queries';
export { refusal, whyEnded } from './refusals';
export * from './rows';
export { moveOrder } from './steps';

export async function registerOrders(app: App): Promise<void> {
  registerOrderRoutes(app);
  await app.register(uploadRoutes);
  registerOrderJobs(app);
  registerOrderFeed(app);
}
