import { distanceM, formatPoint, SECOND_MS, type Vehicle } from '@pannier/domain';

import { fingerprint } from '../../hashing';
import type { Engine } from '../../routing/engine/engine';
import { findCandidates } from '../../routing/engine/search';
import { totalS } from '../../routing/engine/timing';
import { unlessUnroutable } from '../../routing/failures';
import { type Fix, headingAt, isJump, matchTrail, tidyFixes } from '../matching';
import { addOutcomes, type Outcome } from './outcomes';
import { passagesOf } from './passages';
import { addTallies, type Passage } from './speeds';

const FEWEST_FIXES = 4;
const SHORTEST_TRIP_M = 200;
/** A trip this many times longer than the straight line was not going from one end to the other. */
const MOST_ROUNDABOUT = 3;
/** Routing a trip costs three times as much as matching it, and a sample of outcomes is enough. */
const JUDGED_ONE_IN = 3;

export type Verdict =
  'learned' | 'already learned' | 'too few fixes' | 'hardly moved' | 'fits no roads on the map';

interface Lesson {
  passages: Passage[];
  outcome?: Outcome | undefined;
}

/** A trip is known by its ends, so that it is the same trip under any id and in any file. */
function fingerprintOf(fixes: Fix[], vehicle: Vehicle): string {
  const ends = [...fixes.slice(0, 1), ...fixes.slice(-1)];
  return fingerprint(vehicle, ...ends.map((fix) => `${Math.floor(fix.atS)} ${formatPoint(fix)}`));
}

/** Whether a trip's ends can be trusted, and it set out to get from one to the other. */
export function isDirectTrip(fixes: Fix[]): boolean {
  const [from, to] = [fixes[0], fixes.at(-1)];
  if (!from || !to || fixes.some((fix, nth) => isJump(fixes[nth - 1] ?? fix, fix))) return false;
  const riddenM = fixes.reduce((sum, fix, nth) => sum + distanceM(fixes[nth - 1] ?? fix, fix), 0);
  return riddenM >= SHORTEST_TRIP_M && riddenM <= MOST_ROUNDABOUT * distanceM(from, to);
}

/** The fix to judge a trip from, if any: the first for half of them, and any one for the rest. */
function drawJudgedFix(name: string, fixes: Fix[]): number | undefined {
  const lots = Buffer.from(name, 'base64url');
  if (lots.readUInt32BE(0) % JUDGED_ONE_IN !== 0) return undefined;
  return lots.readUInt8(4) % 2 === 0 ? 0 : lots.readUInt32BE(5) % (fixes.length - 1);
}

/** What would have been promised at this fix of a trip, had it been asked before learning from it. */
async function judge(
  engine: Engine,
  fixes: Fix[],
  vehicle: Vehicle,
  index: number,
): Promise<Outcome | undefined> {
  // Over a trip's last few metres, time taken ÷ time promised can be in the hundreds.
  if (!isDirectTrip(fixes) || !isDirectTrip(fixes.slice(index))) return undefined;
  const [from, to] = [fixes[index], fixes.at(-1)] as [Fix, Fix];
  const heading = headingAt(fixes, index);
  const trip = { from, to, vehicle, heading, departAtMs: from.atS * SECOND_MS };
  const found = await findCandidates(engine, trip, 'thorough').catch(unlessUnroutable);
  const predictedS = found ? totalS(found[0]) : 0;
  const underWay = heading !== undefined;
  return predictedS > 0 ? { predictedS, underWay, takenS: to.atS - from.atS } : undefined;
}

async function study(
  engine: Engine,
  fixes: Fix[],
  vehicle: Vehicle,
  judgedFix: number | undefined,
): Promise<Lesson | Verdict> {
  const [start] = fixes;
  if (!start || fixes.length < FEWEST_FIXES) return 'too few fixes';
  if (fixes.every((fix) => distanceM(start, fix) < SHORTEST_TRIP_M)) return 'hardly moved';
  const matched = await matchTrail(engine, fixes, vehicle);
  const moment = engine.zones.momentAt(start, start.atS * SECOND_MS);
  const passages = matched ? passagesOf(matched, moment) : [];
  if (passages.length === 0) return 'fits no roads on the map';
  if (judgedFix === undefined) return { passages };
  return { passages, outcome: await judge(engine, fixes, vehicle, judgedFix) };
}

async function saveLessons(
  engine: Engine,
  lessons: Map<string, Lesson>,
  vehicle: Vehicle,
): Promise<void> {
  await engine.db.transaction(async (tx) => {
    // Another run may have learned some of them in the meantime.
    const claimed = await tx.rows<{ fingerprint: string }>(
      `INSERT INTO learned_trips SELECT unnest($1::text[]) ORDER BY 1
       ON CONFLICT DO NOTHING RETURNING fingerprint`,
      [[...lessons.keys()]],
    );
    const kept = claimed.flatMap((row) => lessons.get(row.fingerprint) ?? []);
    const passages = kept.flatMap((lesson) => lesson.passages);
    const outcomes = kept.flatMap((lesson) => lesson.outcome ?? []);
    await addTallies(tx, vehicle, engine.usual.tally(passages, vehicle));
    await addOutcomes(tx, vehicle, outcomes);
  });
  await engine.usual.catchUp();
}

/** Learns usual speeds from trips, and says what became of each. */
export async function learnFromTrips(
  engine: Engine,
  trips: Fix[][],
  vehicle: Vehicle,
): Promise<Verdict[]> {
  const named = trips.map(tidyFixes).map((fixes) => {
    const name = fingerprintOf(fixes, vehicle);
    const judgedFix = drawJudgedFix(name, fixes);
    return { fixes, name, judgedFix, verdict: 'already learned' as Verdict };
  });
  const stored = await engine.db.rows<{ fingerprint: string }>(
    'SELECT fingerprint FROM learned_trips WHERE fingerprint = ANY ($1)',
    [named.map(({ name }) => name)],
  );
  const known = new Set(stored.map((row) => row.fingerprint));

  // Trips are judged last. Otherwise outcomes would correct what the others are about to correct.
  for (const isJudged of [false, true]) {
    const lessons = new Map<string, Lesson>();
    for (const trip of named) {
      if (isJudged !== (trip.judgedFix !== undefined)) continue;
      if (known.has(trip.name) || lessons.has(trip.name)) continue;
      const result = await study(engine, trip.fixes, vehicle, trip.judgedFix);
      if (typeof result !== 'string') lessons.set(trip.name, result);
      trip.verdict = typeof result === 'string' ? result : 'learned';
    }
    if (lessons.size > 0) await saveLessons(engine, lessons, vehicle);
  }
  return named.map(({ verdict }) => verdict);
}
