import { idSchema } from '@pannier/domain';
import Fastify, {
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Logger } from '../logging';
import type { Transport } from '../settings';
import { notFound, refuseUnreadable, sendError } from './errors';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  Logger,
  ZodTypeProvider
>;

export const idParamsSchema = z.object({ id: idSchema.toLowerCase() });

const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a photo over a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;

function trustedProxies(transport: Transport): FastifyServerOptions['trustProxy'] {
  if (transport.kind !== 'proxy') return false;
  const { trusted } = transport;
  return Array.isArray(trusted) ? trusted : (_address, hop) => hop < trusted.hops;
}

/** Compiles on first use, so that a restart does not wait for every route's schemas. */
function compiledLater<Output>(
  compile: () => (data: unknown) => Output,
): (data: unknown) => Output {
  let compiled: ((data: unknown) => Output) | undefined;
  return (data) => (compiled ??= compile())(data);
}

/** Fastify with routes typed by zod schemas, one error shape and one log line per request. */
export function createHttpServer(transport: Transport, log: Logger): App {
  const options: FastifyServerOptions = {
    ...(transport.kind === 'tls' && { https: { cert: transport.cert, key: transport.key } }),
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies(transport),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests on open connections are finished during shutdown, not refused in another shape.
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (_error, request, reply) => sendError(notFound(), request, reply),
  };
  const app = Fastify(options).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler<z.ZodType>((route) =>
    compiledLater(() => validatorCompiler({ ...route, schema: z.compile(route.schema) })),
  );
  // The provider's own serializer encodes, which a compiled schema does no faster.
  app.setSerializerCompiler<z.ZodType>((route) =>
    compiledLater(() => {
      const schema = z.compile(route.schema);
      return (reply) => JSON.stringify(schema.parse(reply));
    }),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  app.addHook('onRequest', ({ headers }, _reply, done) => {
    // Many clients name a content type even when they send no body.
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length'] ?? 0) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ req: request, status: reply.statusCode, ms }, 'request');
    done();
  });
  return app;
}
