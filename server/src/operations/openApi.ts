import swagger from '@fastify/swagger';
import { errorReplySchema } from '@pannier/domain';
import type { FastifySchema, RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../package.json' with { type: 'json' };
import type { App } from '../http';

const DESCRIPTION = [
  'Times are ISO 8601 and money is in minor units.',
  'Every write but sign-in and pings takes an Idempotency-Key header: a repeat gets the first reply.',
].join(' ');

/** Adds what holds for every route: its token and the error shape. */
function described({ schema, config }: RouteOptions): FastifySchema {
  return {
    ...schema,
    ...(config?.access !== 'public' && { security: [{ bearer: [] }] }),
    response: { ...(schema?.response as object | undefined), default: errorReplySchema },
  };
}

export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pannier', version: manifest.version, description: DESCRIPTION },
      servers: [{ url: app.settings.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (entry) => jsonSchemaTransform({ ...entry, schema: described(entry.route) }),
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
