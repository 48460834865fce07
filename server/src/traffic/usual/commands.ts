import { countOf, SECOND_MS, vehicleSchema } from '@pannier/domain';
import type { Command } from 'commander';
import * as z from 'zod';

import { print, withDatabase } from '../../admin/context';
import { addFieldOptions, readFields, type TypedValues } from '../../admin/fields';
import { withEngine } from '../../routing/engine/standalone';
import { type ImportTally, importTrips } from './importing';

const PROGRESS_EVERY_MS = 2 * SECOND_MS;

const learnFields = z.object({
  vehicle: z
    .string()
    .toLowerCase()
    .pipe(z.enum(vehicleSchema.options, 'is not bike, motorbike or car'))
    .describe('what the trips were made with: bike, motorbike or car'),
});

function amountRead({ trips, pings }: ImportTally): string {
  return `${countOf(trips, 'trip')} (${countOf(pings, 'ping')})`;
}

function progressPrinter(): (soFar: ImportTally) => void {
  let printedAtMs = Date.now();
  return (soFar) => {
    if (Date.now() - printedAtMs < PROGRESS_EVERY_MS) return;
    printedAtMs = Date.now();
    console.error(`${amountRead(soFar)} so far`);
  };
}

function printOutcome(tally: ImportTally): void {
  const { verdicts } = tally;
  print(`Read ${amountRead(tally)} and learned from ${verdicts.get('learned')?.trips ?? 0}.`);
  for (const [verdict, { trips, example }] of verdicts) {
    if (verdict !== 'learned') print(`Skipped ${trips}: ${verdict} (first: ${example})`);
  }
  if (!verdicts.has('learned') && !verdicts.has('already learned')) {
    throw new Error('No trip in this file could be learned from.');
  }
}

export function addLearnCommand(traffic: Command): void {
  addFieldOptions(traffic.command('learn <file>'), learnFields, true)
    .description('learn usual speeds from a CSV or .csv.gz file: trip_id, time_utc, lat, lng')
    .action((file: string, typed: TypedValues) =>
      withDatabase(async (db, settings) => {
        const { vehicle } = readFields(learnFields, typed);
        if (!(await db.run('SELECT FROM zones LIMIT 1'))) {
          throw new Error('Add a zone first ("admin zone add"): its time zone gives the hours.');
        }
        const tally = await withEngine({ db, settings }, (engine) =>
          importTrips(engine, { file, vehicle }, progressPrinter()),
        );
        printOutcome(tally);
      }),
    );
}
