import { addDictation, notesKey } from '@/features/dictation/actions';
import { readWaitingVisits } from '@/features/dictation/reads';
import { confirmVisit, sortNow } from '@/features/review/actions';
import { changeRow, editsKey, NO_EDITS, removeRow } from '@/features/review/edits';
import { readWeek } from '@/features/route/reads';
import { addTask } from '@/features/tasks/actions';
import { addFarm } from '@/test/support/adviser';
import { memoryLogbook } from '@/test/support/sqlite';
import {
  cancelVisit,
  moveVisit,
  placeVisit,
  planVisit,
  reinstateVisit,
  rescheduleVisit,
} from './actions';

const WORDS = 'diagnosis leaf rust, remind in 15 days fumigate';

async function planned() {
  const logbook = await memoryLogbook();
  const { id: farmId } = await logbook.act((action) => addFarm(action, 'Hill Farm'));
  const { id } = await logbook.act((action) =>
    planVisit(action, { farmId, scheduledFor: '2027-03-01' }),
  );
  return {
    ...logbook,
    id,
    farmId,
    dictate: (words = WORDS) =>
      logbook.act(async (action) => {
        await addDictation(action, id, words, 'en');
        await sortNow(action, id);
        return (await action.get('visit', id)).draft!;
      }),
    breakOff: (words: string) =>
      logbook.scratch.set(notesKey(id), { farmId, day: '2027-03-01', language: 'en', words }),
  };
}

test('rescheduling twice over makes one successor, and a week holds Monday to Sunday', async () => {
  const { act, db, id } = await planned();
  await act((action) => rescheduleVisit(action, id, '2027-03-07'));
  await act((action) => rescheduleVisit(action, id, '2027-03-07'));
  expect(await readWeek(db, '2027-03-01')).toMatchObject([
    { scheduledFor: '2027-03-01', status: 'rescheduled', rescheduledTo: '2027-03-07' },
    { scheduledFor: '2027-03-07', status: 'scheduled', farmName: 'Hill Farm' },
  ]);
  expect(await readWeek(db, '2027-03-08')).toEqual([]);
});

test('dictated and broken-off words move to the new visit, and count from its day', async () => {
  const { act, db, id, dictate, breakOff } = await planned();
  await dictate();
  await breakOff('buy 2 liters fungicide');
  const next = await act((action) => rescheduleVisit(action, id, '2027-03-10'));
  expect(next.transcript).toBe(`${WORDS}\nbuy 2 liters fungicide`);
  expect(await readWaitingVisits(db)).toMatchObject([{ id: next.id, step: 'sorting' }]);

  await act((action) => sortNow(action, next.id));
  const { draft } = await act((action) => action.get('visit', next.id));
  expect(draft!.rows).toContainEqual(expect.objectContaining({ dueDate: '2027-03-25' }));
});

test('an edited draft moves to the new visit as it is', async () => {
  const { act, id, dictate } = await planned();
  const sorted = await dictate();
  const draft = { ...sorted, rows: sorted.rows.slice(1) };
  await act((action) => action.update('visit', id, { draft }));
  expect(await act((action) => rescheduleVisit(action, id, '2027-03-10'))).toMatchObject({
    draft,
    structuring: 'ready',
  });
});

test('a cancelled visit keeps its words, and waits again once it is put back', async () => {
  const { act, db, id, breakOff } = await planned();
  await breakOff(WORDS);
  await act((action) => cancelVisit(action, id));
  expect(await act((action) => action.get('visit', id))).toMatchObject({
    status: 'cancelled',
    transcript: WORDS,
  });
  expect(await readWaitingVisits(db)).toEqual([]);
  await act((action) => reinstateVisit(action, id));
  expect(await readWaitingVisits(db)).toMatchObject([{ id }]);
});

test('naming a visit’s place takes its tasks along, except one placed elsewhere', async () => {
  const { act, db, id, farmId, newId } = await planned();
  const [north, barn] = [newId(), newId()];
  await act(async (action) => {
    const task = { farmId, visitId: id, dueDate: '2027-03-08' };
    await addTask(action, { ...task, title: 'A' });
    await addTask(action, { ...task, title: 'B', placeId: barn });
    await placeVisit(action, id, north);
  });
  const tasks = await db.selectFrom('task').select('placeId').orderBy('title').execute();
  expect(tasks).toEqual([{ placeId: north }, { placeId: barn }]);
});

test('a visit that was moved and then rescheduled counts from its new day', async () => {
  const { act, id, dictate } = await planned();
  await dictate();
  const { draft } = await act(async (action) => {
    const moved = await moveVisit(action, id, (await addFarm(action, 'Creek')).id);
    const next = await rescheduleVisit(action, moved.id, '2027-03-10');
    await sortNow(action, next.id);
    return action.get('visit', next.id);
  });
  expect(draft!.rows).toContainEqual(expect.objectContaining({ dueDate: '2027-03-25' }));
});

test('a done visit moves with its unconfirmed correction', async () => {
  const { act, id, dictate, scratch } = await planned();
  const draft = await dictate(
    'recommend 5 ml per liter, buy 2 liters copper, remind in 2 days prune',
  );
  await act((action) => confirmVisit(action, id, draft));
  const [advice, purchase, reminder] = draft.rows.map((row) => row.id);
  const reworded = changeRow(NO_EDITS, advice, { text: '2 ml per liter' });
  await scratch.set(
    editsKey(id),
    removeRow(changeRow(reworded, purchase, { quantity: '3' }), reminder),
  );

  const moved = await act(async (action) =>
    moveVisit(action, id, (await addFarm(action, 'Creek')).id),
  );
  expect(moved.draft!.rows).toMatchObject([
    { text: '2 ml per liter' },
    { product: 'copper', quantity: 3 },
  ]);
});
