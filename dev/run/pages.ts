import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { createBuilder, type Rolldown } from 'vite';

import { ROOT } from '../paths';

/** Builds a Vite project's pages now and after each edit, until the result is called. */
export async function watchPages(project: string, outDir: string): Promise<() => Promise<unknown>> {
  await rm(outDir, { recursive: true, force: true });
  const builder = await createBuilder({
    root: join(ROOT, project),
    logLevel: 'error',
    // An open tab may still ask for a file of the build before.
    build: { outDir, emptyOutDir: false, sourcemap: true, watch: {} },
  });
  const watchers = await Promise.all(
    Object.values(builder.environments).map(async (page) => {
      const watcher = (await builder.build(page)) as Rolldown.RolldownWatcher;
      await new Promise<void>((resolve) => {
        watcher.on('event', ({ code }) => {
          if (code === 'END' || code === 'ERROR') resolve();
        });
      });
      return watcher;
    }),
  );
  return () => Promise.all(watchers.map((watcher) => watcher.close()));
}
