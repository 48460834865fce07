import { SECOND_MS } from '@pannier/domain';

import { serverBusy } from './errors';
import type { App } from './server';

// Node takes one new connection, and one step of a transaction, in each turn of its event loop.
// Short turns are therefore what lets an emergency through a crowd.
const STARTS_PER_TURN = 16;
const DATABASE_BACKLOG_TO_PAUSE_AT = 20;
const PAUSE_MS = 2;

const LONGEST_WAIT_MS = 5 * SECOND_MS;
const CROWD = 1000;
const LONGEST_WAIT_IN_A_CROWD_MS = SECOND_MS;
const MOST_WAITING = 10_000;

interface Waiting {
  since: number;
  start: (refusal?: Error) => void;
}

/**
 * Starts handlers no faster than the process and the database can take them, and answers 503 to a
 * request that has waited too long. A route with `rateLimit: false` never waits.
 */
export function registerAdmission(app: App): void {
  const line: Waiting[] = [];

  function admitSome(): void {
    for (let room = STARTS_PER_TURN; line[0]; room -= 1) {
      if (room === 0) return void setImmediate(admitSome);
      const limitMs = line.length > CROWD ? LONGEST_WAIT_IN_A_CROWD_MS : LONGEST_WAIT_MS;
      const isLate = performance.now() - line[0].since > limitMs;
      if (!isLate && app.db.backlog() >= DATABASE_BACKLOG_TO_PAUSE_AT) {
        return void setTimeout(admitSome, PAUSE_MS);
      }
      line.shift()?.start(isLate ? serverBusy() : undefined);
    }
  }

  app.addHook('preHandler', (request, _reply, start) => {
    if (request.routeOptions.config.rateLimit === false) return start();
    if (line.length + app.db.backlog() > MOST_WAITING) return start(serverBusy());
    if (line.push({ since: performance.now(), start }) === 1) setImmediate(admitSome);
  });
}
