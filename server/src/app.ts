import { registerAccess, registerAuth } from './auth';
import type { Database } from './database';
import { registerEarnings } from './earnings';
import type { Gateways } from './gateways';
import { type App, createHttpServer } from './http';
import { registerHeaders } from './http/headers';
import { registerLimits } from './http/limits';
import { JobRunner } from './jobs';
import type { Logger } from './logging';
import { registerOperations } from './operations';
import { registerOrders } from './orders';
import { registerPages } from './pages';
import { registerPhotos } from './photos';
import { registerPings } from './pings';
import { registerPrivacy } from './privacy';
import { registerProfile } from './profile';
import { Bus, registerRealtime, SocketHub } from './realtime';
import { registerRiders } from './riders';
import { registerRouting } from './routing';
import type { Settings, Transport } from './settings';
import { registerSupport } from './support';
import { registerTiles } from './tiles';
import { registerTracking } from './tracking';
import { registerTraffic } from './traffic';

/** What an entry hands to the server. */
export interface Services {
  settings: Settings;
  transport: Transport;
  log: Logger;
  /** Closed with the server. */
  db: Database;
  gateways: Gateways;
  /** The folder of the built web pages. */
  pagesDir: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    db: Database;
    gateways: Gateways;
    jobs: JobRunner;
    bus: Bus;
    sockets: SocketHub;
  }
}

/** Each subject adds its own routes, jobs and listeners. */
const SUBJECTS: ((app: App) => void | Promise<void>)[] = [
  registerOperations,
  registerAuth,
  registerRiders,
  registerProfile,
  registerPhotos,
  registerOrders,
  registerRouting,
  registerTraffic,
  registerTiles,
  registerPings,
  registerTracking,
  registerEarnings,
  registerSupport,
  registerPrivacy,
];

/** Builds the server on a migrated database. Listening is left to the entry. */
export async function buildApp(services: Services): Promise<App> {
  const { settings, transport, log, db, gateways, pagesDir } = services;
  const app = createHttpServer(transport, log);
  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('gateways', gateways);
  app.decorate('jobs', new JobRunner(db, log));
  app.decorate('bus', new Bus(db.hot, settings.DATABASE_URL, log));
  app.decorate('sockets', new SocketHub());

  // Fastify runs onClose hooks last to first: jobs stop, then the subjects, then the database.
  app.addHook('onClose', () => db.close());
  registerHeaders(app, transport);
  registerAccess(app);
  await registerLimits(app);
  await registerRealtime(app);
  await registerPages(app, pagesDir);
  for (const register of SUBJECTS) await register(app);

  app.addHook('onReady', async () => {
    await Promise.all([app.bus.start(), app.jobs.start()]);
  });
  app.addHook('onClose', async () => {
    await Promise.all([app.bus.stop(), app.jobs.stop()]);
  });
  return app;
}
