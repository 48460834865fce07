import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { decodeLine, distanceM, formatPoint, type Point, RouteLine } from '@pannier/domain';

import { townPoint, writeTown } from '../../../dev/town';
import { createWorld } from '../harness';

/** A point of the town's grid, whose blocks are about 125 m long. */
export const at = (column: number, row: number) => townPoint([column, row]);

/** Along Avenue Jean Jaurès, a straight two-way road with side streets on both sides. */
export const AVENUE = { west: at(-14.5, -8), east: at(-5.5, -8), middle: at(-10.5, -8) };

/** A world whose server routes on the generated town. */
export async function createTownWorld() {
  const folder = await mkdtemp(join(tmpdir(), 'pannier-town-'));
  const mapFile = await writeTown(folder, { buildings: false });
  const world = await createWorld({ environment: { MAP_FILE: mapFile, DATA_DIR: folder } });
  await world.server.app.directions.ready();
  return {
    ...world,
    folder,
    mapFile,
    adminSettings: { DATABASE_URL: world.databaseUrl, MAP_FILE: mapFile, DATA_DIR: folder },
    async close() {
      await world.close();
      await rm(folder, { recursive: true });
    },
  };
}

export function routePath(from: Point, to: Point, more = '') {
  return `/route?from=${formatPoint(from)}&to=${formatPoint(to)}${more}`;
}

export async function firstRoute(rider, from: Point, to: Point, more = '') {
  const { body } = await rider.get(routePath(from, to, more));
  if (!body.routes) throw new Error(JSON.stringify(body));
  return body.routes[0];
}

export const lineOf = (route) => new RouteLine(decodeLine(route.polyline));
export const levelsOf = (route) => route.traffic.map((stretch) => stretch.level);

export function passes(route, point: Point) {
  return lineOf(route)
    .spotsNear(point)
    .some((spot) => distanceM(spot, point) < 10);
}

export function endsAt(store: Point, door: Point) {
  return { store_lat: store.lat, store_lng: store.lng, drop_lat: door.lat, drop_lng: door.lng };
}

/** A ping every 10 s along a line, at each of `speeds` (metres a second) in turn. */
export function ride(line: RouteLine, speeds: number[], { fromM = 0, endMs = Date.now() } = {}) {
  let alongM = fromM;
  return [0, ...speeds].map((speed, index) => {
    const { lat, lng, bearing } = line.at((alongM += speed * 10));
    const time = new Date(endMs - (speeds.length - index) * 10_000).toISOString();
    return { lat, lng, heading: bearing, speed, at: time };
  });
}

export const times = (count: number, speed: number): number[] => Array(count).fill(speed);
