import helmet from '@fastify/helmet';
import { SERVER_TIME_HEADER } from '@pannier/domain';

import type { Transport } from '../settings';
import { ApiError } from './errors';
import type { App } from './server';

const TWO_YEARS_S = 63_072_000;

/** The headers of every reply. A route that may be cached sets its own `cache-control`. */
export async function registerHeaders(app: App, transport: Transport): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: transport.kind !== 'plain' && { maxAge: TWO_YEARS_S },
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

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-robots-tag', 'noindex, nofollow');
    const cameInClear =
      transport.kind === 'proxy' && request.headers['x-forwarded-proto'] === 'http';
    done(cameInClear ? new ApiError(403, 'tls_required', 'Use the https:// address.') : undefined);
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, Date.now());
    done();
  });
}
