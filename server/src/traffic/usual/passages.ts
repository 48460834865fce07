import { piecesAfter } from '../../routing/engine/path';
import { isBelievable, type MatchedTrail, type PlacedFix } from '../matching';
import type { Moment } from './layers';
import type { Passage } from './speeds';

/** Time is measured over hops at least this long, so a wait at a light counts toward its road. */
const SHORTEST_HOP_M = 25;
/** A hop that took longer held a stop that traffic did not cause. */
const LONGEST_HOP_S = 180;

function hopsOf([first, ...rest]: PlacedFix[]): [PlacedFix, PlacedFix][] {
  const hops: [PlacedFix, PlacedFix][] = [];
  for (const to of rest) {
    const from = hops.at(-1)?.[1] ?? first;
    if (from && to.alongM - from.alongM >= SHORTEST_HOP_M) hops.push([from, to]);
  }
  return hops;
}

/** Shares each hop's time among the pieces of road that it covers, as the map's times would. */
export function passagesOf({ path, runs }: MatchedTrail, moment: Moment): Passage[] {
  const pieces = path.line.points.flatMap((_, index) => piecesAfter(path, index));
  const passages: Passage[] = [];
  let first = 0;

  // The first hop holds the time spent getting going.
  for (const [from, to] of runs.flatMap(hopsOf).slice(1)) {
    const takenS = to.atS - from.atS;
    if (takenS > LONGEST_HOP_S || !isBelievable(from, to)) continue;
    const covered = [];
    for (let index = first, piece; (piece = pieces[index]); index++) {
      const [startM, endM] = [piece.alongM - piece.lengthM / 2, piece.alongM + piece.lengthM / 2];
      if (startM >= to.alongM) break;
      first = index;
      const lengthM = Math.min(endM, to.alongM) - Math.max(startM, from.alongM);
      if (lengthM > 0) covered.push({ ...piece, lengthM });
    }
    const mapS = covered.reduce((sum, piece) => sum + piece.lengthM / piece.speed, 0);
    for (const piece of mapS > 0 ? covered : []) {
      passages.push({ piece, moment, takenS: (takenS * piece.lengthM) / piece.speed / mapS });
    }
  }
  return passages;
}
