import multipart from '@fastify/multipart';
import { z } from 'zod';
import { PHOTO_SIZES, photoPath } from '@/core/photos';
import * as field from '@/core/records/fields';
import type { Routes } from '@/server/http/routes';
import { addPhoto, readPhoto } from './photos';
import { FORM_LIMITS, readForm, uploadForm } from './upload';

export const photoRoutes: Routes = async (app, services) => {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post(
    '/photos',
    {
      preValidation: readForm,
      decompress: false,
      schema: {
        summary: 'Add a photo to a farm, once for each id',
        consumes: ['multipart/form-data'],
        body: uploadForm,
        response: { 200: z.object({ remoteUrl: z.string() }) },
      },
    },
    async ({ caller, body }) => ({ remoteUrl: await addPhoto(services, caller, body) }),
  );

  for (const size of PHOTO_SIZES) {
    app.get(
      photoPath(':id', size),
      { schema: { summary: `A photo as JPEG, ${size} size`, params: z.object({ id: field.id }) } },
      async ({ caller, params }, reply) => {
        const bytes = await readPhoto(services, caller, params.id, size);
        // It is not cached: the app keeps its own copy, which it erases at sign-out.
        return reply.type('image/jpeg').send(bytes);
      },
    );
  }
};
