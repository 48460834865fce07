import {
  AT_THE_START,
  type Course,
  type Footing,
  type Guidance,
  guidanceAt,
  type GuidanceFix,
  isWrongWay,
  nextFooting,
  prepareCourse,
  type Route,
  spotsApart,
} from '@pannier/domain';

/** A route, and where the rider stands on it. */
export interface Way {
  id: string;
  course: Course;
  footing: Footing;
  guidance: Guidance;
}

let waysMade = 0;

export function advance({ id, course, footing }: Omit<Way, 'guidance'>, fix: GuidanceFix): Way {
  const next = nextFooting(course.line, footing, fix);
  return { id, course, footing: next, guidance: guidanceAt(course, next.alongM) };
}

export function startWay(route: Route, fix: GuidanceFix): Way {
  waysMade += 1;
  // A rough fix is better than none for finding where to join a route.
  const joining = { ...fix, accuracy: null };
  return advance(
    { id: `way-${waysMade}`, course: prepareCourse(route), footing: AT_THE_START },
    joining,
  );
}

export function isOn({ footing }: Way): boolean {
  return footing.offSinceMs === null;
}

export function isHeadingAlong(way: Way): boolean {
  return isOn(way) && way.footing.backwardFixes === 0;
}

export function mustTurnRound({ footing, guidance }: Way): boolean {
  return isWrongWay(footing) && !guidance.arrived;
}

export function differsFrom(way: Way, other: Way): boolean {
  return spotsApart(way.course.line, [other.course.line]).length > 0;
}

/** Negative when `way` is the quicker. */
export function secondsSlower(way: Way, than: Way): number {
  return way.guidance.leftS - than.guidance.leftS;
}

export function quickestFirst(ways: Way[]): Way[] {
  return [...ways].sort(secondsSlower);
}
