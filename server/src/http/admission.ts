import { SECOND_MS } from '@pannier/domain';

import { serverBusy } from './errors';
import type { App } from './server';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For handlers that share their statements, which wait behind no costlier request. */
    line?: 'reads' | 'pings';
  }
}

// Node takes one new connection, and one step of a transaction, in each turn of its event loop.
// Short turns are therefore what lets an emergency through a crowd.
const STARTS_PER_TURN = { usual: 4, reads: 32, pings: 128 };
const REFUSALS_PER_TURN = 64;
/** While clients keep connecting, a line leaves them every turn for this long. */
const GIVE_WAY_MS = 100;
/** A line pauses while the database is this many of its turns behind. */
const BACKLOG_IN_TURNS = 3;
const PAUSE_MS = 2;

const LONGEST_WAIT_MS = 5 * SECOND_MS;
// A long line holds a proxy's connections, which the other lines need too.
const CROWD_IN_TURNS = 32;
const WAIT_IN_A_CROWD_MS = SECOND_MS;
const MOST_WAITING = 10_000;

interface Waiting {
  since: number;
  start: (refusal?: Error) => void;
}

/** A queue that starts at most `perTurn` requests in each turn, and refuses those that waited too long. */
function openLine({ db, server }: App, perTurn: number): (start: Waiting['start']) => void {
  const line: Waiting[] = [];
  let clientConnected = false;
  let movedAt = 0;
  server.on('connection', () => (clientConnected = true));

  function admitSome(): void {
    const givesWay = clientConnected && performance.now() - movedAt < GIVE_WAY_MS;
    clientConnected = false;
    if (givesWay) return void setImmediate(admitSome);
    movedAt = performance.now();

    let [starts, refusals] = [perTurn, REFUSALS_PER_TURN];
    const limitMs = line.length > perTurn * CROWD_IN_TURNS ? WAIT_IN_A_CROWD_MS : LONGEST_WAIT_MS;
    while (line[0]) {
      const isLate = performance.now() - line[0].since > limitMs;
      if ((isLate ? refusals-- : starts--) <= 0) return void setImmediate(admitSome);
      if (!isLate && db.backlog() >= perTurn * BACKLOG_IN_TURNS) {
        return void setTimeout(admitSome, PAUSE_MS);
      }
      line.shift()?.start(isLate ? serverBusy() : undefined);
    }
  }

  return (start) => {
    if (line.length + db.backlog() > MOST_WAITING) return start(serverBusy());
    if (line.push({ since: performance.now(), start }) === 1) setImmediate(admitSome);
  };
}

/**
 * Starts handlers no faster than the process and the database can take them. A route with
 * `rateLimit: false` never waits.
 */
export function registerAdmission(app: App): void {
  const lines = {
    usual: openLine(app, STARTS_PER_TURN.usual),
    reads: openLine(app, STARTS_PER_TURN.reads),
    pings: openLine(app, STARTS_PER_TURN.pings),
  };
  app.addHook('preHandler', (request, _reply, start) => {
    const { rateLimit, line = 'usual' } = request.routeOptions.config;
    // A client without its socket polls, so holding sockets back would only add to the load.
    if (request.ws || rateLimit === false) return start();
    lines[line](start);
  });
}
