import type { Vehicle } from '@pannier/domain';

import type { Engine } from '../../routing/engine/engine';
import { learnFromTrips, type Verdict } from './learning';
import { type FileTrip, readTrips } from './tripFile';

const MOST_TRIPS_PER_BATCH = 100;

export interface ImportTally {
  pings: number;
  trips: number;
  /** How many trips came to each end, with the first of them as an example. */
  verdicts: Map<Verdict | 'unreadable rows', { trips: number; example: string }>;
}

/**
 * A trip is judged by what earlier batches taught. Batches start small, or trips would correct
 * what the roads of their own batch are about to correct.
 */
function batchSize({ verdicts }: ImportTally): number {
  return Math.min(MOST_TRIPS_PER_BATCH, (verdicts.get('learned')?.trips ?? 0) / 10);
}

/** Learns from a file of past trips. A run that was cut short is finished by running it again. */
export async function importTrips(
  engine: Engine,
  { file, vehicle }: { file: string; vehicle: Vehicle },
  onProgress: (soFar: ImportTally) => void,
): Promise<ImportTally> {
  const tally: ImportTally = { pings: 0, trips: 0, verdicts: new Map() };
  const waiting: FileTrip[] = [];

  function count(trip: FileTrip, verdict: Verdict | 'unreadable rows'): void {
    const { trips = 0, example = trip.fault ?? `trip ${JSON.stringify(trip.id)}` } =
      tally.verdicts.get(verdict) ?? {};
    tally.verdicts.set(verdict, { trips: trips + 1, example });
    tally.trips += 1;
    tally.pings += trip.fixes.length;
  }

  async function learnWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    const verdicts = await learnFromTrips(
      engine,
      batch.map(({ fixes }) => fixes),
      vehicle,
    );
    batch.forEach((trip, index) => count(trip, verdicts[index] as Verdict));
    onProgress(tally);
  }

  for await (const trip of readTrips(file)) {
    if (trip.fault) count(trip, 'unreadable rows');
    else if (waiting.push(trip) >= batchSize(tally)) await learnWaiting();
  }
  await learnWaiting();
  return tally;
}
