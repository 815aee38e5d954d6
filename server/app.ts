import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '@/core/limits';
import { ProblemError } from '@/core/problems';
import { accountRoutes } from './accounts/routes';
import { farmRoutes } from './farms/routes';
import { sendFailure } from './http/failures';
import { requireSessions } from './http/guard';
import type { Routes } from './http/routes';
import type { Services } from './services';

const healthRoutes: Routes = async (app, { db }) => {
  app.get('/health', { config: { public: true } }, async () => {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    return { ok: true };
  });
};

const ROUTES: Routes[] = [healthRoutes, accountRoutes, farmRoutes];

/** The whole API, not yet listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    logger: { level: services.settings.LOG_LEVEL },
    frameworkErrors: sendFailure,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new ProblemError({ code: 'notFound' });
  });
  await app.register(compress);
  requireSessions(app, services.db);
  for (const routes of ROUTES) app.register(routes, services);
  return app;
}
