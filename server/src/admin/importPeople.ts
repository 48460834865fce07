import { countOf } from '@pannier/domain';

import type { NewAccount } from '../auth';
import type { Sql } from '../database';
import { fieldLabel, readFields } from './fields';
import {
  byIdentifier,
  checkUnclaimed,
  identifiersOf,
  type PersonDetails,
  type Roster,
} from './roster';
import type { SheetRow } from './sheet';

export interface ImportOutcome {
  added: (PersonDetails & NewAccount)[];
  /** Those who had an account already, with the details in which their row differs from it. */
  known: { row: number; differences: string[] }[];
}

/**
 * Adds everybody who has no account yet, or nobody when any row is bad. An existing account is
 * never changed, so an old file cannot undo a rider's choices or redirect their pay.
 */
export async function importPeople<Details extends PersonDetails>(
  tx: Sql,
  roster: Roster<Details>,
  rows: SheetRow[],
): Promise<ImportOutcome> {
  const schema = await roster.schema(tx);
  const holders = byIdentifier(await roster.list(tx));
  const firstRowOf = new Map<string, number>();
  const newcomers: Details[] = [];
  const outcome: ImportOutcome = { added: [], known: [] };

  function sortRow({ number, values, fault }: SheetRow): void {
    if (fault) throw new Error(fault);
    const details = readFields(schema, values);
    const identifiers = identifiersOf(details);
    for (const identifier of identifiers) {
      const earlier = firstRowOf.get(identifier);
      if (earlier) throw new Error(`${identifier} is also in row ${earlier}`);
      firstRowOf.set(identifier, number);
    }
    const holder = holders.get(identifiers[0] ?? '');
    const account = holder?.name.toLowerCase() === details.name.toLowerCase() ? holder : undefined;
    checkUnclaimed(holders, details, account?.id);
    if (!account) return void newcomers.push(details);
    const differences = Object.entries(details)
      .filter(([field, value]) => value !== account[field])
      .map(([field]) => fieldLabel(field));
    outcome.known.push({ row: number, differences });
  }

  const problems: string[] = [];
  for (const row of rows) {
    try {
      sortRow(row);
    } catch (error) {
      problems.push(`Row ${row.number}: ${(error as Error).message}`);
    }
  }
  if (problems.length > 0) {
    const summary = `Nothing was imported, because of ${countOf(problems.length, 'bad row')}.`;
    throw new Error([...problems, summary].join('\n'));
  }

  for (const details of newcomers) {
    outcome.added.push({ ...details, ...(await roster.add(tx, details)) });
  }
  return outcome;
}
