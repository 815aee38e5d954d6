import type { Writer } from './rows';
import type { Database } from './schema';

type KeyedTable = 'scratch' | 'meta';

export async function readKey<T>(
  db: Database,
  table: KeyedTable,
  key: string,
): Promise<T | undefined> {
  const row = await db.selectFrom(table).select('value').where('key', '=', key).executeTakeFirst();
  return row?.value as T | undefined;
}

export async function writeKey(
  { db, changed }: Writer,
  table: KeyedTable,
  key: string,
  value: unknown,
): Promise<void> {
  await db
    .replaceInto(table)
    .values({ key, value: JSON.stringify(value) })
    .execute();
  changed.add(table);
}

export async function dropKey(writer: Writer, table: KeyedTable, key: string): Promise<void> {
  const gone = await writer.db.deleteFrom(table).where('key', '=', key).executeTakeFirst();
  if (gone.numDeletedRows) writer.changed.add(table);
}
