import CheapRuler from 'cheap-ruler';

/** Of latitude anywhere, and of longitude at the equator. */
export const METRES_PER_DEGREE = 111_320;

export interface Point {
  lat: number;
  lng: number;
}

/** Straight-line metres, within 0.1% at city scale. */
export function distanceM(from: Point, to: Point): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
}
