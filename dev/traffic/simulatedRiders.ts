import { setTimeout as sleep } from 'node:timers/promises';

import {
  ACTIVE_PING_INTERVAL_S,
  decodeLine,
  formatPoint,
  type Ping,
  type Point,
  type RouteList,
  RouteLine,
  SECOND_MS,
} from '@pannier/domain';

import { addRider } from '../../server/src/admin/riders';
import { startSession } from '../../server/src/auth/sessions';
import type { Database } from '../../server/src/database';
import type { Places } from '../town';

const CONVOYS = 3;
/** It takes more than one vehicle to show traffic. */
const RIDERS_PER_CONVOY = 3;
const GAP_M = 25;
/** Metres a second. */
const [FLOWING, CRAWLING] = [9, 1.5];
/** Each trip meets one queue, which begins a third of the way along. */
const QUEUE = { startsAt: 1 / 3, lengthM: 250 };
/** The first trip began this long ago, so that there is traffic as soon as the demo is up. */
const HEAD_START_S = 240;

export interface Demo {
  db: Database;
  serverUrl: string;
  places: Places;
}

async function signIn({ db, places }: Demo, number: number): Promise<string> {
  const rider = {
    name: `Simulated rider ${number + 1}`,
    phone: `+3363997${1000 + number}`,
    vehicle: 'car' as const,
    zone: places.zone.id,
  };
  const { id } =
    (await db.first<{ id: string }>('SELECT id FROM riders WHERE phone = $1', [rider.phone])) ??
    (await db.transaction((tx) => addRider(tx, rider)));
  return startSession(db, id);
}

/** Shuttles between two stores, and tells the server only what phones would. */
async function driveConvoy(demo: Demo, convoy: number, signal: AbortSignal): Promise<void> {
  const tokens: string[] = [];
  while (tokens.length < RIDERS_PER_CONVOY) {
    tokens.push(await signIn(demo, convoy * RIDERS_PER_CONVOY + tokens.length));
  }

  /** Keeps trying while the server restarts or builds its graph. */
  async function call(token: string | undefined, path: string, body?: object): Promise<unknown> {
    for (; ; await sleep(2 * SECOND_MS, undefined, { signal })) {
      const reply = await fetch(demo.serverUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal,
      }).catch(() => undefined);
      if (reply && reply.status < 500) return reply.json();
    }
  }

  let atMs = Date.now() - HEAD_START_S * SECOND_MS;
  async function drive(from: Point, to: Point): Promise<void> {
    const path = `/route?from=${formatPoint(from)}&to=${formatPoint(to)}`;
    const [route] = ((await call(tokens[0], path)) as Partial<RouteList>).routes ?? [];
    if (!route) throw new Error('a convoy found no route between its stores');
    const line = new RouteLine(decodeLine(route.polyline));
    for (let alongM = 0; alongM <= line.lengthM;) {
      const intoQueueM = alongM - line.lengthM * QUEUE.startsAt;
      const speed = intoQueueM > 0 && intoQueueM < QUEUE.lengthM ? CRAWLING : FLOWING;
      alongM += speed * ACTIVE_PING_INTERVAL_S;
      atMs =
        Math.max(atMs, Date.now() - HEAD_START_S * SECOND_MS) + ACTIVE_PING_INTERVAL_S * SECOND_MS;
      await sleep(Math.max(0, atMs - Date.now()), undefined, { signal });
      for (const [place, token] of tokens.entries()) {
        const { lat, lng, bearing } = line.at(alongM - place * GAP_M);
        const ping: Ping = { lat, lng, heading: bearing, speed, at: new Date(atMs).toISOString() };
        await call(token, '/pings', { pings: [ping] });
      }
    }
  }

  const [home, away] = [demo.places.stores[0], demo.places.stores.at(-1 - convoy)];
  while (home && away) {
    await drive(home, away);
    await drive(away, home);
  }
}

/** A few cars whose pings make traffic appear on the map. Gives the way to stop them. */
export function startSimulatedRiders(demo: Demo): () => void {
  const stopping = new AbortController();
  for (let convoy = 0; convoy < CONVOYS; convoy++) {
    driveConvoy(demo, convoy, stopping.signal).catch((error: Error) => {
      if (!stopping.signal.aborted) console.error(`  [simulated riders] ${error.message}`);
    });
  }
  return () => stopping.abort();
}
