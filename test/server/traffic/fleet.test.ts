import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { TOWN } from '../../../dev/town';
import { startSimulatedRiders } from '../../../dev/traffic';
import { shifted } from '../../../server/src/traffic/grid';
import {
  at,
  AVENUE,
  createTownWorld,
  endsAt,
  firstRoute,
  levelsOf,
  lineOf,
  passes,
  ride,
  times,
} from '../routing/town';

const world = await createTownWorld();
afterAll(world.close);
const asker = await world.rider({ vehicle: 'car' });
const [FLOWING, CRAWLING] = [12, 1.2];

async function send(trails, vehicle = 'car') {
  const riders = await Promise.all(trails.map(() => world.rider({ vehicle })));
  await Promise.all(riders.map((rider, index) => rider.post('/pings', { pings: trails[index] })));
}

/** The speeds of the roads that the fleet's pings report on. */
async function reportedSpeeds() {
  await world.server.app.directions.ask('watchFleet', undefined);
  const rows = await world.db.rows<any>(
    'SELECT speed_kmh FROM traffic_reports WHERE expires_at > now()',
  );
  return rows.map((row) => row.speedKmh);
}

/** As if so many minutes had passed with no more pings. */
async function pass(minutes: number) {
  await world.db.run('DELETE FROM location_pings');
  await world.db.run(
    `WITH older AS (UPDATE road_sightings SET seen_at = seen_at - $1::interval),
          paces AS (UPDATE ride_paces SET seen_at = seen_at - $1)
     UPDATE traffic_reports SET reported_at = reported_at - $1, expires_at = expires_at - $1`,
    [`${minutes} minutes`],
  );
}

test('several vehicles crawling along a street get it coloured and avoided, and later it clears', async () => {
  const eastward = () => firstRoute(asker, AVENUE.west, AVENUE.east);
  const usual = await eastward();
  const retimed = async () =>
    (await asker.post('/route/traffic', { polyline: usual.polyline })).body;

  await send([380, 400, 420].map((fromM) => ride(lineOf(usual), times(22, CRAWLING), { fromM })));
  const { waitS } = await world.db.one<any>(
    `SELECT date_part('epoch', run_at - now()) AS wait_s FROM jobs WHERE kind = 'traffic.watch'`,
  );
  expect(waitS).toBeLessThanOrEqual(15);
  await world.hurryJobs('traffic.watch');
  await expect.poll(async () => levelsOf(await retimed())).toEqual(['heavy']);
  expect(passes(await eastward(), AVENUE.middle)).toBe(false);
  expect((await firstRoute(asker, AVENUE.east, AVENUE.west)).traffic).toEqual([]);

  // From here on the tests run each round themselves.
  await world.server.app.jobs.stop();
  const jammedS = (await retimed()).durationS;
  await pass(8);
  await expect.poll(async () => (await retimed()).durationS).toBeLessThan(jammedS - 30);
  expect((await retimed()).durationS).toBeGreaterThan(usual.durationS);
  await pass(2);
  await expect.poll(eastward).toEqual(usual);
});

describe('no jam comes of', async () => {
  const road = lineOf(await firstRoute(asker, at(-14.5, 10), at(12.5, 10)));
  const flowing = () => ride(road, times(20, FLOWING));
  const jitter = fc.integer({ min: -12, max: 12 });
  const jittered = (pings, seed) => {
    const errors = fc.sample(fc.tuple(jitter, jitter), { seed, numRuns: 99, unbiased: true });
    return pings.map((ping, index) => ({ ...ping, ...shifted(ping, ...errors[index]) }));
  };

  test.each([
    ['one slow rider among quick ones', () => [ride(road, times(25, CRAWLING)), flowing()]],
    [
      'a red light that everyone waits at',
      () =>
        [1, 2, 3].map(() =>
          ride(road, [...times(5, FLOWING), 3, ...times(8, 0), 2, ...times(5, FLOWING)]),
        ),
    ],
    [
      'a red light, when the GPS wanders as they wait',
      () =>
        [1, 2, 3].map((seed) =>
          jittered(
            ride(road, [...times(5, FLOWING), 3, ...times(8, 0), 2, ...times(5, FLOWING)]),
            seed,
          ),
        ),
    ],
    [
      'a GPS jump',
      () => [flowing(), flowing()].map((pings) => pings.with(9, { ...pings[9], ...at(0, -12) })),
    ],
  ])('%s', async (_what, trails) => {
    await pass(10);
    await send(trails());
    const speeds = await reportedSpeeds();
    expect(speeds.length).toBeGreaterThan(0);
    expect(Math.min(...speeds)).toBeGreaterThan(25);
  });

  test.each([
    ['one slow rider alone', 'car', () => [ride(road, times(25, CRAWLING))]],
    ['slow bikes', 'bike', () => [1, 2, 3].map(() => ride(road, times(25, CRAWLING)))],
    [
      'parked riders whose GPS wanders',
      'motorbike',
      () => [1, 2, 3].map((seed) => jittered(ride(road, times(28, 0), { fromM: 300 }), seed)),
    ],
  ])('%s, which is not even a report', async (_what, vehicle, trails) => {
    await pass(10);
    await send(trails(), vehicle);
    expect(await reportedSpeeds()).toEqual([]);
  });

  test('riders walking about at their store', async () => {
    await pass(10);
    for (let count = 0; count < 2; count++) {
      const rider = await world.rider({ vehicle: 'car' });
      await world.orderAt('at_store', rider, endsAt(road.at(500), at(0, 0)));
      await rider.post('/pings', { pings: ride(road, times(11, CRAWLING), { fromM: 435 }) });
    }
    expect(await reportedSpeeds()).toEqual([]);
  });
});

test('when the whole fleet is slow, so are roads that nobody has ridden', async () => {
  await pass(10);
  const etaS = async (vehicle) =>
    (await firstRoute(asker, AVENUE.east, AVENUE.west, `&vehicle=${vehicle}`)).durationS;
  const [byCar, byBike] = [await etaS('car'), await etaS('bike')];
  const elsewhere = lineOf(await firstRoute(asker, at(-14.5, 10), at(12.5, 10)));
  await send(Array.from({ length: 10 }, () => ride(elsewhere, times(28, FLOWING / 2))));
  await reportedSpeeds();
  await expect.poll(() => etaS('car'), { interval: 100 }).toBeGreaterThan(byCar * 1.15);
  expect(await etaS('bike')).toBe(byBike);

  // By the next round their road has a live speed, which must not explain the slowness away.
  await reportedSpeeds();
  const seen = await world.db.one<any>(
    'SELECT sum(taken_s) / sum(usual_s) AS pace FROM ride_paces WHERE seen_at > now() - $1::interval',
    ['5 minutes'],
  );
  expect(seen.pace).toBeGreaterThan(1.15);
});

test("the demo's simulated riders make traffic appear", async ({ onTestFinished }) => {
  await pass(10);
  const places = { ...TOWN, zone: world.zone };
  onTestFinished(startSimulatedRiders({ db: world.db, serverUrl: world.server.url, places }));
  await expect
    .poll(async () => Math.min(...(await reportedSpeeds())), { interval: 200 })
    .toBeLessThan(7);
  expect(Math.max(...(await reportedSpeeds()))).toBeGreaterThan(30);
});
