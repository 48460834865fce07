import CheapRuler from 'cheap-ruler';

import type { Point } from '../common/geo';

/** A zone's circle as a closed ring. Four sides give its northern, eastern, southern and western tips. */
export function zoneOutline(
  { center, radiusKm }: { center: Point; radiusKm: number },
  sides = 96,
): Point[] {
  const ruler = new CheapRuler(center.lat, 'kilometers');
  return Array.from({ length: sides + 1 }, (_, side) => {
    const [lng, lat] = ruler.destination(
      [center.lng, center.lat],
      radiusKm,
      (360 * (side % sides)) / sides,
    );
    return { lat, lng };
  });
}
