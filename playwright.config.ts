import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_BROWSERS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function findChromium(): string {
  const given = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = BROWSER_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = (given ? [given] : [...onPath, ...MAC_BROWSERS]).find(existsSync);
  if (found) return found;
  throw new Error('Install Chromium, or set CHROMIUM_PATH to its program file.');
}

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/harness/prepare.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server, a routing engine and a browser.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Maps need WebGL, also on a machine with no graphics card.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
});
