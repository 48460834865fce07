import { MAX_TRACE_POINTS } from '../../routing/valhallaConfig';
import type { Fix } from '../matching';
import { readTripRows } from './tripRows';

/** A trip has ended once so many rows pass without it, so a file may be sorted by trip or by time. */
const ENDED_AFTER_ROWS = 20_000;

export interface FileTrip {
  id: string;
  fixes: Fix[];
  /** What is wrong with its first unreadable row, if it has one. */
  fault?: string;
}

/** Streams a file's trips, holding only those that are still under way. */
export async function* readTrips(file: string): AsyncGenerator<FileTrip> {
  // In the order of their last rows.
  const open = new Map<string, FileTrip & { lastRow: number }>();
  let row = 0;
  try {
    for await (const { tripId, fix } of readTripRows(file)) {
      const trip = open.get(tripId) ?? { id: tripId, fixes: [], lastRow: 0 };
      if (typeof fix === 'string') trip.fault ??= fix;
      else trip.fixes.push(fix);
      trip.lastRow = row += 1;
      open.delete(tripId);
      if (trip.fixes.length === MAX_TRACE_POINTS) yield trip;
      else open.set(tripId, trip);

      for (const oldest of open.values()) {
        if (row - oldest.lastRow < ENDED_AFTER_ROWS) break;
        open.delete(oldest.id);
        yield oldest;
      }
    }
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${(error as Error).message}.`);
  }
  yield* open.values();
}
