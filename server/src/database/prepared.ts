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
  try {
    return await client.query({ name: names.get(text), text, values, rowMode: 'array' });
  } catch (error) {
    if (isOutdatedStatement(error)) names.clear();
    throw error;
  }
}
