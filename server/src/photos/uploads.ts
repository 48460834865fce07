import multipart from '@fastify/multipart';
import { latitudeSchema, longitudeSchema, MAX_PHOTO_BYTES } from '@pannier/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { ApiError, type App } from '../http';

function numberFromForm(field: unknown): unknown {
  return typeof field === 'string' && field.trim() ? Number(field) : field;
}

/** Added to the body's schema of a route that takes a photo, where numbers arrive as text. */
export const photoUploadShape = {
  photo: z
    .instanceof(Buffer, { error: 'Send the photo as a file.' })
    .meta({ type: 'string', format: 'binary' })
    .optional(),
  lat: z.preprocess(numberFromForm, latitudeSchema.nullish()).optional(),
  lng: z.preprocess(numberFromForm, longitudeSchema.nullish()).optional(),
};

async function readForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      // A field left empty counts as absent.
      if (typeof value !== 'string' || value.trim()) fields.set(part.fieldname, value);
    }
  } catch (error) {
    if ((error as FastifyError).statusCode === 413) throw error;
    throw new ApiError(400, 'invalid_request', 'The upload could not be read.');
  }
  request.body = Object.fromEntries(fields);
}

/** Lets the routes of `scope` take their body as multipart too, with a `photo` file. */
export async function acceptUploads(scope: App): Promise<void> {
  await scope.register(multipart, {
    limits: { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 20, fieldSize: 8192, parts: 21 },
  });
  scope.addHook('preValidation', readForm);
}
