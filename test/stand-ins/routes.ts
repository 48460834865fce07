import {
  distanceM,
  encodeLine,
  type Point,
  type Route,
  RouteLine,
  type RouteStep,
} from '@pannier/domain';
import CheapRuler from 'cheap-ruler';

const ORIGIN = { lat: 48.8566, lng: 2.3522 };
const POINT_EVERY_M = 20;
const ruler = new CheapRuler(ORIGIN.lat, 'meters');

/** The point so many metres east and north of the test zone's centre. */
export function metresFromCentre(east: number, north: number): Point {
  const [lng, lat] = ruler.offset([ORIGIN.lng, ORIGIN.lat], east, north);
  return { lat, lng };
}

/** A route as the server sends it, ridden at `speed` m/s, with a turn onto "Street N" at each corner. */
export function routeThrough(corners: Point[], { speed = 5, via = 'Street 0' } = {}): Route {
  const outline = new RouteLine(corners);
  const points: Point[] = [];
  const steps = corners.map((corner, index): RouteStep => {
    const startM = outline.metresTo(index);
    const lengthM = distanceM(corner, corners[index + 1] ?? corner);
    const measures = { pointIndex: points.length, distanceM: lengthM, durationS: lengthM / speed };
    const count = Math.max(1, Math.round(lengthM / POINT_EVERY_M));
    for (let step = 0; step < count; step += 1)
      points.push(outline.at(startM + (lengthM * step) / count));

    const street = `Street ${index}`;
    if (index === 0)
      return { ...measures, street, turn: 'depart', instruction: `Set off on ${street}` };
    if (index === corners.length - 1)
      return { ...measures, street: '', turn: 'arrive', instruction: 'Arrive at your stop' };
    const bend = (outline.at(startM + 1).bearing - outline.at(startM - 1).bearing + 360) % 360;
    const turn = bend < 180 ? 'right' : 'left';
    return { ...measures, street, turn, instruction: `Turn ${turn} onto ${street}` };
  });
  const durationS = outline.lengthM / speed;
  return {
    durationS,
    earliestS: durationS,
    latestS: durationS,
    distanceM: outline.lengthM,
    via,
    polyline: encodeLine(points),
    steps,
    traffic: [],
  };
}
