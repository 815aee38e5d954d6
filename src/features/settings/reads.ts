import type { Account } from '@/core/accounts';
import type { Person } from '@/core/records/entities';
import type { Database } from '@/db/schema';

export type Profile = Pick<Person, 'name' | 'phone'>;

/** The account's own record, which shows an edit before the server has heard of it. */
export async function readProfile(db: Database, account: Account): Promise<Profile> {
  const own = db.selectFrom('user').select(['name', 'phone']).where('id', '=', account.id);
  return (await own.executeTakeFirst()) ?? account;
}
