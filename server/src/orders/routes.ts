import { DONE, doneSchema, orderListSchema, orderSchema, stepSchema } from '@pannier/domain';

import { caller } from '../auth';
import { type App, idParamsSchema, writeOnce } from '../http';
import { changeOrder } from './change';
import { acceptOffer, checkMaySee, declineOffer } from './offers';
import { createOrderLister, showOrder } from './queries';
import { takeStep } from './steps';

const config = { access: 'rider' } as const;

export function registerOrderRoutes(app: App): void {
  const listOrders = createOrderLister(app.db.hot);

  app.get(
    '/orders',
    {
      config: { ...config, line: 'reads' },
      schema: {
        summary: 'Active orders and live offers, best first',
        response: { 200: orderListSchema },
      },
    },
    async (request) => ({ orders: await listOrders(caller(request).accountId) }),
  );

  app.get(
    '/orders/:id',
    {
      config,
      schema: {
        summary: 'One order, or 409 with the reason that it is out of reach',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    (request) =>
      app.db.transaction(async (tx) => {
        const { accountId } = caller(request);
        await checkMaySee(tx, accountId, request.params.id);
        return showOrder(tx, accountId, request.params.id);
      }),
  );

  app.post(
    '/orders/:id/accept',
    {
      config,
      schema: {
        summary: 'Accept an offer',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    (request) => changeOrder(request, request.params.id, acceptOffer),
  );

  app.post(
    '/orders/:id/decline',
    {
      config,
      schema: {
        summary: 'Decline an offer',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        await declineOffer(tx, caller(request).accountId, request.params.id);
        return DONE;
      }),
  );

  app.post(
    '/orders/:id/state',
    {
      config,
      schema: {
        summary: 'Take the next step, or fail the order',
        params: idParamsSchema,
        body: stepSchema,
        response: { 200: orderSchema },
      },
    },
    (request) =>
      changeOrder(request, request.params.id, (tx, riderId, orderId) =>
        takeStep(tx, { ...request.body, riderId, orderId }),
      ),
  );
}
