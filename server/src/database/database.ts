import pg from 'pg';

import { connectionConfig } from './connection';
import { DeadLinkFinder } from './deadLinks';
import { isLostLink } from './faults';
import { runPrepared } from './prepared';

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

export interface Database extends Sql {
  transaction<T>(work: (tx: Sql) => Promise<T>): Promise<T>;
  /** How many callers are waiting for a connection. */
  backlog(): number;
  close(): Promise<void>;
}

const STATEMENT_TIMEOUT_MS = 15_000;
// A few requests that wait on a stalled transaction's rows would otherwise fill the pool.
const LOCK_TIMEOUT_MS = 3000;
// Frees the rows of a server that was cut off without a word.
const IDLE_TRANSACTION_MS = 10_000;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
// Every connection spells a time as 2027-01-31 12:00:00+00, with up to six decimals.
types.setTypeParser(TIMESTAMPTZ, (text) => {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
});

const camelCased: Record<string, string> = Object.create(null);

function camelCase(column: string): string {
  return (camelCased[column] ??= column.replace(/_(\w)/g, (_, next: string) => next.toUpperCase()));
}

type Send = (text: string, values?: unknown[]) => Promise<pg.QueryArrayResult>;

function sqlOver(send: Send): Sql {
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

export function openDatabase(url: string, poolSize: number): Database {
  const config = connectionConfig(url);
  const deadLinks = new DeadLinkFinder(config);
  // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
  const ignore = (): void => undefined;
  const pool = new pg.Pool({
    ...config,
    max: poolSize,
    types,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    onConnect: (client) => deadLinks.add(client.on('error', ignore) as pg.Client),
  }).on('error', ignore);

  /** `undo` is sent after a failure. A connection that has none, or fails that too, is replaced. */
  async function onOneConnection<T>(work: (send: Send) => Promise<T>, undo?: string): Promise<T> {
    const client = await pool.connect();
    const send: Send = (text, values) => deadLinks.watch(client, runPrepared(client, text, values));
    let broken = false;
    try {
      return await work(send);
    } catch (error) {
      if (!undo || isLostLink(error as Error)) broken = true;
      else await send(undo).catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...sqlOver((text, values) => onOneConnection((send) => send(text, values))),
    transaction: (work) =>
      onOneConnection(async (send) => {
        await send('BEGIN');
        const result = await work(sqlOver(send));
        await send('COMMIT');
        return result;
      }, 'ROLLBACK'),
    backlog: () => pool.waitingCount,
    close: () => pool.end().finally(() => deadLinks.stop()),
  };
}
