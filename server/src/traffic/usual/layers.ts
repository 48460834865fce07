import { type Point, RouteLine } from '@pannier/domain';

import { KMH, type Piece } from '../../routing/engine/path';
import { cellOf, COMPASS_POINTS, compassPoint } from '../grid';

/** A time of the week on a zone's own clock. */
export interface Moment {
  /** 0 is Monday. */
  day: number;
  /** With its fraction. */
  hour: number;
}

/** What is known of a trip, whichever way it goes. */
export interface Occasion {
  from: Point;
  to: Point;
  moment: Moment;
  /** The rider is known to be moving, and so needs no time to get going. */
  underWay: boolean;
}

/** The roads or trips that share one factor of a layer. */
export interface Group {
  /** Keys are stored, so a layer's meaning is for good. */
  key: number;
  /** Seconds of riding that it takes to move the factor half-way from 1 to what was seen. */
  doubtS: number;
}

const MOST_LAYERS = 16;
const AREA_M = 1000;
const STREET_M = 300;
const SPOT_M = 75;
const ROAD_CLASSES = 3;
const HOURS_OF_WEEK = 3 * 24;
const PARTS_OF_DAY = 5;

function group(layer: number, doubtS: number, within: number): Group {
  return { doubtS, key: within * MOST_LAYERS + layer };
}

function cellFacing(point: Point, sizeM: number, bearing: number): number {
  return cellOf(point, sizeM) * COMPASS_POINTS + compassPoint(bearing);
}

/** The roads of one class that run one way through a cell. */
function lanesOf(piece: Piece, sizeM: number, roadClass: number): number {
  return cellFacing(piece, sizeM, piece.bearing) * ROAD_CLASSES + roadClass;
}

/** Monday to Friday share their hours. */
function hourOfWeek({ day, hour }: Moment): number {
  return Math.max(0, day - 4) * 24 + hour;
}

/** Night, leisure hours, or a working day's morning peak, middle or evening peak. */
function partOfDay({ day, hour }: Moment): number {
  if (hour < 7 || hour >= 21) return 0;
  if (day > 4 || hour >= 20) return 1;
  return 2 + Number(hour >= 10) + Number(hour >= 16);
}

/** From broad to narrow, so that the broad ones learn first. */
export function groupsOfRoad(piece: Piece, moment: Moment): Group[] {
  // Side street, main road or motorway. The bounds avoid round speeds, which many roads have.
  const roadClass = Number(piece.speed > 33 * KMH) + Number(piece.speed > 63 * KMH);
  const area = cellOf(piece, AREA_M) * ROAD_CLASSES + roadClass;
  const street = lanesOf(piece, STREET_M, roadClass);
  const hour = Math.floor(hourOfWeek(moment));
  const part = partOfDay(moment);
  return [
    group(0, 600, roadClass),
    group(1, 3000, hour * ROAD_CLASSES + roadClass),
    group(2, 10_000, moment.day * 4 + Math.floor(moment.hour / 6)),
    group(3, 200, area),
    group(4, 150, street),
    group(5, 75, lanesOf(piece, SPOT_M, roadClass)),
    group(6, 400, lanesOf(piece, AREA_M, roadClass) * PARTS_OF_DAY + part),
    group(7, 200, street * PARTS_OF_DAY + part),
    group(8, 1000, area * HOURS_OF_WEEK + hour),
  ];
}

/** These learn what no road shows: getting going, pulling up, and leaving the planned route. */
export function groupsOfTrip({ from, to, moment, underWay }: Occasion): Group[] {
  const groups = [
    group(9, 15_000, Math.floor(hourOfWeek(moment) * 2)),
    group(10, 5000, cellOf(to, SPOT_M)),
  ];
  if (underWay) return groups;
  const { bearing } = new RouteLine([from, to]).at(0);
  return [
    ...groups,
    group(11, 10_000, cellFacing(from, STREET_M, bearing)),
    group(12, 10_000, cellOf(from, SPOT_M)),
  ];
}
