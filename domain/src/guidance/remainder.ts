import { distanceM } from '../common/geo';
import { encodeLine } from '../routing/line';
import type { Route } from '../routing/route';
import { type Course, guidanceAt } from './course';
import type { RouteLine, Spot } from './routeLine';

const SAMPLE_EVERY_M = 40;
const SAME_ROAD_M = 15;

/** What is left of a course, as a route of its own with no traffic on it. */
export function remainderOf(course: Course, alongM: number): Route {
  const { current, toNextM, turnsLeft, leftM, leftS, next } = guidanceAt(course, alongM);
  const points = course.line.slice(alongM);
  const dropped = course.line.points.length - points.length;
  const { turn, street, instruction } = current;
  const steps = [
    {
      turn,
      street,
      instruction,
      pointIndex: 0,
      distanceM: toNextM,
      durationS: leftS - next.toEndS,
    },
    ...course.route.steps
      .slice(-turnsLeft)
      .map((step) => ({ ...step, pointIndex: step.pointIndex - dropped })),
  ];
  return {
    ...course.route,
    polyline: encodeLine(points),
    distanceM: leftM,
    durationS: leftS,
    steps,
    traffic: [],
  };
}

/** The same route under other traffic. */
export function retimed(
  route: Route,
  { durationS, traffic }: Pick<Route, 'durationS' | 'traffic'>,
): Route {
  const scale = route.durationS > 0 ? durationS / route.durationS : 1;
  const steps = route.steps.map((step) => ({ ...step, durationS: step.durationS * scale }));
  return { ...route, durationS, traffic, steps };
}

/** Spots along `line` that lie on none of `others`. With none, it takes no road of its own. */
export function spotsApart(line: RouteLine, others: RouteLine[]): Spot[] {
  const count = Math.floor(line.lengthM / SAMPLE_EVERY_M);
  return Array.from({ length: count }, (_, index) => line.at((index + 1) * SAMPLE_EVERY_M)).filter(
    (spot) =>
      others.every((other) =>
        other.spotsNear(spot).every((near) => distanceM(near, spot) > SAME_ROAD_M),
      ),
  );
}
