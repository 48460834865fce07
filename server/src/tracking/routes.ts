import { DONE, doneSchema, ratingSchema, roadAheadSchema, trackingSchema } from '@pannier/domain';

import { type App, notFound, writeOnce } from '../http';
import type { Arrival } from '../routing';
import { customerView, roadView } from './customerView';
import { followLink, linkParamsSchema as params, orderBehind } from './links';
import type { TrackingLookups } from './lookups';
import { rateDelivery } from './ratings';

const config = { access: 'public' } as const;

export function registerTrackingRoutes(app: App, lookups: TrackingLookups): void {
  const { db, directions } = app;
  const { linkOf, trackingOf, whereaboutsOf } = lookups;

  async function lookAt<Row>(
    token: string,
    rowOf: (orderId: string) => Promise<Row | undefined>,
  ): Promise<[Row, Arrival[]]> {
    const { id, carrierId } = orderBehind(await linkOf(token));
    const arrivals = carrierId ? await directions.arrivalsOf(carrierId) : [];
    const row = await rowOf(id);
    if (!row) throw notFound('order');
    return [row, arrivals];
  }

  app.get(
    '/tracking/:token',
    {
      config: { ...config, line: 'reads' },
      schema: { summary: 'An order, for its customer', params, response: { 200: trackingSchema } },
    },
    async (request) => customerView(...(await lookAt(request.params.token, trackingOf))),
  );

  app.get(
    '/tracking/:token/road',
    {
      config: { ...config, line: 'reads' },
      schema: {
        summary: "The rider's way to the door",
        params,
        response: { 200: roadAheadSchema },
      },
    },
    async (request) => roadView(...(await lookAt(request.params.token, whereaboutsOf))),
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
