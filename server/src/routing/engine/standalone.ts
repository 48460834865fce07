import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database } from '../../database';
import type { StorageSettings } from '../../settings';
import { readDrivingSide } from '../drivingSide';
import { graphRecipe, graphShelf } from '../graph';
import { type Engine, openEngine } from './engine';

export interface StandaloneSetup {
  db: Database;
  settings: Pick<StorageSettings, 'MAP_FILE' | 'DATA_DIR'>;
  nowMs?: () => number;
}

/** Runs work on an engine in this process, as a command does, building the graph if no server has. */
export async function withEngine<T>(
  { db, settings: { MAP_FILE, DATA_DIR }, nowMs }: StandaloneSetup,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  if (!MAP_FILE) throw new Error('MAP_FILE: set it to the map that the servers use.');
  const shelf = graphShelf(MAP_FILE, DATA_DIR);
  const recipe = graphRecipe(MAP_FILE, await readDrivingSide(db), (percent) =>
    console.error(`Building the routing graph: ${percent}%`),
  );
  const graphFolder = shelf.folderOf(await shelf.stock(recipe));
  const trafficFile = join(tmpdir(), `pannier-traffic-${randomUUID()}.tar`);
  try {
    return await work(await openEngine({ db, graphFolder, trafficFile, nowMs }));
  } finally {
    await rm(trafficFile, { force: true });
  }
}
