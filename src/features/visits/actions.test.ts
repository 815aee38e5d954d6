import { addDictation, sortNow } from '@/features/dictation/actions';
import { readWaitingVisits } from '@/features/dictation/reads';
import { editsKey, notesKey } from '@/features/dictation/scratchKeys';
import { confirmVisit } from '@/features/review/actions';
import { changeRow, NO_EDITS, removeRow } from '@/features/review/edits';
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

test('edits move to the new visit, where only the dates that were not edited count anew', async () => {
  const { act, id, dictate, scratch } = await planned();
  const { rows } = await dictate(`${WORDS}, remind in 2 days prune, remind on March 20 weed`);
  const edits = changeRow(removeRow(NO_EDITS, rows[0].id), rows[2].id, { dueDate: '2027-04-01' });
  await scratch.set(editsKey(id), changeRow(edits, rows[1].id, { title: 'spray' }));
  const { draft, structuring } = await act((action) => rescheduleVisit(action, id, '2027-03-10'));

  expect(structuring).toBe('ready');
  expect(draft!.rows).toMatchObject([
    { title: 'spray', dueDate: '2027-03-25' },
    { title: 'prune', dueDate: '2027-04-01' },
    { title: 'weed', dueDate: '2027-03-20' },
  ]);
});

test('takes stay apart with no signal and through a rescheduling, in either language', async () => {
  const { act, id, dictate } = await planned();
  await act((action) => addDictation(action, id, 'recordar en 3 días podar', 'es'));
  await act((action) => addDictation(action, id, 'remind in 15 days spray', 'en'));
  await dictate('leaves are yellow');
  const { draft } = await act((action) => rescheduleVisit(action, id, '2027-03-25'));

  expect(draft!.rows).toMatchObject([
    { title: 'podar', dueDate: '2027-03-28' },
    { title: 'spray', dueDate: '2027-04-09' },
    { section: 'diagnosis', text: 'leaves are yellow' },
  ]);
});

test('a reminder with no date counts anew, whatever the next take begins with', async () => {
  const { act, id, dictate } = await planned();
  await dictate('remind him to spray');
  await dictate('tomorrow the vet comes');
  const { draft } = await act((action) => rescheduleVisit(action, id, '2027-03-25'));
  expect(draft!.rows[0]).toMatchObject({ title: 'spray', dueDate: '2027-04-01' });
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
