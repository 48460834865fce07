import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { writeTown } from '../../../dev/town';
import { createWorld, type World } from '../harness';

// The tile at zoom 15 that holds the town's centre.
const CENTRE = '15/16598/11273';
const PATIENTLY = { timeout: 60_000 };

const folder = mkdtempSync(join(tmpdir(), 'pannier-tiles-'));
let world: World;
let mapFile: string;

const baseMap = async (server = world.server) =>
  (await fetch(`${server.url}/tiles/base-map`)).json();
const version = async () => (await baseMap()).tileset?.version;
const tile = (path: string) => fetch(`${world.server.url}/tiles/${path}`);

beforeAll(async () => {
  mapFile = await writeTown(folder, { buildings: false });
  world = await createWorld({ environment: { MAP_FILE: mapFile, DATA_DIR: folder } });
});

afterAll(async () => {
  await world.close();
  rmSync(folder, { recursive: true });
});

test(
  'cuts the map with its progress logged, and serves tiles compressed and for good',
  PATIENTLY,
  async () => {
    await expect.poll(version, PATIENTLY).toBeDefined();
    const reply = await tile(`${await version()}/${CENTRE}`);
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect(await reply.text()).toContain('Boulevard Gambetta');
    expect(world.server.logLines.join()).toContain('"percent":100,"msg":"cutting map tiles"');
  },
);

test('a tile beyond the map is empty, and a malformed address is not found', async () => {
  const paths = ['15/0/0', '16/0/0', '15/-1/0', '15/1e99/0', '15/..%2F..%2Fx/0'];
  const replies = await Promise.all(paths.map(async (path) => tile(`${await version()}/${path}`)));
  expect(replies.map(({ status }) => status)).toEqual([204, 404, 404, 404, 404]);
});

test('another server on the same folder cuts nothing again', async () => {
  const second = await world.addServer();
  await expect.poll(() => baseMap(second)).toEqual(await baseMap());
  expect(second.logLines.join()).not.toContain('cutting map tiles');
  await second.stop();
});

test(
  'a broken file is named and the old tiles stay; a good one then replaces them',
  PATIENTLY,
  async () => {
    const before = await version();
    writeFileSync(mapFile, readFileSync(mapFile).subarray(0, 5000));
    await expect
      .poll(() => world.server.logLines.join(), PATIENTLY)
      .toContain(`MAP_FILE ${mapFile} is not a usable .osm.pbf extract: it is cut short`);
    expect((await tile(`${before}/${CENTRE}`)).status).toBe(200);

    await writeTown(folder);
    await expect.poll(version, PATIENTLY).not.toBe(before);
    const forOpenPage = await tile(`${before}/${CENTRE}`);
    expect(await forOpenPage.text()).toContain('building');
    expect(forOpenPage.headers.get('cache-control')).toBe('no-store');
    await expect.poll(() => readdirSync(join(folder, 'tiles'))).toEqual([await version()]);
  },
);
