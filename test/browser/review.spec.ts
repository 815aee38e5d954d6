import { addDictation } from '@/features/dictation/actions';
import { answerTask } from '@/features/tasks/actions';
import type { World } from '@/test/support/world';
import { expect, fill, setSignal, shown, tap, test } from './support/fixtures';
import { say, scriptRecogniser } from './support/recogniser';
import { dayAfter, live, plannedVisit, rowsIn } from './support/visits';

async function dictated(world: World, words: string) {
  const planned = await plannedVisit(world);
  await planned.adviser.act(async (action) => {
    await action.update('farm', planned.farm.id, { hectares: 12.5 });
    await addDictation(action, planned.visit.id, words, 'en');
  });
  return { ...planned, path: `/review/${planned.visit.id}` };
}

test('a doubt opens its field, a wrong quantity blocks Confirm, and "0,75" is 0.75', async ({
  world,
  open,
}) => {
  const { adviser, owner, path } = await dictated(world, 'buy lime, remind prune');
  const page = await open(adviser, { path });
  await tap(page, /No amount heard/);
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toBeFocused();
  await expect(shown(page, /You said: “.*lime/)).toBeVisible();
  await fill(page, 'Quantity', '0');
  await tap(page, 'Done');
  await tap(page, 'Confirm');
  await expect(shown(page, /Fix the line/)).toBeVisible();

  await tap(page, /Quantity must be greater than 0/);
  await fill(page, 'Quantity', '0,75');
  await fill(page, 'Unit', 'liters');
  await tap(page, 'Done');
  await expect(rowsIn(page, 'reminders')).toContainText(['No date heard']);
  await tap(page, 'Confirm');
  await expect
    .poll(() => live(owner, 'purchaseItem'))
    .toMatchObject([{ product: 'lime', quantity: 0.75, unit: 'liter' }]);
});

test('a purchase said with no cue is marked, explained and moved', async ({ world, open }) => {
  const { adviser, path } = await dictated(world, 'There is leaf rust. He needs 3 bags of urea.');
  const page = await open(adviser, { path });
  await tap(page, /Something to buy\?/);
  await expect(page.getByText(/This sounded like a purchase/)).toBeVisible();
  await tap(page, 'Move to Purchases');
  await expect(rowsIn(page, 'purchases')).toContainText([/^Urea3 bags/]);
  await expect(rowsIn(page, 'diagnosis')).toHaveCount(1);
});

test('three taps on Confirm make one set of tasks', async ({ world, open }) => {
  const { adviser, owner, path } = await dictated(world, 'buy 3 bags urea, remind in 3 days prune');
  const page = await open(adviser, { path });
  await page.getByRole('button', { name: 'Confirm' }).click({ clickCount: 3 });
  await expect(shown(page, 'Visit confirmed')).toBeVisible();
  await expect
    .poll(() => live(owner, 'visit'))
    .toMatchObject([{ status: 'done', correctedAt: null }]);
  expect(await live(owner, 'task')).toHaveLength(1);
  expect(await live(owner, 'purchaseItem')).toHaveLength(1);
});

test('rows are added, removed and moved, and edits outlive more dictation with no signal', async ({
  world,
  open,
}) => {
  const words = 'diagnosis leaf rust, recommend in 10 days check the traps, buy 3 bags urea';
  const { adviser, path } = await dictated(world, words);
  const page = await open(adviser, { path, prepare: scriptRecogniser });
  await tap(page, 'Remove urea');
  await expect(rowsIn(page, 'purchases')).toHaveCount(0);
  await tap(page, 'Undo');
  await setSignal(page, false);

  await tap(page, /^Urea/);
  await tap(page, 'One more');
  await tap(page, 'Done');
  await tap(page, /^In 10 days/);
  await tap(page, 'Move to Reminders');
  await tap(page, 'Add a recommendation');
  await fill(page, 'Text', 'Drain the lower plot');
  await tap(page, 'Done');
  await tap(page, 'Add a purchase');
  await tap(page, 'Done');

  await tap(page, 'Dictate more');
  await say(page, 'buy 2 liters fungicide');
  await tap(page, 'Stop');
  await expect(shown(page, /Sorting waits for signal/)).toBeVisible();
  await page.reload();
  // The second tap lands where Confirm appears, and must not confirm.
  await page.getByRole('button', { name: 'Sort now' }).dblclick({ delay: 60 });
  await expect(rowsIn(page, 'purchases')).toContainText([/Urea.*4 bags/, /Fungicide.*2 liters/]);
  await expect(rowsIn(page, 'purchases')).toHaveCount(2);
  await expect(rowsIn(page, 'recommendations')).toContainText(['Drain the lower plot']);
  await expect(rowsIn(page, 'reminders')).toContainText([
    RegExp(`Check the traps.*${dayAfter(10)}`),
  ]);
});

test('a rate offers the farm’s total, and a product completes from earlier visits', async ({
  world,
  open,
}) => {
  const { adviser, farm, path } = await dictated(world, 'buy 2 liters of copper per hectare');
  const earlier = { farmId: farm.id, words: 'buy 1 kg copper oxychloride' };
  await adviser.act((action) => world.recordVisit(action, earlier));
  const page = await open(adviser, { path });
  await tap(page, 'Use 25 liters for 12.5 ha');
  await expect(rowsIn(page, 'recommendations')).toContainText([
    'Copper: 2 liters per hectare (Hill Farm)',
  ]);
  await tap(page, /^Copper.*25 liters/);
  await tap(page, 'copper oxychloride', 'radio');
  await tap(page, 'Done');
  await expect(rowsIn(page, 'purchases')).toContainText([/Copper oxychloride.*25 liters/]);
});

test('a confirmed visit is corrected around the task that was answered', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const words = 'remind in 2 days prune, remind in 3 days weed';
  const { id } = await adviser.act((action) =>
    world.recordVisit(action, { farmId: farm.id, words }),
  );
  const prune = (await live(owner, 'task')).find(
    (task) => 'title' in task && task.title === 'prune',
  )!;
  await owner.act((action) => answerTask(action, prune.id, 'done'));

  const page = await open(adviser, { path: `/review/${id}` });
  await expect(page.getByRole('button', { name: /^Prune.*Already answered/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Discard my changes' })).toHaveCount(0);
  await tap(page, 'Remove weed');
  await tap(page, 'Confirm');
  await expect.poll(() => live(owner, 'task')).toMatchObject([{ title: 'prune', status: 'done' }]);
  expect(await live(owner, 'visit')).toMatchObject([{ correctedAt: expect.any(String) }]);
});

test('of hundreds of rows only a screenful is drawn, and Confirm finds the wrong one', async ({
  world,
  open,
}) => {
  const lines = Array.from({ length: 400 }, (_, count) => `buy ${count + 1} bags urea`);
  const { adviser, path } = await dictated(world, `${lines.join(', ')}, remind in 15 days`);
  const page = await open(adviser, { path });
  await expect(rowsIn(page, 'purchases').first()).toBeVisible();
  expect(await rowsIn(page, 'purchases').count()).toBeLessThan(50);
  await tap(page, 'Confirm');
  await expect(shown(page, 'Title is missing')).toBeInViewport();
});
