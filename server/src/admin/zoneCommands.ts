import type { Command } from 'commander';

import { print, withDatabase } from './context';
import { addFieldOptions, readFields, type TypedValues } from './fields';
import { formatTable } from './table';
import { addZone, listZones, updateZone, zoneFields } from './zones';

// Balances are kept in the zone's currency, so it cannot change.
const changeableFields = zoneFields.omit({ id: true, currency: true });

export function addZoneCommands(program: Command): void {
  const zones = program.command('zone').description('add, list and update zones');

  addFieldOptions(zones.command('add'), zoneFields, true)
    .description('add a zone and print its id')
    .action(async (options: TypedValues) => {
      const zone = readFields(zoneFields, options);
      await withDatabase((db) => addZone(db, zone));
      print(zone.id);
    });

  zones
    .command('list')
    .description('list the zones')
    .action(async () => print(formatTable(await withDatabase(listZones)) || 'No zones yet.'));

  addFieldOptions(zones.command('update <id>'), changeableFields, false)
    .description('change the given details of a zone')
    .action((id: string, options: TypedValues) =>
      withDatabase(async (db) => {
        const current = (await listZones(db)).find((zone) => zone.id === id);
        if (!current) throw new Error(`There is no zone with the id ${id}.`);
        await updateZone(db, readFields(zoneFields, { ...current, ...options }));
        print(`Updated ${id}.`);
      }),
    );
}
