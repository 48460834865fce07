import { unwatchFile, watchFile } from 'node:fs';

import type { Logger } from '../logging';
import type { MapShelf, Recipe } from './shelf';

const WATCH_INTERVAL_MS = 1000;

export interface Upkeep {
  recipe: () => Recipe | Promise<Recipe>;
  /** Puts a version to use. The one before it is removed once this has resolved. */
  adopt: (version: string) => void | Promise<void>;
}

/** Keeps a shelf in step with the map file. The last good version serves until a new one is whole. */
export class MapKeeper {
  version: string | undefined;
  /** Why the file as it is now could not be built. */
  failure: Error | undefined;
  private refreshesUnderWay = 0;
  private work = Promise.resolve();
  private abort = new AbortController();

  constructor(
    private readonly shelf: MapShelf,
    private readonly upkeep: Upkeep,
    private readonly log: Logger,
  ) {}

  get building(): boolean {
    return this.refreshesUnderWay > 0;
  }

  start(): void {
    watchFile(this.shelf.mapFile, { interval: WATCH_INTERVAL_MS, persistent: false }, this.refresh);
    this.refresh();
  }

  async stop(): Promise<void> {
    unwatchFile(this.shelf.mapFile, this.refresh);
    this.abort.abort();
    await this.work;
  }

  readonly refresh = (): void => {
    this.abort.abort();
    const { signal } = (this.abort = new AbortController());
    this.refreshesUnderWay += 1;
    this.work = this.work
      .then(() => this.catchUp(signal))
      .catch((error: Error) => {
        if (signal.aborted) return;
        this.failure = error;
        this.log.error(error.message);
      })
      .finally(() => (this.refreshesUnderWay -= 1));
  };

  private async catchUp(signal: AbortSignal): Promise<void> {
    const [lastGood] = await this.shelf.versions();
    if (lastGood && !this.version) await this.adopt(lastGood);
    const version = await this.shelf.stock(await this.upkeep.recipe(), signal);
    if (version !== this.version) await this.adopt(version);
    this.failure = undefined;
    await this.shelf.keepOnly(version);
  }

  private async adopt(version: string): Promise<void> {
    await this.upkeep.adopt(version);
    this.version = version;
  }
}
