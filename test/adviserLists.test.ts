import { readFarms } from '@/features/farms/reads';
import { readPlaces } from '@/features/places/reads';
import { addTask } from '@/features/tasks/actions';
import { readTasks } from '@/features/tasks/reads';
import { addFarm } from './support/adviser';
import { memoryLogbook } from './support/sqlite';

test.each([
  ['', ['100% Café', 'Álamos', 'Tom’s Farm']],
  ['PENA alam', ['Álamos']],
  ["tom's", ['Tom’s Farm']],
  ['dairy', ['Tom’s Farm']],
  ['%', ['100% Café']],
  ['_', []],
])('searching clients for %j finds %j', async (search, names) => {
  const { act, db } = await memoryLogbook();
  await act(async (action) => {
    const owner = await action.create('user', { name: 'José Peña' });
    await addFarm(action, 'Tom’s Farm', { crop: 'Dairy' });
    await addFarm(action, 'Álamos', { ownerId: owner.id });
    await addFarm(action, '100% Café');
    await action.remove('farm', (await addFarm(action, 'Gone')).id);
  });
  expect((await readFarms(db, search, 40)).map(({ name }) => name)).toEqual(names);
});

test('tasks stand by farm, soonest first, and two farms of one name stay apart', async () => {
  const { act, db } = await memoryLogbook();
  await act(async (action) => {
    for (const name of ['Beta', 'Alfa', 'Alfa']) {
      const { id: farmId } = await addFarm(action, name);
      for (const day of ['09', '02'])
        await addTask(action, { farmId, title: day, dueDate: `2027-03-${day}` });
    }
  });
  const tasks = await readTasks(db, { status: 'open', search: '' }, 5);
  expect(tasks.map(({ farmName, title }) => farmName + title).join()).toBe(
    'Alfa02,Alfa09,Alfa02,Alfa09,Beta02',
  );
});

test('plots come before storehouses, and Plot 2 before Plot 10', async () => {
  const { act, db } = await memoryLogbook();
  const { id: farmId } = await act((action) => addFarm(action, 'Hill Farm'));
  await act(async (action) => {
    await action.create('storehouse', { farmId, name: 'Barn' });
    for (const name of ['Plot 10', 'plot 2']) await action.create('plot', { farmId, name });
  });
  expect((await readPlaces(db, farmId)).map(({ name }) => name)).toEqual([
    'plot 2',
    'Plot 10',
    'Barn',
  ]);
});
