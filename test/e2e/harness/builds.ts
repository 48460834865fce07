import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { CACHE_DIR, EXPO_CLI, QUIET_EXPO, ROOT } from '../../../dev/paths';

export const APP_DIR = join(CACHE_DIR, 'test/app');
export const PAGES_DIR = join(CACHE_DIR, 'test/pages');
export const MAP_DIR = join(CACHE_DIR, 'test/map');

const NOT_SOURCE = /^(node_modules|dist|\.expo)$|\.tsbuildinfo$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless `folder` was made from these very sources. */
async function buildIfChanged(folder: string, sources: string[], build: () => Promise<unknown>) {
  const hash = createHash('sha256');
  for (const source of ['package-lock.json', ...sources]) {
    for (const file of filesUnder(join(ROOT, source))) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = `${folder}.sources`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  for (const stale of [stamp, folder]) rmSync(stale, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await build();
  writeFileSync(stamp, digest);
}

function runNode(folder: string, args: string[]) {
  const env = { ...process.env, ...QUIET_EXPO, NODE_ENV: 'production' };
  return promisify(execFile)(process.execPath, args, { cwd: join(ROOT, folder), env });
}

export function buildApp(folder = APP_DIR, flags = ['--no-minify']) {
  const sources = ['app', 'src', 'assets', 'domain', 'dev/app', 'dev/handset', 'web/shared/map'];
  const configs = ['babel.config.js', 'metro.base.config.js', 'tailwind.config.js'];
  return buildIfChanged(folder, [...sources, ...configs], () =>
    runNode('dev/app', [EXPO_CLI, 'export', '-p', 'web', ...flags, '--output-dir', folder]),
  );
}

export function buildPages() {
  const vite = join(ROOT, 'node_modules/vite/bin/vite.js');
  return buildIfChanged(PAGES_DIR, ['web', 'domain', 'src/design-system'], () =>
    runNode('web', [vite, 'build', '--outDir', PAGES_DIR]),
  );
}
