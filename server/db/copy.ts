import { sql, type Kysely } from 'kysely';
import type { Db } from './tables';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** Small, as one record can hold an hour's transcript. */
const BATCH = 200;

/** Every table and its primary key, parents first, read from a SQLite database. */
export async function listTables(sqlite: Db): Promise<{ name: string; key: string[] }[]> {
  const { rows } = await sql<{ name: string; key: string | null }>`
    select name, (select group_concat(name order by pk) from pragma_table_info(t.name) where pk) key
    from sqlite_schema t where type = 'table' and name != 'migrations' order by rowid
  `.execute(sqlite);
  return rows.map(({ name, key }) => ({ name, key: key?.split(',') ?? [] }));
}

async function copyTable(from: AnyDb, to: AnyDb, name: string, key: string[]): Promise<void> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let last: Record<string, unknown> | undefined;
  do {
    let query = from.selectFrom(name).selectAll();
    if (key.length) query = query.orderBy(columns).limit(BATCH);
    const after = last && sql.join(key.map((column) => last?.[column]));
    if (after) query = query.where(sql<boolean>`(${columns}) > (${after})`);
    const rows = await query.execute();
    if (rows.length) await to.insertInto(name).values(rows).execute();
    last = rows.at(-1);
  } while (last && key.length);
}

/**
 * Replaces all that `to` holds with `from` as it stands at one moment, wholly or not at all.
 * Either may be SQLite or PostgreSQL, and writers to `from` are not held up.
 */
export function copyDatabase(
  from: Db,
  to: Db,
  tables: Awaited<ReturnType<typeof listTables>>,
): Promise<void> {
  const [source, target] = [from as unknown as AnyDb, to as unknown as AnyDb];
  return source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) =>
      target.transaction().execute(async (copy) => {
        for (const { name } of tables.toReversed()) await copy.deleteFrom(name).execute();
        for (const { name, key } of tables) await copyTable(snapshot, copy, name, key);
      }),
    );
}
