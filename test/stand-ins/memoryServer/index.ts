import { randomUUID } from 'node:crypto';

import { DONE, dutySchema, pingBatchSchema, type Rider } from '@pannier/domain';

import { createScriptedSocket } from '../scriptedSocket';
import { serveOrders } from './orders';
import { createRouter, Refusal } from './router';
import { sampleRider } from './samples';
import { serveSignIn } from './signIn';

export { Refusal } from './router';
export * from './samples';

const PUBLIC_PATH = /^\/(auth\/(?!logout)|operator)/;

/** The server's routes for one rider, in memory. A test adds or replaces routes with `route`. */
export function createMemoryServer(rider: Partial<Rider> = {}) {
  let validToken: string | undefined;
  const isToken = (token?: string) => token !== undefined && token === validToken;
  const socket = createScriptedSocket(isToken);
  const router = createRouter(({ path, token }) => {
    if (PUBLIC_PATH.test(path) || isToken(token)) return;
    throw new Refusal(401, 'signed_out', 'Sign in again.');
  });

  const server = {
    rider: sampleRider(rider),
    socket,
    link: { url: 'https://pannier.test', http: router.adapter, WebSocket: socket.WebSocket },
    route: router.route,
    calls: router.calls,
    isToken,
    /** Also revokes the token before it, as signing in on another phone does. */
    issueToken: () => (validToken = randomUUID()),
    ...serveOrders(router, socket.emit),
  };

  serveSignIn(router, server);
  server.route('POST /auth/logout', () => server.issueToken() && DONE);
  server.route('GET /operator', () => ({
    accountHelp: null,
    privacyUrl: null,
    ledgerRetentionYears: 7,
  }));
  server.route('GET /tickets', () => ({ tickets: [] }));
  server.route('GET /me', () => server.rider);
  server.route('PUT /me/device', () => DONE);
  server.route('PUT /me/status', ({ body }) => {
    const { status } = dutySchema.parse(body);
    return (server.rider = { ...server.rider, status, onDuty: status === 'online' });
  });
  server.route('POST /pings', ({ body }) => pingBatchSchema.parse(body) && DONE);
  return server;
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
