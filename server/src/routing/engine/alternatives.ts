import { MAX_ROUTES, type Route, type RouteStep } from '@pannier/domain';

import type { Engine } from './engine';
import { type Candidate, findCandidates, type Trip } from './search';
import { stepsOf } from './steps';
import { predictionOf, totalS, trafficStretches } from './timing';

/** An alternative shares at most this much of its length with any route before it. */
const MOST_SHARED = 0.7;
const SLOWEST_ALTERNATIVE = { factor: 1.4, plusS: 120 };

function segmentsOf({ line }: Candidate): Map<string, number> {
  const segments = new Map<string, number>();
  line.points.forEach((from, index) => {
    const to = line.points[index + 1];
    const lengthM = line.metresTo(index + 1) - line.metresTo(index);
    if (to) segments.set(`${from.lat},${from.lng},${to.lat},${to.lng}`, lengthM);
  });
  return segments;
}

/** The fastest way, and those that differ from it in earnest and are still worth taking. */
function chooseRoutes(candidates: [Candidate, ...Candidate[]]): Candidate[] {
  const slowestS = totalS(candidates[0]) * SLOWEST_ALTERNATIVE.factor + SLOWEST_ALTERNATIVE.plusS;
  const chosen = new Map<Candidate, Map<string, number>>();
  for (const candidate of candidates) {
    if (chosen.size === MAX_ROUTES || totalS(candidate) > slowestS) break;
    const segments = segmentsOf(candidate);
    const isNearCopy = [...chosen.values()].some((earlier) => {
      let sharedM = 0;
      for (const [key, lengthM] of segments) if (earlier.has(key)) sharedM += lengthM;
      return sharedM >= MOST_SHARED * candidate.line.lengthM;
    });
    if (!isNearCopy) chosen.set(candidate, segments);
  }
  return [...chosen.keys()];
}

/** The street on which a route runs farthest beyond what any of the others does. */
function viaOf(steps: RouteStep[], others: RouteStep[][]): string {
  const metresOn = (street: string, route: RouteStep[]): number =>
    route.reduce((sum, step) => sum + (step.street === street ? step.distanceM : 0), 0);
  let best = { street: '', leadM: -Infinity };
  for (const { street } of steps.filter((step) => step.street)) {
    const elsewhereM = Math.max(0, ...others.map((other) => metresOn(street, other)));
    const leadM = metresOn(street, steps) - elsewhereM;
    if (leadM > best.leadM) best = { street, leadM };
  }
  return best.street;
}

export async function findRoutes(engine: Engine, trip: Trip): Promise<Route[]> {
  const underWay = trip.heading !== undefined;
  const routes = chooseRoutes(await findCandidates(engine, trip, 'guided')).map((candidate) => {
    const time = engine.outcomes.travelTime(trip.vehicle, predictionOf(candidate, underWay));
    return {
      ...time,
      distanceM: Math.round(candidate.line.lengthM),
      polyline: candidate.found.geometry,
      steps: stepsOf(candidate, time.durationS),
      traffic: trafficStretches(candidate.levels),
    };
  });
  return routes.map((route) => {
    const others = routes.filter((other) => other !== route).map((other) => other.steps);
    return { ...route, via: viaOf(route.steps, others) };
  });
}
