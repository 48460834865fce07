import {
  estimateRide,
  type Point,
  type Stop,
  type StopKind,
  type TravelTime,
  type Vehicle,
} from '@pannier/domain';

/** The ride to a stop from the one before it. */
export type Leg = TravelTime;

/** The way to the next stop, with the time that is left at each of its points. */
export type Course = Record<keyof TravelTime, number[]> & { polyline: string };

// Raise this when a stored shape changes. What has another format is worked out again.
export const JOURNEY_FORMAT = 1;

export interface StoredPlan {
  format: number;
  vehicle: Vehicle;
  stops: Stop[];
  legs: Leg[];
  /** Null when the rider is at the first stop, or no road leads there. */
  course: Course | null;
  /** Where the rider was. */
  from: Point;
}

export interface StoredChoice {
  format: number;
  orderId: string;
  kind: StopKind;
  polyline: string;
  chosenAt: string;
  /** The orders that the rider had then. A later one reopens the question of which stop is first. */
  orderIds: string[];
}

export const NO_RIDE: Leg = { durationS: 0, earliestS: 0, latestS: 0 };

/** A leg by straight line, with a range as wide as such a guess deserves. */
export function estimateLeg(from: Point, to: Point, vehicle: Vehicle): Leg {
  const { durationS } = estimateRide(from, to, vehicle);
  return { durationS, earliestS: durationS * 0.7, latestS: durationS * 1.7 };
}

export function isSameStop(a: Pick<Stop, 'orderId' | 'kind'>, b: Stop | undefined): boolean {
  return a.orderId === b?.orderId && a.kind === b.kind;
}
