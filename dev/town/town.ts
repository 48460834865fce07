import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Point } from '@pannier/domain';

import { ADDRESSES, layBuildings, STORES } from './buildings';
import { CENTER, locate } from './ground';
import { layLandscape } from './landscape';
import { encodeOsmPbf } from './pbf';
import type { Places } from './places';
import { between, TOWN_NAME, TURN_BAN } from './plan';
import { layStreets, STREET_BLOCKS, type StreetBlock } from './streets';
import { Survey } from './survey';

export const TOWN: Places = {
  zone: {
    id: 'belrive',
    name: TOWN_NAME,
    center: CENTER,
    radiusKm: 2.4,
    timezone: 'Europe/Paris',
    currency: 'EUR',
    country: 'FR',
    emergencyNumber: '112',
  },
  stores: STORES,
  addresses: ADDRESSES,
};

export type TownStreet = Omit<StreetBlock, 'from' | 'to'> & Record<'from' | 'middle' | 'to', Point>;

/** Every street, a block at a time. */
export const TOWN_STREETS: TownStreet[] = STREET_BLOCKS.map(({ from, to, ...street }) => ({
  ...street,
  from: locate(from),
  middle: locate(between(from, to, 0.5)),
  to: locate(to),
}));

/** The junction `via`, with a point half a block before and after the banned turn. */
export const TOWN_TURN_BAN = {
  from: locate(between(TURN_BAN.from, TURN_BAN.via, 0.5)),
  via: locate(TURN_BAN.via),
  to: locate(between(TURN_BAN.via, TURN_BAN.to, 0.5)),
};

/** Writes the town into `folder` as an OpenStreetMap extract, and returns the file's path. */
export async function writeTown(folder: string, { buildings = true } = {}): Promise<string> {
  const survey = new Survey();
  layStreets(survey);
  layLandscape(survey);
  if (buildings) layBuildings(survey);
  const bytes = encodeOsmPbf(survey);

  const mapFile = resolve(folder, 'town.osm.pbf');
  const existing = await readFile(mapFile).catch(() => null);
  // Touching the file would make a server rebuild its graph and tiles.
  if (existing?.equals(bytes)) return mapFile;
  await mkdir(folder, { recursive: true });
  const draft = join(folder, randomUUID());
  await writeFile(draft, bytes);
  await rename(draft, mapFile);
  return mapFile;
}
