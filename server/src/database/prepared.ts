import type pg from 'pg';

import { isOutdatedStatement } from './faults';

// Far more than the server has, so that SQL made up at run time cannot fill the database's memory.
const MOST_NAMES = 2000;

const names = new Map<string, string>();
let namesGiven = 0;

/** Most statements take longer to plan than to run, so each connection prepares them once. */
export async function runPrepared(
  client: pg.PoolClient,
  text: string,
  values?: unknown[],
): Promise<pg.QueryArrayResult> {
  if (values?.length && !names.has(text) && namesGiven < MOST_NAMES) {
    names.set(text, `pannier_${(namesGiven += 1)}`);
  }
  // With pg's own promise, or its `query_timeout`, V8 keeps every result until a full collection.
  const answer = new Promise<pg.QueryArrayResult>((resolve, reject) => {
    const statement = { name: names.get(text), text, values, rowMode: 'array' } as const;
    client.query(statement, (error, result) => (error ? reject(error) : resolve(result)));
  });
  try {
    return await answer;
  } catch (error) {
    if (isOutdatedStatement(error)) names.clear();
    // The trace then leads to the caller, and not to pg's parser.
    Error.captureStackTrace(error as Error);
    throw error;
  }
}
