import { startOfDay } from 'date-fns/startOfDay';
import { sql } from 'kysely';
import { toDate, type Day } from '@/core/days';
import { fold } from '@/core/text';
import type { Database } from '@/db/schema';
import { shoppingList, type Line, type Purchase } from './shoppingList';

/** The purchases of confirmed visits, newest visit first. */
const purchases = (db: Database) =>
  db
    .selectFrom('purchaseItem as item')
    .innerJoin('visit', 'visit.id', 'item.visitId')
    .innerJoin('farm', 'farm.id', 'item.farmId')
    .leftJoin('plot', (join) =>
      join.onRef('plot.id', '=', 'placeId').on('plot.deletedAt', 'is', null),
    )
    .select(['item.id', 'item.farmId', 'visitId', 'product', 'quantity', 'unit', 'boughtAt'])
    .select('scheduledFor as day')
    .select([
      sql<string>`coalesce(plot.name, farm.name)`.as('landName'),
      sql<number | null>`iif(plot.id is null, farm.hectares, plot.hectares)`.as('hectares'),
    ])
    .where('item.deletedAt', 'is', null)
    .where('visit.deletedAt', 'is', null)
    .where('visit.status', '=', 'done')
    .orderBy('scheduledFor', 'desc')
    .orderBy('visitId')
    .orderBy('position');

export const readPurchasesOf = (db: Database, visitId: string): Promise<Purchase[]> =>
  purchases(db).where('visitId', '=', visitId).execute();

/** What was bought today keeps its place until tomorrow, so that it can be undone. */
export async function readShoppingList(db: Database, today: Day): Promise<Line[]> {
  const midnight = startOfDay(toDate(today)).toISOString();
  const listed = await purchases(db)
    .where((row) => row('boughtAt', 'is', null).or('boughtAt', '>=', midnight))
    .execute();
  return shoppingList(listed, today);
}

/** About a year of a busy adviser's. Older ones are not searched. */
const RECENT_PURCHASES = 2_000;

/** What this adviser has lately told clients to buy, the most usual first. */
export async function readPastProducts(
  db: Database,
  search: string,
  limit: number,
): Promise<string[]> {
  const recent = db
    .selectFrom('purchaseItem')
    .select(['product', 'searchText'])
    .where('deletedAt', 'is', null)
    // A long line is a sentence that was not understood, and no product's name.
    .where(sql<number>`length(product)`, '<=', 60)
    .orderBy(sql`rowid`, 'desc')
    .limit(RECENT_PURCHASES);
  const rows = await db
    .selectFrom(recent.as('recent'))
    .select('product')
    .where(sql<number>`instr(searchText, ${fold(search)})`, '>', 0)
    .groupBy('searchText')
    .orderBy(sql`count(*)`, 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ product }) => product);
}
