import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { clientOf, createWorld, now } from '../harness';
import { firstRoute, passes, routePath } from './town';

const WEST = { lat: 48.85, lng: 2.35 };
const EAST = { lat: 48.85, lng: 2.37 };
const HIGH_ROAD = { lat: 48.85, lng: 2.36 };
const TOWPATH = { lat: 48.8525, lng: 2.36 };

/** A straight main road, and a cycle path between its ends that is a little longer. */
function mapWith(roadName: string) {
  const nodes = [WEST, HIGH_ROAD, EAST, TOWPATH].map(
    ({ lat, lng }, index) => `<node id="${index + 1}" lat="${lat}" lon="${lng}"/>`,
  );
  const way = (id, refs, tags) =>
    `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join('')}` +
    `${Object.entries(tags)
      .map(([k, v]) => `<tag k="${k}" v="${v}"/>`)
      .join('')}</way>`;
  const road = way(1, [1, 2, 3], { highway: 'primary', name: roadName });
  const path = way(2, [1, 4, 3], { highway: 'cycleway', surface: 'asphalt' });
  return `<osm version="0.6">${nodes.join('')}${road}${path}</osm>`;
}

const folder = await mkdtemp(join(tmpdir(), 'pannier-engine-'));
const mapFile = join(folder, 'map.osm');
async function replaceMap(content: string) {
  await writeFile(`${mapFile}.new`, content);
  await rename(`${mapFile}.new`, mapFile);
}

await replaceMap('This is no map.');
const world = await createWorld({ environment: { MAP_FILE: mapFile, DATA_DIR: folder } });
const { directions } = world.server.app;
const rider = await world.rider({ vehicle: 'car' });
afterAll(async () => {
  await world.close();
  await rm(folder, { recursive: true });
});

const askForRoute = (client = rider) => client.get(routePath(WEST, EAST));
const roadName = async () => (await askForRoute()).body.routes?.[0].via;
const logged = (phrase) => world.server.logLines.filter((line) => line.includes(phrase));
const enginePid = () => JSON.parse(logged('routing is ready').at(-1)).enginePid;

describe('the map file', () => {
  test('when there is none, a route is refused with 503', async () => {
    const mapless = await world.addServer({ environment: {} });
    const reply = await askForRoute(clientOf(mapless, rider.token));
    expect(reply).toMatchObject({ status: 503, code: 'no_map' });
    expect(mapless.app.directions.status()).toBe('no_map');
  });

  test('a broken one is named as such, and routing comes up once it is mended', async () => {
    await expect(directions.ready()).rejects.toThrow(`MAP_FILE ${mapFile} is not a usable`);
    expect(await askForRoute()).toMatchObject({ status: 503, code: 'no_map' });

    await replaceMap(mapWith('High Road'));
    await expect.poll(() => directions.status(), { timeout: 25_000 }).toBe('up');
    expect(await roadName()).toBe('High Road');
    expect(logged('building the routing graph').at(-1)).toContain('"percent":90');
  });

  test('a bike keeps off its main road, though that is quicker', async () => {
    expect(passes(await firstRoute(rider, WEST, EAST, '&vehicle=bike'), TOWPATH)).toBe(true);
  });

  test('the last good one serves while it is replaced by a bad one, then by a new one', async () => {
    await replaceMap('<osm version="0.6"/>');
    await expect.poll(() => logged('it has no roads')).toHaveLength(1);
    await replaceMap(mapWith('New Road'));
    const names = new Set();
    await expect
      .poll(async () => names.add(await roadName()), { timeout: 25_000, interval: 150 })
      .toContain('New Road');
    expect([...names]).toEqual(['High Road', 'New Road']);
    await expect.poll(() => readdir(join(folder, 'graph'))).toHaveLength(1);
  });
});

test('a stuck engine sheds routes and holds up no emergency, and a dead one is restarted', async () => {
  const pid = enginePid();
  process.kill(pid, 'SIGSTOP');
  const waiting = Array.from({ length: 70 }, () => askForRoute());
  expect(await Promise.race(waiting)).toMatchObject({
    status: 503,
    code: 'routing_unavailable',
    headers: { 'retry-after': '2' },
  });
  expect((await rider.post('/emergency', { at: now() })).status).toBe(200);

  process.kill(pid, 'SIGKILL');
  const codes = (await Promise.all(waiting)).map((reply) => reply.code);
  expect(new Set(codes)).toEqual(new Set(['routing_unavailable']));
  await expect.poll(enginePid, { timeout: 25_000 }).not.toBe(pid);
  expect((await askForRoute()).status).toBe(200);
});
