import { fork } from 'node:child_process';

import { processEntry } from '../paths';

export type CutterReport = { percent: number } | { failure: string };

/** Cuts tiles in a process of their own, whose time and memory the server does not feel. */
export function cutInChild(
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
