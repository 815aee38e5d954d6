import { randomBytes } from 'node:crypto';
import type { Role, SignedIn } from '@/core/accounts';
import { toInstant } from '@/core/days';
import type { Db } from '@/server/db/tables';
import { loadAccount } from './accounts';
import { digest } from './secrets';

export type Caller = { id: string; role: Role; tokenHash: string };

/** A session lasts until it is ended: a phone may be out of signal for weeks. */
export async function startSession(db: Db, accountId: string, now: number): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), accountId, createdAt: toInstant(now) })
    .execute();
  return { token, user: await loadAccount(db, accountId) };
}

export function findCaller(db: Db, token: string): Promise<Caller | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['id', 'role', 'tokenHash'])
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
}

export async function endSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
