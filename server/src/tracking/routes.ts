import { DONE, doneSchema, ratingSchema, roadAheadSchema, trackingSchema } from '@pannier/domain';

import { type App, notFound, writeOnce } from '../http';
import type { Arrival } from '../routing';
import { customerView, roadView } from './customerView';
import { followLink, linkParamsSchema as params } from './links';
import { rateDelivery } from './ratings';
import { readTrackingRow, type TrackingRow } from './rows';

const config = { access: 'public' } as const;

export function registerTrackingRoutes(app: App): void {
  const { db, directions } = app;

  async function lookAt(token: string): Promise<[TrackingRow, Arrival[]]> {
    const { id, carrierId } = await followLink(db, token);
    const arrivals = carrierId ? await directions.arrivalsOf(carrierId) : [];
    return [await readTrackingRow(db, id), arrivals];
  }

  app.get(
    '/tracking/:token',
    {
      config,
      schema: { summary: 'An order, for its customer', params, response: { 200: trackingSchema } },
    },
    async (request) => customerView(...(await lookAt(request.params.token))),
  );

  app.get(
    '/tracking/:token/road',
    {
      config,
      schema: {
        summary: "The rider's way to the door",
        params,
        response: { 200: roadAheadSchema },
      },
    },
    async (request) => roadView(...(await lookAt(request.params.token))),
  );

  app.get(
    '/tracking/:token/photo',
    { config, schema: { summary: 'The proof photo, for its customer', params } },
    async (request, reply) => {
      const { id } = await followLink(db, request.params.token);
      const photo = await db.first<{ jpeg: Buffer }>(
        `SELECT jpeg FROM photos
          WHERE id = (SELECT photo_id FROM proofs_of_delivery WHERE order_id = $1)`,
        [id],
      );
      if (!photo) throw notFound('photo');
      return reply.type('image/jpeg').send(photo.jpeg);
    },
  );

  app.post(
    '/tracking/:token/rating',
    {
      config,
      schema: {
        summary: 'Rate a delivery, once',
        params,
        body: ratingSchema,
        response: { 200: doneSchema },
      },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        await rateDelivery(tx, request.params.token, request.body);
        return DONE;
      }),
  );
}
