import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  decodeLine,
  distanceM,
  followRoute,
  type MovingPoint,
  OFF_ROUTE_M,
  type Point,
  RouteLine,
  type Stop,
  stopsOf,
} from '@pannier/domain';

import {
  type Course,
  estimateLeg,
  JOURNEY_FORMAT,
  type Leg,
  type StoredChoice,
  type StoredPlan,
} from './plan';
import type { Situation } from './rows';

/** Where no road led to the next stop, the engine is asked again once the rider is this far on. */
const ASK_AGAIN_AFTER_M = 300;

/** A rider's stops in sequence, with what is left of the ride to each. */
export interface Itinerary {
  stops: Stop[];
  legs: Leg[];
  /** The road from the rider to the first stop, where there is a route. */
  roadAhead?: { id: string; points: () => Point[] };
}

function timeLeft(course: Course, line: RouteLine, alongM: number): Leg {
  let next = 1;
  while (next < line.points.length - 1 && line.metresTo(next) < alongM) next += 1;
  const gapM = line.metresTo(next) - line.metresTo(next - 1);
  const toGo = gapM > 0 ? (line.metresTo(next) - alongM) / gapM : 0;
  const at = (seconds: number[]): number =>
    (seconds[next - 1] ?? 0) * toGo + (seconds[next] ?? 0) * (1 - toGo);
  return {
    durationS: at(course.durationS),
    earliestS: at(course.earliestS),
    latestS: at(course.latestS),
  };
}

/** One revision of a stored journey, ready to have pings placed on it. */
export class Journey {
  readonly revision: string | null;
  readonly outdated: boolean;
  readonly choice: StoredChoice | undefined;
  private readonly plan: StoredPlan | undefined;
  private readonly roadId: string;
  private alongM = 0;
  private lastOnRoute: MovingPoint | undefined;

  constructor(
    stored: Pick<Situation, 'revision' | 'outdated' | 'plan' | 'choice'>,
    earlier?: Journey,
  ) {
    this.revision = stored.revision;
    this.roadId = stored.revision ?? randomUUID();
    this.lastOnRoute = earlier?.lastOnRoute;
    this.outdated = stored.outdated ?? true;
    this.plan = stored.plan?.format === JOURNEY_FORMAT ? stored.plan : undefined;
    this.choice = stored.choice?.format === JOURNEY_FORMAT ? stored.choice : undefined;
  }

  /** What was left of the journey when the rider was last seen on its route. */
  lastKnown(situation: Situation): Itinerary | undefined {
    return this.lastOnRoute && this.follow(situation, this.lastOnRoute);
  }

  /** Nothing when the plan was for other stops, or the rider has left its route. */
  follow({ orders, vehicle }: Situation, position: MovingPoint): Itinerary | undefined {
    if (this.plan?.vehicle !== vehicle) return undefined;
    const { stops, legs, course, from } = this.plan;
    const [next] = stops;
    const due = orders.flatMap(stopsOf);
    const isPlanned = (stop: Stop): boolean => stops.some((each) => isDeepStrictEqual(each, stop));
    if (!next || due.length !== stops.length || !due.every(isPlanned)) return undefined;
    if (next.reached) return { stops, legs };

    const startingWith = (leg: Leg): Itinerary => ({ stops, legs: legs.with(0, leg) });
    const movedM = distanceM(from, position);
    if (!course) {
      if (movedM > ASK_AGAIN_AFTER_M) return undefined;
      return startingWith(estimateLeg(position, next.point, vehicle));
    }

    // Kept between pings, a city's lines would be a third of the server's memory.
    const line = new RouteLine(decodeLine(course.polyline));
    const { alongM, onRoute } = followRoute(line, position, this.alongM);
    // A rider who is still indoors, far from where the route starts, has not left it.
    if (!onRoute && movedM > OFF_ROUTE_M) return undefined;
    this.lastOnRoute = position;
    const doneM = (this.alongM = onRoute ? alongM : 0);
    const roadAhead = { id: this.roadId, points: () => line.slice(doneM) };
    return { ...startingWith(timeLeft(course, line, doneM)), roadAhead };
  }
}
