import { randomUUID } from 'node:crypto';
import { memoryLogbook } from '@/test/support/sqlite';
import { monthRows } from './monthRows';
import { readMonthTasks } from './reads';

const TODAY = '2027-03-10';
const farm = (farmName, name) => ({ farmId: randomUUID(), farmName, personId: name, name });
const [hill, ranch, creek] = [farm('Hill', 'Ana'), farm('Ranch', 'Vet'), farm('Creek', 'Ana')];

async function month(farms, tasks, keptTitles = []) {
  const logbook = await memoryLogbook();
  const kept = [];
  await logbook.act(async (action) => {
    for (const [{ farmId }, title, dueDate, status] of tasks) {
      const { id } = await action.create('task', { farmId, title, dueDate, status });
      if (keptTitles.includes(title)) kept.push(id);
    }
  });
  return monthRows(farms, await readMonthTasks(logbook.db, TODAY, kept), TODAY).map(
    (row) => row.task?.title ?? row.farms?.[0].name ?? row.name ?? row.kind,
  );
}

test('overdue tasks come first, then the farms by their next task, open tasks above answered ones', async () => {
  const tasks = [
    [hill, 'answered', '2027-03-01', 'done'],
    [hill, 'last day', '2027-03-31'],
    [hill, 'next month', '2027-04-01'],
    [hill, 'done last month', '2027-02-28', 'done'],
    [creek, 'today', TODAY],
    [creek, 'late', '2026-11-02'],
  ];
  expect(await month([hill, creek], tasks)).toEqual([
    'Ana',
    'stillToDo',
    'late',
    'Creek',
    'today',
    'Hill',
    'last day',
    'answered',
  ]);
});

test("the card above a task is always its own farm's adviser", async () => {
  const tasks = [
    [hill, 'prune', TODAY],
    [creek, 'weed', TODAY],
    [ranch, 'vaccinate', '2027-03-09'],
  ];
  expect(await month([hill, ranch, creek], tasks)).toEqual([
    'Vet',
    'stillToDo',
    'vaccinate',
    'Ana',
    'Hill',
    'prune',
    'Creek',
    'weed',
  ]);
});

test('a task answered today keeps its place', async () => {
  const tasks = (status) => [
    [hill, 'late', '2027-01-05', status],
    [hill, 'soon', '2027-03-11', status],
    [hill, 'later', '2027-03-12'],
  ];
  expect(await month([hill], tasks('done'), ['late', 'soon'])).toEqual(
    await month([hill], tasks('open')),
  );
});
