import { caller } from '../auth';
import { type App, idParamsSchema, notFound } from '../http';

export * from './storage';
export { acceptUploads, photoUploadShape } from './uploads';

export function registerPhotos(app: App): void {
  app.get(
    '/photos/:id',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'A proof photo, for its rider and for agents', params: idParamsSchema },
    },
    async (request, reply) => {
      const { accountId, role } = caller(request);
      const photo = await app.db.first<{ jpeg: Buffer }>(
        'SELECT jpeg FROM photos WHERE id = $1 AND (rider_id = $2 OR $3)',
        [request.params.id, accountId, role === 'agent'],
      );
      if (!photo) throw notFound('photo');
      return reply.type('image/jpeg').send(photo.jpeg);
    },
  );
}
