import { formatPoint, type Point } from '@pannier/domain';

import type { Engine } from '../../routing/engine/engine';
import { pathOfRoute } from '../../routing/engine/path';
import { segmentMiddles } from '../grid';
import { LiveRoad } from './liveRoad';
import { edgesAt } from './liveTraffic';
import type { RoadSpot } from './reports';

/** One block at a point, or every block from one point to another. */
export interface RoadsMeant {
  from: Point;
  to: Point | undefined;
  oneWay: boolean;
  isClosure: boolean;
}

async function spotsBetween({ valhalla }: Engine, from: Point, to: Point): Promise<RoadSpot[]> {
  const found = await valhalla.route({
    from,
    to,
    vehicle: 'car',
    endsWithinM: 0,
    // Otherwise naming a one-way street from its far end would mean the way round the block.
    preferences: { shortest: true, ignore_oneways: true, ignore_restrictions: true },
    alternates: 0,
    live: false,
    avoided: [],
    withSteps: false,
  });
  const middles = found.flatMap((route) => segmentMiddles(pathOfRoute(route).line));
  return middles.map(({ lat, lng, bearing }) => ({ lat, lng, heading: bearing }));
}

/** Finds the roads that an operator means: a spot in the middle of each, and their names. */
export async function findRoads(
  engine: Engine,
  { from, to, oneWay, isClosure }: RoadsMeant,
): Promise<{ spots: RoadSpot[]; names: string[] }> {
  const spots = new Map<number, RoadSpot>();
  const names = new Set<string>();
  for (const meant of to ? await spotsBetween(engine, from, to) : [{ ...from, heading: null }]) {
    const heading = oneWay ? meant.heading : null;
    for (const edge of await edgesAt(engine.valhalla, { ...meant, heading }, isClosure)) {
      const { edgeId, middle } = new LiveRoad(edge);
      spots.set(edgeId, { lat: middle.lat, lng: middle.lng, heading: Math.round(middle.bearing) });
      names.add(edge.edge_info.names?.[0] ?? 'a road with no name');
    }
  }
  if (spots.size === 0) throw new Error(`There is no such road at ${formatPoint(from)}.`);
  return { spots: [...spots.values()], names: [...names] };
}
