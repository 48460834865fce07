import { SERVER_TIME_HEADER, SOCKET_PATH } from '@pannier/domain';
import helmet from 'helmet';

import type { Transport } from '../settings';
import { ApiError } from './errors';
import type { App } from './server';

const TWO_YEARS_S = 63_072_000;

const setBrowserHeaders = helmet({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** The headers of every reply. A route that may be cached sets its own `cache-control`. */
export function registerHeaders(app: App, transport: Transport): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    if (transport.kind !== 'plain') {
      reply.header('strict-transport-security', `max-age=${TWO_YEARS_S}`);
    }
    if (transport.kind === 'proxy' && request.headers['x-forwarded-proto'] === 'http') {
      return done(new ApiError(403, 'tls_required', 'Use the https:// address.'));
    }
    // No browser can be sent to a route that needs a rider's token, and riders pay for every byte.
    if (request.routeOptions.config.access === 'rider') return done();
    // A socket would hold these unsent for as long as it is open.
    if (request.headers.upgrade && request.routeOptions.url === SOCKET_PATH) return done();
    reply.header('x-robots-tag', 'noindex, nofollow');
    setBrowserHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, Date.now());
    done();
  });
}
