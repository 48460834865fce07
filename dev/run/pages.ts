import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build, type Rolldown } from 'vite';

import { ROOT } from '../paths';

/** Builds a Vite project now and after each edit, until the result is called. */
export async function watchPages(project: string, outDir: string): Promise<() => Promise<void>> {
  await rm(outDir, { recursive: true, force: true });
  const watcher = (await build({
    root: join(ROOT, project),
    logLevel: 'error',
    // An open tab may still ask for a file of the build before.
    build: { outDir, emptyOutDir: false, sourcemap: true, watch: {} },
  })) as Rolldown.RolldownWatcher;
  await new Promise<void>((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'END' || code === 'ERROR') resolve();
    });
  });
  return () => watcher.close();
}
