import { sql } from 'kysely';
import { MIGRATIONS } from '@/server/db/migrations';
import { openDatabase } from '@/server/db/open';
import { readSettings } from '@/server/settings';
import { emptyStorage } from '@/test/support/storage';

const SHIPPED = MIGRATIONS.length;

let storage;

beforeEach(async () => {
  storage = await emptyStorage();
});
afterEach(() => {
  MIGRATIONS.length = SHIPPED;
  return storage.remove();
});

const openAndClose = async () => (await openDatabase(readSettings(storage.env))).destroy();
const addTable = async (db) => void (await sql`create table later (id text)`.execute(db));

test('a database from a newer release is refused', async () => {
  MIGRATIONS.push(addTable);
  await openAndClose();
  MIGRATIONS.pop();
  await expect(openAndClose()).rejects.toThrow('written by a newer release');
});

test('a migration that fails leaves nothing behind, and one that worked is not run again', async () => {
  await openAndClose();
  MIGRATIONS.push(addTable, () => Promise.reject(new Error('cut short')));
  await expect(openAndClose()).rejects.toThrow('cut short');

  // Either of these would throw if it found the table already there.
  MIGRATIONS.pop();
  await expect(openAndClose()).resolves.toBeUndefined();
  await expect(openAndClose()).resolves.toBeUndefined();
});
