import pg from 'pg';

/** Runs plain SQL. Columns come back in camelCase, and times as ISO 8601 strings. */
export interface Sql {
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  /** The first row, if there is one. */
  first<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  /** The first row of a statement that always has one. */
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Gives the number of rows changed. */
  run(text: string, values?: unknown[]): Promise<number>;
}

export type Send = (text: string, values?: unknown[]) => Promise<pg.QueryArrayResult>;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(NUMERIC, Number);
columnTypes.setTypeParser(DATE, String);
// Every connection spells a time as 2027-01-31 12:00:00+00, with up to six decimals.
columnTypes.setTypeParser(TIMESTAMPTZ, (text) => {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
});

const camelCased: Record<string, string> = Object.create(null);

function camelCase(column: string): string {
  return (camelCased[column] ??= column.replace(/_(\w)/g, (_, next: string) => next.toUpperCase()));
}

export function sqlOver(send: Send): Sql {
  async function rows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
    const result = await send(text, values);
    const names = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row as Row;
    });
  }
  return {
    rows,
    first: async <Row>(text: string, values?: unknown[]) => (await rows<Row>(text, values))[0],
    one: async <Row>(text: string, values?: unknown[]) => {
      const [row] = await rows<Row>(text, values);
      if (row === undefined) throw new Error(`No row came from: ${text}`);
      return row;
    },
    run: async (text, values) => (await send(text, values)).rowCount ?? 0,
  };
}
