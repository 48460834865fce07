import { distanceM, type Point } from '@pannier/domain';

import { KMH } from '../../routing/engine/path';
import { isBelievable, type MatchedTrail, type PlacedFix } from '../matching';

/** Metres a second. Below this a vehicle is parked or at a light, which says nothing of the road. */
const STANDING_SPEED = 0.5;
/** A longer gap between pings can hide a stop. */
const LONGEST_GAP_S = 35;
/** Riders walk, park and search this close to a store or a door. */
const ERRAND_RADIUS_M = 75;
/** A trail that gets no farther than this may be a parked phone's jitter. */
const LEAST_PROGRESS_M = 40;
/** A move takes the median speed of itself and this many on either side, which hides braking. */
const NEIGHBOURS = 2;

export interface Sighting extends Point {
  edgeId: number;
  heading: number;
  speedKmh: number;
  seenAtS: number;
}

interface Move {
  from: PlacedFix;
  to: PlacedFix;
  speed: number;
}

function speedBetween(from: PlacedFix, to: PlacedFix): number {
  return (to.alongM - from.alongM) / (to.atS - from.atS);
}

/** Cuts a trail wherever it may hold a stop of the rider's own. `errands` are their stores and doors. */
export function whileRiding(trail: MatchedTrail, errands: Point[]): MatchedTrail {
  const runs: PlacedFix[][] = [];
  for (const run of trail.runs) {
    let last: PlacedFix | undefined;
    for (const fix of run) {
      const isOnErrand = errands.some((place) => distanceM(place, fix) < ERRAND_RADIUS_M);
      if (!last || fix.atS - last.atS > LONGEST_GAP_S) runs.push([]);
      last = isOnErrand ? undefined : fix;
      if (last) runs.at(-1)?.push(last);
    }
  }
  return { ...trail, runs };
}

function movesOf(run: PlacedFix[]): Move[] {
  const moves = run.flatMap((from, index) => {
    const to = run[index + 1];
    if (!to || !isBelievable(from, to)) return [];
    const speed = speedBetween(from, to);
    // The wider look tells a twitch of the GPS from a move.
    const widerSpeed = speedBetween(run[index - 1] ?? from, run[index + 2] ?? to);
    return Math.min(speed, widerSpeed) < STANDING_SPEED ? [] : { from, to, speed };
  });
  const [first, last] = [moves[0], moves.at(-1)];
  if (!first || !last || moves.length <= NEIGHBOURS) return [];
  if (distanceM(first.from, last.to) < LEAST_PROGRESS_M) return [];

  return moves.map((move, index) => {
    const around = moves.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
    const speeds = around.map(({ speed }) => speed).sort((a, b) => a - b);
    return { ...move, speed: speeds[speeds.length >> 1] ?? move.speed };
  });
}

/** How fast a vehicle rolled on each road of its trail. */
export function sightingsOf({ path, edges, runs }: MatchedTrail): Sighting[] {
  const { line } = path;
  const moves = runs.flatMap(movesOf);
  return edges.flatMap((edge) => {
    const startM = line.metresTo(edge.begin_shape_index);
    const endM = line.metresTo(edge.end_shape_index);
    let [metres, seconds, seenAtS] = [0, 0, 0];
    for (const { from, to, speed } of moves) {
      const sharedM = Math.min(endM, to.alongM) - Math.max(startM, from.alongM);
      if (sharedM <= 0) continue;
      metres += sharedM;
      seconds += sharedM / speed;
      seenAtS = to.atS;
    }
    if (metres < Math.max(1, (endM - startM) / 2)) return [];
    const { lat, lng, bearing: heading } = line.at((startM + endM) / 2);
    return { edgeId: edge.id, lat, lng, heading, speedKmh: metres / seconds / KMH, seenAtS };
  });
}
