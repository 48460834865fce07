import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS } from '@pannier/domain';

const DRAFT = 'draft-';

/** How to make something from the map file. */
export interface Recipe {
  /** Names all that the result depends on besides the file. A new value builds it again. */
  format: string;
  build: (folder: string, signal: AbortSignal) => Promise<void>;
}

export function brokenMap(mapFile: string, cause: string): Error {
  return new Error(`MAP_FILE ${mapFile} is not a usable .osm.pbf extract: ${cause}`);
}

/** What was made from the map file, in one folder per version. A folder is named once it is whole. */
export class MapShelf {
  constructor(
    readonly mapFile: string,
    private readonly root: string,
  ) {}

  folderOf(version: string): string {
    return join(this.root, version);
  }

  async versions(): Promise<string[]> {
    await mkdir(this.root, { recursive: true });
    return (await readdir(this.root)).filter((name) => !name.startsWith(DRAFT));
  }

  /** Gives the version for the file as it is now, after building it if it is not on the shelf. */
  async stock(recipe: Recipe, signal = new AbortController().signal): Promise<string> {
    const version = await this.versionFor(recipe);
    signal.throwIfAborted();
    if ((await this.versions()).includes(version)) return version;

    const draft = await mkdtemp(join(this.root, DRAFT));
    try {
      await recipe.build(draft, signal);
      if ((await this.versionFor(recipe)) !== version) {
        throw brokenMap(this.mapFile, 'it is being written');
      }
      await rename(draft, this.folderOf(version));
    } catch (error) {
      // Another server with the same DATA_DIR may have finished first.
      if (!existsSync(this.folderOf(version))) throw error;
    } finally {
      await rm(draft, { recursive: true, force: true });
    }
    return version;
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

  /** The same for the same map on every server, so that they share their caches' addresses. */
  private async versionFor({ format }: Recipe): Promise<string> {
    const hash = createHash('sha256').update(format);
    try {
      for await (const chunk of createReadStream(this.mapFile)) hash.update(chunk as Buffer);
    } catch (error) {
      throw brokenMap(this.mapFile, (error as Error).message);
    }
    return hash.digest('hex').slice(0, 16);
  }
}
