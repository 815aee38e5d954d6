import type { z } from 'zod';
import type { resetPasswordInput, SignedIn } from '@/core/accounts';
import { DAY_MS, toInstant } from '@/core/days';
import { ProblemError, type Problem } from '@/core/problems';
import type { Db } from '@/server/db/tables';
import type { Services } from '@/server/services';
import { write, type Writer } from '@/server/db/records';
import { findAccount, type Credentials } from './accounts';
import { digest, grouped, hashPassword, isPassword, randomCode } from './secrets';
import { startSession } from './sessions';

const RESET_CODE_LENGTH = 12;

/** Does `work` in a transaction if the password is the account's, and otherwise throws `refusal`. */
export async function withPassword<Result>(
  db: Db,
  attempt: { account: Credentials | undefined; password: string; refusal: Problem },
  work: (writer: Writer, accountId: string) => Promise<Result>,
): Promise<Result> {
  const { account, password, refusal } = attempt;
  if (!account || !(await isPassword(account.passwordHash, password))) {
    throw new ProblemError(refusal);
  }
  return write(db, async (writer) => {
    // The check above is slow, so it holds no lock, and the password may have changed since.
    const latest = await findAccount(writer.db, 'id', account.id);
    if (latest?.passwordHash !== account.passwordHash) throw new ProblemError(refusal);
    return work(writer, account.id);
  });
}

/** Also ends every other way in: the reset code, and all sessions but the one that is kept. */
export async function setPassword(
  db: Db,
  { id, passwordHash }: Credentials,
  keptTokenHash = '',
): Promise<void> {
  await db.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
  await db.deleteFrom('resetCodes').where('accountId', '=', id).execute();
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', id)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}

/** The code works once, for a day, and replaces any earlier one. */
export async function issueResetCode({ db, clock }: Services, email: string): Promise<string> {
  const account = await findAccount(db, 'email', email);
  if (!account) throw new Error(`No account has the email ${email}`);
  const code = randomCode(RESET_CODE_LENGTH);
  const row = { codeHash: digest(code), expiresAt: toInstant(clock() + DAY_MS) };
  await db
    .insertInto('resetCodes')
    .values({ accountId: account.id, ...row })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(row))
    .execute();
  return grouped(code);
}

export async function resetPassword(
  services: Services,
  { email, code, newPassword }: z.output<typeof resetPasswordInput>,
): Promise<SignedIn> {
  const now = services.clock();
  const passwordHash = await hashPassword(newPassword);
  return write(services.db, async ({ db }) => {
    const account = await db
      .selectFrom('resetCodes')
      .innerJoin('accounts', 'accounts.id', 'resetCodes.accountId')
      .select('id')
      .where((where) => where.and({ email, codeHash: digest(code) }))
      .where('expiresAt', '>', toInstant(now))
      .executeTakeFirst();
    if (!account) throw new ProblemError({ code: 'codeNotFound', field: 'code' });
    await setPassword(db, { id: account.id, passwordHash });
    return startSession(db, account.id, now);
  });
}
