import CheapRuler from 'cheap-ruler';

import type { Point } from '../common/geo';

type Position = [lng: number, lat: number];

interface Segment {
  from: Position;
  to: Position;
  startM: number;
  lengthM: number;
  bearing: number;
}

/** A place on a route. */
export interface Spot extends Point {
  /** Metres from the route's start. */
  alongM: number;
  /** The route's direction there, in degrees clockwise from north. */
  bearing: number;
}

// A segment is filed at every step along it, in that cell and the eight around it. So each cell
// lists every segment that comes within 60 m of it.
const CELL_M = 66;
const FILING_STEP_M = 10;
const CELLS_PER_ROW = 2 ** 20;
const AROUND = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);

/** A route's shape, measured and indexed once so that no later question walks all of it. */
export class RouteLine {
  readonly lengthM: number = 0;
  private readonly ruler: CheapRuler;
  private readonly segments: Segment[] = [];
  private readonly cells = new Map<number, Segment[]>();
  private wasAsked = false;

  constructor(readonly points: Point[]) {
    const [first, ...rest] = points;
    if (!first) throw new Error('A route needs at least one point.');
    this.ruler = new CheapRuler(first.lat, 'meters');
    let from: Position = [first.lng, first.lat];
    let bearing = 0;
    for (const { lat, lng } of rest.length > 0 ? rest : [first]) {
      const to: Position = [lng, lat];
      const lengthM = this.ruler.distance(from, to);
      if (lengthM > 0) bearing = (this.ruler.bearing(from, to) + 360) % 360;
      this.segments.push({ from, to, startM: this.lengthM, lengthM, bearing });
      this.lengthM += lengthM;
      from = to;
    }
  }

  /** Metres from the start to `points[index]`. */
  metresTo(index: number): number {
    return this.segments[index]?.startM ?? this.lengthM;
  }

  /** The spot so many metres along, held between the route's ends. */
  at(alongM: number): Spot {
    const segment = this.segments[this.segmentIndexAt(alongM)] as Segment;
    return spotOn(segment, Math.min(Math.max(alongM - segment.startM, 0), segment.lengthM));
  }

  slice(fromM: number, toM: number = this.lengthM): Point[] {
    const between = this.points.slice(this.segmentIndexAt(fromM) + 1, this.segmentIndexAt(toM) + 1);
    return [this.at(fromM), ...between, this.at(toM)];
  }

  /** The nearest spot of each segment that passes within 60 m, and of some beyond that. */
  spotsNear({ lat, lng }: Point): Spot[] {
    return this.segmentsNear({ lat, lng }).map((segment) => {
      const { t } = this.ruler.pointOnLine([segment.from, segment.to], [lng, lat]);
      return spotOn(segment, t * segment.lengthM);
    });
  }

  private segmentsNear({ lat, lng }: Point): Segment[] {
    // The index costs more than one walk, and the server asks each line only once.
    if (!this.wasAsked) {
      this.wasAsked = true;
      return this.segments.filter(
        ({ from, lengthM }) => this.ruler.distance(from, [lng, lat]) <= lengthM + CELL_M,
      );
    }
    if (this.cells.size === 0) this.segments.forEach((segment) => this.file(segment));
    return this.cells.get(this.cellOf({ lat, lng })) ?? [];
  }

  private file(segment: Segment): void {
    let filedIn: number | undefined;
    for (let intoM = 0; intoM < segment.lengthM + FILING_STEP_M; intoM += FILING_STEP_M) {
      const home = this.cellOf(spotOn(segment, Math.min(intoM, segment.lengthM)));
      if (home === filedIn) continue;
      filedIn = home;
      for (const offset of AROUND) {
        const listed = this.cells.get(home + offset);
        if (!listed) this.cells.set(home + offset, [segment]);
        else if (listed[listed.length - 1] !== segment) listed.push(segment);
      }
    }
  }

  private cellOf({ lat, lng }: Point): number {
    const row = Math.floor((lat * this.ruler.ky) / CELL_M);
    return row * CELLS_PER_ROW + Math.floor((lng * this.ruler.kx) / CELL_M);
  }

  private segmentIndexAt(alongM: number): number {
    return Math.max(0, countStartedBy(this.segments, alongM) - 1);
  }
}

/** How many of `parts`, which are in order along a route, start at or before `alongM`. */
export function countStartedBy(parts: { startM: number }[], alongM: number): number {
  let [low, high] = [0, parts.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((parts[middle]?.startM ?? Infinity) <= alongM) low = middle + 1;
    else high = middle;
  }
  return low;
}

function spotOn({ from, to, startM, lengthM, bearing }: Segment, intoM: number): Spot {
  const share = lengthM > 0 ? intoM / lengthM : 0;
  return {
    lng: from[0] + (to[0] - from[0]) * share,
    lat: from[1] + (to[1] - from[1]) * share,
    alongM: startM + intoM,
    bearing,
  };
}
