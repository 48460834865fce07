import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, test } from 'vitest';

import { runAdmin } from '../harness/commandLine';
import {
  at,
  AVENUE,
  createTownWorld,
  endsAt,
  firstRoute,
  lineOf,
  ride,
  times,
} from '../routing/town';

const world = await createTownWorld();
afterAll(world.close);
const car = await world.rider({ vehicle: 'car' });

const learnedRows = () => world.db.rows('SELECT * FROM usual_speeds ORDER BY vehicle, key');

async function writeTrips(name: string, trips) {
  const rows = trips.flatMap((pings, id) =>
    pings.map((ping) => `${id},${ping.at},${ping.lat},${ping.lng}`),
  );
  const file = join(world.folder, `${name}.csv.gz`);
  await writeFile(file, gzipSync(['trip_id,time_utc,lat,lng', ...rows].join('\n')));
  return file;
}

describe('admin traffic learn', async () => {
  const etaAt = async (departAt: string, vehicle = 'car') =>
    (await firstRoute(car, AVENUE.west, AVENUE.east, `&departAt=${departAt}&vehicle=${vehicle}`))
      .durationS;
  const avenue = lineOf(await firstRoute(car, AVENUE.west, AVENUE.east));
  const tripOf = (seconds: number, endsAt: string, weeksLater: number) =>
    ride(avenue, times(seconds / 10, avenue.lengthM / seconds), {
      endMs: Date.parse(endsAt) + weeksLater * 7 * 86_400_000,
    });

  // Winter days on which the avenue takes 400 s at half past eight, and 100 s at night.
  const trips = [4, 5, 6].flatMap((day) =>
    Array.from({ length: 10 }, (_, week) => [
      tripOf(400, `2016-01-0${day}T08:30:00+01:00`, week),
      tripOf(100, `2016-01-0${day}T23:30:00+01:00`, week),
    ]).flat(),
  );
  const useless = [
    tripOf(20, '2016-02-01T12:00:00Z', 0),
    ride(avenue, times(10, 0)),
    trips[0].map((ping) => ({ ...ping, lat: ping.lat + 1 })),
    trips[0].map((ping) => ({ ...ping, at: '01/02/2016 12:00:00' })),
  ];
  const file = await writeTrips('trips', [...trips, ...useless]);
  const learn = () => runAdmin(world.adminSettings, `traffic learn ${file} --vehicle car`);

  test("learns each hour's pace on the zone's clock, for that vehicle, and says what it skipped", async () => {
    const [summerMorning, summerNight] = ['2031-07-01T06:30:00Z', '2031-07-01T21:30:00Z'];
    const byMotorbike = await etaAt(summerMorning, 'motorbike');
    const { stdout, exitCode } = await learn();
    expect(exitCode).toBe(0);
    expect(stdout).toContain('learned from 60.');
    expect(stdout).toContain('Skipped 1: too few fixes (first: trip "60")');
    expect(stdout).toContain('Skipped 1: hardly moved');
    expect(stdout).toContain('Skipped 1: fits no roads on the map');
    expect(stdout).toMatch(
      /Skipped 1: unreadable rows .*row \d+: "01\/02\/2016 12:00:00" is not a time/,
    );

    await expect.poll(() => etaAt(summerMorning)).toBeCloseTo(400, -2);
    expect(await etaAt(summerNight)).toBeCloseTo(100, -1.8);
    expect(await etaAt(summerMorning, 'motorbike')).toBe(byMotorbike);
  });

  test('counts nothing twice when run again', async () => {
    const before = await learnedRows();
    expect((await learn()).stdout).toContain('Skipped 60: already learned');
    expect(await learnedRows()).toEqual(before);
  });

  test('allows more time from a standstill where riders are slow to get going', async () => {
    const slowStart = [...times(10, 0), ...times(15, avenue.lengthM / 150)];
    const daily = Array.from({ length: 200 }, (_, day) =>
      ride(avenue, slowStart, { endMs: Date.UTC(2016, 0, day, 12) }),
    );
    const slowStarts = await writeTrips('slow-starts', daily);
    await runAdmin(world.adminSettings, `traffic learn ${slowStarts} --vehicle motorbike`);

    const etaS = async (more = '') =>
      (await firstRoute(car, AVENUE.west, AVENUE.east, `&vehicle=motorbike${more}`)).durationS;
    await expect.poll(async () => (await etaS()) - (await etaS('&heading=90'))).toBeGreaterThan(30);
  });
});

test('bikes learn their own pace from their deliveries', async () => {
  const [store, door] = [at(-14.5, 10), at(-2.5, 10)];
  const rider = await world.rider({ vehicle: 'bike' });
  const unlearned = await firstRoute(rider, store, door);
  const halfSpeed = unlearned.distanceM / unlearned.durationS / 2;
  const pings = ride(lineOf(unlearned), times(Math.floor(unlearned.durationS / 5), halfSpeed));

  await rider.post('/pings', { pings });
  const order = await world.orderAt('near_customer', rider, endsAt(store, door));
  await world.db.run(
    `UPDATE status_events SET corrected_at = $2 WHERE order_id = $1 AND state <> 'near_customer'`,
    [order.id, pings[0].at],
  );
  await world.hurryJobs('traffic.learn');
  await expect
    .poll(async () => (await firstRoute(rider, store, door)).durationS)
    .toBeGreaterThan(unlearned.durationS * 1.25);
});
