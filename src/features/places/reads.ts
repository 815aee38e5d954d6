import { sql, type RawBuilder } from 'kysely';
import { fold } from '@/core/text';
import type { Database } from '@/db/schema';

export type PlaceKind = 'plot' | 'storehouse';

/** A plot or a storehouse. The other kind's fields are null. */
export type Place = {
  kind: PlaceKind;
  id: string;
  farmId: string;
  name: string;
  crop: string | null;
  hectares: number | null;
  notes: string | null;
};

/** The name of the plot or storehouse that a row of the table names, if any. */
export const placeNameOf = (table: 'visit' | 'task'): RawBuilder<string | null> => {
  const named = sql`id = ${sql.table(table)}.placeId and deletedAt is null`;
  return sql`(select name from plot where ${named} union all select name from storehouse where ${named})`;
};

async function readWhere(db: Database, column: 'id' | 'farmId', id: string): Promise<Place[]> {
  const chosen = sql`${sql.ref(column)} = ${id} and deletedAt is null`;
  const { rows } = await sql<Place>`
    select 'plot' as kind, id, farmId, name, crop, hectares, null as notes from plot where ${chosen}
    union all
    select 'storehouse', id, farmId, name, null, null, notes from storehouse where ${chosen}
  `.execute(db);
  return rows;
}

export const readPlace = async (db: Database, id: string | null): Promise<Place | null> =>
  id ? ((await readWhere(db, 'id', id))[0] ?? null) : null;

/** Puts "Plot 2" before "Plot 10". */
const sortKey = ({ kind, name }: Place): string =>
  `${kind} ${fold(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'))}`;

/** Plots, then storehouses, each by name. */
export const readPlaces = async (db: Database, farmId: string): Promise<Place[]> =>
  (await readWhere(db, 'farmId', farmId)).sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
