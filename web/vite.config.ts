import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { designTokens } from './plugins/designTokens.ts';
import { precompress } from './plugins/precompress.ts';

const root = import.meta.dirname;

/** Every folder with an index.html is a page. */
const pages = readdirSync(root)
  .map((folder) => [folder, join(root, folder, 'index.html')] as const)
  .filter(([, html]) => existsSync(html));

export default defineConfig({
  root,
  plugins: [react(), designTokens(), precompress()],
  build: {
    assetsDir: 'static',
    rolldownOptions: { input: Object.fromEntries(pages), checks: { bundlerTimings: false } },
    // The map is one large chunk by nature, and loads after the page shows.
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
  },
});
