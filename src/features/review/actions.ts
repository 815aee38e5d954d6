import type { Instant } from '@/core/days';
import { joinDiagnosis } from '@/core/dictation/sort';
import { deriveId } from '@/core/ids';
import { rowsOf, type Draft, type DraftRow, type RowOf } from '@/core/records/draft';
import type { PurchaseItem, Visit } from '@/core/records/entities';
import { sameValue } from '@/core/sync/merge';
import { fold } from '@/core/text';
import type { Action } from '@/db/action';
import { readKey } from '@/db/keyed';
import { keepNotes } from '@/features/dictation/actions';
import { editsKey } from '@/features/dictation/scratchKeys';
import { addTask, deleteTask, editTask } from '@/features/tasks/actions';
import { applyEdits, type Edits } from './edits';
import { readStanding } from './reads';
import { checkRow, textsOf, toRow } from './rows';

/** The rows as Review shows them. An edit that could not be confirmed gives way to its row. */
export async function rowsAsEdited(action: Action, visit: Visit): Promise<DraftRow[]> {
  const { rows, answers } = await action.query((db) => readStanding(db, visit));
  const edits = await action.query((db) => readKey<Edits>(db, 'scratch', editsKey(visit.id)));
  if (!edits) return rows;
  return applyEdits(
    rows.map((row) => toRow(row)),
    edits,
    answers,
  ).flatMap((row) => checkRow(row).valid ?? rows.filter(({ id }) => id === row.id));
}

/** Moves unsaved words and edits into the record of a visit that is to be rescheduled or cancelled. */
export async function keepUnsavedWork(action: Action, visitId: string): Promise<void> {
  await keepNotes(action, visitId);
  const visit = await action.get('visit', visitId);
  const draft = visit.draft && { ...visit.draft, rows: await rowsAsEdited(action, visit) };
  await action.update('visit', visitId, { draft });
  await action.dropScratch(editsKey(visitId));
}

/**
 * Makes the visit, its purchases and its tasks match the draft. Doing so twice changes nothing,
 * and doing so with an edited draft corrects the visit.
 */
export async function confirmVisit(action: Action, visitId: string, draft: Draft): Promise<void> {
  const visit = await action.get('visit', visitId);
  await action.update('visit', visitId, {
    status: 'done',
    rescheduledTo: null,
    diagnosis: joinDiagnosis(textsOf(draft.rows, 'diagnosis')),
    recommendations: textsOf(draft.rows, 'recommendations'),
  });
  const itemIds = await savePurchases(action, visit, rowsOf(draft.rows, 'purchases'));
  await saveReminders(action, visit, rowsOf(draft.rows, 'reminders'));
  if (visit.status === 'done' && action.hasWritten()) {
    await action.update('visit', visitId, { correctedAt: action.now });
  }
  const rows = draft.rows.map((row) => ({ ...row, id: itemIds.get(row.id) ?? row.id }));
  await action.update('visit', visitId, {
    draft: { rows, sortedLength: draft.sortedLength },
    // Words that came from another phone meanwhile are still to be sorted.
    structuring: draft.sortedLength < visit.transcript.length ? 'pending' : 'ready',
  });
  await action.dropScratch(editsKey(visitId));
}

type Ordered = Pick<PurchaseItem, 'quantity' | 'unit' | 'product'>;
type StoredItem = Ordered & Pick<PurchaseItem, 'deletedAt' | 'boughtAt'>;

const orderOf = ({ quantity, unit, product }: Ordered): string =>
  `${quantity} ${unit.trim()} ${product.trim()}`;

/** A changed purchase is a new item, so that an old "Bought" cannot land on the new amount. */
function purchaseIdFor(id: string, order: string, stored: Map<string, StoredItem>): string {
  const item = stored.get(id);
  if (!item || (!item.deletedAt && orderOf(item) === order)) return id;
  return purchaseIdFor(deriveId(id, order), order, stored);
}

/** Mending capitals or accents must not send the owner back to the shop. */
const stillBoughtAt = (before: StoredItem | undefined, now: Ordered): Instant | null =>
  before && fold(orderOf(before)) === fold(orderOf(now)) ? before.boughtAt : null;

/** Gives the id of each row's item. */
async function savePurchases(
  action: Action,
  { id: visitId, farmId }: Visit,
  rows: RowOf<'purchases'>[],
): Promise<Map<string, string>> {
  const items = await action.query((db) =>
    db
      .selectFrom('purchaseItem')
      .select(['id', 'deletedAt', 'position', 'product', 'quantity', 'unit', 'boughtAt'])
      .where('visitId', '=', visitId)
      .execute(),
  );
  const stored = new Map(items.map((item) => [item.id, item]));
  const listed = rows.map((row) => ({ row, id: purchaseIdFor(row.id, orderOf(row), stored) }));
  const kept = new Set(listed.map(({ id }) => id));
  await action.preload('purchaseItem', [...kept, ...stored.keys()]);
  for (const [position, { row, id }] of listed.entries()) {
    const { product, quantity, unit } = row;
    const boughtAt = stillBoughtAt(stored.get(row.id), row);
    const item = { id, farmId, visitId, position, product, quantity, unit, boughtAt };
    const saved = stored.get(id) ?? (await action.create('purchaseItem', item));
    if (saved.position !== position) await action.update('purchaseItem', id, { position });
  }
  for (const { id, deletedAt } of items) {
    if (!deletedAt && !kept.has(id)) await action.remove('purchaseItem', id);
  }
  return new Map(listed.map(({ row, id }) => [row.id, id]));
}

/** A task that has been answered stays as it is. */
async function saveReminders(
  action: Action,
  { id: visitId, farmId, placeId }: Visit,
  rows: RowOf<'reminders'>[],
): Promise<void> {
  const open = await action.query((db) =>
    db
      .selectFrom('task')
      .select(['id', 'title', 'dueDate', 'recurrence'])
      .where('visitId', '=', visitId)
      .where('previousId', 'is', null)
      .where('status', '=', 'open')
      .where('deletedAt', 'is', null)
      .execute(),
  );
  const unlisted = new Map(open.map(({ id, ...plan }) => [id, plan]));
  await action.preload(
    'task',
    [...rows, ...open].map(({ id }) => id),
  );
  for (const { id, title, dueDate, recurrence } of rows) {
    const plan = { title, dueDate, recurrence };
    const before = unlisted.get(id);
    if (!before) await addTask(action, { id, farmId, visitId, placeId, ...plan });
    else if (!sameValue(before, plan)) await editTask(action, id, plan);
    unlisted.delete(id);
  }
  for (const id of unlisted.keys()) await deleteTask(action, id);
}
