import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { groupBy, type NonEmpty } from '@/core/lists';
import type { Visit } from '@/core/records/entities';
import { fold } from '@/core/text';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';
import { siteText } from '@/features/places/labels';
import { placeNameOf } from '@/features/places/reads';
import { readPurchasesOf } from '@/features/purchases/reads';
import type { Purchase } from '@/features/purchases/shoppingList';
import { TASK_COLUMNS, type ListedTask } from '@/features/tasks/reads';

export type HistoryScope = { farmId: string } | { placeId: string };

export type PastVisit = Pick<
  Visit,
  'id' | 'scheduledFor' | 'status' | 'correctedAt' | 'diagnosis' | 'recommendations'
> & {
  adviserName: string | null;
  products: string[];
  leftToBuy: number;
  /** The passage that a search found. */
  found?: string;
};

type Listing = { scope: HistoryScope; search: string; confirmedOnly: boolean; limit: number };

const ofVisit = sql`from purchaseItem where visitId = visit.id and deletedAt is null`;
const SEPARATOR = '\u001f';

/** Near enough for a search, which also takes the start of a word: "ticks" finds "tick". */
const singular = (word: string): string => word.replace(/^([a-z]{3,}?)e?s$/, '$1');

/** Newest first. Each word of the search must be in the visit, its products or its tasks. */
export async function readHistory(
  db: Database,
  { scope, search, confirmedOnly, limit }: Listing,
): Promise<PastVisit[]> {
  const words = fold(search).split(' ').filter(Boolean).map(singular);
  const tasks = await tasksWith(db, scope, words);
  const hits = tasks.map(({ visitId, word }) => `${visitId} ${word}`);
  const rows = await db
    .selectFrom('visit')
    .leftJoin('user', 'user.id', 'visit.adviserId')
    .select(['visit.id', 'scheduledFor', 'status', 'correctedAt', 'diagnosis', 'recommendations'])
    .select([
      'user.name as adviserName',
      sql<string | null>`(select group_concat(product, ${SEPARATOR}) ${ofVisit})`.as('products'),
      sql<number>`(select count(*) ${ofVisit} and boughtAt is null)`.as('leftToBuy'),
    ])
    .where((row) => row.and(scope))
    .where('visit.deletedAt', 'is', null)
    .$if(confirmedOnly, (query) => query.where('status', '=', 'done'))
    .$if(words.length > 0, (query) =>
      query.where(sql<boolean>`not exists (
        select 1 from json_each(${JSON.stringify(words)}) as word
        where not instr(visit.searchText, word.value)
          and visit.id || ' ' || word.value not in ${anyOf(hits)}
          and not exists (select 1 ${ofVisit} and instr(searchText, word.value)))`),
    )
    .orderBy('scheduledFor', 'desc')
    .orderBy('visit.id')
    .limit(limit)
    .execute();
  return rows.map((row) => {
    const visit = { ...row, products: row.products?.split(SEPARATOR) ?? [] };
    const task = tasks.find(({ visitId }) => visitId === visit.id);
    return { ...visit, found: words[0] && (passageWith(words[0], visit) ?? task?.title) };
  });
}

type TaskHit = { visitId: string; title: string; word: string };

/** SQLite cannot ignore accents, and a task stores no folded text, so titles are matched here. */
async function tasksWith(db: Database, scope: HistoryScope, words: string[]): Promise<TaskHit[]> {
  if (words.length === 0) return [];
  const visits = db
    .selectFrom('visit')
    .select('id')
    .where((row) => row.and(scope));
  const tasks = await db
    .selectFrom('task')
    .select(['visitId', 'title'])
    .$narrowType<{ visitId: string }>()
    .where('visitId', 'in', visits)
    .where('previousId', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return tasks.flatMap((task) => {
    const folded = fold(task.title);
    return words.filter((word) => folded.includes(word)).map((word) => ({ ...task, word }));
  });
}

function passageWith(
  word: string,
  { products, recommendations, diagnosis }: PastVisit,
): string | undefined {
  const passages = [...products, ...recommendations, ...diagnosis.split(/[.;\n]\s/)];
  return passages.find((passage) => fold(passage).includes(word));
}

export async function readNextVisit(db: Database, farmId: string, today: Day): Promise<Day | null> {
  const next = await db
    .selectFrom('visit')
    .select('scheduledFor')
    .where((row) => row.and({ farmId, status: 'scheduled' }))
    .where('scheduledFor', '>=', today)
    .where('deletedAt', 'is', null)
    .orderBy('scheduledFor')
    .limit(1)
    .executeTakeFirst();
  return next?.scheduledFor ?? null;
}

/** All that a visit says to its reader. */
export type Report = Omit<PastVisit, 'products' | 'leftToBuy' | 'found'> & {
  farmId: string;
  /** The farm, and the plot or storehouse if the visit names one. */
  site: string;
  purchases: Purchase[];
  /** Each task with its repeats, the latest first. */
  tasks: NonEmpty<ListedTask>[];
};

export async function readVisitReport(db: Database, visitId: string): Promise<Report | null> {
  const [visit, purchases, tasks] = await Promise.all([
    db
      .selectFrom('visit')
      .innerJoin('farm', 'farm.id', 'visit.farmId')
      .leftJoin('user', 'user.id', 'visit.adviserId')
      .select(['visit.id', 'scheduledFor', 'status', 'correctedAt', 'diagnosis', 'recommendations'])
      .select(['farmId', 'farm.name as farmName', 'user.name as adviserName'])
      .select(placeNameOf('visit').as('placeName'))
      .where('visit.id', '=', visitId)
      .where('visit.deletedAt', 'is', null)
      .where('farm.deletedAt', 'is', null)
      .executeTakeFirst(),
    readPurchasesOf(db, visitId),
    db
      .selectFrom('task')
      .select([...TASK_COLUMNS, 'seriesId'])
      .where('visitId', '=', visitId)
      .where('deletedAt', 'is', null)
      .orderBy('dueDate')
      .orderBy('title')
      .execute(),
  ]);
  if (!visit) return null;
  const series = groupBy(tasks, ({ id, seriesId }) => seriesId ?? id);
  for (const repeats of series) repeats.reverse();
  return { ...visit, site: siteText(visit), purchases, tasks: series };
}
