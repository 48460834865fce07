import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { type Options, parse, type Parser } from 'csv-parse';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 30;
const MAX_ROW_BYTES = 10_000;

function readCells(file: string, options: Options): Parser {
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: MAX_ROW_BYTES,
    ...options,
  });
  const unzip = /\.gz$/i.test(file) ? [createGunzip()] : [];
  // A failure reaches the reader through the parser.
  pipeline([createReadStream(file), ...unzip, parser], () => undefined);
  return parser;
}

/**
 * Streams every row of a CSV file, which may be gzipped or saved by a spreadsheet. Gives nothing
 * when no separator brings out a header near its top.
 */
export async function readCsv(
  file: string,
  isHeader: (cells: string[]) => unknown,
): Promise<Parser | undefined> {
  for (const delimiter of SEPARATORS) {
    // While the separator is a guess, a row that does not parse only shows it to be the wrong one.
    const guess = { delimiter, to: MAX_ROWS_ABOVE_HEADER, skip_records_with_error: true };
    for await (const cells of readCells(file, guess)) {
      if (isHeader(cells)) return readCells(file, { delimiter });
    }
  }
  return undefined;
}

export function hasExtraCells(cells: string[], columns: number): boolean {
  return cells.slice(columns).some((cell) => cell.trim());
}

/** A spreadsheet turns a long row of digits into the likes of 3.16E+10. */
export function isShortenedNumber(cell: string): boolean {
  return /^\d([.,]\d+)?e\+\d+$/i.test(cell);
}
