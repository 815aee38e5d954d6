import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PROBLEMS } from '@/core/problems';
import { version } from '../../package.json';

const failure = z.object({
  message: z.string(),
  code: z.enum(Object.keys(PROBLEMS)),
  field: z.string().optional(),
  limit: z.number().optional(),
});

/** Serves a description of the routes that are added after it, made from their schemas. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Farm Logbook', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const schema = {
        ...input.schema,
        security: input.route.config?.public ? [] : [{ session: [] }],
        response: { 200: z.unknown(), ...(input.schema?.response as object), default: failure },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get(
    '/openapi.json',
    { config: { public: true }, schema: { summary: 'This document' } },
    async () => app.swagger(),
  );
}
