import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { groupsOfTrip } from '../../../server/src/traffic/usual/layers';
import { addTallies, UsualSpeeds } from '../../../server/src/traffic/usual/speeds';
import { createWorld, DOOR, STORE } from '../harness';

const { db, close } = await createWorld();
afterAll(close);
beforeEach(() => db.run('DELETE FROM usual_speeds'));

const ROADS_S = 600;
const ELSEWHERE = { lat: DOOR.lat + 0.01, lng: DOOR.lng };
const trip = (to) =>
  groupsOfTrip({ from: STORE, to, underWay: false, moment: { day: 1, hour: 12 } });

/** Learns from pairs of a trip and its time, and gives what is then expected of a trip. */
async function learn(trips, perBatch) {
  const usual = new UsualSpeeds(db);
  const expectedOf = (groups) => ROADS_S * usual.factorOf(groups, 'car');
  for (let first = 0; first < trips.length; first += perBatch) {
    const observations = trips.slice(first, first + perBatch).map(([groups, takenS]) => {
      return { groups, takenS, expectedS: expectedOf(groups), mostSurprise: 0.1 };
    });
    await addTallies(db, 'car', usual.tally(observations, 'car'));
    await usual.catchUp();
  }
  return expectedOf;
}

test.each([20, 600])('a slow door slows only the trips to it, in batches of %i', async (size) => {
  const jitters = fc.sample(fc.integer({ min: -30, max: 30 }), { seed: 1, numRuns: 300 });
  const trips = jitters.flatMap((jitterS) => [
    [trip(DOOR), 800 + jitterS],
    [trip(ELSEWHERE), 600 + jitterS],
  ]);
  const expectedOf = await learn(trips, size);
  expect(Math.abs(expectedOf(trip(DOOR)) - 800)).toBeLessThan(20);
  expect(Math.abs(expectedOf(trip(ELSEWHERE)) - 600)).toBeLessThan(20);
});

test('one trip that took all day hardly changes the next promise', async () => {
  const expectedOf = await learn([[trip(DOOR), 30_000]], 1);
  expect(expectedOf(trip(DOOR))).toBeGreaterThan(ROADS_S);
  expect(expectedOf(trip(DOOR))).toBeLessThan(ROADS_S * 1.05);
});

test('a sum is worth half after 90 days', async () => {
  const tallies = new Map([[1, { takenS: 100, expectedS: 40 }]]);
  await addTallies(db, 'car', tallies);
  await db.run('UPDATE usual_speeds SET updated_on = updated_on - 90');
  await addTallies(db, 'car', tallies);
  expect(await db.rows('SELECT taken_s, expected_s FROM usual_speeds')).toEqual([
    { takenS: 150, expectedS: 60 },
  ]);
});
