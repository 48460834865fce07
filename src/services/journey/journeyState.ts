import { distanceM, type GuidanceFix, MAX_ROUTES, type Point } from '@pannier/domain';

import { advance, differsFrom, isOn, quickestFirst, secondsSlower, type Way } from './way';

/** A smaller gain is not worth a rider's attention. */
const LEAST_SAVING_S = 60;
/** Room to park and find the door. */
const DOORSTEP_M = 75;

export interface JourneyState {
  fix: GuidanceFix | null;
  followed: Way | null;
  /** Those that the rider can still take, quickest first. */
  alternatives: Way[];
  /** The first alternative is being offered as a faster route. */
  offering: boolean;
  /** A road ahead on the followed route is closed. */
  closed: boolean;
  /** How much slower the rider has knowingly let their route be. */
  toleratedS: number;
  /** Whether a route is wanted, and how the search for it stands. */
  search: 'none' | 'searching' | 'failed';
}

export const NOT_STARTED: JourneyState = {
  fix: null,
  followed: null,
  alternatives: [],
  offering: false,
  closed: false,
  toleratedS: 0,
  search: 'searching',
};

export function withFix(state: JourneyState, fix: GuidanceFix): JourneyState {
  const followed = state.followed && advance(state.followed, fix);
  const moved = state.alternatives.map((way) => advance(way, fix));
  if (!followed || !isOn(followed)) return { ...state, fix, followed, alternatives: moved };
  const alternatives = moved.filter(isOn);
  const offering = state.offering && alternatives[0] === moved[0];
  return { ...state, fix, followed, alternatives, offering, search: 'none' };
}

export function withRoutes(
  { fix }: JourneyState,
  [followed, ...alternatives]: Way[],
): JourneyState {
  return { ...NOT_STARTED, fix, followed: followed ?? null, alternatives, search: 'none' };
}

/** The rider keeps their route, and is offered another only once it gains more than it does now. */
export function withOfferDeclined(state: JourneyState): JourneyState {
  const {
    followed,
    alternatives: [best],
  } = state;
  const toleratedS = followed && best ? Math.max(0, secondsSlower(followed, best)) : 0;
  return { ...state, offering: false, toleratedS };
}

export function withChoice(state: JourneyState, chosen: Way): JourneyState {
  const left = state.followed && !state.closed ? [state.followed] : [];
  const alternatives = quickestFirst([
    ...left,
    ...state.alternatives.filter((way) => way !== chosen),
  ]);
  return withOfferDeclined({
    ...state,
    followed: chosen,
    alternatives,
    closed: false,
    search: 'none',
  });
}

export function withTraffic(
  state: JourneyState,
  followed: Way,
  closed: boolean,
  found: Way[],
): JourneyState {
  const others = found.filter((way) => differsFrom(way, followed));
  const alternatives = quickestFirst(others).slice(0, MAX_ROUTES - 1);
  const [best] = alternatives;
  const gains = best && secondsSlower(followed, best) >= state.toleratedS + LEAST_SAVING_S;
  return { ...state, followed, alternatives, closed, offering: gains === true };
}

export function hasArrived({ followed, search }: JourneyState): boolean {
  return search === 'none' && followed?.guidance.arrived === true;
}

/** The route is done, and the rider is looking for the door. */
export function isAtDoorstep({ followed, fix }: JourneyState, stop: Point): boolean {
  if (!followed?.guidance.arrived || !fix) return false;
  const { line } = followed.course;
  return distanceM(fix, stop) <= distanceM(line.at(line.lengthM), stop) + DOORSTEP_M;
}
