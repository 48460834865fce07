import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const outdir = join(import.meta.dirname, 'dist');
await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/processes/*.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain is TypeScript source, so it alone goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@pannier/domain'),
  logLevel: 'info',
});
