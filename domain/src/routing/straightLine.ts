import type { Vehicle } from '../accounts/rider';
import { distanceM, type Point } from '../common/geo';

/** How much longer than the straight line a way through town usually is. */
const DETOUR = 1.35;
const TOWN_SPEED_KMH: Record<Vehicle, number> = { bike: 15, motorbike: 26, car: 24 };

/** A guess at the ride between two points, for when there is no route. */
export function estimateRide(
  from: Point,
  to: Point,
  vehicle: Vehicle,
): { distanceM: number; durationS: number } {
  const metres = distanceM(from, to) * DETOUR;
  return {
    distanceM: Math.round(metres),
    durationS: Math.round((metres * 3.6) / TOWN_SPEED_KMH[vehicle]),
  };
}
