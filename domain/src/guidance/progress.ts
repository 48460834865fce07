import { distanceM, type Point } from '../common/geo';
import type { RouteLine, Spot } from './routeLine';

/** A fix farther than this from a route has left it. */
export const OFF_ROUTE_M = 50;

/** Phones report an unknown heading or speed as null or as a negative number. */
export interface MovingPoint extends Point {
  heading?: number | null | undefined;
  speed?: number | null | undefined;
}

export interface Progress {
  /** Metres of the route that lie behind the rider. Hand it back with the next fix. */
  alongM: number;
  /** False when the fix is over 50 m from every part of the route. `alongM` is then unchanged. */
  onRoute: boolean;
  /** Whether the rider is heading against the route. Null while they stand still. */
  backwards: boolean | null;
}

const SLOWEST_SPEED_WITH_HEADING = 1.5;
/** Within 45° of straight back. */
const BACKWARDS_FROM = Math.SQRT1_2;

// Where a route passes a place twice, each pass is scored in metres: its distance from the fix,
// plus a doubt for each thing the rider would have had to do to be on it.
const DOUBT_PER_METRE_SKIPPED = 0.25;
const MOST_DOUBT_OF_SKIPPING = OFF_ROUTE_M;
const MOST_DOUBT_OF_GOING_BACK = 60;
const DOUBT_OF_FACING_BACKWARDS = 70;

/** The direction of travel, or null when the phone stands still and its heading is noise. */
export function travelHeading({ heading, speed }: MovingPoint): number | null {
  const moving = (speed ?? 0) >= SLOWEST_SPEED_WITH_HEADING;
  return moving && typeof heading === 'number' && heading >= 0 ? heading % 360 : null;
}

/** Places a fix on a route, given how far along it the rider was at the fix before. */
export function followRoute(line: RouteLine, fix: MovingPoint, previousM = 0): Progress {
  const movedM = distanceM(line.at(previousM), fix);
  const heading = travelHeading(fix);

  /** From -1 when heading along this bearing to 1 when heading straight against it. */
  const against = (bearing: number): number =>
    heading === null ? 0 : -Math.cos(((heading - bearing) * Math.PI) / 180);

  function doubtOf({ alongM, bearing }: Spot): number {
    const skippedM = Math.max(0, alongM - previousM - movedM);
    return (
      Math.min(skippedM * DOUBT_PER_METRE_SKIPPED, MOST_DOUBT_OF_SKIPPING) +
      Math.min(Math.max(0, previousM - alongM), MOST_DOUBT_OF_GOING_BACK) +
      Math.max(0, against(bearing)) * DOUBT_OF_FACING_BACKWARDS
    );
  }

  let best = { alongM: previousM, against: 0, score: Infinity };
  for (const spot of line.spotsNear(fix)) {
    const offM = distanceM(spot, fix);
    const score = offM <= OFF_ROUTE_M ? offM + doubtOf(spot) : Infinity;
    if (score < best.score) best = { alongM: spot.alongM, against: against(spot.bearing), score };
  }

  // Holding still through a short slip hides GPS jitter. It also lets the doubt add up when a rider
  // turns round early, until the way back scores better.
  const slippedM = previousM - best.alongM;
  const held = slippedM > 0 && slippedM < MOST_DOUBT_OF_GOING_BACK;
  return {
    alongM: held ? previousM : best.alongM,
    onRoute: best.score < Infinity,
    backwards: heading === null ? null : best.against > BACKWARDS_FROM,
  };
}
