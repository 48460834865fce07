import { type Piece, piecesAfter } from '../../routing/engine/path';
import { isBelievable, type MatchedTrail, type PlacedFix } from '../matching';

/** Time is measured over hops at least this long, so a wait at a light counts toward its road. */
const SHORTEST_HOP_M = 25;
/** A hop that took longer held a stop that traffic did not cause. */
const LONGEST_HOP_S = 180;

/** How long one vehicle took over one piece of road. */
export interface Passage {
  piece: Piece;
  /** The map's time for the part that it covered, with the junction before it. */
  mapS: number;
  takenS: number;
}

function hopsOf([first, ...rest]: PlacedFix[]): [PlacedFix, PlacedFix][] {
  const hops: [PlacedFix, PlacedFix][] = [];
  for (const to of rest) {
    const from = hops.at(-1)?.[1] ?? first;
    if (from && to.alongM - from.alongM >= SHORTEST_HOP_M) hops.push([from, to]);
  }
  return hops;
}

/** Shares each hop's time among the pieces of road that it covers, as the map's times would. */
export function passagesOf({ path, runs }: MatchedTrail): Passage[] {
  const pieces = path.line.points.flatMap((_, index) =>
    piecesAfter(path, index).map((piece, nth) => ({
      piece,
      turnS: nth === 0 ? (path.turnsS[index] ?? 0) : 0,
    })),
  );
  const passages: Passage[] = [];
  let first = 0;

  // The first hop holds the time spent getting going.
  for (const [from, to] of runs.flatMap(hopsOf).slice(1)) {
    const takenS = to.atS - from.atS;
    if (takenS > LONGEST_HOP_S || !isBelievable(from, to)) continue;
    const covered = [];
    for (let index = first, next; (next = pieces[index]); index++) {
      const { piece, turnS } = next;
      const [startM, endM] = [piece.alongM - piece.lengthM / 2, piece.alongM + piece.lengthM / 2];
      if (startM >= to.alongM) break;
      first = index;
      const lengthM = Math.min(endM, to.alongM) - Math.max(startM, from.alongM);
      const mapS = lengthM / piece.speed + (startM >= from.alongM ? turnS : 0);
      if (mapS > 0) covered.push({ piece, mapS });
    }
    const hopMapS = covered.reduce((sum, { mapS }) => sum + mapS, 0);
    for (const part of covered) passages.push({ ...part, takenS: (takenS * part.mapS) / hopMapS });
  }
  return passages;
}
