import { statSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';

import { readFeatures } from './features';
import { MAX_ZOOM } from './legend';
import { type TileAddress, tileFile } from './tileFile';

// Reading takes about this share of the time, and cutting the rest.
const READING_SHARE = 0.5;

function childrenOf({ z, x, y }: TileAddress): TileAddress[] {
  return [0, 1, 2, 3].map((corner) => ({
    z: z + 1,
    x: 2 * x + (corner & 1),
    y: 2 * y + (corner >> 1),
  }));
}

/** Writes every tile that holds something into `folder`, gzipped. Blocks, so run it in a child. */
export async function cutTiles(
  mapFile: string,
  folder: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const { size } = statSync(mapFile);
  const features = await readFeatures(mapFile, (bytes) =>
    onProgress((READING_SHARE * bytes) / size),
  );
  const indexes = Array.from(features, ([entry, list]) => ({
    ...entry,
    // Emptying the list frees it once the index has its own copy.
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: list.splice(0) },
      { maxZoom: MAX_ZOOM },
    ),
  }));

  function write({ z, x, y }: TileAddress): void {
    const layers: Record<string, LegacyTile> = {};
    for (const { layer, minZoom, index } of indexes) {
      const found = (z >= minZoom && index.getTile(z, x, y)?.features) || [];
      if (found.length > 0)
        layers[layer] = { features: found.concat(layers[layer]?.features ?? []) };
    }
    if (Object.keys(layers).length === 0) return;
    const tile = fromGeojsonVt(layers, { version: 2, extent: 4096 });
    writeFileSync(tileFile(folder, { z, x, y }), gzipSync(tile));
  }

  let level: TileAddress[] = [{ z: 0, x: 0, y: 0 }];
  for (let zoom = 1; zoom <= MAX_ZOOM; zoom += 1) {
    level = level
      .flatMap(childrenOf)
      .filter(({ z, x, y }) => indexes.some(({ index }) => index.getTileRaw(z, x, y)));
    level.forEach(write);
    onProgress(READING_SHARE + (1 - READING_SHARE) * 2 ** (zoom - MAX_ZOOM));
  }
}
