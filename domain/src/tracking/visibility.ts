import { distanceM, type Point } from '../common/geo';
import { MINUTE_MS } from '../common/time';
import { blurPoint } from '../orders/masking';

// A blurred point lies up to 142 m from its door, so this hides at least 80 m around the door.
const PRIVATE_RADIUS_M = 225;
const AT_STORE_M = 150;
// A pick-up's time is held after the step before it, while a slow phone's fixes keep theirs.
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

interface Sighting {
  position: Point & { at: string };
  /** When the server last heard from the rider. */
  heardAt: string;
  pickedUpAt: string;
  store: Point;
  door: Point;
  /** Of the rider's other orders: those on board, and those that ended on this trip. */
  otherDoors: Point[];
}

function isFromThisTrip({ position, heardAt, pickedUpAt, store }: Sighting): boolean {
  const pickedUpMs = Date.parse(pickedUpAt);
  const sincePickUp =
    Date.parse(heardAt) >= pickedUpMs && Date.parse(position.at) >= pickedUpMs - CLOCK_SLACK_MS;
  return sincePickUp || distanceM(position, store) <= AT_STORE_M;
}

/** The circle is around the blurred door, so where the marker comes back gives no door away. */
function isAtAnotherDoor({ position, door, otherDoors }: Sighting): boolean {
  return otherDoors.some(
    (other) =>
      distanceM(position, blurPoint(other)) <= PRIVATE_RADIUS_M &&
      distanceM(position, other) < distanceM(position, door),
  );
}

/** Whether the customer of an order on board may see this position of their rider. */
export function mayShowPosition(sighting: Sighting): boolean {
  return isFromThisTrip(sighting) && !isAtAnotherDoor(sighting);
}
