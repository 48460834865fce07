import { extname, join } from 'node:path';

// This file and the bundle that holds it both lie one folder below server/.
const here = import.meta.dirname;

export const MIGRATIONS_DIR = join(here, '../migrations');
export const BUILT_PAGES_DIR = join(here, '../../web/dist');

/** The entry of a child process in `processes/`, for `fork`. */
export function processEntry(name: string): string {
  return join(here, 'processes', name + extname(import.meta.filename));
}
