import {
  bestSchedule,
  encodeLine,
  estimateRide,
  formatPoint,
  type Point,
  type RideTime,
  type Stop,
  type Vehicle,
} from '@pannier/domain';

import { roadMarks } from '../../traffic/grid';
import { unlessUnroutable } from '../failures';
import { type Course, estimateLeg, type Leg, NO_RIDE } from '../journeys/plan';
import type { Engine } from './engine';
import { timeLine } from './retiming';
import { type Effort, findCandidates, type Trip } from './search';
import { predictionOf, type TimedPath } from './timing';

/** A thorough search seldom beats a rough one by more than this. */
const BEST_CASE_OF_ROUGH = 0.75;
const CHECKPOINT_SPACING_M = 25;

export interface PlanRequest {
  from: Point;
  heading: number | undefined;
  vehicle: Vehicle;
  sequences: Stop[][];
  /** What is left of the route that the rider chose. */
  chosen: { stop: Stop; points: Point[] } | undefined;
}

export interface PlanReply {
  stops: Stop[];
  legs: Leg[];
  course: Course | null;
  roadMarks: number[];
}

/** Without a path where no road leads. */
type TimedLeg = { time: Leg; path?: TimedPath };

type Start = Pick<Trip, 'vehicle' | 'heading'>;

function timeLeft(
  engine: Engine,
  { vehicle, heading }: Start,
  path: TimedPath,
  index: number,
): Leg {
  const underWay = index > 0 || heading !== undefined;
  return engine.outcomes.travelTime(vehicle, predictionOf(path, underWay, index));
}

function legOver(engine: Engine, start: Start, path: TimedPath): TimedLeg {
  return { path, time: timeLeft(engine, start, path, 0) };
}

async function findLeg(engine: Engine, trip: Trip, effort: Effort): Promise<TimedLeg> {
  if (estimateRide(trip.from, trip.to, trip.vehicle).durationS === 0) return { time: NO_RIDE };
  const found = await findCandidates(engine, trip, effort).catch(unlessUnroutable);
  return found
    ? legOver(engine, trip, found[0])
    : { time: estimateLeg(trip.from, trip.to, trip.vehicle) };
}

/** Quick times for weighing an offer. They run in turn, to leave room for riders' own requests. */
export async function roughTimes(engine: Engine, trips: Trip[]): Promise<number[]> {
  const times: number[] = [];
  for (const trip of trips) times.push((await findLeg(engine, trip, 'rough')).time.durationS);
  return times;
}

function courseOver(engine: Engine, start: Start, path: TimedPath): Course {
  const { line } = path;
  let lastM = -Infinity;
  const kept = [...line.points.entries()].filter(([index]) => {
    const isDue = line.metresTo(index) - lastM >= CHECKPOINT_SPACING_M;
    if (isDue) lastM = line.metresTo(index);
    return isDue || index === line.points.length - 1;
  });
  const left = kept.map(([index]) => timeLeft(engine, start, path, index));
  return {
    polyline: encodeLine(kept.map(([, point]) => point)),
    durationS: left.map((time) => time.durationS),
    earliestS: left.map((time) => time.earliestS),
    latestS: left.map((time) => time.latestS),
  };
}

/**
 * Picks the best sequence. Every leg starts at the best case of a rough search, and only the legs
 * of whichever sequence leads are searched thoroughly, until one leads on thorough times alone.
 */
export async function planJourney(engine: Engine, request: PlanRequest): Promise<PlanReply> {
  const { from, heading, vehicle, sequences, chosen } = request;
  const keyOf = (before: Stop | undefined, stop: Stop): string =>
    `${before ? formatPoint(before.point) : 'rider'} ${formatPoint(stop.point)}`;
  const tripsOf = (stops: Stop[]): [string, Trip][] =>
    stops.map((stop, index) => {
      const before = stops[index - 1];
      const start = before ? { from: before.point } : { from, heading };
      return [keyOf(before, stop), { ...start, to: stop.point, vehicle }];
    });

  const settled = new Map<string, TimedLeg>();
  if (chosen) {
    const path = await timeLine(engine, chosen.points, vehicle).catch(unlessUnroutable);
    const key = keyOf(undefined, chosen.stop);
    if (path && !path.closed) settled.set(key, legOver(engine, request, path));
  }
  for (const [first] of sequences) {
    if (first?.reached) settled.set(keyOf(undefined, first), { time: NO_RIDE });
  }

  const bestCaseS = new Map<string, number>();
  for (const [key, trip] of new Map(sequences.length > 1 ? sequences.flatMap(tripsOf) : [])) {
    if (settled.has(key)) continue;
    bestCaseS.set(key, (await findLeg(engine, trip, 'rough')).time.durationS * BEST_CASE_OF_ROUGH);
  }
  const rideS: RideTime = (before, stop) => {
    const key = keyOf(before, stop);
    return settled.get(key)?.time.durationS ?? bestCaseS.get(key) ?? 0;
  };

  const nowMs = engine.nowMs();
  for (;;) {
    const stops = bestSchedule(sequences, rideS, nowMs).map((visit) => visit.stop);
    const open = tripsOf(stops).find(([key]) => !settled.has(key));
    if (open) {
      settled.set(open[0], await findLeg(engine, open[1], 'thorough'));
      continue;
    }
    const legs = tripsOf(stops).flatMap(([key]) => settled.get(key) ?? []);
    return {
      stops,
      legs: legs.map((leg) => leg.time),
      course: legs[0]?.path ? courseOver(engine, request, legs[0].path) : null,
      roadMarks: legs.flatMap(({ path }) => (path ? roadMarks(path.line) : [])),
    };
  }
}
