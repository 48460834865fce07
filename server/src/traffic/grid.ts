import { METRES_PER_DEGREE, type Point, type RouteLine, type Spot } from '@pannier/domain';

const MARK_CELL_M = 10;

export const COMPASS_POINTS = 8;

/** Numbers the square of about `sizeM` that a point lies in. It is the same on every map. */
export function cellOf({ lat, lng }: Point, sizeM: number): number {
  const perDegree = METRES_PER_DEGREE / sizeM;
  const row = Math.floor((lat + 90) * perDegree);
  const narrowing = Math.cos(((row / perDegree - 90) * Math.PI) / 180);
  return row * Math.ceil(360 * perDegree) + Math.floor((lng + 180) * perDegree * narrowing);
}

/** A point moved by so many metres north and east. */
export function shifted({ lat, lng }: Point, northM: number, eastM: number): Point {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

export function compassPoint(bearing: number): number {
  return Math.round((bearing * COMPASS_POINTS) / 360) % COMPASS_POINTS;
}

export function angleBetween(a: number, b: number): number {
  return Math.abs(((a - b + 540) % 360) - 180);
}

export function segmentMiddles(line: RouteLine): Spot[] {
  return line.points
    .slice(1)
    .map((_, index) => line.at((line.metresTo(index) + line.metresTo(index + 1)) / 2));
}

/** Both ends of each segment, with its direction. Lines that run along one road share a mark. */
export function roadMarks(line: RouteLine): number[] {
  const marks = segmentMiddles(line).flatMap(({ bearing }, index) =>
    line.points
      .slice(index, index + 2)
      .map((end) => cellOf(end, MARK_CELL_M) * COMPASS_POINTS + compassPoint(bearing)),
  );
  return [...new Set(marks)];
}
