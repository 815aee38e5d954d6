import type { Entity, RecordOf } from '@/core/records/entities';
import type { Stamps } from '@/core/sync/protocol';
import type { RecordRow } from '@/server/sync/tables';
import type { Db } from './tables';

/** The farm and people that a record belongs to. */
export type Place = Pick<RecordRow, 'entity' | 'farmId' | 'ownerId' | 'adviserId'>;

export type Stored<E extends Entity = Entity> = Place & {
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

/** A record as it travels: with its stamps, once it has any. */
export const copyJson = ({ data, stamps }: Pick<RecordRow, 'data' | 'stamps'>): string =>
  stamps === '{}' ? data : `${data.slice(0, -1)},"stamps":${stamps}}`;

export async function loadRows(db: Db, ids: readonly string[]): Promise<RecordRow[]> {
  const found: RecordRow[] = [];
  for (const chunk of inChunks(ids)) {
    found.push(...(await db.selectFrom('records').selectAll().where('id', 'in', chunk).execute()));
  }
  return found;
}

export async function load<E extends Entity>(
  db: Db,
  entity: E,
  id: string,
): Promise<Stored<E> | undefined> {
  const [row] = await loadRows(db, [id]);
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
    const head = await transaction
      .updateTable('counter')
      .set((counter) => ({ seq: counter('seq', '+', 1) }))
      .returningAll()
      .executeTakeFirstOrThrow();

    async function save(...stored: Stored[]): Promise<void> {
      const rows = stored.map(({ entity, farmId, ownerId, adviserId, record, stamps }) => ({
        id: record.id,
        entity,
        farmId,
        ownerId,
        adviserId,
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
