import { batched } from '../database';
import type { App } from '../http';
import { createDirections, type Directions } from './directions';
import { outdateJourneys } from './journeys/rows';
import { registerRoutingRoutes } from './routes';
import { EngineSupervisor } from './supervisor';

export type { Arrival } from './journeys/arrivals';

declare module 'fastify' {
  interface FastifyInstance {
    directions: Directions;
  }
}

export function registerRouting(app: App): void {
  // Each server tells its own riders, once its own engine knows what they will then ask about.
  const tellRiders = batched(async (changes: number[][]) => {
    for (const riderId of await outdateJourneys(app.db, changes.flat())) {
      app.sockets.send('rider', riderId, { type: 'changed', resource: 'route' });
    }
  });
  const engine = new EngineSupervisor(app, (roadMarks) => {
    tellRiders(roadMarks).catch((err) => app.log.warn({ err }, 'riders were not told of traffic'));
  });
  app.addHook('onReady', async () => engine.start());
  app.addHook('onClose', () => engine.stop());

  app.decorate('directions', createDirections(app, engine));
  registerRoutingRoutes(app);
}
