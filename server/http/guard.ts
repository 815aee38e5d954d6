import type { FastifyInstance } from 'fastify';
import { ProblemError } from '@/core/problems';
import { findCaller, type Caller } from '@/server/accounts/sessions';
import type { Db } from '@/server/db/tables';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers without a session. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** Who is calling. Not set on a public route. */
    caller: Caller;
  }
}

/** Checks the bearer token before any of the body is read. */
export function requireSessions(app: FastifyInstance, db: Db): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(db, token));
    if (!caller) throw new ProblemError({ code: 'signInNeeded' });
    request.caller = caller;
  });
}
