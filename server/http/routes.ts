import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '@/server/services';

/** A group of routes. Each needs a session unless it has `config: { public: true }`. */
export type Routes = FastifyPluginAsyncZod<Services>;

/** The answer of a call that has nothing to tell. */
export const emptyAnswer = z.object({});
