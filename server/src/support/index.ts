import type { App } from '../http';
import { registerAutomaticTickets } from './automatic';
import { registerConsole } from './console';
import { registerEmergencies } from './emergencies';
import { registerThreadFeed } from './feed';
import { registerTicketRoutes } from './routes';

export { eraseSupportHistory } from './erasure';

export function registerSupport(app: App): void {
  registerEmergencies(app);
  registerTicketRoutes(app);
  registerThreadFeed(app);
  registerAutomaticTickets(app);
  registerConsole(app);
}
