import { plusDays } from '@/core/days';
import { addTask, answerTask, undoAnswer } from '@/features/tasks/actions';
import { memoryLogbook } from '@/test/support/sqlite';
import { announceTasks, takeNewTasks } from './news';
import { reminderPlanner } from './reminders';

const DAY = '2027-03-01';

async function start() {
  const logbook = await memoryLogbook();
  const farm = await logbook.act((action) =>
    action.create('farm', { name: 'Hill Farm', adviserId: action.newId(), createdAt: action.now }),
  );
  const scheduled = new Map<string, Date>();
  const notifier: any = {
    schedule: jest.fn(async (id, date) => scheduled.set(id, date)),
    cancel: async (id: string) => scheduled.delete(id),
    scheduledTasks: async () => [...scheduled.keys()],
    announce: jest.fn(),
    isAllowed: async () => true,
  };
  const add = (title: string, dueDate = DAY, fields = {}) =>
    logbook.act((action) => addTask(action, { farmId: farm.id, title, dueDate, ...fields }));
  const plan = reminderPlanner(logbook.db, notifier, new AbortController().signal);
  return { logbook, notifier, scheduled, add, plan };
}

test('the nearest 60 tasks are scheduled for 8:00, and only what changes is touched', async () => {
  const { notifier, scheduled, add, plan } = await start();
  scheduled.set('closed while the app was shut', new Date());
  for (let days = 62; days >= -1; days--) await add('Spray', plusDays(DAY, days));
  const eights = (from: number) =>
    Array.from({ length: 60 }, (_, days) => new Date(2027, 2, from + days, 8));

  await plan(new Date(2027, 2, 1, 7, 59));
  expect([...scheduled.values()]).toEqual(eights(1));
  await plan(new Date(2027, 2, 1, 8));
  expect([...scheduled.values()]).toEqual(eights(2));
  expect(notifier.schedule).toHaveBeenCalledTimes(61);
});

test('without permission nothing is scheduled or shown', async () => {
  const { logbook, notifier, add, plan } = await start();
  notifier.isAllowed = async () => false;
  await takeNewTasks(logbook);
  await add('Spray');
  await plan(new Date(2027, 0, 1));
  await announceTasks(notifier, await takeNewTasks(logbook));
  expect(notifier.schedule).not.toHaveBeenCalled();
  expect(notifier.announce).not.toHaveBeenCalled();
});

test('a first sync, a next instance and an undo are no news; several tasks make one summary', async () => {
  const { logbook, notifier, add } = await start();
  const { id } = await add('Prune', DAY, { recurrence: 'weekly' });
  expect(await takeNewTasks(logbook)).toEqual([]);
  await logbook.act((action) => answerTask(action, id, 'done'));
  expect(await takeNewTasks(logbook)).toEqual([]);
  await logbook.act((action) => undoAnswer(action, id));
  expect(await takeNewTasks(logbook)).toEqual([]);

  await add('Spray');
  await add('Weed', plusDays(DAY, 1));
  await announceTasks(notifier, await takeNewTasks(logbook));
  expect(notifier.announce.mock.calls).toEqual([
    [null, { title: '2 new tasks', body: 'Spray\nWeed' }],
  ]);
  expect(await takeNewTasks(logbook)).toEqual([]);
});
