import {
  MINUTE_MS,
  type Point,
  type TrafficLevel,
  type TrafficStretch,
  type Vehicle,
} from '@pannier/domain';

import type { Moment } from '../../traffic/usual/layers';
import type { Prediction } from '../../traffic/usual/outcomes';
import type { Engine } from './engine';
import { type Path, piecesAfter } from './path';

/** Live traffic says nothing about a departure farther from now than this. */
const LIVE_WITHIN_MS = 20 * MINUTE_MS;

export interface Conditions {
  vehicle: Vehicle;
  moment: Moment;
  live: boolean;
  /** How many times the usual time every road takes just now. */
  pace: number;
}

export interface TimedPath extends Path {
  moment: Moment;
  /** Seconds from each point to the end, before whole trips correct them. */
  leftS: number[];
  /** Of the segment that follows each point. */
  levels: (TrafficLevel | undefined)[];
  /** Whether a closed road lies between open ones. A route may begin or end on one. */
  closed: boolean;
}

export function conditionsFor(
  engine: Engine,
  vehicle: Vehicle,
  place: Point,
  departAtMs = engine.nowMs(),
): Conditions {
  const live = Math.abs(departAtMs - engine.nowMs()) <= LIVE_WITHIN_MS;
  const pace =
    live && vehicle !== 'bike' ? engine.pace.factorIn(engine.zones.nearest(place).id) : 1;
  return { vehicle, live, pace, moment: engine.zones.momentAt(place, departAtMs) };
}

export function totalS(path: TimedPath): number {
  return path.leftS[0] ?? 0;
}

/** What is left of a path from one of its points, for whole trips to correct. */
export function predictionOf(path: TimedPath, underWay: boolean, index = 0): Prediction {
  const { line, moment, leftS } = path;
  const [from, to] = [line.at(line.metresTo(index)), line.at(line.lengthM)];
  return { from, to, moment, underWay, predictedS: leftS[index] ?? 0 };
}

/** The one place where a way is given its time: usual speeds, with live traffic on top. */
export function timePath(engine: Engine, path: Path, conditions: Conditions): TimedPath {
  const { vehicle, moment, live, pace } = conditions;
  const leftS = path.line.points.map(() => 0);
  const levels: TimedPath['levels'] = [];
  let closures = '';
  let seconds = 0;
  let factor = 1;

  for (let index = leftS.length - 2; index >= 0; index--) {
    const pieces = piecesAfter(path, index);
    const road = live && pieces[0] ? engine.live.roadUnder(pieces[0]) : undefined;
    for (const piece of pieces.toReversed()) {
      // Bikes pass a queue. For the others, Valhalla reports the slowed speed that it was fed.
      const queue = vehicle === 'bike' ? undefined : road;
      if (queue) piece.speed = queue.mapSpeed;
      factor = engine.usual.factorOn(piece, vehicle, moment) * pace;
      const usualS = (piece.lengthM / piece.speed) * factor;
      seconds += queue ? queue.secondsOver(piece.lengthM, usualS) : usualS;
    }
    // A junction is as slow as the road that follows it.
    seconds += (path.turnsS[index] ?? 0) * factor;
    leftS[index] = seconds;
    levels[index] = pieces[0] ? road?.level : levels[index + 1];
    if (pieces[0]) closures += road?.closed ? 'x' : '-';
  }
  return { ...path, moment, leftS, levels, closed: /-x+-/.test(closures) };
}

export function trafficStretches(levels: (TrafficLevel | undefined)[]): TrafficStretch[] {
  const stretches: TrafficStretch[] = [];
  levels.forEach((level, index) => {
    const last = stretches.at(-1);
    if (last && last.level === level && last.toIndex === index) last.toIndex += 1;
    else if (level) stretches.push({ level, fromIndex: index, toIndex: index + 1 });
  });
  return stretches;
}
