import { sql, type RawBuilder } from 'kysely';
import type { Farm } from '@/core/records/entities';
import { fold } from '@/core/text';
import type { Database } from '@/db/schema';

/** `clientName` is the owner's, or the contact's for a farm with no account. */
export type ClientFarm = Farm & { clientName: string };

export type ListedFarm = Pick<ClientFarm, 'id' | 'name' | 'crop' | 'hectares' | 'clientName'>;

// These two need `farm`, with its owner joined as `user`.
export const clientName = sql<string>`coalesce(nullif(user.name, ''), farm.contactName)`.as(
  'clientName',
);

/** Every typed word is in the farm's name, its crop or its client's name. */
export function farmMatches(search: string): RawBuilder<boolean> {
  const found = fold(search)
    .split(' ')
    .slice(0, 10)
    .map((word) => sql`instr(farm.searchText || ' ' || coalesce(user.searchText, ''), ${word})`);
  return sql`(${sql.join(found, sql` and `)})`;
}

export async function readFarm(db: Database, id: string): Promise<ClientFarm | null> {
  const farm = await db
    .selectFrom('farm')
    .leftJoin('user', 'user.id', 'farm.ownerId')
    .selectAll('farm')
    .select(clientName)
    .where('farm.id', '=', id)
    .where('farm.deletedAt', 'is', null)
    .executeTakeFirst();
  return farm ?? null;
}

export const readFarms = (db: Database, search: string, limit: number): Promise<ListedFarm[]> =>
  db
    .selectFrom('farm')
    .leftJoin('user', 'user.id', 'farm.ownerId')
    .select(['farm.id', 'farm.name', 'farm.crop', 'farm.hectares', clientName])
    .where('farm.deletedAt', 'is', null)
    .where(farmMatches(search))
    .orderBy('farm.searchText')
    .orderBy('farm.id')
    .limit(limit)
    .execute();
