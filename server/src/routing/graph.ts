import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { brokenMap, MapShelf, type Recipe } from '../mapFile';
import type { DrivingSide } from './drivingSide';
import { buildConfig } from './valhallaConfig';

// Change this with Valhalla's version or with `buildConfig`, so that graphs are built again.
const GRAPH_FORMAT = 'valhalla 3.9.2';

/** Lines of the builder's log, with how far along each comes. */
const MILESTONES: [phrase: string, percent: number][] = [
  ['Parsing relations', 25],
  ['Enhancing local graph', 60],
  ['Validating, finishing', 90],
];

export function graphShelf(mapFile: string, dataDir: string): MapShelf {
  return new MapShelf(mapFile, join(dataDir, 'graph'));
}

/** A graph's tiles, by their paths within its folder. */
export async function listGraphTiles(folder: string): Promise<string[]> {
  return (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.gph'));
}

/** The package's own command exits with 0 when the builder crashes, so the builder is run itself. */
function builderPath(): string {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return join(dirname(entry), process.platform, process.arch, 'valhalla_build_tiles');
}

export async function runBuilder(
  mapFile: string,
  config: object,
  onProgress: (percent: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const builder = spawn(builderPath(), ['--inline-config', JSON.stringify(config), mapFile], {
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
  });
  onProgress(0);
  createInterface(builder.stdout).on('line', (line) => {
    const milestone = MILESTONES.find(([phrase]) => line.includes(phrase));
    if (milestone) onProgress(milestone[1]);
  });
  const [complaint, [code, killedBy]] = await Promise.all([
    text(builder.stderr),
    once(builder, 'close'),
  ]);
  if (code === 0) return;
  // The builder misses this file of its own when there was no road to put in it.
  if (complaint.includes('edge_shapes.bin')) throw brokenMap(mapFile, 'it has no roads');
  const cause = /what\(\):\s*(.+)/.exec(complaint)?.[1] ?? complaint.trim().split('\n').at(-1);
  throw brokenMap(mapFile, cause || `the graph builder ended with ${killedBy ?? code}`);
}

export function graphRecipe(
  mapFile: string,
  side: DrivingSide,
  onProgress: (percent: number) => void,
): Recipe {
  return {
    format: `${GRAPH_FORMAT} ${side}`,
    build: (folder, signal) => runBuilder(mapFile, buildConfig(folder, side), onProgress, signal),
  };
}
