import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { destination, type DestinationStream, pino } from 'pino';

export type Logger = FastifyBaseLogger;

/**
 * Logs hold no token, code, PIN or coordinate. A request shows as its route's pattern, never its
 * URL, and an error leaves out the fields in which PostgreSQL quotes rows.
 */
export function createLogger(
  level: string,
  // A write for every line would cost a ping a tenth of its time.
  output: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
        err: (error: NodeJS.ErrnoException) => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    output,
  );
}
