import { formatPoint, type Vehicle } from '@pannier/domain';

import { fingerprint } from '../../hashing';
import type { Engine } from '../../routing/engine/engine';
import { type Fix, tidyFixes } from '../matching';
import { type Lesson, observationsOf, study, type Unfit } from './lessons';
import { addTallies } from './speeds';

export type Verdict = 'learned' | 'already learned' | Unfit;

/** A trip is known by its ends, so that it is the same trip under any id and in any file. */
function fingerprintOf(fixes: Fix[], vehicle: Vehicle): string {
  const ends = [...fixes.slice(0, 1), ...fixes.slice(-1)];
  return fingerprint(vehicle, ...ends.map((fix) => `${Math.floor(fix.atS)} ${formatPoint(fix)}`));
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
    const outcomes = kept.flatMap((lesson) => lesson.outcomes);
    const tallies = engine.usual.tally(observationsOf(engine, kept, vehicle), vehicle);
    await addTallies(tx, vehicle, tallies);
    await engine.outcomes.add(tx, vehicle, outcomes);
  });
  await engine.usual.catchUp();
  await engine.outcomes.catchUp();
}

/** Learns usual speeds from trips, and says what became of each. */
export async function learnFromTrips(
  engine: Engine,
  trips: Fix[][],
  vehicle: Vehicle,
): Promise<Verdict[]> {
  const named = trips
    .map(tidyFixes)
    .map((fixes) => ({ fixes, name: fingerprintOf(fixes, vehicle) }));
  const stored = await engine.db.rows<{ fingerprint: string }>(
    'SELECT fingerprint FROM learned_trips WHERE fingerprint = ANY ($1)',
    [named.map(({ name }) => name)],
  );
  const known = new Set(stored.map((row) => row.fingerprint));

  const studied = await Promise.all(
    named.map(async (trip) => {
      const isKnown = known.has(trip.name);
      known.add(trip.name);
      return [trip.name, isKnown ? 'already learned' : await study(engine, trip, vehicle)] as const;
    }),
  );
  const lessons = new Map<string, Lesson>();
  for (const [name, result] of studied) if (typeof result !== 'string') lessons.set(name, result);
  if (lessons.size > 0) await saveLessons(engine, lessons, vehicle);
  return studied.map(([, result]) => (typeof result === 'string' ? result : 'learned'));
}
