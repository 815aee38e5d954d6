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

export type SyncTables = { records: RecordRow; counter: { seq: number } };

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
  await schema
    .createTable('counter')
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .execute();
  await db.insertInto('counter').values({ seq: 0 }).execute();
}
