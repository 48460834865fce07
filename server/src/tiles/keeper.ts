import { unwatchFile, watchFile } from 'node:fs';

import type { Logger } from '../logging';
import { cutInChild } from './cutter';
import { brokenMap } from './osm';
import { type TileShelf, versionOf } from './shelf';

const WATCH_INTERVAL_MS = 1000;

/** Keeps the tiles in step with the map file. The last good ones serve until new ones are whole. */
export class TileKeeper {
  version: string | undefined;
  private refreshesUnderWay = 0;
  private work = Promise.resolve();
  private abort = new AbortController();

  constructor(
    private readonly mapFile: string,
    private readonly shelf: TileShelf,
    private readonly log: Logger,
  ) {}

  get cutting(): boolean {
    return this.refreshesUnderWay > 0;
  }

  start(): void {
    watchFile(this.mapFile, { interval: WATCH_INTERVAL_MS, persistent: false }, this.refresh);
    this.refresh();
  }

  async stop(): Promise<void> {
    unwatchFile(this.mapFile, this.refresh);
    this.abort.abort();
    await this.work;
  }

  private readonly refresh = (): void => {
    this.abort.abort();
    const { signal } = (this.abort = new AbortController());
    this.refreshesUnderWay += 1;
    this.work = this.work
      .then(() => this.catchUp(signal))
      .catch((error: Error) => {
        if (!signal.aborted) this.log.error(error.message);
      })
      .finally(() => (this.refreshesUnderWay -= 1));
  };

  private async catchUp(signal: AbortSignal): Promise<void> {
    const { mapFile, shelf, log } = this;
    const onShelf = await shelf.versions();
    this.version ??= onShelf[0];
    const version = await versionOf(mapFile).catch((error: Error) => {
      throw brokenMap(mapFile, error.message);
    });
    signal.throwIfAborted();
    if (!onShelf.includes(version)) {
      const showProgress = (percent: number): void => log.info({ percent }, 'cutting map tiles');
      showProgress(0);
      await shelf.add(version, async (folder) => {
        await cutInChild(mapFile, folder, signal, showProgress);
        if ((await versionOf(mapFile)) !== version) throw brokenMap(mapFile, 'it is being written');
      });
    }
    this.version = version;
    log.info({ version }, 'map tiles are ready');
    await shelf.keepOnly(version);
  }
}
