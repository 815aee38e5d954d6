import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Farm, Visit } from '@/core/records/entities';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';
import type { Notes } from './actions';
import { EDITS_PREFIX, NOTES_PREFIX } from './scratchKeys';

/** What Dictate and Visit Review work on. An unplanned visit is null until its first words. */
export type Subject = {
  id: string;
  visit: Visit | null;
  farm: Pick<Farm, 'id' | 'name' | 'hectares'>;
};

export async function readSubject(db: Database, id: string, farmId = ''): Promise<Subject | null> {
  const stored = db.selectFrom('visit').where('id', '=', id);
  const [visit, farm] = await Promise.all([
    stored.selectAll().executeTakeFirst(),
    db
      .selectFrom('farm')
      .select(['id', 'name', 'hectares'])
      .where('id', '=', sql<string>`coalesce(${stored.select('farmId')}, ${farmId})`)
      .where('deletedAt', 'is', null)
      .executeTakeFirst(),
  ]);
  return farm && !visit?.deletedAt ? { id, visit: visit ?? null, farm } : null;
}

export type DayVisit = Pick<Visit, 'id' | 'farmId' | 'status' | 'structuring'> & {
  farmName: string;
};

/** The day's visits, those still to make first. */
export const readVisitsOn = (db: Database, day: Day): Promise<DayVisit[]> =>
  db
    .selectFrom('visit')
    .innerJoin('farm', 'farm.id', 'visit.farmId')
    .select(['visit.id', 'farmId', 'status', 'structuring', 'farm.name as farmName'])
    .where('scheduledFor', '=', day)
    .where('status', 'in', ['scheduled', 'done'])
    .where('visit.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .orderBy('status', 'desc')
    .orderBy('farm.searchText')
    .execute();

/** Only notes have a farm and a day. */
type Unsaved = Pick<Notes, 'farmId' | 'day'> & { id: string };

/** What is in scratch, without its text: Route reads this again at every dictated word. */
async function readUnsaved(db: Database): Promise<(prefix: string) => Unsaved[]> {
  const rows = await db
    .selectFrom('scratch')
    .select([
      'key',
      sql<string>`value ->> 'farmId'`.as('farmId'),
      sql<Day>`value ->> 'day'`.as('day'),
    ])
    .execute();
  return (prefix) =>
    rows.flatMap(({ key, ...about }) =>
      key.startsWith(prefix) ? { ...about, id: key.slice(prefix.length) } : [],
    );
}

/** The visit that dictating at a farm goes into: the day's own, or one that was begun unplanned. */
export async function visitIdAt(
  db: Database,
  farmId: string,
  day: Day,
): Promise<string | undefined> {
  const planned = (await readVisitsOn(db, day)).find((visit) => visit.farmId === farmId);
  const notes = (await readUnsaved(db))(NOTES_PREFIX);
  return planned?.id ?? notes.find((each) => each.farmId === farmId && each.day === day)?.id;
}

export type WaitingVisit = {
  id: string;
  farmId: string;
  /** Null when the farm is gone from the phone, and unsaved words about it are left. */
  farmName: string | null;
  day: Day;
  step: 'interrupted' | 'sorting' | 'review' | 'correcting';
};

/** Worded as in the index `visitToConfirm`, or SQLite would not use that. */
const HAS_UNCONFIRMED_WORDS = sql<boolean>`structuring is not null
  and (status = 'scheduled' or structuring <> 'ready' or draft ->> 'unconfirmed')`;

/** Visits with work that the owner has not seen: broken off first, then the newest. */
export async function readWaitingVisits(db: Database): Promise<WaitingVisit[]> {
  const unsaved = await readUnsaved(db);
  const notes = unsaved(NOTES_PREFIX);
  const interrupted = new Set(notes.map(({ id }) => id));
  const edited = unsaved(EDITS_PREFIX).map(({ id }) => id);
  const visits = db
    .selectFrom('visit')
    .select(['id', 'farmId', 'scheduledFor as day', 'status', 'structuring'])
    .where('deletedAt', 'is', null);
  const unconfirmed = await visits
    .where('status', 'in', ['scheduled', 'done'])
    .where(HAS_UNCONFIRMED_WORDS)
    .union(visits.where('id', 'in', anyOf(edited)))
    .orderBy('day', 'desc')
    .execute();

  const waiting: Omit<WaitingVisit, 'farmName'>[] = [
    ...notes.map((each) => ({ ...each, step: 'interrupted' as const })),
    ...unconfirmed
      .filter(({ id }) => !interrupted.has(id))
      .map(({ status, structuring, ...visit }) => ({
        ...visit,
        step: stepOf(status, structuring),
      })),
  ];
  const farms = await db
    .selectFrom('farm')
    .select(['id', 'name'])
    .where('id', 'in', anyOf(waiting.map(({ farmId }) => farmId)))
    .where('deletedAt', 'is', null)
    .execute();
  const names = new Map(farms.map(({ id, name }) => [id, name]));
  return waiting.flatMap((visit) => {
    const farmName = names.get(visit.farmId) ?? null;
    return farmName || interrupted.has(visit.id) ? { ...visit, farmName } : [];
  });
}

function stepOf(status: Visit['status'], structuring: Visit['structuring']): WaitingVisit['step'] {
  if (status === 'done') return 'correcting';
  return structuring === 'pending' ? 'sorting' : 'review';
}
