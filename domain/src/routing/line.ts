import polyline from '@mapbox/polyline';

import type { Point } from '../common/geo';

const DECIMALS = 6;

/** A line as an encoded polyline with six decimals, the form in which routes travel. */
export function encodeLine(points: readonly Point[]): string {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    DECIMALS,
  );
}

export function decodeLine(encoded: string): Point[] {
  return polyline.decode(encoded, DECIMALS).map(([lat, lng]) => ({ lat, lng }));
}
