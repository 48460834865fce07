import { SECOND_MS } from '../common/time';
import { WORST_USABLE_ACCURACY_M } from '../pings/ping';
import { followRoute, type MovingPoint } from './progress';
import type { RouteLine } from './routeLine';

/** A GPS jump is over within this time, and a wrong turn is not. */
const STRAYING_LIMIT_MS = 3 * SECOND_MS;
/** A hairpin or a wobble of the heading is over in fewer. */
const WRONG_WAY_FIXES = 4;

export interface GuidanceFix extends MovingPoint {
  accuracy?: number | null | undefined;
  takenAtMs: number;
}

/** Where a rider stands in relation to one route. */
export interface Footing {
  alongM: number;
  /** When the present run of fixes off the route began. Null while on it. */
  offSinceMs: number | null;
  /** How many fixes in a row headed against the route, not counting those at a standstill. */
  backwardFixes: number;
}

export const AT_THE_START: Footing = { alongM: 0, offSinceMs: null, backwardFixes: 0 };

export function isAccurate({ accuracy }: Pick<GuidanceFix, 'accuracy'>): boolean {
  return (accuracy ?? 0) <= WORST_USABLE_ACCURACY_M;
}

export function nextFooting(line: RouteLine, footing: Footing, fix: GuidanceFix): Footing {
  if (!isAccurate(fix)) return footing;
  const { alongM, onRoute, backwards } = followRoute(line, fix, footing.alongM);
  return {
    alongM,
    offSinceMs: onRoute ? null : (footing.offSinceMs ?? fix.takenAtMs),
    backwardFixes: backwards === false ? 0 : footing.backwardFixes + (backwards ? 1 : 0),
  };
}

/** A fix lay over 50 m from the route, and none in the next 3 s was back within it. */
export function needsNewRoute({ offSinceMs }: Footing, nowMs: number): boolean {
  return offSinceMs !== null && nowMs - offSinceMs >= STRAYING_LIMIT_MS;
}

/** The rider is on the route, so it stands, but they are riding it backwards. */
export function isWrongWay({ backwardFixes }: Footing): boolean {
  return backwardFixes >= WRONG_WAY_FIXES;
}
