import { join } from 'node:path';

import proxy from '@fastify/http-proxy';
import serveFiles from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import { isThisHost } from '../../server/src/settings';
import { ROOT } from '../paths';

/**
 * The origin on which the app runs in a browser. The app's paths (`/orders/…`) are also the
 * server's, so the server is reached under `/api`. The caller adds the app itself.
 */
export async function createFront(serverUrl: string): Promise<FastifyInstance> {
  const front = Fastify({ forceCloseConnections: true });
  // A web site could otherwise point a name of its own at this port and read the replies.
  front.addHook('onRequest', async (request, reply) => {
    if (!isThisHost(request.hostname)) await reply.code(403).send('Use localhost.');
  });
  await front.register(proxy, {
    prefix: '/api',
    upstream: serverUrl,
    websocket: true,
    // Retrying is the app's job.
    retryMethods: [],
    destroyAgent: true,
  });
  await front.register(serveFiles, {
    prefix: '/maplibre',
    root: join(ROOT, 'node_modules/maplibre-gl/dist'),
  });
  return front;
}
