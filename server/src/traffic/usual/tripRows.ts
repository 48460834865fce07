import { SECOND_MS } from '@pannier/domain';

import { hasExtraCells, isShortenedNumber, readCsv } from '../../admin/csv';
import type { Fix } from '../matching';

/** Each column's headings, without case, spaces or punctuation. */
const HEADINGS = [
  /^trip(id)?$/,
  /^(time|timestamp|datetime)(utc)?$/,
  /^lat(itude)?$/,
  /^(lng|lon|long|longitude)$/,
];

const YEAR_FIRST =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)[T ]+(\d\d?):(\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?$/i;
const EPOCH = /^\d{9,10}(\.\d+)?$|^(\d{12,13})$/;

/** A fix, or why the row holds none. */
export interface TripRow {
  tripId: string;
  fix: Fix | string;
}

/** Where the four columns are, if these cells are the header. */
function columnsOf(cells: string[]): number[] | undefined {
  const keys = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const columns = HEADINGS.map((heading) => keys.findIndex((key) => heading.test(key)));
  return columns.includes(-1) ? undefined : columns;
}

/** Epoch seconds. A date with the day or month first is refused, since it can be read two ways. */
function readTime(typed: string): number {
  const epoch = EPOCH.exec(typed);
  if (epoch) return Number(typed) / (epoch[2] ? SECOND_MS : 1);
  const parts = YEAR_FIRST.exec(typed);
  if (!parts) return NaN;
  const [year, month, day, hour] = parts.slice(1, 5).map((part) => part.padStart(2, '0'));
  const [rest, fraction = '0', offsetH = '+00', offsetMin = '00'] = parts.slice(5);
  const iso = `${year}-${month}-${day}T${hour}:${rest}.${fraction}${offsetH}:${offsetMin}`;
  return Date.parse(iso) / SECOND_MS;
}

function readDegrees(typed: string): number {
  return Number(typed.replace(',', '.').replace('−', '-') || NaN);
}

function readFix(row: number, time: string, latitude: string, longitude: string): Fix | string {
  const fix = { atS: readTime(time), lat: readDegrees(latitude), lng: readDegrees(longitude) };
  const fault = (typed: string, wanted: string): string =>
    `row ${row}: ${JSON.stringify(typed.slice(0, 40))} is not ${wanted}`;
  if (Number.isNaN(fix.atS)) return fault(time, 'a time like 2024-03-31 14:05:09');
  if (!(Math.abs(fix.lat) <= 90)) return fault(latitude, 'a latitude');
  if (!(Math.abs(fix.lng) <= 180)) return fault(longitude, 'a longitude');
  return fix;
}

/** Streams the rows of a CSV file of trips, which may be gzipped or saved by a spreadsheet. */
export async function* readTripRows(file: string): AsyncGenerator<TripRow> {
  const csv = await readCsv(file, columnsOf);
  if (!csv) throw new Error('it has no header row with the columns trip_id, time_utc, lat and lng');
  let header: { columns: number[]; width: number } | undefined;
  let row = 0;
  for await (const cells of csv as AsyncIterable<string[]>) {
    row += 1;
    const [tripId = '', time = '', lat = '', lng = ''] =
      header?.columns.map((column) => cells[column]?.trim()) ?? [];
    const fix = readFix(row, time, lat, lng);
    const columns = typeof fix === 'string' && columnsOf(cells);
    if (columns) header = { columns, width: cells.length };
    if (columns || !header || !(time || lat || lng)) continue;

    if (isShortenedNumber(tripId)) {
      throw new Error(`row ${row}: a spreadsheet cut the trip id to ${tripId}; save ids as text`);
    }
    if (hasExtraCells(cells, header.width)) {
      yield { tripId, fix: `row ${row}: it has more cells than the header` };
    } else yield { tripId, fix: tripId ? fix : `row ${row}: it has no trip id` };
  }
}
