import type { Entity, RecordOf } from '@/core/records/entities';
import type { Stamps } from '@/core/sync/protocol';
import type { Db } from '@/server/db/tables';
import type { RecordRow } from './tables';

export type Stored<E extends Entity = Entity> = Pick<
  RecordRow,
  'farmId' | 'ownerId' | 'adviserId'
> & {
  entity: E;
  record: RecordOf<E>;
  stamps: Stamps;
};

/** The end of the server's history. */
export type Head = { seq: number; epoch: string; secret: string };

export type Writer = {
  /** The transaction. Use no other handle inside it: SQLite has one connection. */
  db: Db;
  head: Head;
  /** Makes or replaces records, and so sends them to everyone who sees them. */
  save: (...stored: Stored[]) => Promise<void>;
};

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

export const toStored = ({ id, seq, data, stamps, ...place }: RecordRow): Stored => ({
  ...place,
  record: JSON.parse(data),
  stamps: JSON.parse(stamps),
});

export async function loadMany(db: Db, ids: readonly string[]): Promise<Stored[]> {
  const found: Stored[] = [];
  for (const chunk of inChunks(ids)) {
    const rows = await db.selectFrom('records').selectAll().where('id', 'in', chunk).execute();
    found.push(...rows.map(toStored));
  }
  return found;
}

export async function load<E extends Entity>(
  db: Db,
  entity: E,
  id: string,
): Promise<Stored<E> | undefined> {
  const [stored] = await loadMany(db, [id]);
  return stored?.entity === entity ? (stored as Stored<E>) : undefined;
}

/**
 * Runs `work` in a transaction. Raising the counter comes first, so writers take turns across
 * processes, and sequence numbers become visible in order.
 */
export function write<Result>(db: Db, work: (writer: Writer) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const head = await transaction
      .updateTable('counter')
      .set((counter) => ({ seq: counter('seq', '+', 1) }))
      .returningAll()
      .executeTakeFirstOrThrow();

    async function save(...stored: Stored[]): Promise<void> {
      const rows = stored.map(({ record, stamps, ...place }) => ({
        ...place,
        id: record.id,
        seq: head.seq,
        data: JSON.stringify(record),
        stamps: JSON.stringify(stamps),
      }));
      for (const chunk of inChunks(rows)) {
        await transaction
          .insertInto('records')
          .values(chunk)
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(({ ref }) => ({
              seq: ref('excluded.seq'),
              data: ref('excluded.data'),
              stamps: ref('excluded.stamps'),
            })),
          )
          .execute();
      }
    }

    return work({ db: transaction, head, save });
  });
}
