import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Entity } from '@/core/records/entities';
import type { Db } from '@/server/db/tables';

export type RecordRow = {
  id: string;
  entity: Entity;
  /** A farm's own id; null for a `user`. */
  farmId: string | null;
  /** Who sees the record, copied from its farm. A `user` has its own id under its role. */
  ownerId: string | null;
  adviserId: string | null;
  seq: number;
  /** The record, as JSON. */
  data: string;
  /** The stamp of each field changed since creation, as JSON. */
  stamps: string;
};

/** For each role, the column that holds its own id and the one that holds the other party's. */
export const PARTY_COLUMNS = {
  adviser: { own: 'adviserId', other: 'ownerId' },
  owner: { own: 'ownerId', other: 'adviserId' },
} as const;

export type SyncTables = {
  records: RecordRow;
  /** One row. `secret` signs the seals of joined farms. */
  counter: { seq: number; epoch: string; secret: string };
  pastEpochs: { epoch: string; lastSeq: number };
  appliedChanges: { accountId: string; id: string };
};

export async function createSyncTables(db: Db): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('records')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('entity', 'text', (column) => column.notNull())
    .addColumn('farmId', 'text')
    .addColumn('ownerId', 'text')
    .addColumn('adviserId', 'text')
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('data', 'text', (column) => column.notNull())
    .addColumn('stamps', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('recordsByOwner').on('records').columns(['ownerId', 'seq']).execute();
  await schema
    .createIndex('recordsByAdviser')
    .on('records')
    .columns(['adviserId', 'seq'])
    .execute();
  await sql`create index "peopleBySeq" on records (seq) where entity = 'user'`.execute(db);
  await sql`create index "farmsByParties" on records ("ownerId", "adviserId")
    where entity = 'farm'`.execute(db);
  await schema
    .createTable('counter')
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('epoch', 'text', (column) => column.notNull())
    .addColumn('secret', 'text', (column) => column.notNull())
    .execute();
  await db
    .insertInto('counter')
    .values({ seq: 0, epoch: randomUUID(), secret: randomBytes(32).toString('hex') })
    .execute();
  await schema
    .createTable('pastEpochs')
    .addColumn('epoch', 'text', (column) => column.primaryKey())
    .addColumn('lastSeq', 'bigint', (column) => column.notNull())
    .execute();
  await schema
    .createTable('appliedChanges')
    .addColumn('accountId', 'text', (column) =>
      column.notNull().references('accounts.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('appliedChangesKey', ['accountId', 'id'])
    .execute();
}
