import { dayOfMonthOf, plusDays, plusMonths, type Day } from './days';
import { deriveId } from './ids';
import type { NewRecord, Task } from './records/entities';
import type { Recurrence } from './records/fields';

/** One period after `day`. */
export function advance(day: Day, repeat: Exclude<Recurrence, 'none'>, dayOfMonth?: number): Day {
  if (repeat === 'monthly') return plusMonths(day, 1, dayOfMonth);
  return plusDays(day, repeat === 'weekly' ? 7 : 14);
}

export const nextInstanceId = (taskId: string): string => deriveId(taskId, 'next');

/** The task that follows an answered one, or null when it does not repeat. */
export function nextInstance(task: Task): (NewRecord<'task'> & { id: string }) | null {
  if (task.recurrence === 'none') return null;
  const dayOfMonth =
    task.recurrence === 'monthly' ? (task.dayOfMonth ?? dayOfMonthOf(task.dueDate)) : null;
  return {
    id: nextInstanceId(task.id),
    farmId: task.farmId,
    visitId: task.visitId,
    placeId: task.placeId,
    title: task.title,
    dueDate: advance(task.dueDate, task.recurrence, dayOfMonth ?? undefined),
    recurrence: task.recurrence,
    seriesId: task.seriesId ?? task.id,
    previousId: task.id,
    dayOfMonth,
  };
}
