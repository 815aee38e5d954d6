import { verify } from '@node-rs/argon2';
import { signInInput, signUpInput } from '@/core/accounts';
import { ProblemError } from '@/core/problems';
import type { Routes } from '@/server/http/routes';
import { createAccount, findAccount, loadAccount } from './accounts';
import { endSession, startSession } from './sessions';

export const accountRoutes: Routes = async (app, { db, clock }) => {
  app.post(
    '/auth/signup',
    { config: { public: true }, schema: { body: signUpInput } },
    async ({ body }) => startSession(db, await createAccount(db, body, clock()), clock()),
  );

  app.post(
    '/auth/login',
    { config: { public: true }, schema: { body: signInInput } },
    async ({ body }) => {
      const account = await findAccount(db, 'email', body.email);
      if (!account || !(await verify(account.passwordHash, body.password))) {
        throw new ProblemError({ code: 'wrongCredentials' });
      }
      return startSession(db, account.id, clock());
    },
  );

  app.post('/auth/logout', async ({ caller }) => {
    await endSession(db, caller);
    return {};
  });

  app.get('/me', ({ caller }) => loadAccount(db, caller.id));
};
