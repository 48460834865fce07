import { distanceM, encodeLine, RouteLine, routeListSchema } from '@pannier/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { TOWN, TOWN_STREETS, TOWN_TURN_BAN } from '../../../dev/town';
import { DOOR, STORE } from '../harness';
import { at, AVENUE, createTownWorld, firstRoute, lineOf, passes, routePath } from './town';

const world = await createTownWorld();
afterAll(world.close);
const car = await world.rider({ vehicle: 'car' });
const bike = await world.rider({ vehicle: 'bike' });

const sum = (parts, field) => parts.reduce((total, part) => total + part[field], 0);

describe('GET /route', () => {
  test('gives up to three routes that differ in earnest, fastest first, whose steps add up', async () => {
    const trips = fc.tuple(
      fc.constantFrom(...TOWN.stores),
      fc.constantFrom(...TOWN.addresses),
      fc.constantFrom('bike', 'motorbike', 'car'),
    );
    const counts = new Set();
    for (const [from, to, vehicle] of fc.sample(trips, { seed: 4, numRuns: 30 })) {
      const { body } = await car.get(routePath(from, to, `&vehicle=${vehicle}`));
      const { routes } = routeListSchema.parse(body);
      counts.add(routes.length);
      routes.forEach((route, index) => {
        expect(sum(route.steps, 'durationS')).toBe(route.durationS);
        expect(sum(route.steps, 'distanceM')).toBe(route.distanceM);
        expect(route.earliestS).toBeLessThan(route.durationS);
        expect(route.latestS).toBeGreaterThan(route.durationS);
        expect(route.traffic).toEqual([]);
        const line = lineOf(route);
        const spots = Array.from({ length: 50 }, (_, nth) => line.at((line.lengthM * nth) / 50));
        for (const faster of routes.slice(0, index)) {
          expect(route.durationS).toBeGreaterThanOrEqual(faster.durationS);
          expect(spots.filter((spot) => passes(faster, spot)).length).toBeLessThanOrEqual(40);
        }
      });
    }
    expect(Math.max(...counts)).toBe(3);
  });

  test('has words to speak for each turn', async () => {
    const { steps } = await firstRoute(car, STORE, DOOR);
    expect(steps.slice(1, 5)).toMatchObject([
      { turn: 'roundabout', exit: 4, street: 'Avenue Émile Zola' },
      { instruction: 'Exit the roundabout onto Avenue Émile Zola' },
      { turn: 'slight_left', instruction: 'Bear left onto Avenue Marie Curie' },
      { turn: 'right', instruction: 'Turn right onto Route des Vignes' },
    ]);
    expect(steps.at(-1)).toMatchObject({ instruction: 'Arrive at your stop, on the right' });
  });

  test('goes round the block rather than up a one-way street', async () => {
    const street = TOWN_STREETS.filter((each) => each.oneWay)[20];
    expect(passes(await firstRoute(car, street.from, street.to), street.middle)).toBe(true);
    expect(passes(await firstRoute(car, street.to, street.from), street.middle)).toBe(false);
  });

  test('does not go round the block for a fix that has strayed just into a one-way street', async () => {
    const { from: junction, middle } = TOWN_STREETS.filter((each) => each.oneWay)[20];
    const backFrom = async (metres: number) =>
      (await firstRoute(car, new RouteLine([junction, middle]).at(metres), junction)).distanceM;
    expect(await backFrom(10)).toBeLessThan(20);
    expect(await backFrom(25)).toBeGreaterThan(200);
  });

  test('does not go round the block for a door just inside the far end of a one-way street', async () => {
    const { to: junction, middle } = TOWN_STREETS.filter((each) => each.oneWay)[20];
    const { middle: nearby } = TOWN_STREETS.find(
      (each) => each.middle !== middle && distanceM(each.to, junction) < 1,
    )!;
    const inTo = async (metres: number) =>
      (await firstRoute(car, nearby, new RouteLine([junction, middle]).at(metres))).distanceM;
    expect(await inTo(10)).toBeCloseTo(distanceM(nearby, junction), -1);
    expect(await inTo(25)).toBeGreaterThan(200);
  });

  test('obeys a turn ban', async () => {
    const { from, to } = TOWN_TURN_BAN;
    const [banned, allowed] = [await firstRoute(car, from, to), await firstRoute(car, to, from)];
    expect(banned.distanceM).toBeGreaterThan(allowed.distanceM * 2);
  });

  test("uses the rider's own vehicle: only a bike takes the cycle bridge", async () => {
    const [from, bridge, to] = [at(-4, -3.5), at(-4, -2.5), at(-4, -1.5)];
    expect(passes(await firstRoute(bike, from, to), bridge)).toBe(true);
    expect(passes(await firstRoute(car, from, to), bridge)).toBe(false);
    expect(passes(await firstRoute(bike, from, to, '&vehicle=motorbike'), bridge)).toBe(false);
  });

  test('sets off the way the rider is heading', async () => {
    const setsOffEast = (route) => lineOf(route).at(5).bearing < 180;
    const toTheWest = (more?) => firstRoute(car, AVENUE.middle, AVENUE.west, more);
    expect(setsOffEast(await toTheWest())).toBe(false);
    expect(setsOffEast(await toTheWest('&heading=90'))).toBe(true);
  });

  test('has a route for a rider who is already there', async () => {
    const route = await firstRoute(car, AVENUE.middle, AVENUE.middle);
    expect(route).toMatchObject({ durationS: 0, distanceM: 0 });
    expect(route.steps.map((step) => step.turn)).toEqual(['depart', 'arrive']);
  });

  test.each([
    ['10 km away', { lat: STORE.lat + 0.1, lng: STORE.lng }],
    ['on another continent', { lat: -33.9, lng: 151.2 }],
    ['at the pole', { lat: 90, lng: 180 }],
  ])('says that a point %s is off the map', async (_where, point) => {
    for (const path of [routePath(STORE, point), routePath(point, point)]) {
      expect(await car.get(path)).toMatchObject({ status: 422, code: 'off_map' });
    }
  });

  test.each([
    'from=48.85&to=48.86,2.35',
    'from=91,2&to=48.86,2.35',
    'from=48.85,2.35',
    'from=48.85,2.35&to=48.86,2.35&vehicle=van',
    'from=48.85,2.35&to=48.86,2.35&heading=north',
    'from=48.85,2.35&to=48.86,2.35&departAt=soon',
  ])('refuses %s', async (query) => {
    expect(await car.get(`/route?${query}`)).toMatchObject({ code: 'invalid_request' });
  });
});

describe('POST /route/traffic', () => {
  test('gives a route the time that it was offered with, and the rest of it less', async () => {
    for (const rider of [car, bike]) {
      for (const route of (await rider.get(routePath(STORE, DOOR))).body.routes) {
        const timeOf = async (polyline) =>
          (await rider.post('/route/traffic', { polyline })).body.durationS;
        expect((await timeOf(route.polyline)) / route.durationS).toBeCloseTo(1, 1);
        const secondHalf = encodeLine(lineOf(route).slice(route.distanceM / 2));
        expect((await timeOf(secondHalf)) / route.durationS).toBeCloseTo(0.5, 0.6);
      }
    }
  });

  test('answers any line without a fault of its own', async () => {
    const inTown = fc.tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -20, max: 20 }));
    const lines = fc.oneof(
      fc.stringMatching(/^[?-~]{1,60}$/),
      fc
        .array(inTown, { maxLength: 5 })
        .map((cells) => encodeLine(cells.map(([x, y]) => at(x, y)))),
    );
    for (const polyline of [
      encodeLine([STORE, STORE]),
      'x'.repeat(9000),
      ...fc.sample(lines, { seed: 9, numRuns: 40 }),
    ]) {
      expect([200, 400, 422]).toContain((await car.post('/route/traffic', { polyline })).status);
    }
  });
});

test("traffic keeps to the side of the road of the zones' country", async () => {
  // A turn across the oncoming lane takes longer than the same turn mirrored.
  const turnS = async (to) => (await firstRoute(car, at(6, -8.5), to)).durationS;
  const leftMinusRightS = async () => (await turnS(at(5.5, -8))) - (await turnS(at(6.5, -8)));
  const inFrance = await leftMinusRightS();
  await world.db.run(`UPDATE zones SET country = 'GB'`);
  await expect.poll(leftMinusRightS, { timeout: 25_000, interval: 200 }).toBeLessThan(inFrance - 3);
});
