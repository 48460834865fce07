import { fork } from 'node:child_process';

import type { Logger } from '../logging';
import { MapKeeper, type MapShelf, type Recipe } from '../mapFile';
import { processEntry } from '../paths';
import { TILE_FORMAT } from './legend';

export type CutterReport = { percent: number } | { failure: string };

/** Cuts tiles in a process of their own, whose time and memory the server does not feel. */
function cutInChild(
  mapFile: string,
  folder: string,
  signal: AbortSignal,
  onPercent: (percent: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const child = fork(processEntry('tiles'), [mapFile, folder], { signal });
    let failure: string | undefined;
    child.on('message', (report: CutterReport) => {
      if ('percent' in report) onPercent(report.percent);
      else failure = report.failure;
    });
    child.on('error', (error) => (failure ??= error.message));
    child.on('close', (code, endedBy) => {
      if (code === 0) resolve();
      else
        reject(
          new Error(
            failure ?? `Cutting tiles from MAP_FILE ${mapFile} ended with ${endedBy ?? code}`,
          ),
        );
    });
  });
}

export function keepTiles(shelf: MapShelf, log: Logger): MapKeeper {
  const showProgress = (percent: number): void => log.info({ percent }, 'cutting map tiles');
  const recipe: Recipe = {
    format: TILE_FORMAT,
    build(folder, signal) {
      showProgress(0);
      return cutInChild(shelf.mapFile, folder, signal, showProgress);
    },
  };
  const adopt = (version: string): void => log.info({ version }, 'map tiles are ready');
  return new MapKeeper(shelf, { recipe: () => recipe, adopt }, log);
}
