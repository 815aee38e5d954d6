import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { Account, signUpInput } from '@/core/accounts';
import { toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { SCHEMAS, type Person } from '@/core/records/entities';
import type { Db } from '@/server/db/tables';
import { write } from '@/server/db/records';
import { hashPassword, randomCode } from './secrets';

const INVITE_CODE_LENGTH = 6;
/** Kept back, so that there is always a code that finds nobody. */
const NEVER_ISSUED = 'ZZZZZZ';

export async function loadAccount(db: Db, id: string): Promise<Account> {
  const row = await db
    .selectFrom('accounts')
    .innerJoin('records', 'records.id', 'accounts.id')
    .select(['role', 'email', 'inviteCode', 'trialStart', 'premiumUntil', 'data'])
    .where('accounts.id', '=', id)
    .executeTakeFirst();
  // The account was deleted while this request was under way.
  if (!row) throw new ProblemError({ code: 'signInNeeded' });
  const { data, ...account } = row;
  const { name, phone, voiceAssistant }: Person = JSON.parse(data);
  return { id, name, phone, voiceAssistant, ...account };
}

export type Credentials = { id: string; passwordHash: string };

export function findAccount(
  db: Db,
  key: 'id' | 'email' | 'inviteCode',
  value: string,
): Promise<Credentials | undefined> {
  return db
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where(key, '=', value)
    .executeTakeFirst();
}

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = randomCode(INVITE_CODE_LENGTH);
  const isTaken = code === NEVER_ISSUED || (await findAccount(db, 'inviteCode', code));
  return isTaken ? unusedInviteCode(db) : code;
}

export async function refuseTakenEmail(db: Db, email: string): Promise<void> {
  if (await findAccount(db, 'email', email)) {
    throw new ProblemError({ code: 'emailTaken', field: 'email' });
  }
}

/** Gives the new account's id. */
export async function createAccount(
  database: Db,
  { role, email, password, name, phone }: z.output<typeof signUpInput>,
  now: number,
): Promise<string> {
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  return write(database, async ({ db, save }) => {
    await refuseTakenEmail(db, email);
    const inviteCode = role === 'adviser' ? await unusedInviteCode(db) : null;
    await db
      .insertInto('accounts')
      .values({ id, role, email, passwordHash, inviteCode, trialStart: toInstant(now) })
      .execute();
    await save({
      entity: 'user',
      farmId: null,
      ownerId: role === 'owner' ? id : null,
      adviserId: role === 'adviser' ? id : null,
      record: SCHEMAS.user.parse({ id, name, phone, updatedAt: toInstant(now) }),
      stamps: {},
    });
    return id;
  });
}
