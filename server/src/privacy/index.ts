import type { App } from '../http';
import { applyRetention } from './retention';
import { eraseNextDueRider } from './riders';
import { registerPrivacyRoutes } from './routes';

const ERASURE_EVERY_S = 30;
const RETENTION_EVERY_S = 10 * 60;
const AT_ONCE = { againInS: 0 };

export function registerPrivacy(app: App): void {
  const { jobs, db, settings } = app;
  registerPrivacyRoutes(app);
  jobs.every('privacy.erase_riders', ERASURE_EVERY_S, async () =>
    (await eraseNextDueRider(db)) ? AT_ONCE : undefined,
  );
  jobs.every('privacy.retention', RETENTION_EVERY_S, async () =>
    (await applyRetention(db, settings)) ? AT_ONCE : undefined,
  );
}
