import type { NewRecord, Task } from '@/core/records/entities';
import { nextInstance, nextInstanceId } from '@/core/recurrence';
import { pick } from '@/core/sync/merge';
import type { Fields } from '@/core/sync/protocol';
import type { Action } from '@/db/action';

export type TaskFields = Pick<Task, 'title' | 'dueDate' | 'recurrence' | 'placeId'>;

export function addTask(action: Action, fields: NewRecord<'task'>): Promise<Task> {
  const id = fields.id ?? action.newId();
  const repeats = (fields.recurrence ?? 'none') !== 'none';
  return action.create('task', { ...fields, id, seriesId: repeats ? id : null });
}

export async function editTask(
  action: Action,
  id: string,
  fields: Partial<TaskFields>,
): Promise<void> {
  const task = await action.get('task', id);
  const { dueDate = task.dueDate, recurrence = task.recurrence } = fields;
  if (recurrence === 'none') await stopRepeating(action, id);
  await action.update('task', id, {
    ...fields,
    seriesId: task.seriesId ?? (recurrence === 'none' ? null : id),
    // A monthly series follows its new day.
    dayOfMonth: dueDate === task.dueDate ? task.dayOfMonth : null,
  });
  await passOnEdit(action, task);
}

/** After an undone answer, an open task has a next instance already, made from its old plan. */
async function passOnEdit(action: Action, before: Task): Promise<void> {
  const next = await action.find('task', nextInstanceId(before.id));
  if (next?.status !== 'open') return;
  const after = await action.get('task', before.id);
  const planned: Fields = nextInstance(after) ?? pick(after, ['title', 'placeId']);
  const earlier: Fields = nextInstance(before) ?? next;
  const edited = Object.keys(planned).filter((field) => planned[field] !== earlier[field]);
  await action.update('task', next.id, pick(planned, edited));
  await passOnEdit(action, next);
}

/** A task's farm is fixed, so on another farm it is a new task, and its series ends on the old one. */
export async function moveTask(
  action: Action,
  id: string,
  fields: TaskFields & Pick<Task, 'farmId'>,
): Promise<Task> {
  const { dueDate, dayOfMonth } = await action.get('task', id);
  await deleteTask(action, id);
  return addTask(action, { ...fields, dayOfMonth: fields.dueDate === dueDate ? dayOfMonth : null });
}

/** Deleting an open task ends its series. An answered one is only history. */
export async function deleteTask(action: Action, id: string): Promise<void> {
  if ((await action.get('task', id)).status === 'open') {
    await stopRepeating(action, id);
    await removeOpenAfter(action, id);
  }
  await action.remove('task', id);
}

async function removeOpenAfter(action: Action, id: string): Promise<void> {
  const next = await action.find('task', nextInstanceId(id));
  if (!next) return;
  if (next.status === 'open') await action.remove('task', next.id);
  await removeOpenAfter(action, next.id);
}

/** Stops the later instances too. */
export async function stopRepeating(action: Action, id: string): Promise<void> {
  const task = await action.find('task', id);
  if (!task || task.recurrence === 'none') return;
  if (!task.deletedAt) await action.update('task', id, { recurrence: 'none' });
  await stopRepeating(action, nextInstanceId(id));
}

export async function answerTask(
  action: Action,
  id: string,
  status: 'done' | 'could_not',
  reason = '',
): Promise<void> {
  await action.update('task', id, { status, reason: reason.trim() || null });
  const next = nextInstance(await action.get('task', id));
  if (next) await action.create('task', next);
}

/** The next instance stays, and a second answer does not make it again. */
export async function undoAnswer(action: Action, id: string): Promise<void> {
  await action.update('task', id, { status: 'open', reason: null });
}
