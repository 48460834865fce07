import type { App } from '../http';
import { createDirections, type Directions } from './directions';
import { registerRoutingRoutes } from './routes';
import { EngineSupervisor } from './supervisor';
import { createTrafficNews } from './trafficNews';

export type { Arrival } from './journeys/arrivals';

declare module 'fastify' {
  interface FastifyInstance {
    directions: Directions;
  }
}

export function registerRouting(app: App): void {
  const tellRiders = createTrafficNews(app, (): number => engine.waitingCalls);
  const engine = new EngineSupervisor(app, tellRiders);
  app.addHook('onReady', async () => engine.start());
  app.addHook('onClose', () => engine.stop());

  app.decorate('directions', createDirections(app, engine));
  registerRoutingRoutes(app);
}
