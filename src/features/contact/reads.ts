import type { Role } from '@/core/accounts';
import type { Database } from '@/db/schema';

/** The other party to a farm: its adviser for an owner, its client for an adviser. */
export type Contact = {
  farmId: string;
  farmName: string;
  /** Null for a client with no account, or a closed one. Their adviser answers for them. */
  personId: string | null;
  name: string;
  /** Empty when there is nobody to call. */
  phone: string;
  /** `awaited` is an account whose record has not reached this phone. */
  standing: 'known' | 'awaited' | 'closed';
};

/** One contact for each farm, in the order in which the farms were added. */
export async function readContacts(db: Database, role: Role, farmId?: string): Promise<Contact[]> {
  const other = role === 'owner' ? 'farm.adviserId' : 'farm.ownerId';
  const rows = await db
    .selectFrom('farm')
    .leftJoin('user', 'user.id', other)
    .select(['farm.id as farmId', 'farm.name as farmName', 'contactName', 'contactPhone'])
    .select(['user.name', 'user.phone', 'user.deletedAt'])
    .select((row) => row.ref(other).as('personId'))
    .where('farm.deletedAt', 'is', null)
    .$if(!!farmId, (query) => query.where('farm.id', '=', farmId!))
    .orderBy('farm.createdAt')
    .orderBy('farm.name')
    .execute();
  return rows.map(({ contactName, contactPhone, name, phone, deletedAt, ...farm }): Contact => {
    const noted = { ...farm, personId: null, name: contactName, phone: contactPhone };
    if (!farm.personId) return { ...noted, standing: 'known' };
    if (deletedAt && role === 'adviser') return { ...noted, standing: 'closed' };
    if (name && !deletedAt) return { ...farm, name, phone: phone ?? '', standing: 'known' };
    return { ...farm, name: '', phone: '', standing: deletedAt ? 'closed' : 'awaited' };
  });
}
