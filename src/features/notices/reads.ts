import { sql } from 'kysely';
import { plusDays, toDate, toDay, type Day } from '@/core/days';
import type { Database } from '@/db/schema';

export type NoticedTask = { id: string; title: string; dueDate: Day; farm: string };

const NOTICE_HOUR = 8;
/** iOS keeps only 64 scheduled notices. */
const MOST_SCHEDULED = 60;

/** Built from the day's parts, so it is 8:00 on the wall whatever the zone or season. */
export function noticeTime(day: Day): Date {
  const date = toDate(day);
  date.setHours(NOTICE_HOUR);
  return date;
}

const openTasks = (db: Database) =>
  db
    .selectFrom('task')
    .innerJoin('farm', 'farm.id', 'task.farmId')
    .select(['task.id', 'dueDate', 'farm.name as farm'])
    // A dictated title can run to pages, and a notice has room for a few lines.
    .select(sql<string>`substr(title, 1, 200)`.as('title'))
    .where('status', '=', 'open')
    .where('task.deletedAt', 'is', null)
    .orderBy('dueDate')
    .orderBy('task.id');

export const hasOpenTask = async (db: Database): Promise<boolean> =>
  (await openTasks(db).limit(1).execute()).length > 0;

/** The nearest open tasks whose notice is still to come. */
export function comingTasks(db: Database, now: Date): Promise<NoticedTask[]> {
  const today = toDay(now);
  const first = now < noticeTime(today) ? today : plusDays(today, 1);
  return openTasks(db).where('dueDate', '>=', first).limit(MOST_SCHEDULED).execute();
}

/** The open tasks that could be news: neither a series' next turn, nor an answer undone. */
export const untouchedTasks = (db: Database): Promise<NoticedTask[]> =>
  openTasks(db)
    .where('previousId', 'is', null)
    .where(sql<boolean>`task.stamps ->> 'status' is null`)
    .execute();
