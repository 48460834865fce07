import { distanceM, type Point, type Vehicle } from '@pannier/domain';

import { unlessUnroutable } from '../failures';
import { MAX_AVOIDED_ROADS } from '../valhallaConfig';
import type { Engine } from './engine';
import { pathOfRoute } from './path';
import type { FoundRoute } from './replies';
import { conditionsFor, type TimedPath, timePath, totalS } from './timing';
import type { Search } from './valhalla';

// Valhalla's first answer is the most comfortable one. The second setting finds the quick way
// through side streets, which `shortest` would take through car parks.
const PREFERENCES: Record<Vehicle, object[]> = {
  bike: [{}],
  motorbike: [{}, { maneuver_penalty: 0, use_distance: 0.7 }],
  car: [
    {},
    {
      maneuver_penalty: 0,
      use_distance: 0.8,
      use_highways: 1,
      use_living_streets: 0.5,
      service_penalty: 15,
    },
  ],
};

/** A bike is not sent a quicker way that is this much less pleasant, as a main road is. */
const MOST_ADDED_DISCOMFORT = 1.1;
const AT_AN_END_M = 30;
/** The road nearest to a fix is often a side street or the other carriageway, with a long way round. */
const GPS_ERROR_M = 15;

export interface Trip {
  from: Point;
  to: Point;
  vehicle: Vehicle;
  heading?: number | undefined;
  departAtMs?: number | undefined;
}

/** `rough` is one quick search, whose way may not be the fastest. `guided` adds instructions. */
export type Effort = 'rough' | 'thorough' | 'guided';

export interface Candidate extends TimedPath {
  found: FoundRoute;
}

/** Valhalla's bikes ignore closures, so they are told which roads to avoid. */
async function searchForBike(engine: Engine, search: Search): Promise<FoundRoute[]> {
  const { from, to } = search;
  const closures = (search.live ? engine.live.closures() : [])
    .map((road) => ({ road, detourM: distanceM(from, road.middle) + distanceM(road.middle, to) }))
    .sort((a, b) => a.detourM - b.detourM)
    .slice(0, MAX_AVOIDED_ROADS)
    .map(({ road }) => road);
  const avoiding = (roads: typeof closures): Promise<FoundRoute[]> =>
    engine.valhalla.route({ ...search, avoided: roads.map((road) => road.middle) });
  const inBetween = closures.filter(
    (road) => Math.min(road.metresFrom(from), road.metresFrom(to)) > AT_AN_END_M,
  );
  if (inBetween.length === closures.length) return avoiding(closures);
  return (await avoiding(closures).catch(unlessUnroutable)) ?? avoiding(inBetween);
}

function keepingOffMainRoads(candidates: Candidate[]): Candidate[] {
  const [calmest] = candidates;
  if (!calmest) return [];
  return candidates.filter(
    (other) =>
      totalS(other) >= totalS(calmest) ||
      other.found.weight <= calmest.found.weight * MOST_ADDED_DISCOMFORT,
  );
}

/** Ways to make a trip, fastest first. There is always one, or it throws. */
export async function findCandidates(
  engine: Engine,
  trip: Trip,
  effort: Effort,
): Promise<[Candidate, ...Candidate[]]> {
  const conditions = conditionsFor(engine, trip.vehicle, trip.from, trip.departAtMs);
  const byBike = trip.vehicle === 'bike';
  const settings = PREFERENCES[trip.vehicle].slice(0, effort === 'rough' ? 1 : undefined);
  const answers = await Promise.all(
    settings.map((preferences) => {
      const search: Search = {
        ...trip,
        endsWithinM: GPS_ERROR_M,
        preferences,
        live: conditions.live,
        avoided: [],
        alternates: effort === 'rough' ? 0 : 2,
        withSteps: effort === 'guided',
      };
      return byBike ? searchForBike(engine, search) : engine.valhalla.route(search);
    }),
  );
  const distinct = new Map(answers.flat().map((found) => [found.geometry, found]));
  const timed = Array.from(distinct.values(), (found) => ({
    ...timePath(engine, pathOfRoute(found), conditions),
    found,
  }));
  const allowed = byBike ? keepingOffMainRoads(timed) : timed;
  return allowed.sort((a, b) => totalS(a) - totalS(b)) as [Candidate, ...Candidate[]];
}
