import { nextInstanceId } from '@/core/recurrence';
import { addFarm } from '@/test/support/adviser';
import { memoryLogbook } from '@/test/support/sqlite';
import {
  addTask,
  answerTask,
  deleteTask,
  editTask,
  moveTask,
  stopRepeating,
  undoAnswer,
} from './actions';
import { readTasks } from './reads';

const MONTHLY = {
  title: 'Spray',
  dueDate: '2027-01-31',
  recurrence: 'monthly',
  placeId: null,
} as const;

async function series() {
  const { act, db } = await memoryLogbook();
  const farm = await act((action) => addFarm(action, 'Hill Farm'));
  const { id } = await act((action) => addTask(action, { ...MONTHLY, farmId: farm.id }));
  const open = () => readTasks(db, { status: 'open', search: '' }, 40);
  /** Answers the soonest task, and gives the days then open. */
  async function close() {
    const [task] = await open();
    await act((action) => answerTask(action, task!.id, 'done'));
    return (await open()).map(({ dueDate }) => dueDate);
  }
  return { act, id, open, close };
}

test('a monthly task of January 31 returns on Feb 28, Mar 31 and Apr 30, also if renamed', async () => {
  const { act, id, close } = await series();
  expect(await close()).toEqual(['2027-02-28']);
  await act((action) => editTask(action, nextInstanceId(id), { title: 'Spray well' }));
  expect(await close()).toEqual(['2027-03-31']);
  expect(await close()).toEqual(['2027-04-30']);
});

test('a series follows a new due date', async () => {
  const { act, id, close } = await series();
  await close();
  await act((action) => editTask(action, nextInstanceId(id), { dueDate: '2027-02-15' }));
  expect(await close()).toEqual(['2027-03-15']);
});

test('an answer undone and given again makes one next instance', async () => {
  const { act, id, close } = await series();
  await close();
  await act((action) => undoAnswer(action, id));
  expect(await close()).toEqual(['2027-02-28']);
});

test('an edit after an undone answer reaches the next instance, and spares its own edits', async () => {
  const { act, id, open, close } = await series();
  await close();
  await act((action) => undoAnswer(action, id));
  await act((action) => editTask(action, id, { title: 'Spray less', recurrence: 'weekly' }));
  const next = { title: 'Spray less', dueDate: '2027-02-07', recurrence: 'weekly' };
  expect(await open()).toMatchObject([{ id }, next]);

  await act((action) => editTask(action, nextInstanceId(id), { dueDate: '2027-02-09' }));
  await act((action) => editTask(action, id, { title: 'Dust', recurrence: 'none' }));
  expect(await open()).toMatchObject([{ id }, { title: 'Dust', dueDate: '2027-02-09' }]);
});

test('stopping an answered task stops the instance that is open', async () => {
  const { act, id, close } = await series();
  await close();
  await act((action) => stopRepeating(action, id));
  expect(await close()).toEqual([]);
});

test('deleting an answered task leaves its series running', async () => {
  const { act, id, close } = await series();
  await close();
  await act((action) => deleteTask(action, id));
  expect(await close()).toEqual(['2027-03-31']);
});

test('deleting a task whose answer was undone takes its next instance too', async () => {
  const { act, id, open, close } = await series();
  await close();
  await act((action) => undoAnswer(action, id));
  await act((action) => deleteTask(action, id));
  expect(await open()).toEqual([]);
});

test('a task moved to another farm leaves the first, and remembers the 31st', async () => {
  const { act, id, open, close } = await series();
  await close();
  await act(async (action) => {
    const { id: farmId } = await addFarm(action, 'El Roble');
    await moveTask(action, nextInstanceId(id), { ...MONTHLY, dueDate: '2027-02-28', farmId });
  });
  expect(await open()).toMatchObject([{ farmName: 'El Roble' }]);
  expect(await close()).toEqual(['2027-03-31']);
});
