import multipart from '@fastify/multipart';
import { photoFieldsSchema, photoReceiptSchema, Refusal } from '@kfan/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { REFUSALS } from '../http/openapi';
import { readPhotoForm } from '../http/photo-form';
import { limitPer } from '../http/rate-limit';
import { receivePhoto } from '../photos/receive';
import type { PhotoStore } from '../store/photos';

export const UPLOADS_PER_HOUR = 60;

/** Short, so that a photo that is taken down soon leaves caches too. */
const PHOTO_CACHING = 'public, max-age=300';

const bytesSchema = z.custom<Buffer>(Buffer.isBuffer).meta({ type: 'string', format: 'binary' });

interface Parts {
  photos: PhotoStore;
  now: () => Date;
  limited: boolean;
}

export const photoRoutes: FastifyPluginAsyncZod<Parts> = async (app, { photos, now, limited }) => {
  await app.register(multipart);

  app.post(
    '/photos',
    {
      onRequest: limited ? [limitPer(app, UPLOADS_PER_HOUR, 'hour')] : [],
      preValidation: readPhotoForm,
      schema: {
        operationId: 'sendPhoto',
        summary: 'Send a photo of a fan spot for review',
        consumes: ['multipart/form-data'],
        body: photoFieldsSchema.extend({ photo: bytesSchema }),
        response: { 202: photoReceiptSchema, ...REFUSALS },
      },
    },
    async (request, reply) => {
      await receivePhoto(photos, request.body, now());
      return reply.status(202).send({ id: request.body.id });
    },
  );

  app.get(
    '/photos/:id',
    {
      schema: {
        operationId: 'photo',
        summary: 'An approved photo',
        params: z.object({ id: z.string() }),
        response: { 200: { content: { 'image/jpeg': { schema: bytesSchema } } }, ...REFUSALS },
      },
    },
    async (request, reply) => {
      const jpeg = photos.jpeg(request.params.id.toLowerCase(), 'approved');
      if (!jpeg) throw new Refusal({ code: 'notFound', field: 'id', message: 'id is not an approved photo.' });
      return reply.type('image/jpeg').header('cache-control', PHOTO_CACHING).send(jpeg);
    },
  );
};
