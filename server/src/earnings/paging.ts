const PAGE_SIZE = 50;

/** One row more than a page shows whether another page follows. */
export const PAGE_LIMIT = `LIMIT ${PAGE_SIZE + 1}`;

export interface Page<Row> {
  rows: Row[];
  nextBefore: string | null;
}

export function toPage<Row>(found: Row[], idOf: (row: Row) => string): Page<Row> {
  const rows = found.slice(0, PAGE_SIZE);
  const last = rows.at(-1);
  return { rows, nextBefore: last && found.length > rows.length ? idOf(last) : null };
}
