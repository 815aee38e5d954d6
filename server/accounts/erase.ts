import type { NotNull } from 'kysely';
import type { Instant } from '@/core/days';
import type { Db } from '@/server/db/tables';
import type { PhotoKey } from '@/server/photos/photos';
import { load, type Writer } from '@/server/db/records';
import { PARTY_COLUMNS } from '@/server/sync/tables';
import type { Caller } from './sessions';

/** Erases the farms that have no other party left. Gives their photos. */
async function eraseUnseenFarms(db: Db, { id, role }: Caller): Promise<PhotoKey[]> {
  const { own, other } = PARTY_COLUMNS[role];
  const erased = await db
    .deleteFrom('records')
    .where(own, '=', id)
    .where('entity', '!=', 'user')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('accounts')
            .select('accounts.id')
            .whereRef('accounts.id', '=', `records.${other}`),
        ),
      ),
    )
    .returning(['id', 'entity', 'farmId'])
    .$narrowType<{ farmId: NotNull }>()
    .execute();
  return erased.filter(({ entity }) => entity === 'photo');
}

/** Only the adviser ever saw these. */
async function eraseDictations({ db, save }: Writer, adviserId: string): Promise<void> {
  const visits = await db
    .selectFrom('records')
    .select('id')
    .where((where) => where.and({ adviserId, entity: 'visit' }))
    .execute();
  for (const { id } of visits) {
    const visit = await load(db, 'visit', id);
    if (visit) await save({ ...visit, record: { ...visit.record, transcript: '', draft: null } });
  }
}

/**
 * The other party to each farm keeps its history, and learns that this person has left. Gives the
 * photos whose files can go once the transaction has committed.
 */
export async function eraseAccount(
  writer: Writer,
  caller: Caller,
  now: Instant,
): Promise<PhotoKey[]> {
  const { db, save } = writer;
  await db.deleteFrom('accounts').where('id', '=', caller.id).execute();
  const photos = await eraseUnseenFarms(db, caller);
  await eraseDictations(writer, caller.id);
  const person = await load(db, 'user', caller.id);
  if (person) {
    const blank = { name: '', phone: '', voiceAssistant: false, updatedAt: now, deletedAt: now };
    await save({ ...person, record: { ...person.record, ...blank } });
  }
  return photos;
}
