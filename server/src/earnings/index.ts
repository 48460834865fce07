import type { App } from '../http';
import { registerEarningsFeed } from './feed';
import { registerEarningsRoutes } from './routes';
import { registerSettlement } from './settlement';

export { addAdjustment, readBalance } from './ledger';
export { payOutClosingBalance } from './payouts';
export { PAYOUT_IS_STUCK } from './settlement';

export function registerEarnings(app: App): void {
  registerEarningsRoutes(app);
  registerSettlement(app);
  registerEarningsFeed(app);
}
