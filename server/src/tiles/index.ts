import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { baseMapSchema } from '@pannier/domain';
import * as z from 'zod';

import { type App, notFound } from '../http';
import { MapShelf } from '../mapFile';
import { keepTiles } from './cutter';
import { MAX_ZOOM, MIN_ZOOM } from './legend';
import { tileFile } from './tileFile';

const config = { access: 'public' } as const;
const FOR_GOOD = 'public, max-age=31536000, immutable';

const gridIndex = z.coerce
  .number()
  .int()
  .min(0)
  .lt(2 ** MAX_ZOOM);
const tileParamsSchema = z.object({
  version: z.string().regex(/^[0-9a-f]{16}$/),
  z: z.coerce.number().int().min(MIN_ZOOM).max(MAX_ZOOM),
  x: gridIndex,
  y: gridIndex,
});

export function registerTiles(app: App): void {
  const { MAP_FILE, DATA_DIR } = app.settings;
  const shelf = MAP_FILE ? new MapShelf(MAP_FILE, join(DATA_DIR, 'tiles')) : undefined;
  const keeper = shelf && keepTiles(shelf, app.log);
  app.addHook('onReady', async () => keeper?.start());
  app.addHook('onClose', async () => keeper?.stop());

  app.get(
    '/tiles/base-map',
    {
      config,
      schema: { summary: 'Which base-map tiles there are', response: { 200: baseMapSchema } },
    },
    () => ({
      tileset: keeper?.version
        ? { version: keeper.version, minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM }
        : null,
      cutting: keeper?.building ?? false,
    }),
  );

  app.get(
    '/tiles/:version/:z/:x/:y',
    {
      config,
      schema: {
        summary: 'A gzipped vector tile, or 204 where the map is empty',
        params: tileParamsSchema,
      },
    },
    async ({ params }, reply) => {
      const version = keeper?.version;
      if (!shelf || !version) throw notFound('tile');
      const tile = await readFile(tileFile(shelf.folderOf(version), params)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        },
      );
      if (!tile) return reply.code(204).send();
      // A page opened before the map changed gets today's tile, which it must not keep.
      if (params.version === version) reply.header('cache-control', FOR_GOOD);
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('content-encoding', 'gzip')
        .send(tile);
    },
  );
}
