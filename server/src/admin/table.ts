export type TableRow = Record<string, string | number | null | undefined>;

/** Aligned columns under the first row's keys. Control characters in a cell cannot reach the terminal. */
export function formatTable(rows: TableRow[]): string {
  const headings = Object.keys(rows[0] ?? {});
  const cellsOf = (row: TableRow): string[] =>
    headings.map((heading) => String(row[heading] ?? '').replace(/\p{Cc}/gu, ' '));
  const lines = [headings, ...rows.map(cellsOf)];
  const widths = headings.map((_, column) =>
    lines.reduce((widest, cells) => Math.max(widest, cells[column]?.length ?? 0), 0),
  );
  const aligned = (cells: string[]): string =>
    cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ');
  return lines.map((cells) => aligned(cells).trimEnd()).join('\n');
}
