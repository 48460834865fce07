import websocket from '@fastify/websocket';
import { SOCKET_PATH } from '@pannier/domain';

import { ApiError, type App } from '../http';
import { serveConnection } from './connection';
import type { Audience } from './hub';

const MAX_EVENT_BYTES = 32 * 1024;
const AUDIENCES: Audience[] = ['rider', 'agent', 'customer'];
// A whole fleet behind a few carrier addresses reconnects together after a restart.
const CONNECTIONS_PER_ADDRESS_MINUTE = 60_000;

export async function registerRealtime(app: App): Promise<void> {
  const { sockets, bus, log } = app;
  await app.register(websocket, {
    options: { maxPayload: MAX_EVENT_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake with a phone out of range would hold up shutdown.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(() => done());
    },
  });

  app.route({
    method: 'GET',
    url: SOCKET_PATH,
    config: { access: 'public', rateLimit: { max: CONNECTIONS_PER_ADDRESS_MINUTE } },
    schema: { hide: true },
    wsHandler: (socket) => serveConnection(socket, sockets, log),
    handler(_request, reply) {
      reply.header('upgrade', 'websocket');
      const advice = 'This is a WebSocket. A proxy in between must pass on the Upgrade header.';
      throw new ApiError(426, 'upgrade_required', advice);
    },
  });

  bus.onGap(() => {
    for (const audience of AUDIENCES) {
      sockets.broadcast(audience, { type: 'ready' });
      sockets.recheck(audience, sockets.connected(audience)).catch(() => {
        // Nobody's access can be vouched for, so everybody says hello again.
        for (const socket of app.websocketServer.clients) socket.terminate();
      });
    }
  });
}
