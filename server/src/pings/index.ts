import { EventEmitter } from 'node:events';

import { DONE, doneSchema, pingBatchSchema } from '@pannier/domain';

import { caller } from '../auth';
import { batched } from '../database';
import type { App } from '../http';
import { makeComingPingDays } from './days';
import { type RiderPings, storePings } from './storage';

export { dropOldPingDays } from './days';

interface PingEvents {
  moved: [riderIds: string[]];
}

declare module 'fastify' {
  interface FastifyInstance {
    /** For work that only the receiving server does. Every server hears `position` on the bus. */
    pings: EventEmitter<PingEvents>;
  }
}

const MAKE_DAYS_EVERY_S = 3600;
const LARGEST_LIVE_BATCH = 10;
// With all of a flood in one statement, the server would stand idle while PostgreSQL works.
const LIVE_PER_STATEMENT = 256;
const BACKLOGS_PER_STATEMENT = 20;

export function registerPings(app: App): void {
  const { db, bus } = app;
  app.decorate('pings', new EventEmitter<PingEvents>());
  app.addHook('onReady', () => makeComingPingDays(db));
  app.jobs.every('pings.make_days', MAKE_DAYS_EVERY_S, () => makeComingPingDays(db));

  async function storeAndAnnounce(batches: RiderPings[]): Promise<void> {
    const moved = await storePings(db.hot, batches);
    bus.publish('position', moved);
    app.pings.emit('moved', moved);
  }
  // Phones that come back into signal have a queue of their own, so live markers never wait.
  const storeLive = batched(storeAndAnnounce, { maxSize: LIVE_PER_STATEMENT });
  const storeBacklog = batched(storeAndAnnounce, { maxSize: BACKLOGS_PER_STATEMENT });

  // A city sends 50 million a day. The metrics count them.
  const warningsOnly = app.log.child({}, { level: 'warn' });

  app.post(
    '/pings',
    {
      config: { access: 'rider', line: 'pings' },
      childLoggerFactory: () => warningsOnly,
      schema: {
        summary: "Report the rider's positions",
        body: pingBatchSchema,
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const { pings } = request.body;
      const store = pings.length > LARGEST_LIVE_BATCH ? storeBacklog : storeLive;
      await store({ riderId: caller(request).accountId, pings });
      return DONE;
    },
  );
}
