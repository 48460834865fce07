import { deletionRequestSchema, DONE, doneSchema } from '@pannier/domain';

import { caller } from '../auth';
import { ApiError, type App, writeOnce } from '../http';
import { holdOrder } from '../orders';
import { followLink, linkParamsSchema } from '../tracking';
import { eraseCustomerDetails } from './customers';
import { requestDeletion } from './riders';

export function registerPrivacyRoutes(app: App): void {
  app.post(
    '/deletion',
    {
      config: { access: 'rider' },
      schema: {
        summary: "End the rider's sign-in, pay out their balance, and erase their data later",
        response: { 200: deletionRequestSchema },
      },
    },
    (request) => writeOnce(request, (tx) => requestDeletion(tx, caller(request).accountId)),
  );

  app.post(
    '/tracking/:token/erasure',
    {
      config: { access: 'public' },
      schema: {
        summary: "Erase the customer's details from an ended order, which also ends its link",
        params: linkParamsSchema,
        response: { 200: doneSchema },
      },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        const order = await holdOrder(tx, (await followLink(tx, request.params.token)).id);
        if (!order.endedAt) {
          const message = 'Your details can be deleted once this order has ended.';
          throw new ApiError(409, 'order_under_way', message);
        }
        await eraseCustomerDetails(tx, [order.id]);
        return DONE;
      }),
  );
}
