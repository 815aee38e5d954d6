import { account, changePasswordInput, deleteAccountInput } from '@/core/accounts';
import { toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { emptyAnswer, type Routes } from '@/server/http/routes';
import { removePhotoFiles } from '@/server/photos/photos';
import { readEverything } from '@/server/sync/pull';
import { write, type Writer } from '@/server/db/records';
import { findAccount, loadAccount, unusedInviteCode } from './accounts';
import { eraseAccount } from './erase';
import { setPassword, withPassword } from './passwords';
import { hashPassword } from './secrets';
import type { Caller } from './sessions';
import { limitGuesses } from './throttle';

export const accountRoutes: Routes = async (app, services) => {
  const { db, files, clock } = services;

  /** A wrong password here is not a 401, which would tell the app that its session has ended. */
  function confirmed<Result>(
    { id }: Caller,
    password: string,
    work: (writer: Writer) => Promise<Result>,
  ): Promise<Result> {
    const refusal = { code: 'wrongPassword', field: 'password' } as const;
    return limitGuesses(services, ['password', id], async () =>
      withPassword(db, { account: await findAccount(db, 'id', id), password, refusal }, work),
    );
  }

  app.get(
    '/me',
    { schema: { summary: 'The signed-in account', response: { 200: account } } },
    ({ caller }) => loadAccount(db, caller.id),
  );

  app.get(
    '/me/export',
    { schema: { summary: 'The account and every record that it can see' } },
    async ({ caller }) => ({
      exportedAt: toInstant(clock()),
      account: await loadAccount(db, caller.id),
      records: await readEverything(db, caller),
    }),
  );

  app.post(
    '/me/invite-code',
    { schema: { summary: "Replace an adviser's code", response: { 200: account } } },
    async ({ caller: { id, role } }) => {
      if (role !== 'adviser') throw new ProblemError({ code: 'notAllowed' });
      return write(db, async (writer) => {
        const inviteCode = await unusedInviteCode(writer.db);
        await writer.db.updateTable('accounts').set({ inviteCode }).where('id', '=', id).execute();
        return loadAccount(writer.db, id);
      });
    },
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password and end the other sessions',
        body: changePasswordInput,
        response: { 200: emptyAnswer },
      },
    },
    async ({ caller, body }) => {
      const passwordHash = await hashPassword(body.newPassword);
      await confirmed(caller, body.password, (writer) =>
        setPassword(writer.db, { id: caller.id, passwordHash }, caller.tokenHash),
      );
      return {};
    },
  );

  app.post(
    '/me/delete',
    {
      schema: {
        summary: 'Delete the account',
        body: deleteAccountInput,
        response: { 200: emptyAnswer },
      },
    },
    async ({ caller, body, log }) => {
      const photos = await confirmed(caller, body.password, (writer) =>
        eraseAccount(writer, caller, toInstant(clock())),
      );
      for (const photo of photos) {
        // The account is gone whatever happens here, so a failure is the operator's to hear of.
        await removePhotoFiles(files, photo).catch((err) =>
          log.error({ err, photoId: photo.id }, "A deleted account's photo was left in the store"),
        );
      }
      return {};
    },
  );
};
