import type { Role } from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import { ApiError, type App } from '../http';
import { createSessionFinder, type TokenSession } from './sessions';

/** Who may call a route. A `public` route checks any link or secret of its own. */
type Access = Role | 'signed-in' | 'public';

interface DeclaredRoute {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: TokenSession | null;
  }
  interface FastifyInstance {
    /** Every route, with who may call it. */
    declaredRoutes: DeclaredRoute[];
  }
}

const LONGEST_GATHERING_MS = 25;
const RIDERS_PER_GATHERED_MS = 400;

function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'You have been signed out. Sign in again.');
}

/** The rider or agent who made this request. */
export function caller(request: FastifyRequest): TokenSession {
  if (!request.session) throw signedOut();
  return request.session;
}

/** Checks bearer tokens on routes and sockets. A route that states no access stops start-up. */
export function registerAccess(app: App): void {
  const findSession = createSessionFinder(app.db.hot);
  // The larger the fleet, the sooner more pings come. Those checked together also share a commit.
  const findPingSession = createSessionFinder(app.db.hot, {
    gatherMs: () =>
      Math.min(
        LONGEST_GATHERING_MS,
        Math.floor(app.sockets.count('rider') / RIDERS_PER_GATHERED_MS),
      ),
  });

  app.decorate('declaredRoutes', []);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} states no access`);
    app.declaredRoutes.push({ method: String(method), url, access: config.access });
  });

  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const { access, line } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await (line === 'pings' ? findPingSession : findSession)(token));
    if (!session) throw signedOut();
    if (access !== 'signed-in' && access !== session.role) {
      throw new ApiError(403, 'forbidden', `Only ${access}s can do this.`);
    }
    request.session = session;
  });

  app.sockets.admit(async ({ token }) => {
    const session = token && (await findSession(token));
    if (!session) return undefined;
    const stillAllowed = async (): Promise<boolean> => Boolean(await findSession(token));
    return { audience: session.role, id: session.accountId, stillAllowed };
  });
  app.bus.on('session', async (accountIds) => {
    await app.sockets.recheck('rider', accountIds);
    await app.sockets.recheck('agent', accountIds);
  });
}
