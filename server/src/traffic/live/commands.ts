import { countOf, distanceM, formatDuration, formatPoint, pointTextSchema } from '@pannier/domain';
import type { Command, OptionValues } from 'commander';
import * as z from 'zod';

import { print, withDatabase } from '../../admin/context';
import { addFieldOptions, readFields } from '../../admin/fields';
import { formatTable } from '../../admin/table';
import { withEngine } from '../../routing/engine/standalone';
import { findRoads } from './namedRoads';
import { endReports, listOperatorReports, reportTraffic } from './reports';

const MINUTES_IN_A_YEAR = 525_600;

function numberField(least: number, most: number): z.ZodType<number> {
  const error = `is not a number from ${least} to ${most}`;
  return z
    .string()
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(z.number({ error }).min(least, error).max(most, error));
}

const roadFields = z.object({
  at: pointTextSchema.describe('LAT,LNG of a point on the road; alone, it means that block'),
  to: pointTextSchema.optional().describe('LAT,LNG: every block from --at to here'),
  minutes: numberField(1, MINUTES_IN_A_YEAR).default(60).describe('how long for (default: 60)'),
});
const jamFields = roadFields.extend({ speed: numberField(1, 150).describe('in km/h') });

const clearFields = z.object({
  at: pointTextSchema.optional().describe('LAT,LNG'),
  radiusM: numberField(1, 100_000).default(200).describe('how far around --at (default: 200)'),
});

function report(
  roads: z.infer<typeof roadFields>,
  oneWay: boolean,
  speedKmh: number,
): Promise<void> {
  const { at, to, minutes } = roads;
  if (oneWay && !to) throw new Error('--one-way needs --to, which gives the direction.');
  return withDatabase(async (db, settings) => {
    const { spots, names } = await withEngine({ db, settings }, (engine) =>
      findRoads(engine, { from: at, to, oneWay, isClosure: speedKmh === 0 }),
    );
    await reportTraffic(db, spots, { speedKmh, minutes });
    const state = speedKmh === 0 ? 'Closed' : `${speedKmh} km/h`;
    print(`${state} for ${formatDuration(minutes * 60)}: ${names.join(', ')}.`);
  });
}

export function addReportCommands(traffic: Command): void {
  const oneWayOption = ['--one-way', 'only in the direction from --at to --to'] as const;

  addFieldOptions(traffic.command('jam'), jamFields, true)
    .description('set the speed of traffic on a road')
    .option(...oneWayOption)
    .action(({ oneWay, ...typed }: OptionValues) => {
      const { speed, ...roads } = readFields(jamFields, typed);
      return report(roads, Boolean(oneWay), speed);
    });

  addFieldOptions(traffic.command('close'), roadFields, true)
    .description('close a road to every vehicle')
    .option(...oneWayOption)
    .action(({ oneWay, ...typed }: OptionValues) =>
      report(readFields(roadFields, typed), Boolean(oneWay), 0),
    );

  traffic
    .command('list')
    .description('list the jams and closures that operators have set')
    .action(async () => {
      const rows = (await withDatabase(listOperatorReports)).map((each) => ({
        at: formatPoint(each),
        heading: each.heading ?? 'both',
        speed: each.speedKmh === 0 ? 'closed' : `${each.speedKmh} km/h`,
        until: each.expiresAt,
      }));
      print(formatTable(rows) || 'No jams or closures are set.');
    });

  addFieldOptions(traffic.command('clear'), clearFields, false)
    .description('lift jams and closures before they expire')
    .option('--all', 'everywhere')
    .action(({ all, ...typed }: OptionValues) => {
      const { at, radiusM } = readFields(clearFields, typed);
      if (!at && !all) throw new Error('Say where with --at LAT,LNG, or use --all.');
      return withDatabase(async (db) => {
        const reports = await listOperatorReports(db);
        const meant = reports.filter((each) => !at || distanceM(at, each) <= radiusM);
        await endReports(
          db,
          meant.map(({ id }) => id),
        );
        print(`Lifted ${countOf(meant.length, 'report')}.`);
      });
    });
}
