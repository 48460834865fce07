import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import { DAY_MS } from '@pannier/domain';
import * as z from 'zod';

import type { App } from '../http';

/** Each page's folder in the build, by its address. */
const PAGES = { '/t/:token': 'tracking', '/console': 'console' };

const config = { access: 'public' } as const;
const assetParamsSchema = z.object({ name: z.string().regex(/^[\w-]+(\.[\w-]+)+$/) });

export async function registerPages(app: App, pagesDir: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(pagesDir), serve: false, preCompressed: true });

  for (const [address, folder] of Object.entries(PAGES)) {
    for (const url of [address, `${address}/`]) {
      app.get(url, { config, schema: { hide: true } }, (_request, reply) =>
        reply.sendFile(`${folder}/index.html`, { cacheControl: false }),
      );
    }
  }

  // An asset's name changes with its content.
  app.get(
    '/static/:name',
    { config, schema: { hide: true, params: assetParamsSchema } },
    (request, reply) =>
      reply
        .header('vary', 'accept-encoding')
        .sendFile(`static/${request.params.name}`, { immutable: true, maxAge: 365 * DAY_MS }),
  );
}
