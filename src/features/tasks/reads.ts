import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Task } from '@/core/records/entities';
import type { Database } from '@/db/schema';
import { farmMatches } from '@/features/farms/reads';
import { placeNameOf } from '@/features/places/reads';

/** What any list shows of a task. */
export const TASK_COLUMNS = [
  'task.id',
  'farmId',
  'title',
  'dueDate',
  'recurrence',
  'status',
  'reason',
] as const;

export type ListedTask = Pick<Task, 'id' | Exclude<(typeof TASK_COLUMNS)[number], 'task.id'>>;

export type FarmTask = ListedTask & { farmName: string };

export type TaskFilter = { status: Task['status']; search: string };

/** By farm. Within one, what is to do comes soonest first, and answers latest first. */
export const readTasks = (
  db: Database,
  { status, search }: TaskFilter,
  limit: number,
): Promise<FarmTask[]> =>
  db
    .selectFrom('farm')
    .leftJoin('user', 'user.id', 'farm.ownerId')
    // SQLite keeps a cross join's order: it walks the farms by name and stops at the limit.
    .crossJoin('task')
    .select([...TASK_COLUMNS, 'farm.name as farmName'])
    .whereRef('task.farmId', '=', 'farm.id')
    .where('status', '=', status)
    .where('task.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .where(farmMatches(search))
    .orderBy('farm.searchText')
    .orderBy('farm.id')
    .orderBy('dueDate', status === 'open' ? 'asc' : 'desc')
    .limit(limit)
    .execute();

export const readTasksAt = (db: Database, placeId: string, limit: number): Promise<ListedTask[]> =>
  db
    .selectFrom('task')
    .select(TASK_COLUMNS)
    .where('placeId', '=', placeId)
    .where('deletedAt', 'is', null)
    .orderBy('dueDate', 'desc')
    .limit(limit)
    .execute();

export type TaskInFull = Task & {
  farmName: string;
  placeName: string | null;
  /** When the same work is next due there. */
  nextDue: Day | null;
};

const NEXT_DUE = sql<Day | null>`(select min(dueDate) from task as other
  where other.farmId = task.farmId and other.status = 'open' and other.deletedAt is null
    and other.title = task.title and other.placeId is task.placeId)`;

export async function readTask(db: Database, id: string): Promise<TaskInFull | null> {
  const task = await db
    .selectFrom('task')
    .innerJoin('farm', 'farm.id', 'task.farmId')
    .selectAll('task')
    .select(['farm.name as farmName', placeNameOf('task').as('placeName')])
    .select(NEXT_DUE.as('nextDue'))
    .where('task.id', '=', id)
    .where('task.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .executeTakeFirst();
  return task ?? null;
}
