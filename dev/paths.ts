import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Holds only what can be rebuilt. */
export const CACHE_DIR = join(ROOT, '.data');

/** Keeps Expo from downloading, reporting or announcing anything. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

export const EXPO_CLI = join(ROOT, 'node_modules/expo/bin/cli');

export const DEV_PAGES_DIR = join(CACHE_DIR, 'dev/pages');
export const WORKBENCH_DIR = join(CACHE_DIR, 'dev/workbench');
