import { join } from 'node:path';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function tileFile(folder: string, { z, x, y }: TileAddress): string {
  return join(folder, `${z}-${x}-${y}.mvt.gz`);
}
