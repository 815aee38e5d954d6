import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Entity } from '@/core/records/entities';
import type { Copy, Fields } from '@/core/sync/protocol';
import { FIELDS } from '@/core/sync/rules';
import { fold } from '@/core/text';
import type { Database, TableName } from './schema';

// On a phone each statement and each parameter is a trip to native code, so many rows travel as
// one JSON parameter.

/** An open transaction, and the tables that it has changed so far. */
export type Writer = { db: Database; changed: Set<TableName> };

const SEARCHED: Partial<Record<Entity, string[]>> = {
  user: ['name'],
  farm: ['name', 'contactName', 'crop'],
  visit: ['diagnosis', 'recommendations'],
  purchaseItem: ['product'],
};

const copyColumns = (entity: Entity): string[] => [
  ...FIELDS[entity],
  'stamps',
  ...(entity === 'farm' ? ['seal'] : []),
];

/** The right side of an `in`, for any number of values. */
export const anyOf = <T extends string | number>(values: readonly T[]): RawBuilder<T> =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

async function insertValues(
  { db, changed }: Writer,
  table: TableName,
  columns: string[],
  values: unknown[][],
  onConflict: string,
): Promise<void> {
  if (values.length === 0) return;
  // Materialized as JSONB, each row is parsed once instead of once for every column.
  const statement = `WITH sent AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
    INSERT INTO ${table} (${columns})
    SELECT ${columns.map((_, index) => `cells ->> ${index}`)} FROM sent WHERE true
    ON CONFLICT ${onConflict}`;
  const result = await db.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(values)]));
  if (result.numAffectedRows) changed.add(table);
}

/** Rows must all have the same keys. One that exists is left alone. */
export const insertRows = (writer: Writer, table: TableName, rows: Fields[]): Promise<void> =>
  insertValues(writer, table, Object.keys(rows[0] ?? {}), rows.map(Object.values), 'DO NOTHING');

export function saveCopies(writer: Writer, entity: Entity, copies: Copy[]): Promise<void> {
  const fields = copyColumns(entity);
  const searched = SEARCHED[entity];
  const values = copies.map((copy) => {
    const row = fields.map((field) => copy[field]);
    if (searched) row.push(fold(searched.flatMap((field) => copy[field] ?? []).join(' ')));
    return row;
  });
  const columns = searched ? [...fields, 'searchText'] : fields;
  const edited = columns.filter((column) => column !== 'id');
  const [stored, sent] = [edited.join(), edited.map((column) => `excluded.${column}`).join()];
  const update = `(id) DO UPDATE SET (${stored}) = (${sent}) WHERE (${stored}) IS NOT (${sent})`;
  return insertValues(writer, entity, columns, values, update);
}

/** Records with their stamps: those with the given ids, or else all. */
export async function readCopies(db: Database, entity: Entity, ids?: string[]): Promise<Copy[]> {
  const where = ids ? sql`where id in ${anyOf(ids)}` : sql`order by rowid`;
  const columns = sql.raw(copyColumns(entity).join());
  const { rows } = await sql<Copy>`select ${columns} from ${sql.raw(entity)} ${where}`.execute(db);
  return rows;
}
