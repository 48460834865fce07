import { distanceM, type Spot } from '@pannier/domain';

import { angleBetween, cellOf, COMPASS_POINTS, compassPoint, shifted } from '../grid';
import type { LiveRoad } from './liveRoad';

const CELL_M = 50;
// Filing the corners of a square at each step along a road leaves no cell that it touches out.
const STEP_M = 20;
const CORNERS = [-12, 12].flatMap((northM) => [-12, 12].map((eastM) => ({ northM, eastM })));
const SAME_LINE = { withinM: 1, withinDegrees: 15 };

function keysOf({ line }: LiveRoad): Set<number> {
  const keys = new Set<number>();
  for (let index = 0; index < line.points.length - 1; index++) {
    const [startM, endM] = [line.metresTo(index), line.metresTo(index + 1)];
    const steps = Math.ceil((endM - startM) / STEP_M);
    for (let nth = 0.5; nth < steps; nth++) {
      const spot = line.at(startM + ((endM - startM) * nth) / steps);
      for (const { northM, eastM } of CORNERS) {
        const cell = cellOf(shifted(spot, northM, eastM), CELL_M);
        keys.add(keyOf(cell, spot.bearing + SAME_LINE.withinDegrees));
        keys.add(keyOf(cell, spot.bearing + 360 - SAME_LINE.withinDegrees));
      }
    }
  }
  return keys;
}

function keyOf(cell: number, bearing: number): number {
  return cell * COMPASS_POINTS + compassPoint(bearing);
}

/** Finds the live road that a spot of a route lies on, since routes come without edge ids. */
export class RoadIndex {
  private readonly cells = new Map<number, Set<LiveRoad>>();

  add(road: LiveRoad): void {
    for (const key of keysOf(road)) {
      this.cells.set(key, (this.cells.get(key) ?? new Set<LiveRoad>()).add(road));
    }
  }

  remove(road: LiveRoad): void {
    for (const key of keysOf(road)) {
      const roads = this.cells.get(key);
      if (roads?.delete(road) && roads.size === 0) this.cells.delete(key);
    }
  }

  roadUnder(spot: Spot): LiveRoad | undefined {
    const isSame = (other: Spot): boolean =>
      angleBetween(spot.bearing, other.bearing) <= SAME_LINE.withinDegrees &&
      distanceM(spot, other) <= SAME_LINE.withinM;
    for (const road of this.cells.get(keyOf(cellOf(spot, CELL_M), spot.bearing)) ?? []) {
      if (road.line.spotsNear(spot).some(isSame)) return road;
    }
    return undefined;
  }
}
