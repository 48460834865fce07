import { decodeLine, RouteLine, type Spot } from '@pannier/domain';

import type { FoundRoute, Trace } from './replies';

const LONGEST_PIECE_M = 60;
const SLOWEST_SPEED = 0.5;

export const KMH = 1 / 3.6;

/** A way along roads, with what the map alone says of it. */
export interface Path {
  line: RouteLine;
  /** Metres a second on the segment that follows each point. */
  speeds: number[];
  /** Seconds lost at the junction, if any, at each point. */
  turnsS: number[];
}

/** A short, straight bit of a path, placed at its middle. */
export interface Piece extends Spot {
  lengthM: number;
  /** The map's speed, in metres a second. */
  speed: number;
}

export function pathOfRoute({ geometry, legs: [leg] }: FoundRoute): Path {
  const turnsS: number[] = [];
  for (const junction of leg.steps.flatMap((step) => step.intersections)) {
    turnsS[junction.geometry_index] ||= junction.turn_duration ?? 0;
  }
  return { line: new RouteLine(decodeLine(geometry)), speeds: leg.annotation?.speed ?? [], turnsS };
}

export function pathOfTrace({ shape, edges }: Trace): Path {
  const line = new RouteLine(decodeLine(shape));
  const speeds = line.points.map(() => Infinity);
  const turnsS: number[] = [];
  for (const edge of edges) {
    speeds.fill(edge.speed * KMH, edge.begin_shape_index, edge.end_shape_index);
    turnsS[edge.end_shape_index] = edge.end_node?.transition_time ?? 0;
  }
  return { line, speeds, turnsS };
}

/** The segment that follows a point, in pieces. One with no length has none. */
export function piecesAfter({ line, speeds }: Path, index: number): Piece[] {
  const startM = line.metresTo(index);
  const segmentM = line.metresTo(index + 1) - startM;
  const count = Math.ceil(segmentM / LONGEST_PIECE_M);
  const speed = Math.max(speeds[index] ?? 0, SLOWEST_SPEED);
  const pieces: Piece[] = [];
  for (let nth = 0.5; nth < count; nth++) {
    const { lat, lng, alongM, bearing } = line.at(startM + (segmentM * nth) / count);
    pieces.push({ lat, lng, alongM, bearing, lengthM: segmentM / count, speed });
  }
  return pieces;
}
