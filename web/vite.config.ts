import { join } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, type EnvironmentOptions } from 'vite';

import { designTokens } from './plugins/designTokens.ts';
import { precompress } from './plugins/precompress.ts';

const root = import.meta.dirname;

function page(folder: string, build?: EnvironmentOptions['build']): EnvironmentOptions {
  const input = { [folder]: join(root, folder, 'index.html') };
  return { consumer: 'client', build: { ...build, rolldownOptions: { input } } };
}

export default defineConfig({
  root,
  plugins: [react(), designTokens(), precompress()],
  // Each page is bundled alone, so a customer downloads one script with nothing of the console's.
  environments: { client: page('tracking'), console: page('console', { emptyOutDir: false }) },
  builder: {},
  build: {
    assetsDir: 'static',
    modulePreload: { polyfill: false },
    rolldownOptions: { checks: { bundlerTimings: false } },
    // The map is one large chunk by nature, and loads after the page shows.
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
  },
});
