import type { Instant } from '@/core/days';
import type { Entity, RecordOf } from '@/core/records/entities';
import type { Db } from '@/server/db/tables';
import type { RecordRow } from './tables';

export type Stored<E extends Entity = Entity> = Pick<
  RecordRow,
  'farmId' | 'ownerId' | 'adviserId'
> & {
  entity: E;
  record: RecordOf<E>;
  stamps: Record<string, Instant>;
};

export type Writer = {
  /** The transaction. Use no other handle inside it: SQLite has one connection. */
  db: Db;
  /** Makes or replaces a record, and so sends it to everyone who sees it. */
  save: (stored: Stored) => Promise<void>;
};

export async function load<E extends Entity>(
  db: Db,
  entity: E,
  id: string,
): Promise<Stored<E> | undefined> {
  const row = await db.selectFrom('records').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.entity !== entity) return undefined;
  const { farmId, ownerId, adviserId, data, stamps } = row;
  return {
    entity,
    farmId,
    ownerId,
    adviserId,
    record: JSON.parse(data),
    stamps: JSON.parse(stamps),
  };
}

/**
 * Runs `work` in a transaction. Raising the counter comes first, so writers take turns across
 * processes, and sequence numbers become visible in order.
 */
export function write<Result>(db: Db, work: (writer: Writer) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const { seq } = await transaction
      .updateTable('counter')
      .set((counter) => ({ seq: counter('seq', '+', 1) }))
      .returning('seq')
      .executeTakeFirstOrThrow();

    async function save({ record, stamps, ...place }: Stored): Promise<void> {
      const row = { ...place, seq, data: JSON.stringify(record), stamps: JSON.stringify(stamps) };
      await transaction
        .insertInto('records')
        .values({ id: record.id, ...row })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    }

    return work({ db: transaction, save });
  });
}
