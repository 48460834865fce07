import { formatPoint } from '@pannier/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { clearTraffic, closeRoad, jamRoad } from '../../../dev/traffic';
import { clientOf } from '../harness';
import { runAdmin } from '../harness/commandLine';
import { at, AVENUE, createTownWorld, firstRoute, levelsOf, lineOf, passes } from '../routing/town';

const world = await createTownWorld();
afterAll(world.close);
const otherServer = await world.addServer();
const car = await world.rider({ vehicle: 'car' });
const bike = await world.rider({ vehicle: 'bike' });

const eastward = (rider = car, more = '') => firstRoute(rider, AVENUE.west, AVENUE.east, more);
const usual = await eastward();
const retimed = async () => (await car.post('/route/traffic', { polyline: usual.polyline })).body;
const admin = (line: string) => runAdmin(world.adminSettings, `traffic ${line}`);

afterEach(async () => {
  await clearTraffic(world.db);
  await expect.poll(eastward).toEqual(usual);
});

describe('a reported speed', () => {
  test.each([
    [45, 'free'],
    [20, 'slow'],
    [5, 'heavy'],
  ])('of %i km/h colours its block %s, and nothing else', async (kmh, level) => {
    await jamRoad(world.db, AVENUE.middle, kmh);
    await expect.poll(async () => levelsOf(await retimed())).toEqual([level]);

    const { traffic, durationS } = await retimed();
    const line = lineOf(usual);
    const blockM = line.metresTo(traffic[0].toIndex) - line.metresTo(traffic[0].fromIndex);
    expect(blockM).toBeCloseTo(125, -2);
    const elsewhereS = usual.durationS * (1 - blockM / usual.distanceM);
    expect(durationS).toBeCloseTo(elsewhereS + blockM / (kmh / 3.6), -1);
  });

  test('diverts cars on every server, but not bikes or a trip tomorrow, until it expires', async () => {
    await otherServer.app.directions.ready();
    const byBike = await eastward(bike);
    await jamRoad(world.db, AVENUE.middle, 2);
    for (const client of [car, clientOf(otherServer, car.token)]) {
      await expect.poll(async () => passes(await eastward(client), AVENUE.middle)).toBe(false);
    }
    expect((await eastward(bike)).durationS).toBe(byBike.durationS);
    const tomorrow = new Date(Date.now() + 86_400_000).toISOString();
    expect(await eastward(car, `&departAt=${tomorrow}`)).toEqual(usual);

    await world.db.run(`UPDATE traffic_reports SET expires_at = now() + interval '0.8 seconds'`);
    await expect.poll(eastward).toEqual(usual);
  });
});

describe('a closure', () => {
  test('diverts every vehicle, and marks a route through it as closed', async () => {
    await closeRoad(world.db, AVENUE.middle);
    await expect.poll(async () => (await retimed()).closed).toBe(true);
    for (const vehicle of ['car', 'motorbike', 'bike']) {
      const route = await firstRoute(car, at(-11.5, -8), at(-9.5, -8), `&vehicle=${vehicle}`);
      expect(passes(route, AVENUE.middle)).toBe(false);
    }
  });

  test('still lets a rider reach a door on that road, and leave it', async () => {
    await closeRoad(world.db, AVENUE.middle);
    await expect.poll(async () => (await retimed()).closed).toBe(true);
    for (const rider of [car, bike]) {
      expect(passes(await firstRoute(rider, AVENUE.west, AVENUE.middle), AVENUE.middle)).toBe(true);
      expect(passes(await firstRoute(rider, AVENUE.middle, AVENUE.west), AVENUE.middle)).toBe(true);
    }
  });

  test('can be of a cycle path', async () => {
    const crossesIt = async () =>
      passes(await firstRoute(bike, at(-4, -3.5), at(-4, -1.5)), at(-4, -2.5));
    expect(await crossesIt()).toBe(true);
    await closeRoad(world.db, at(-4, -2.5));
    await expect.poll(crossesIt).toBe(false);
  });
});

describe('admin traffic', () => {
  test('jams a stretch one way, lists it and lifts it', async () => {
    const stretch = `--at ${formatPoint(at(-11.5, -8))} --to ${formatPoint(at(-9.5, -8))}`;
    const jam = await admin(`jam ${stretch} --one-way --speed 4,5 --minutes 30`);
    expect(jam.lastLine).toBe('4.5 km/h for 30 min: Avenue Jean Jaurès.');
    await expect.poll(async () => levelsOf(await retimed())).toEqual(['heavy']);
    expect((await firstRoute(car, AVENUE.east, AVENUE.west)).traffic).toEqual([]);

    expect((await admin('list')).stdout.match(/4.5 km\/h/g)).toHaveLength(3);
    expect((await admin(`clear --at ${formatPoint(AVENUE.middle)}`)).lastLine).toBe(
      'Lifted 3 reports.',
    );
  });

  test('names a point that is on no road', async () => {
    expect(await admin('close --at 10,10')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('There is no such road at 10.000000,10.000000.'),
    });
  });
});
