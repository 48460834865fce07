import type { App } from '../http';
import { registerHealth } from './health';
import { registerMetrics } from './metrics';
import { registerOpenApi } from './openApi';
import { registerVacuum } from './vacuum';

/** Comes before the other subjects, so that the API description sees their routes. */
export async function registerOperations(app: App): Promise<void> {
  await registerOpenApi(app);
  registerHealth(app);
  registerMetrics(app);
  registerVacuum(app);
}
