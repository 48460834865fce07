import { DONE, doneSchema } from '@pannier/domain';
import * as z from 'zod';

import { ApiError, type App } from '../http';

const readinessSchema = z.object({
  database: z.literal(true),
  routing: z.boolean(),
  /** Why routing is not up, such as `building` or `no_map`. */
  routingStatus: z.string(),
});

export function registerHealth(app: App): void {
  app.get(
    '/health/live',
    {
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: { summary: 'Whether the process answers', response: { 200: doneSchema } },
    },
    async () => DONE,
  );

  app.get(
    '/health/ready',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: '200 once the database answers; says whether routing is up',
        response: { 200: readinessSchema },
      },
    },
    async () => {
      await app.db.run('SELECT').catch(() => {
        throw new ApiError(503, 'database_down', 'The database does not answer.');
      });
      const routingStatus = app.directions.status();
      return { database: true, routing: routingStatus === 'up', routingStatus } as const;
    },
  );
}
