import { type Point, RouteLine, type RouteTraffic, type Vehicle } from '@pannier/domain';

import { segmentMiddles } from '../../traffic/grid';
import { noRoute } from '../failures';
import type { Engine } from './engine';
import { pathOfTrace } from './path';
import { conditionsFor, predictionOf, type TimedPath, timePath, trafficStretches } from './timing';

/** A line whose roads come out this much shorter or longer than itself does not follow roads. */
const LENGTH_TOLERANCE = { share: 0.1, plusM: 30 };

/** Times a line that an earlier route gave, under the traffic as it is now. */
export async function timeLine(
  engine: Engine,
  points: Point[],
  vehicle: Vehicle,
): Promise<TimedPath> {
  const trace = await engine.valhalla.trace(points, vehicle, 'route');
  if (trace.edges.length === 0) throw noRoute();
  const path = pathOfTrace(trace);
  const { lengthM } = new RouteLine(points);
  const toleranceM = lengthM * LENGTH_TOLERANCE.share + LENGTH_TOLERANCE.plusM;
  if (Math.abs(path.line.lengthM - lengthM) > toleranceM) throw noRoute();
  return timePath(engine, path, conditionsFor(engine, vehicle, path.line.at(0)));
}

export async function retimeRoute(
  engine: Engine,
  { points, vehicle }: { points: Point[]; vehicle: Vehicle },
): Promise<RouteTraffic> {
  const timed = await timeLine(engine, points, vehicle);
  // The roads found may have other points than the caller's line, which the stretches must index.
  const levels = segmentMiddles(new RouteLine(points)).map(
    (spot) => engine.live.roadUnder(spot)?.level,
  );
  return {
    ...engine.outcomes.travelTime(vehicle, predictionOf(timed, true)),
    traffic: trafficStretches(levels),
    closed: timed.closed,
  };
}
