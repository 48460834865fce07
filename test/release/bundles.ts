import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo } from './expo';

/** Exports the production bundles, prints their sizes, and checks what went into them. */
export function checkBundles(output: string) {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
  runExpo(ROOT, [
    ...['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output],
    ...(hasHermes ? [] : ['--no-bytecode']),
  ]);
  const readJson = (name: string) => JSON.parse(readFileSync(join(output, name), 'utf8'));
  const megabytes = (names: string[]) =>
    (names.reduce((sum, name) => sum + statSync(join(output, name)).size, 0) / 1e6).toFixed(2);

  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    const sources: string[] = readJson(`${bundle}.map`).sources.map((path) =>
      path.replace(ROOT, ''),
    );
    assert.ok(sources.includes('/src/device/location.ts'), `${platform} lacks the real adapters`);
    assert.deepEqual(
      sources.filter((path) => /^\/(dev|test|bench)\//.test(path)),
      [],
    );
    const toolkits = sources.filter((path) => /\/redux-toolkit\.[\w.-]+$/.test(path));
    assert.equal(toolkits.length, 1, `${platform} holds Redux Toolkit as: ${toolkits}`);

    const files = [...new Set<string>(assets.map(({ path }) => path))];
    console.log(
      `${platform}: ${megabytes([bundle, ...files])} MB with assets, of which code ${megabytes([bundle])} MB`,
    );
  }
}
