import { KMH, type Piece } from '../../routing/engine/path';
import { cellOf, COMPASS_POINTS, compassPoint } from '../grid';

/** A time of the week on a zone's own clock. */
export interface Moment {
  /** 0 is Monday. */
  day: number;
  hour: number;
}

export interface Layer {
  /** Pieces with the same key share a factor. Keys are stored, so a layer's meaning is for good. */
  keyOf: (piece: Piece, moment: Moment) => number;
  /** Seconds of riding that it takes to move a factor half-way from 1 to what was seen. */
  doubtS: number;
}

const MOST_LAYERS = 16;
const AREA_M = 1000;
const STREET_M = 300;
const ROAD_CLASSES = 3;

/** Side street, main road or motorway. The bounds avoid round speeds, which many roads have. */
function roadClass({ speed }: Piece): number {
  return Number(speed > 33 * KMH) + Number(speed > 63 * KMH);
}

function area(piece: Piece): number {
  return cellOf(piece, AREA_M) * ROAD_CLASSES + roadClass(piece);
}

function street(piece: Piece): number {
  const heading = cellOf(piece, STREET_M) * COMPASS_POINTS + compassPoint(piece.bearing);
  return heading * ROAD_CLASSES + roadClass(piece);
}

/** Monday to Friday share their hours. */
function hourOfWeek({ day, hour }: Moment): number {
  return Math.max(0, day - 4) * 24 + hour;
}

/** Off-peak, a working day's first half, or its second. */
function period({ day, hour }: Moment): number {
  if (day > 4 || hour < 7 || hour >= 20) return 0;
  return hour < 13 ? 1 : 2;
}

function layer(number: number, doubtS: number, keyWithin: Layer['keyOf']): Layer {
  return { doubtS, keyOf: (piece, moment) => keyWithin(piece, moment) * MOST_LAYERS + number };
}

/** From broad to narrow. Each learns what the ones before it leave unexplained. */
export const LAYERS: Layer[] = [
  layer(0, 600, roadClass),
  layer(1, 3000, (piece, moment) => hourOfWeek(moment) * ROAD_CLASSES + roadClass(piece)),
  layer(2, 10_000, (_piece, { day, hour }) => day * 4 + Math.floor(hour / 6)),
  layer(3, 200, area),
  layer(4, 200, street),
  layer(5, 200, (piece, moment) => street(piece) * 3 + period(moment)),
];
