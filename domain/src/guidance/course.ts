import { decodeLine } from '../routing/line';
import type { Route, RouteStep, TrafficLevel } from '../routing/route';
import { countStartedBy, RouteLine } from './routeLine';

export interface Circling {
  /** How far the exit points from the way in, in degrees clockwise. */
  exitAngle: number;
  clockwise: boolean;
}

export interface CourseStep extends RouteStep {
  /** Metres from the route's start to this turn. */
  startM: number;
  /** Seconds from this turn to the route's end. */
  toEndS: number;
  /** Set on a roundabout. */
  circling?: Circling;
}

/** A route made ready to be followed. */
export interface Course {
  route: Route;
  line: RouteLine;
  steps: CourseStep[];
  /** How far along the last stretch of each kind of jam ends. */
  jamEndsM: Partial<Record<TrafficLevel, number>>;
}

/** What lies ahead of a rider. */
export interface Guidance {
  /** The step being ridden. */
  current: CourseStep;
  next: CourseStep;
  toNextM: number;
  /** The turn after the next, when it follows too soon to be told on its own. */
  soonAfter: CourseStep | undefined;
  /** Counting the next one, and the arrival. */
  turnsLeft: number;
  leftM: number;
  leftS: number;
  /** The worst traffic still to come. */
  jamAhead: (typeof JAMS)[number] | undefined;
  arrived: boolean;
}

const JAMS = ['heavy', 'slow'] as const;
/** Roads bend where they meet a roundabout, so their direction is read this far from it. */
const SLIP_ROAD_M = 25;
const SOON_AFTER_M = 80;
const ARRIVED_M = 25;

function circlingOf(line: RouteLine, entryM: number, exitM: number): Circling {
  const turned = (fromM: number, toM: number): number =>
    ((line.at(toM).bearing - line.at(fromM).bearing + 540) % 360) - 180;
  // A short arc may be drawn straight. Its entry then bends against the circle.
  const curve = turned(entryM, (entryM + exitM) / 2) || -turned(entryM - SLIP_ROAD_M, entryM);
  return { exitAngle: turned(entryM - SLIP_ROAD_M, exitM + SLIP_ROAD_M), clockwise: curve > 0 };
}

export function prepareCourse(route: Route): Course {
  const line = new RouteLine(decodeLine(route.polyline));
  let toEndS = route.steps.reduce((sum, step) => sum + step.durationS, 0);
  const steps = route.steps.map((step, index) => {
    const placed: CourseStep = { ...step, startM: line.metresTo(step.pointIndex), toEndS };
    if (step.turn === 'roundabout') {
      const exitM = line.metresTo(route.steps[index + 1]?.pointIndex ?? step.pointIndex);
      placed.circling = circlingOf(line, placed.startM, exitM);
    }
    toEndS -= step.durationS;
    return placed;
  });
  const jamEndsM = Object.fromEntries(
    route.traffic.map(({ level, toIndex }) => [level, line.metresTo(toIndex)]),
  );
  return { route, line, steps, jamEndsM };
}

export function guidanceAt({ line, steps, jamEndsM }: Course, alongM: number): Guidance {
  const nextIndex = Math.min(countStartedBy(steps, alongM), steps.length - 1);
  const next = steps[nextIndex];
  if (!next) throw new Error('A route needs at least one step.');
  const current = steps[nextIndex - 1] ?? next;
  // A roundabout's own instruction already names the step that leaves it.
  const after = next.turn === 'roundabout' ? undefined : steps[nextIndex + 1];

  const toNextM = Math.max(0, next.startM - alongM);
  const shareOfStepLeft = toNextM === 0 ? 0 : toNextM / (next.startM - current.startM);
  const leftM = Math.max(0, line.lengthM - alongM);
  return {
    current,
    next,
    toNextM,
    soonAfter: after && after.startM - next.startM <= SOON_AFTER_M ? after : undefined,
    turnsLeft: steps.length - nextIndex,
    leftM,
    leftS: Math.max(0, next.toEndS + current.durationS * shareOfStepLeft),
    jamAhead: JAMS.find((level) => (jamEndsM[level] ?? 0) > alongM),
    arrived: leftM <= ARRIVED_M,
  };
}
