import type { Day } from '@/core/days';
import { countedFrom } from '@/core/dictation/recount';
import { deriveId } from '@/core/ids';
import type { Draft } from '@/core/records/draft';
import type { Visit } from '@/core/records/entities';
import type { Action } from '@/db/action';
import { keepNotes } from '@/features/dictation/actions';
import { editsKey, notesKey } from '@/features/dictation/scratchKeys';
import { keepUnsavedWork, rowsAsEdited } from '@/features/review/actions';
import { deleteTask } from '@/features/tasks/actions';

type Plan = { farmId: string; scheduledFor: Day; placeId?: string | null };

export async function planVisit(action: Action, plan: Plan): Promise<Visit> {
  const { adviserId } = await action.get('farm', plan.farmId);
  return action.create('visit', { ...plan, adviserId });
}

export const successorId = (visitId: string): string => deriveId(visitId, 'rescheduled');

/** A row's id becomes its purchase's or task's, and the first visit may have taken the old ones. */
const copyFor = (visitId: string, { rows, sortedLength }: Draft): Draft => ({
  rows: rows.map((row) => ({ ...row, id: deriveId(visitId, row.id) })),
  sortedLength,
});

/** The original stays on record, and anything dictated for it moves on to its successor. */
export async function rescheduleVisit(action: Action, id: string, day: Day): Promise<Visit> {
  await keepUnsavedWork(action, id);
  const visit = await action.get('visit', id);
  const { farmId, adviserId, placeId, transcript, language, structuring, draft } = visit;
  await action.update('visit', id, { status: 'rescheduled', rescheduledTo: day });
  return action.create('visit', {
    id: successorId(id),
    farmId,
    adviserId,
    placeId,
    scheduledFor: day,
    transcript,
    language,
    structuring,
    draft: draft && copyFor(successorId(id), countedFrom(day, draft, visit)),
  });
}

/** Its words and edits stay in the record, and come back with `reinstateVisit`. */
export async function cancelVisit(action: Action, id: string): Promise<void> {
  await keepUnsavedWork(action, id);
  await action.update('visit', id, { status: 'cancelled' });
}

export async function reinstateVisit(action: Action, id: string): Promise<void> {
  const { status } = await action.get('visit', id);
  if (status === 'cancelled') await action.update('visit', id, { status: 'scheduled' });
}

/** Its purchases and open tasks go with it. An answered task stays as the farm's history. */
export async function deleteVisit(action: Action, id: string): Promise<void> {
  async function idsIn(table: 'purchaseItem' | 'task'): Promise<string[]> {
    const rows = await action.query((db) =>
      db.selectFrom(table).select('id').where('visitId', '=', id).execute(),
    );
    const ids = rows.map((row) => row.id);
    await action.preload(table, ids);
    return ids;
  }
  for (const itemId of await idsIn('purchaseItem')) await action.remove('purchaseItem', itemId);
  for (const taskId of await idsIn('task')) {
    if ((await action.get('task', taskId)).status === 'open') await deleteTask(action, taskId);
  }
  await action.remove('visit', id);
  for (const key of [notesKey, editsKey]) await action.dropScratch(key(id));
}

/** A visit's farm is fixed, so at another it is a new visit with the same rows, still to confirm. */
export async function moveVisit(action: Action, id: string, farmId: string): Promise<Visit> {
  await keepNotes(action, id);
  const visit = await action.get('visit', id);
  const { adviserId, scheduledFor, transcript, language, structuring, draft } = visit;
  const rows = await rowsAsEdited(action, visit);
  const movedId = deriveId(id, farmId);
  await deleteVisit(action, id);
  return action.create('visit', {
    id: movedId,
    farmId,
    adviserId,
    scheduledFor,
    transcript,
    language,
    structuring,
    draft: draft && copyFor(movedId, { ...draft, rows }),
  });
}

/** Its tasks go with it, unless one was given a place of its own. */
export async function placeVisit(
  action: Action,
  id: string,
  placeId: string | null,
): Promise<void> {
  const before = await action.get('visit', id);
  const tasks = await action.query((db) =>
    db.selectFrom('task').select(['id', 'placeId']).where('visitId', '=', id).execute(),
  );
  await action.update('visit', id, { placeId });
  for (const task of tasks) {
    if (task.placeId === before.placeId) await action.update('task', task.id, { placeId });
  }
}
