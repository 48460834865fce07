import { distanceM, SECOND_MS, type Vehicle } from '@pannier/domain';

import type { Engine } from '../../routing/engine/engine';
import { findCandidates } from '../../routing/engine/search';
import { predictionOf, totalS } from '../../routing/engine/timing';
import { unlessUnroutable } from '../../routing/failures';
import { type Fix, headingAt, isJump, matchTrail } from '../matching';
import { groupsOfRoad, groupsOfTrip, type Moment } from './layers';
import type { Outcome } from './outcomes';
import { type Passage, passagesOf } from './passages';
import type { Observation } from './speeds';

const FEWEST_FIXES = 4;
const SHORTEST_TRIP_M = 200;
/** A trip this many times longer than the straight line was not going from one end to the other. */
const MOST_ROUNDABOUT = 3;
/** Routing a trip costs three times as much as matching it, so some are not judged. */
const SHARE_JUDGED = { atStart: 0.5, onTheWay: 0.25 };
/** Roads' times add up, so they learn nearly the mean. A promise is best at the median. */
const MOST_SURPRISE = { road: 2, trip: 0.1 };

export type Unfit = 'too few fixes' | 'hardly moved' | 'fits no roads on the map';

/** What one trip has to teach. */
export interface Lesson {
  moment: Moment;
  passages: Passage[];
  outcomes: Outcome[];
}

/** Whether a trip's ends can be trusted, and it set out to get from one to the other. */
export function isDirectTrip(fixes: Fix[]): boolean {
  const [from, to] = [fixes[0], fixes.at(-1)];
  if (!from || !to || fixes.some((fix, nth) => isJump(fixes[nth - 1] ?? fix, fix))) return false;
  const riddenM = fixes.reduce((sum, fix, nth) => sum + distanceM(fixes[nth - 1] ?? fix, fix), 0);
  return riddenM >= SHORTEST_TRIP_M && riddenM <= MOST_ROUNDABOUT * distanceM(from, to);
}

/** The fix to judge a trip from, if any. Its name draws the lot, so every run draws the same. */
function drawJudgedFix(name: string, fixes: Fix[]): number | undefined {
  const lots = Buffer.from(name, 'base64url');
  const lot = lots.readUInt32BE(0) / 2 ** 32;
  if (lot < SHARE_JUDGED.atStart) return 0;
  return 1 - lot < SHARE_JUDGED.onTheWay ? lots.readUInt32BE(4) % (fixes.length - 1) : undefined;
}

/** What would have been promised at this fix of a trip, had it been asked before learning from it. */
async function judge(
  engine: Engine,
  fixes: Fix[],
  vehicle: Vehicle,
  index: number,
): Promise<Outcome[]> {
  // Over a trip's last few metres, time taken ÷ time promised can be in the hundreds.
  if (!isDirectTrip(fixes) || !isDirectTrip(fixes.slice(index))) return [];
  const [from, to] = [fixes[index], fixes.at(-1)] as [Fix, Fix];
  const heading = headingAt(fixes, index);
  const trip = { from, to, vehicle, heading, departAtMs: from.atS * SECOND_MS };
  const found = await findCandidates(engine, trip, 'thorough').catch(unlessUnroutable);
  if (!found || totalS(found[0]) === 0) return [];
  // A moving rider may ask with a heading or without.
  return (heading === undefined ? [false] : [false, true]).map((underWay) => ({
    ...predictionOf(found[0], underWay),
    takenS: to.atS - from.atS,
  }));
}

export async function study(
  engine: Engine,
  { name, fixes }: { name: string; fixes: Fix[] },
  vehicle: Vehicle,
): Promise<Lesson | Unfit> {
  const [start] = fixes;
  if (!start || fixes.length < FEWEST_FIXES) return 'too few fixes';
  if (fixes.every((fix) => distanceM(start, fix) < SHORTEST_TRIP_M)) return 'hardly moved';
  const matched = await matchTrail(engine, fixes, vehicle);
  const passages = matched ? passagesOf(matched) : [];
  if (passages.length === 0) return 'fits no roads on the map';
  const judgedFix = drawJudgedFix(name, fixes);
  return {
    moment: engine.zones.momentAt(start, start.atS * SECOND_MS),
    passages,
    outcomes: judgedFix === undefined ? [] : await judge(engine, fixes, vehicle, judgedFix),
  };
}

export function* observationsOf(
  engine: Engine,
  lessons: Lesson[],
  vehicle: Vehicle,
): Generator<Observation> {
  for (const { moment, passages, outcomes } of lessons) {
    for (const { piece, mapS, takenS } of passages) {
      yield {
        groups: groupsOfRoad(piece, moment),
        takenS,
        expectedS: mapS * engine.usual.factorOn(piece, vehicle, moment),
        mostSurprise: MOST_SURPRISE.road,
      };
    }
    for (const outcome of outcomes) {
      yield {
        groups: groupsOfTrip(outcome),
        takenS: outcome.takenS,
        expectedS: engine.outcomes.travelTime(vehicle, outcome).durationS,
        mostSurprise: MOST_SURPRISE.trip,
      };
    }
  }
}
