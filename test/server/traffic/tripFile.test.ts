import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { readTrips } from '../../../server/src/traffic/usual/tripFile';

const folder = await mkdtemp(join(tmpdir(), 'pannier-trips-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(content: string | Buffer, name = 'trips.csv') {
  await writeFile(join(folder, name), content);
  const trips = [];
  for await (const { id, fixes, fault } of readTrips(join(folder, name))) {
    trips.push({ id, fixes, fault });
  }
  return trips;
}

const HEADER = 'trip_id,time_utc,lat,lng\n';
const ROW = '007,2024-03-05T08:04:09Z,41.15,-8.61\n';
const TRIP = { id: '007', fixes: [{ atS: 1_709_625_849, lat: 41.15, lng: -8.61 }] };

test.each([
  ['as documented', HEADER + ROW],
  [
    'with semicolons and decimal commas',
    'trip_id;time_utc;lat;lng\r\n007;2024-03-05 08:04:09;41,15;-8,61',
  ],
  [
    'with a title, empty rows and its header twice',
    `\uFEFFTrips\n\n${HEADER},,,\n${HEADER}${ROW}\n`,
  ],
  [
    'with other headings in another order',
    'Longitude\tLatitude\tNote\tTrip ID\tTime (UTC)\n-8.61\t41.15\thi\t007\t2024/3/5 8:04:09',
  ],
  ['with quotes and spaces', `${HEADER}"007", "2024-03-05T08:04:09.000Z" , 41.15 , -8.61 `],
  ['with an offset', `${HEADER}007,2024-03-05 09:04:09+01,41.15,-8.61`],
  ['in epoch seconds', `${HEADER}007,1709625849,41.15,-8.61`],
  ['in epoch milliseconds', `${HEADER}007,1709625849000,41.15,-8.61`],
])('reads a file %s', async (_how, content) => {
  expect(await read(content)).toEqual([TRIP]);
});

test('gathers the trips of a file that is sorted by time', async () => {
  const trips = await read(HEADER + ROW + ROW.replace('007', '7') + ROW);
  expect(trips.map(({ id, fixes }) => [id, fixes.length])).toEqual([
    ['7', 1],
    ['007', 2],
  ]);
});

test.each([
  ['007,05/03/2024 08:04:09,41.15,-8.61', '"05/03/2024 08:04:09" is not a time like'],
  ['007,2024-03-05 08:04,41.15,-8.61', '"2024-03-05 08:04" is not a time like'],
  ['007,2024-03-05T08:04:09Z,,-8.61', '"" is not a latitude'],
  ['007,2024-03-05T08:04:09Z,41.15,-861', '"-861" is not a longitude'],
  ['007,2024-03-05T08:04:09Z,41,15,-8,61', 'it has more cells than the header'],
])('names the fault in %s', async (row, fault) => {
  expect((await read(HEADER + row))[0].fault).toContain(`row 2: ${fault}`);
});

test.each([
  ['no header', ROW, 'trips.csv', 'no header row'],
  [
    'ids that a spreadsheet rounded',
    HEADER + ROW.replace('007', '1.37E+18'),
    'trips.csv',
    'save ids as text',
  ],
  ['its end cut off', gzipSync(HEADER + ROW).subarray(0, -12), 'trips.csv.gz', 'unexpected end'],
])('refuses a file with %s', async (_what, content, name, cause) => {
  await expect(read(content, name)).rejects.toThrow(cause);
});
