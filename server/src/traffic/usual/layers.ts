import { KMH, type Piece } from '../../routing/engine/path';
import { cellOf, COMPASS_POINTS, compassPoint } from '../grid';

/** A time of the week on a zone's own clock. */
export interface Moment {
  /** 0 is Monday. */
  day: number;
  hour: number;
}

/** Where a piece of road lies, from broad to narrow. Each number includes the road's class. */
export interface Place {
  roadClass: number;
  area: number;
  street: number;
}

export interface Layer {
  /** Pieces with the same key share a factor. Keys are stored, so a layer's meaning is for good. */
  keyOf: (place: Place, moment: Moment) => number;
  /** Seconds of riding that it takes to move a factor half-way from 1 to what was seen. */
  doubtS: number;
}

const MOST_LAYERS = 16;
const AREA_M = 1000;
const STREET_M = 300;
const ROAD_CLASSES = 3;
const HOURS_OF_WEEK = 3 * 24;

export function placeOf(piece: Piece): Place {
  // Side street, main road or motorway. The bounds avoid round speeds, which many roads have.
  const roadClass = Number(piece.speed > 33 * KMH) + Number(piece.speed > 63 * KMH);
  const heading = cellOf(piece, STREET_M) * COMPASS_POINTS + compassPoint(piece.bearing);
  return {
    roadClass,
    area: cellOf(piece, AREA_M) * ROAD_CLASSES + roadClass,
    street: heading * ROAD_CLASSES + roadClass,
  };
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
  return { doubtS, keyOf: (place, moment) => keyWithin(place, moment) * MOST_LAYERS + number };
}

/** From broad to narrow. Each learns what the ones before it leave unexplained. */
export const LAYERS: Layer[] = [
  layer(0, 600, ({ roadClass }) => roadClass),
  layer(1, 3000, ({ roadClass }, moment) => hourOfWeek(moment) * ROAD_CLASSES + roadClass),
  layer(2, 10_000, (_place, { day, hour }) => day * 4 + Math.floor(hour / 6)),
  layer(3, 200, ({ area }) => area),
  layer(4, 200, ({ street }) => street),
  layer(5, 200, ({ street }, moment) => street * 3 + period(moment)),
  layer(6, 1000, ({ area }, moment) => area * HOURS_OF_WEEK + hourOfWeek(moment)),
];
