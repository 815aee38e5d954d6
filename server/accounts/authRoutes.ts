import { resetPasswordInput, signedIn, signInInput, signUpInput } from '@/core/accounts';
import { MEGABYTE } from '@/core/limits';
import { emptyAnswer, type Routes } from '@/server/http/routes';
import { createAccount, findAccount, refuseTakenEmail } from './accounts';
import { resetPassword, withPassword } from './passwords';
import { endSession, startSession } from './sessions';
import { countSignUp, limitGuessesByEmail } from './throttle';

/** These are read with no session, so they get far less room than a sync. */
const OPEN = { config: { public: true }, bodyLimit: MEGABYTE };

export const authRoutes: Routes = async (app, services) => {
  const { db, clock } = services;
  const response = { 200: signedIn };

  app.post(
    '/auth/signup',
    { ...OPEN, schema: { summary: 'Make an account', body: signUpInput, response } },
    ({ body, ip }) =>
      limitGuessesByEmail(services, { action: 'sign up', email: body.email, ip }, async () => {
        await refuseTakenEmail(db, body.email);
        await countSignUp(services, ip);
        return startSession(db, await createAccount(db, body, clock()), clock());
      }),
  );

  app.post(
    '/auth/login',
    { ...OPEN, schema: { summary: 'Sign in', body: signInInput, response } },
    ({ body: { email, password }, ip }) =>
      limitGuessesByEmail(services, { action: 'sign in', email, ip }, async () => {
        const account = await findAccount(db, 'email', email);
        return withPassword(
          db,
          { account, password, refusal: { code: 'wrongCredentials' } },
          (writer, id) => startSession(writer.db, id, clock()),
        );
      }),
  );

  app.post(
    '/auth/reset',
    {
      ...OPEN,
      schema: { summary: 'Set a password with a reset code', body: resetPasswordInput, response },
    },
    ({ body, ip }) =>
      limitGuessesByEmail(services, { action: 'reset', email: body.email, ip }, () =>
        resetPassword(services, body),
      ),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 200: emptyAnswer } } },
    async ({ caller }) => {
      await endSession(db, caller);
      return {};
    },
  );
};
