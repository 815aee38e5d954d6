import { setBought } from '@/features/purchases/actions';
import { answerTask } from '@/features/tasks/actions';
import { writeVisit } from '@/test/support/visits';
import { expect, fill, shown, tap, test } from './support/fixtures';
import { dayAfter, live, rowsIn } from './support/visits';

const WORDS = 'diagnosis leaf rust, buy 3 bags urea, remind in 2 days prune, remind in 3 days weed';

test('a visit confirmed at the wrong farm leaves it, and is confirmed at the right one', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const neighbour = await world.person('owner');
  await world.server.join(neighbour, adviser, 'Creek');
  const visit = await adviser.act((action) =>
    world.recordVisit(action, { farmId: farm.id, words: WORDS }),
  );
  const page = await open(adviser, { path: `/visit/${visit.id}` });
  await tap(page, 'Move to another farm');
  await expect(page.getByText(/The visit leaves this farm/)).toBeVisible();
  await tap(page, /Creek/);
  await expect(rowsIn(page, 'purchases')).toContainText([/Urea.*3 bags/]);
  await tap(page, 'Confirm');
  await expect(page).toHaveURL(/\/route$/);

  await expect.poll(() => live(neighbour, 'task')).toHaveLength(2);
  expect(await live(neighbour, 'visit')).toMatchObject([{ diagnosis: 'leaf rust' }]);
  expect(await live(neighbour, 'purchaseItem')).toMatchObject([{ product: 'urea', quantity: 3 }]);
  for (const table of ['visit', 'purchaseItem', 'task'] as const) {
    expect(await live(owner, table)).toEqual([]);
  }
});

test('a deleted visit leaves only its answered task, which can be set again', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const visit = await adviser.act((action) =>
    world.recordVisit(action, { farmId: farm.id, words: WORDS }),
  );
  const prune = (await live(owner, 'task')).find(({ title }) => title === 'prune')!;
  await owner.act((action) => answerTask(action, prune.id, 'could_not', 'Rain'));
  const page = await open(adviser, { path: `/visit/${visit.id}` });
  await tap(page, 'Delete visit');
  await tap(page, 'Delete');
  await expect.poll(() => live(owner, 'task')).toMatchObject([{ id: prune.id }]);
  expect([await live(owner, 'visit'), await live(owner, 'purchaseItem')]).toEqual([[], []]);

  await page.goto(`/task/${prune.id}`);
  await expect(page.getByRole('button', { name: 'Call Tom Hale' })).toBeVisible();
  await expect(page.getByRole('button', { name: /visit/i })).toHaveCount(0);
  await tap(page, 'Set it for another day');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await live(owner, 'task')).map(({ title, status }) => `${title} ${status}`))
    .toEqual(['prune could_not', 'prune open']);
  await expect(page.getByText(/^Due again/)).toContainText(dayAfter(3));
});

test('the owner is told which plot a task and its visit are about', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const visit = await adviser.act(async (action) => {
    const plot = await action.create('plot', { farmId: farm.id, name: 'North block' });
    const words = 'remind today prune';
    return world.recordVisit(action, { farmId: farm.id, placeId: plot.id, words });
  });
  const page = await open(owner);
  await expect(shown(page, 'North block')).toBeVisible();
  await page.goto(`/visit/${visit.id}`);
  await expect(shown(page, 'Hill Farm, North block')).toBeVisible();
});

test('a rate comes with the area of its plot, or of its farm', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act(async (action) => {
    const farmId = farm.id;
    await action.update('farm', farmId, { hectares: 12 });
    const plot = await action.create('plot', { farmId, name: 'North block', hectares: 2.5 });
    const unmeasured = await action.create('plot', { farmId, name: 'South block' });
    for (const [placeId, words] of [
      [plot.id, 'buy 2 liters per hectare of copper, buy 3 bags urea'],
      [null, 'buy 50 kg per hectare of lime'],
      [unmeasured.id, 'buy 1 liter per hectare of oil'],
    ]) {
      await world.recordVisit(action, { farmId, placeId, words });
    }
  });
  const page = await open(owner, { path: '/shop' });
  const list = page.getByRole('main').last();
  await expect(list).toContainText('Copper2 liters per hectareNorth block has 2.5 ha');
  await expect(list).toContainText('Lime50 kg per hectareHill Farm has 12 ha');
  await expect(list.getByText(/ has /)).toHaveCount(2);
});

test('a second visit on one day, and a second farm of one name, are pointed out', async ({
  world,
  open,
}) => {
  const { adviser, farm } = await world.pair();
  await adviser.act((action) => world.recordVisit(action, { farmId: farm.id, words: WORDS }));
  const page = await open(adviser, { path: `/plan-visit?farmId=${farm.id}` });
  await expect(shown(page, 'This farm already has a visit on that day.')).toBeVisible();
  await page.getByLabel('Date').fill('2031-05-05');
  await expect(page.getByText(/already has a visit/)).toHaveCount(0);

  await page.goto('/farm/new');
  await page.getByLabel('Farm name').fill(' hill  FARM');
  await expect(page.getByText(/with this name: Hill Farm · Tom Hale/)).toBeVisible();
  await page.getByLabel('Farm name').fill('Hill');
  await expect(page.getByText(/with this name/)).toHaveCount(0);
});

test('a correction shows what the owner has bought', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const visit = await adviser.act((action) =>
    world.recordVisit(action, { farmId: farm.id, words: WORDS }),
  );
  const [urea] = await live(owner, 'purchaseItem');
  await owner.act((action) => setBought(action, [urea.id], true));
  const page = await open(adviser, { path: `/review/${visit.id}` });
  await expect(rowsIn(page, 'purchases')).toContainText([/Urea.*Already bought/]);
});

test('a search that finds nothing goes on in another farm', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const creek = await world.server.join(owner, adviser, 'Creek');
  await adviser.act(async (action) => {
    await writeVisit(action, farm, { diagnosis: 'Leaf rust' });
    await writeVisit(action, creek, { diagnosis: 'A tick on each calf' });
  });
  const page = await open(owner, { path: `/farm/${farm.id}/visits` });
  await page.getByRole('searchbox').fill('ticks');
  await tap(page, 'Look in Creek');
  await expect(shown(page, 'A tick on each calf')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('ticks');
});

test('a phone number shows the country that it is taken for', async ({ world, open }) => {
  const page = await open(await world.person('adviser'), { path: '/profile' });
  await fill(page, 'Phone', '312 456 7890');
  await expect(page.getByText(/^Country code \+1\./)).toBeVisible();
  await fill(page, 'Phone', '+57 312 456 7890');
  await expect(page.getByText(/^Country code \+57\./)).toBeVisible();
});
