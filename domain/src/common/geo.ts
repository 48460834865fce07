import CheapRuler from 'cheap-ruler';

export interface Point {
  lat: number;
  lng: number;
}

/** Straight-line metres, within 0.1% at city scale. */
export function distanceM(from: Point, to: Point): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
}
