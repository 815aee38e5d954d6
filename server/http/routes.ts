import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '@/server/services';

/** A group of routes. Each needs a session unless it has `config: { public: true }`. */
export type Routes = FastifyPluginAsyncZod<Services>;
