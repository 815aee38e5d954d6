import { createSyncTables } from '@/server/sync/tables';
import type { Db } from './tables';

async function createAccountTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('role', 'text', (column) => column.notNull())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .addColumn('inviteCode', 'text', (column) => column.unique())
    .addColumn('trialStart', 'text', (column) => column.notNull())
    .addColumn('premiumUntil', 'text')
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('accountId', 'text', (column) =>
      column.notNull().references('accounts.id').onDelete('cascade'),
    )
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('sessionsByAccount').on('sessions').column('accountId').execute();
  await schema
    .createTable('giftCodes')
    .addColumn('codeHash', 'text', (column) => column.primaryKey())
    .addColumn('days', 'integer', (column) => column.notNull())
    .addColumn('redeemedBy', 'text')
    .execute();
  await schema
    .createTable('resetCodes')
    .addColumn('accountId', 'text', (column) =>
      column.primaryKey().references('accounts.id').onDelete('cascade'),
    )
    .addColumn('codeHash', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createTable('tries')
    .addColumn('keyHash', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('triesByExpiry').on('tries').column('expiresAt').execute();
}

/**
 * A database's version is the number of these that it has run. Add to the end, never edit one that
 * has shipped, and keep to integer and text columns, which SQLite and PostgreSQL treat alike.
 */
export const MIGRATIONS: ((db: Db) => Promise<void>)[] = [createAccountTables, createSyncTables];
