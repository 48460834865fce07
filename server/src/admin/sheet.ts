import { stat } from 'node:fs/promises';

import type * as z from 'zod';

import { hasExtraCells, readCsv } from './csv';
import { fieldLabel, isRequired, type TypedValues } from './fields';

const MAX_FILE_MB = 10;

/** Other headings that people give a column, as `headingKey` spells them. */
const SYNONYMS = new Map([
  ['fullname', 'name'],
  ['displayname', 'name'],
  ['phonenumber', 'phone'],
  ['telephone', 'phone'],
  ['mobile', 'phone'],
  ['emailaddress', 'email'],
  ['vehicletype', 'vehicle'],
  ['zoneid', 'zone'],
  ['payeereference', 'payeeref'],
]);

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  values: TypedValues;
  /** Why its cells cannot be trusted, whatever they hold. */
  fault: string | undefined;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredHeadings: string[];
}

function headingKey(heading: string): string {
  const key = heading.toLowerCase().replace(/[^a-z0-9]/g, '');
  return SYNONYMS.get(key) ?? key;
}

function rowFault(cells: string[], columns: number): string | undefined {
  if (cells.some((cell) => cell.includes('\uFFFD'))) {
    return 'has letters that are not UTF-8: save the file as "CSV UTF-8"';
  }
  if (hasExtraCells(cells, columns)) {
    return 'has more cells than the header: put quotes around a value that holds the separator';
  }
  return undefined;
}

/** Reads a CSV file as spreadsheets save it, finding the header by the required fields' names. */
export async function readSheet(file: string, fields: z.ZodObject): Promise<Sheet> {
  if ((await stat(file)).size > MAX_FILE_MB * 1024 * 1024) {
    throw new Error(`${file} is larger than ${MAX_FILE_MB} MB: split it.`);
  }
  const names = Object.keys(fields.shape);
  const required = names.filter((name) => isRequired(fields.shape[name]));
  const fieldOf = (heading: string): string | undefined =>
    names.find((name) => name.toLowerCase() === headingKey(heading));
  const isHeader = (cells: string[]): boolean =>
    required.every((name) => cells.some((cell) => fieldOf(cell) === name));

  const csv = await readCsv(file, isHeader);
  if (!csv) {
    const wanted = required.map(fieldLabel).join(', ');
    throw new Error(`${file} has no header row with the columns ${wanted}. Is it CSV in UTF-8?`);
  }
  const lines: string[][] = await csv.toArray();
  const headerIndex = lines.findIndex(isHeader);
  const headings = lines[headerIndex] ?? [];
  const columns = headings.map(fieldOf);
  const doubled = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (doubled) throw new Error(`${file} has two columns for ${fieldLabel(doubled)}.`);

  return {
    ignoredHeadings: headings.filter((heading) => heading.trim() && !fieldOf(heading)),
    rows: lines.flatMap((cells, index) => {
      if (index <= headerIndex || cells.every((cell) => !cell.trim()) || isHeader(cells)) return [];
      const values = Object.fromEntries(names.map((name) => [name, cells[columns.indexOf(name)]]));
      return { number: index + 1, values, fault: rowFault(cells, headings.length) };
    }),
  };
}
