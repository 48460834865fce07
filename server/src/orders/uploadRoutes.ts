import { DONE, doneSchema, orderSchema, proofSchema, refusedWorkSchema } from '@pannier/domain';

import { caller } from '../auth';
import { keyedFingerprint } from '../hashing';
import { type App, idempotencyKey, idParamsSchema, writeOnce } from '../http';
import { acceptUploads, photoUploadShape, reencodePhoto } from '../photos';
import { changeOrder } from './change';
import { submitProof } from './proof';
import { reportRefusedWork } from './refusedWork';

const config = { access: 'rider', rateLimit: { max: 120 } } as const;

const proofUploadSchema = proofSchema
  .extend(photoUploadShape)
  .refine((proof) => proof.pin ?? proof.photo, "Send a photo or the customer's PIN.");

/** A plugin, so that no other request pays for the hooks of multipart. */
export async function uploadRoutes(app: App): Promise<void> {
  await acceptUploads(app);

  app.post(
    '/proof',
    {
      config,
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
      config,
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
