import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { LIMITS } from '@/core/limits';
import { ProblemError } from '@/core/problems';
import { accountRoutes } from './accounts/accountRoutes';
import { authRoutes } from './accounts/authRoutes';
import { billingRoutes } from './billing/routes';
import { farmRoutes } from './farms/routes';
import { sendFailure } from './http/failures';
import { requireSessions } from './http/guard';
import { logOptions, type LogStream } from './http/logs';
import { describeApi } from './http/openapi';
import type { Routes } from './http/routes';
import { photoRoutes } from './photos/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    { config: { public: true }, schema: { summary: '200 when the database answers' } },
    async () => {
      await db.selectFrom('accounts').select('id').limit(1).execute();
      return { ok: true };
    },
  );
};

const ROUTES: Routes[] = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  billingRoutes,
  farmRoutes,
  syncRoutes,
  photoRoutes,
];

/** The whole API, not yet listening. */
export async function buildApp(services: Services, logs?: LogStream): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    // Long enough for a photo on a weak signal.
    requestTimeout: 5 * 60_000,
    trustProxy: services.settings.TRUST_PROXY,
    logger: logOptions(services.settings, logs),
    frameworkErrors: sendFailure,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new ProblemError({ code: 'notFound' });
  });
  await app.register(compress);
  // Nothing may keep an answer, or take it for another type, unless its route says so.
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  requireSessions(app, services.db);
  await describeApi(app);
  for (const routes of ROUTES) app.register(routes, services);
  return app;
}
