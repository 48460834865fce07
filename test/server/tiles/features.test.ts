import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { encodeOsmPbf } from '../../../dev/town/pbf';
import { Survey } from '../../../dev/town/survey';
import { readFeatures } from '../../../server/src/tiles/features';

const folder = mkdtempSync(join(tmpdir(), 'pannier-features-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(bytes: Buffer | string) {
  const mapFile = join(folder, 'map.osm.pbf');
  writeFileSync(mapFile, bytes);
  return readFeatures(mapFile, () => undefined);
}

function oneStreet() {
  const survey = new Survey();
  survey.way(
    [
      [9, 9],
      [9, 10],
    ],
    { highway: 'residential' },
  );
  return survey;
}

test('a lake drawn as several ways becomes one shape, with its island', async () => {
  const survey = oneStreet();
  survey.way(
    [
      [0, 0],
      [3, 0],
      [3, 3],
    ],
    {},
  );
  survey.way(
    [
      [0, 0],
      [0, 3],
      [3, 3],
    ],
    {},
  );
  survey.way(
    [
      [1, 1],
      [2, 1],
      [2, 2],
      [1, 1],
    ],
    {},
  );
  const members = ['outer', 'outer', 'inner'].map((role, index) => ({
    type: 'way' as const,
    ref: index + 2,
    role,
  }));
  survey.relations.push({
    type: 'relation',
    id: 1,
    members,
    tags: { type: 'multipolygon', natural: 'water' },
  });

  const features = [...(await read(encodeOsmPbf(survey))).values()].flat();
  const lakes = features.filter(({ properties }) => properties.kind === 'water');
  expect(lakes.map(({ geometry }) => geometry.coordinates.map((ring) => ring.length))).toEqual([
    [5, 4],
  ]);
});

test.each([
  ['it is in another format', '<?xml version="1.0"?><osm></osm>'],
  ['it is cut short', encodeOsmPbf(oneStreet()).subarray(0, -5)],
  ['it holds no roads', encodeOsmPbf(new Survey())],
  ['it is cut short', ''],
  [
    'incorrect data check',
    Buffer.concat([encodeOsmPbf(oneStreet()).subarray(0, -4), Buffer.alloc(4)]),
  ],
])('a file is refused because %s', async (cause, bytes) => {
  await expect(read(bytes)).rejects.toThrow(`is not a usable .osm.pbf extract: ${cause}`);
});
