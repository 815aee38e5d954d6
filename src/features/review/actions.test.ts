import { randomUUID } from 'node:crypto';
import type { Action } from '@/db/action';
import { openLogbook } from '@/db/logbook';
import { addDictation, saveNotes, sortNow } from '@/features/dictation/actions';
import { readWaitingVisits } from '@/features/dictation/reads';
import { editsKey, notesKey } from '@/features/dictation/scratchKeys';
import { setBought } from '@/features/purchases/actions';
import { readPastProducts } from '@/features/purchases/reads';
import { answerTask, editTask, undoAnswer } from '@/features/tasks/actions';
import { planVisit, rescheduleVisit } from '@/features/visits/actions';
import { sqliteConnection } from '@/test/support/sqlite';
import { confirmVisit, keepUnsavedWork } from './actions';
import { applyEdits, changeRow, NO_EDITS, removeRow } from './edits';
import { checkRow, toRow, totalFor, wordsOf } from './rows';
import { readStanding } from './reads';

const DAY = '2027-03-01';
const WORDS = `diagnosis leaf rust, buy 2 liters fungicide, buy 3 bags urea,
  remind in 15 days fumigate, remind in 2 days prune, remind in 3 days weed`;

async function setUp() {
  const sqlite = sqliteConnection();
  const logbook = await openLogbook(sqlite, { newId: randomUUID });
  const { db, act } = logbook;
  const { id, farmId } = await act(async (action) => {
    const fields = { name: 'Hill', adviserId: action.newId(), createdAt: action.now };
    const farm = await action.create('farm', fields);
    return planVisit(action, { farmId: farm.id, scheduledFor: DAY });
  });
  const visit = () => act((action) => action.get('visit', id));
  const notes = (words: string, day = DAY) => ({ farmId, day, words, language: 'en' as const });

  async function rows(edits = NO_EDITS) {
    const standing = await readStanding(db, await visit());
    const typed = standing.rows.map((row) => toRow(row));
    return applyEdits(typed, edits, standing.answers);
  }

  return {
    sqlite,
    logbook,
    id,
    visit,
    notes,
    rows,
    idOf: async (words: string) => (await rows()).find((row) => wordsOf(row) === words)!.id,
    dictate: (words: string, day?: string) =>
      act((action) => saveNotes(action, id, notes(words, day)).then(() => sortNow(action, id))),
    async confirm(edits = NO_EDITS) {
      const valid = (await rows(edits)).map((row) => checkRow(row).valid!);
      const draft = { ...(await visit()).draft!, rows: valid };
      const again = (action: Action) => confirmVisit(action, id, draft);
      await act(again);
      return again;
    },
    live: (table: 'task' | 'purchaseItem') =>
      db.selectFrom(table).selectAll().where('deletedAt', 'is', null).execute(),
    waiting: async () => (await readWaitingVisits(db)).map(({ step }) => step),
  };
}

test('the first words settle the day that reminders count from, and later ones keep it', async () => {
  const { dictate, rows, visit } = await setUp();
  await dictate('remind in 2 days prune', '2027-03-10');
  await dictate('remind in 3 days weed', '2027-03-20');
  expect((await visit()).scheduledFor).toBe('2027-03-10');
  expect(await rows()).toMatchObject([{ dueDate: '2027-03-12' }, { dueDate: '2027-03-13' }]);
});

test('words that wait in one language are not sorted as another', async () => {
  const { logbook, id, rows } = await setUp();
  await logbook.act(async (action) => {
    await addDictation(action, id, 'buy 2 liters fungicide', 'en');
    await addDictation(action, id, 'comprar 3 bultos de urea', 'es');
    await sortNow(action, id);
  });
  expect(await rows()).toMatchObject([{ product: 'fungicide' }, { product: 'urea' }]);
});

test('confirming again changes nothing, and is no correction', async () => {
  const { logbook, dictate, confirm } = await setUp();
  await dictate(WORDS);
  const again = await confirm();
  expect(await logbook.act((action) => again(action).then(action.hasWritten))).toBe(false);
});

test('a visit that is confirmed although it was moved no longer names another day', async () => {
  const { logbook, id, dictate, confirm, visit } = await setUp();
  await logbook.act((action) => rescheduleVisit(action, id, '2027-03-09'));
  await dictate(WORDS);
  await confirm();
  expect(await visit()).toMatchObject({ status: 'done', rescheduledTo: null });
});

test('a correction makes no statement for a row that it leaves alone', async () => {
  const { sqlite, dictate, confirm, idOf } = await setUp();
  await dictate(`diagnosis rust, ${'buy 3 bags urea, remind in 2 days prune, '.repeat(100)}`);
  await confirm();
  const edits = changeRow(NO_EDITS, await idOf('rust'), { text: 'blight' });
  const statements = jest.spyOn(sqlite, 'run');
  await confirm(edits);
  expect(statements.mock.calls.length).toBeLessThan(30);
});

test('a confirm that fails saves nothing', async () => {
  const { logbook, id, dictate, visit, live } = await setUp();
  await dictate(WORDS);
  const draft = (await visit()).draft!;
  const rows = draft.rows.map((row) => ('title' in row ? { ...row, title: '' } : row));
  const confirming = logbook.act((action) => confirmVisit(action, id, { ...draft, rows }));
  await expect(confirming).rejects.toThrow('title is missing');
  expect([(await visit()).status, await live('purchaseItem')]).toEqual(['scheduled', []]);
});

test('a correction starts from what became of the tasks', async () => {
  const { logbook, dictate, confirm, idOf, rows, live, visit } = await setUp();
  await dictate(WORDS);
  await confirm();
  const [fumigate, prune, weed] = [await idOf('fumigate'), await idOf('prune'), await idOf('weed')];
  await logbook.act(async (action) => {
    await editTask(action, fumigate, { title: 'spray' });
    await answerTask(action, prune, 'done');
    await action.remove('task', weed);
  });
  await confirm();
  expect((await visit()).correctedAt).toBeNull();

  // These edits were begun before the tasks changed.
  let edits = changeRow(NO_EDITS, fumigate, { dueDate: '2027-04-01' });
  edits = changeRow(removeRow(edits, prune), weed, { title: 'hoe' });
  expect((await rows(edits)).map(wordsOf).slice(3)).toEqual(['spray', 'prune']);
  await confirm(edits);
  expect(await live('task')).toMatchObject([
    { title: 'spray', dueDate: '2027-04-01' },
    { title: 'prune', status: 'done' },
  ]);
  expect((await visit()).correctedAt).not.toBeNull();
});

test('a repeating reminder that a correction removes is gone, also after an undone answer', async () => {
  const { logbook, dictate, confirm, idOf, live } = await setUp();
  await dictate('remind every week irrigate');
  await confirm();
  const id = await idOf('irrigate');
  await logbook.act((action) => answerTask(action, id, 'done').then(() => undoAnswer(action, id)));
  await confirm(removeRow(NO_EDITS, id));
  expect(await live('task')).toEqual([]);
});

test('a changed purchase is a new item each time, and the others stay bought', async () => {
  const { logbook, dictate, confirm, idOf, live } = await setUp();
  await dictate(WORDS);
  await confirm();
  const ids = [await idOf('fungicide'), await idOf('urea')];
  await logbook.act((action) => setBought(action, ids, true));
  for (const quantity of ['0,75', '2']) {
    await confirm(changeRow(NO_EDITS, await idOf('fungicide'), { quantity }));
  }
  expect(await live('purchaseItem')).toMatchObject([
    { product: 'urea', position: 1, boughtAt: expect.any(String) },
    { product: 'fungicide', position: 0, quantity: 2, boughtAt: null },
  ]);
});

test('a purchase whose capitals or accents are mended stays bought', async () => {
  const { logbook, dictate, confirm, idOf, live } = await setUp();
  await dictate('buy 3 bags urea');
  await confirm();
  const id = await idOf('urea');
  await logbook.act((action) => setBought(action, [id], true));
  await confirm(changeRow(NO_EDITS, id, { product: 'Úrea' }));
  expect(await live('purchaseItem')).toMatchObject([
    { product: 'Úrea', boughtAt: expect.any(String) },
  ]);
});

test('words added to a confirmed visit wait on Route, and bring back nothing removed', async () => {
  const { dictate, confirm, idOf, rows, waiting } = await setUp();
  await dictate('diagnosis leaf rust, buy 3 bags urea');
  expect(await waiting()).toEqual(['review']);
  await confirm(removeRow(NO_EDITS, await idOf('urea')));
  expect(await waiting()).toEqual([]);
  await dictate('buy 2 liters fungicide');
  expect(await waiting()).toEqual(['correcting']);
  expect((await rows()).map(wordsOf)).toEqual(['leaf rust', 'fungicide']);
});

test('such words wait until they are confirmed, whatever becomes of the edits', async () => {
  const { logbook, id, dictate, confirm, waiting } = await setUp();
  await dictate('diagnosis leaf rust');
  await confirm();
  await dictate('buy 2 liters fungicide');
  // As when the only edit is undone or discarded.
  await logbook.scratch.drop(editsKey(id));
  expect(await waiting()).toEqual(['correcting']);
  await confirm();
  expect(await waiting()).toEqual([]);
});

test('confirmed findings that the draft lacks are kept in a correction', async () => {
  const { logbook, id, dictate, confirm, visit } = await setUp();
  const findings = { status: 'done' as const, diagnosis: 'Rust', recommendations: ['Prune'] };
  await logbook.act((action) => action.update('visit', id, findings));
  await dictate('buy 3 bags urea');
  await confirm();
  expect(await visit()).toMatchObject(findings);
});

test('unsaved words and edits move into the record before it is rescheduled', async () => {
  const { logbook, id, dictate, idOf, notes, rows, visit } = await setUp();
  await dictate('buy 2 liters fungicide, buy 3 bags urea');
  const edits = changeRow(NO_EDITS, await idOf('urea'), { quantity: '5' });
  const withMistake = changeRow(edits, await idOf('fungicide'), { quantity: 'two' });
  await logbook.scratch.set(editsKey(id), withMistake);
  await logbook.scratch.set(notesKey(id), notes('remind prune'));
  await logbook.act((action) => keepUnsavedWork(action, id));
  expect(await rows()).toMatchObject([{ quantity: '2' }, { quantity: '5' }]);
  expect((await visit()).transcript).toMatch(/urea\nremind prune$/);
  expect(await logbook.db.selectFrom('scratch').selectAll().execute()).toEqual([]);
});

test('past products are found without accents, the most usual first', async () => {
  const { logbook, dictate, confirm } = await setUp();
  await dictate('buy 1 kg cal agrícola, buy 1 kg calcium, buy 2 kg calcium, buy 1 kg urea');
  await confirm();
  expect(await readPastProducts(logbook.db, 'CAL', 5)).toEqual(['calcium', 'cal agrícola']);
  expect(await readPastProducts(logbook.db, 'agric', 5)).toEqual(['cal agrícola']);
});

test.each([
  ['2', 'liter/ha', 12.5, { quantity: 25, unit: 'liter' }],
  ['10', 'lb/acre', 2, { quantity: 49.42, unit: 'lb' }],
  ['0,01', 'kg/ha', 0.25, { quantity: 0.0025, unit: 'kg' }],
  ['2', 'liter', 12.5, null],
])('%s %s over %d ha', (quantity, unit, hectares, total) => {
  const origin = { id: '', source: null, doubts: [], product: 'x' };
  expect(totalFor({ ...origin, section: 'purchases', quantity, unit }, hectares)).toEqual(total);
});
