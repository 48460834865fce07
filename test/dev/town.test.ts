import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { distanceM, formatPoint } from '@pannier/domain';
import { afterAll, expect, test } from 'vitest';

import { readPlaces, TOWN, TOWN_STREETS, writeTown } from '../../dev/town';

const folder = mkdtempSync(join(tmpdir(), 'pannier-town-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('writing the town again leaves the file untouched', async () => {
  const first = statSync(await writeTown(folder));
  const second = statSync(await writeTown(folder));
  expect([second.ino, second.mtimeMs]).toEqual([first.ino, first.mtimeMs]);
});

test.each(['from', 'to'])('a car can drive %s the centre and every junction', (direction) => {
  const links = TOWN_STREETS.filter(({ highway }) => highway !== 'cycleway').flatMap(
    ({ from, to, oneWay }) => {
      const ends = (direction === 'from' ? [from, to] : [to, from]).map(formatPoint);
      return oneWay ? [ends] : [ends, [...ends].reverse()];
    },
  );
  const reached = new Set([formatPoint(TOWN.zone.center)]);
  for (const junction of reached) {
    for (const [start, end] of links) if (start === junction) reached.add(end);
  }
  expect(reached).toEqual(new Set(links.flat()));
});

test('every store and address lies in the zone, on the street that it names', () => {
  const misplaced = [...TOWN.stores, ...TOWN.addresses].filter(
    (place) =>
      distanceM(place, TOWN.zone.center) > TOWN.zone.radiusKm * 1000 ||
      !TOWN_STREETS.some(
        ({ name, middle }) => place.address.includes(name) && distanceM(middle, place) < 25,
      ),
  );
  expect(misplaced).toEqual([]);
});

test('places are found in a map file: its supermarkets, and a zone of its country', async () => {
  const { zone, stores, addresses } = await readPlaces(await writeTown(folder));
  expect(zone).toMatchObject({ name: 'Belrive', country: 'FR', timezone: 'Europe/Paris' });
  expect(stores.map(({ name }) => name).sort()).toEqual(TOWN.stores.map(({ name }) => name).sort());
  expect(addresses.length).toBeGreaterThan(100);
});
