import type { Point } from '@pannier/domain';
import CheapRuler from 'cheap-ruler';

import { type Cell, SEED, SOUTH_BANK } from './plan';

export const CENTER: Point = { lat: 48.8566, lng: 2.3522 };

const BLOCK_M = 125;
const ruler = new CheapRuler(CENTER.lat, 'meters');

/** A number from 0 to 1 that the seed and `keys` decide, whatever was drawn before. */
export function chance(...keys: number[]): number {
  let hash = SEED;
  for (const key of keys) {
    hash = Math.imul(hash ^ Math.round(key * 64), 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  }
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** Where a cell of the plan lies. Blocks vary in size, and streets bend with the river. */
export function locate([column, row]: Cell): Point {
  const x = column + 0.13 * Math.sin(column * 1.3);
  const y = row + 0.12 * Math.sin(row * 1.5);
  const nearRiver = Math.exp(-(((row - SOUTH_BANK) / 8) ** 2));
  const meander = (1.5 * Math.sin(x / 3.4) + 0.3 * Math.sin(x / 1.5) * nearRiver ** 4) * nearRiver;
  const east = x - 1.1 * Math.sin(y / 4.6) + 0.5 * Math.sin(x / 5) * Math.sin(y / 3.1);
  const north = y + meander + 0.35 * Math.sin(x / 2.7) * Math.sin(y / 7);
  const [lng, lat] = ruler.offset([CENTER.lng, CENTER.lat], east * BLOCK_M, north * BLOCK_M);
  return { lat: Math.round(lat * 1e7) / 1e7, lng: Math.round(lng * 1e7) / 1e7 };
}
