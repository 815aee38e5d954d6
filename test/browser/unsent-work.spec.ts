import type { Page } from '@playwright/test';
import { toDay } from '@/core/days';
import { addTask } from '@/features/tasks/actions';
import { PASSWORD } from '@/test/support/server';
import type { World } from '@/test/support/world';
import { expect, fill, setSignal, shown, tap, test, wake } from './support/fixtures';
import { signIn } from './support/signIn';

const TITLES = ['Prune', 'Spray', 'Weed'];

async function farmWithTasks(world: World) {
  const { adviser, owner, farm } = await world.pair();
  const task = { farmId: farm.id, dueDate: toDay(new Date()) };
  await adviser.act(async (action) => {
    for (const title of TITLES) await addTask(action, { ...task, title });
  });
  /** The tasks that the adviser sees as done. */
  async function done() {
    const query = (await adviser.db()).selectFrom('task').select('title').orderBy('title');
    return (await query.where('status', '=', 'done').execute()).map(({ title }) => title);
  }
  return { adviser, owner, task, done };
}

async function answerOffline(page: Page) {
  await expect(shown(page, 'Prune')).toBeVisible();
  await setSignal(page, false);
  for (const title of TITLES) {
    await tap(page, `Done: ${title}`);
    await expect(page.getByRole('button', { name: `Undo: ${title}` })).toBeVisible();
  }
}

async function openSettings(page: Page) {
  await tap(page, 'My Farm', 'tab');
  await tap(page, /^Settings/);
}

test('a session that ends with three changes queued asks for sign-in, and all three arrive', async ({
  world,
  open,
}) => {
  const { owner, done } = await farmWithTasks(world);
  const page = await open(owner);
  await answerOffline(page);
  await world.server.call('POST', '/auth/logout', owner, {});
  await setSignal(page, true);
  await tap(page, 'Sign in again to send your work');
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
  await expect.poll(done).toEqual(TITLES);
});

test('work queued at sign-out is hidden from the next account, and survives', async ({
  world,
  open,
}) => {
  const { owner, done } = await farmWithTasks(world);
  const other = await world.pair('River Farm');
  const page = await open(owner);
  await answerOffline(page);
  await openSettings(page);
  await expect(shown(page, '3 changes pending')).toBeVisible();
  await tap(page, 'Sign out');
  await expect(shown(page, /^Some of your work has not been sent/)).toBeVisible();
  await tap(page, 'Yes, sign out');

  await setSignal(page, true);
  await signIn(page, other.owner.user.email);
  await expect(shown(page, 'No tasks this month')).toBeVisible();
  await openSettings(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await done()).toEqual([]);
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');

  await signIn(page, owner.user.email);
  await expect.poll(done).toEqual(TITLES);
});

test('a refused record is shown once, holds nothing up, and can be retried or discarded', async ({
  world,
  open,
}) => {
  const { owner, done } = await farmWithTasks(world);
  const tasks = (await owner.db()).selectFrom('task').select('id');
  const spray = await tasks.where('title', '=', 'Spray').executeTakeFirstOrThrow();
  const page = await open(owner);
  await answerOffline(page);
  await openSettings(page);
  await tap(page, /^Sync status/);

  // The app queues nothing invalid, so one answer is spoiled on its way to the real server.
  let refusals = 0;
  await page.route('**/*', (route) => {
    const body = route.request().postDataJSON();
    const change = body?.changes?.find(({ payload }: any) => payload.id === spray.id);
    if (!change) return route.continue();
    change.payload.status = 'perhaps';
    refusals++;
    return route.continue({ postData: body });
  });
  for (let round = 0; round < 3; round++) {
    await tap(page, 'Sync now');
    await expect(shown(page, '1 change pending, 1 failed')).toBeVisible();
  }
  await expect(shown(page, /^Spray\s.*\sDone$/)).toHaveCount(1);
  expect([await done(), refusals]).toEqual([['Prune', 'Weed'], 1]);

  await tap(page, 'Retry');
  await expect.poll(() => refusals).toBe(2);
  await tap(page, 'Discard');
  await tap(page, 'Yes, discard');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});

test('a first sync cut after its first page resumes, and never passes for complete', async ({
  world,
  open,
}) => {
  const { adviser, owner, task } = await farmWithTasks(world);
  // Text enough to fill a page, due too late to be listed.
  const long = { ...task, title: 'x'.repeat(55_000), dueDate: '2199-01-01' };
  for (let count = 0; count < 32; count++) await adviser.act((action) => addTask(action, long));

  const cursors: (string | null)[] = [];
  let isCut = true;
  const page = await open(owner, {
    prepare: (page) =>
      page.route(/\/sync\?/, (route) => {
        const since = new URL(route.request().url()).searchParams.get('since');
        cursors.push(since);
        return since && isCut ? route.abort() : route.continue();
      }),
  });
  await expect(shown(page, /^This phone needs signal once/)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Getting your farms')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  isCut = false;
  await wake(page);
  await expect(shown(page, 'Prune')).toBeVisible();
  expect(cursors.filter((since) => !since)).toHaveLength(1);
});
