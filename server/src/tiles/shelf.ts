import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS } from '@pannier/domain';

// Raise this when the legend changes, so that tiles are cut again and browsers fetch them.
const TILE_FORMAT = '1';
const DRAFT = 'draft-';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tileFile(folder: string, { z, x, y }: TileAddress): string {
  return join(folder, `${z}-${x}-${y}.mvt.gz`);
}

/** The same for the same map on every server, so that they share their caches' addresses. */
export async function versionOf(mapFile: string): Promise<string> {
  const hash = createHash('sha256').update(TILE_FORMAT);
  for await (const chunk of createReadStream(mapFile)) hash.update(chunk as Buffer);
  return hash.digest('hex').slice(0, 16);
}

/** One folder of tiles per version. A folder gets its name only once it is whole. */
export class TileShelf {
  constructor(private readonly root: string) {}

  folderOf(version: string): string {
    return join(this.root, version);
  }

  async versions(): Promise<string[]> {
    await mkdir(this.root, { recursive: true });
    return (await readdir(this.root)).filter((name) => !name.startsWith(DRAFT));
  }

  async add(version: string, fill: (folder: string) => Promise<void>): Promise<void> {
    const draft = await mkdtemp(join(this.root, DRAFT));
    try {
      await fill(draft);
      await rename(draft, this.folderOf(version));
    } catch (error) {
      // Another server with the same DATA_DIR may have finished first.
      if (!existsSync(this.folderOf(version))) throw error;
    } finally {
      await rm(draft, { recursive: true, force: true });
    }
  }

  /** Removes other versions, and drafts that a killed server left. */
  async keepOnly(version: string): Promise<void> {
    for (const name of await readdir(this.root)) {
      const path = join(this.root, name);
      const changedMs = (await stat(path).catch(() => null))?.mtimeMs ?? 0;
      const inUse = name === version || (name.startsWith(DRAFT) && Date.now() - changedMs < DAY_MS);
      if (!inUse) await rm(path, { recursive: true, force: true });
    }
  }
}
