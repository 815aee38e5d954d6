import { firstOfMonth, lastOfMonth, type Day } from '@/core/days';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';
import type { MonthTask } from './monthRows';

const allTasks = (db: Database) =>
  db
    .selectFrom('task')
    .select(['id', 'farmId', 'title', 'dueDate', 'recurrence', 'status', 'reason'])
    .where('deletedAt', 'is', null);

export async function readTask(db: Database, id: string): Promise<MonthTask | undefined> {
  const task = await allTasks(db).where('id', '=', id).executeTakeFirst();
  return task && { ...task, isCurrent: true };
}

/** The tasks of this calendar month, and earlier ones that are open or `kept`, by due date. */
export async function readMonthTasks(
  db: Database,
  today: Day,
  kept: string[],
): Promise<MonthTask[]> {
  const tasks = await allTasks(db)
    .where('dueDate', '<=', lastOfMonth(today))
    .where((row) =>
      row('dueDate', '>=', firstOfMonth(today))
        .or('status', '=', 'open')
        .or('id', 'in', anyOf(kept)),
    )
    .orderBy('dueDate')
    .orderBy('title')
    .execute();
  return tasks.map((task) => ({
    ...task,
    isCurrent: task.status === 'open' || kept.includes(task.id),
  }));
}
