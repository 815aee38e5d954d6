import { firstOfMonth, lastOfMonth, type Day } from '@/core/days';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';
import { placeNameOf } from '@/features/places/reads';
import { TASK_COLUMNS } from '@/features/tasks/reads';
import type { MonthTask } from './monthRows';

/** The tasks of this calendar month, and earlier ones that are open or `kept`, by due date. */
export async function readMonthTasks(
  db: Database,
  today: Day,
  kept: string[],
): Promise<MonthTask[]> {
  const tasks = await db
    .selectFrom('task')
    .select(TASK_COLUMNS)
    .select(placeNameOf('task').as('placeName'))
    .where('deletedAt', 'is', null)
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
