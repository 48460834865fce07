import {
  DONE,
  doneSchema,
  type Order,
  orderListSchema,
  orderSchema,
  proofSchema,
  refusedWorkSchema,
  stepSchema,
} from '@pannier/domain';
import type { FastifyRequest } from 'fastify';

import { caller } from '../auth';
import type { Sql } from '../database';
import { keyedFingerprint } from '../hashing';
import { type ApiError, type App, idempotencyKey, idParamsSchema, writeOnce } from '../http';
import { photoUploadShape, reencodePhoto } from '../photos';
import { acceptOffer, checkMaySee, declineOffer } from './offers';
import { submitProof } from './proof';
import { createOrderLister, showOrder } from './queries';
import { reportRefusedWork } from './refusedWork';
import { takeStep } from './steps';

const config = { access: 'rider' } as const;
const uploadConfig = { ...config, takesPhoto: true, rateLimit: { max: 120 } } as const;

const proofUploadSchema = proofSchema
  .extend(photoUploadShape)
  .refine((proof) => proof.pin ?? proof.photo, "Send a photo or the customer's PIN.");

/** Makes a change once, and replies with the order as it then stands. */
function changeOrder(
  request: FastifyRequest,
  orderId: string,
  change: (tx: Sql, riderId: string, orderId: string) => Promise<ApiError | undefined | void>,
): Promise<Order> {
  const riderId = caller(request).accountId;
  return writeOnce(
    request,
    async (tx) => (await change(tx, riderId, orderId)) ?? showOrder(tx, riderId, orderId),
    orderId,
  );
}

export function registerOrderRoutes(app: App): void {
  const listOrders = createOrderLister(app.db);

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

  app.post(
    '/proof',
    {
      config: uploadConfig,
      schema: {
        summary: 'Deliver with a PIN (JSON) or a photo (multipart)',
        consumes: ['application/json', 'multipart/form-data'],
        body: proofUploadSchema,
        response: { 200: orderSchema },
      },
    },
    async (request) => {
      const { photo, ...proof } = request.body;
      const jpeg = photo && (await reencodePhoto(photo));
      const sameRequest = [idempotencyKey(request) ?? '', proof.at, proof.pin ?? ''];
      const fingerprint = keyedFingerprint(app.settings.APP_SECRET, ...sameRequest);
      return changeOrder(request, proof.orderId, (tx, riderId) =>
        submitProof(tx, { ...proof, riderId, jpeg, fingerprint }),
      );
    },
  );

  app.post(
    '/orders/:id/refused-work',
    {
      config: uploadConfig,
      schema: {
        summary: 'Hand a refused step, with any photo, to support',
        consumes: ['application/json', 'multipart/form-data'],
        params: idParamsSchema,
        body: refusedWorkSchema.extend(photoUploadShape),
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const { photo, ...work } = request.body;
      const jpeg = photo && (await reencodePhoto(photo));
      return writeOnce(request, async (tx) => {
        const riderId = caller(request).accountId;
        await reportRefusedWork(tx, { ...work, riderId, orderId: request.params.id, jpeg });
        return DONE;
      });
    },
  );
}
