import type { Page } from '@playwright/test';
import { addTask, answerTask } from '@/features/tasks/actions';
import { planVisit } from '@/features/visits/actions';
import type { Person } from '@/test/support/world';
import { expect, fill, setSignal, shown, tap, test } from './support/fixtures';

const addFarm = (adviser: Person, name: string) =>
  adviser.act((action) =>
    action.create('farm', { name, adviserId: adviser.user.id, createdAt: action.now }),
  );

async function chooseFarm(page: Page, name: RegExp) {
  await tap(page, /^Farm: /);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a farm is added offline, with hectares "12,5" and the position, and is found by its contact', async ({
  world,
  open,
}) => {
  const adviser = await world.person('adviser');
  const page = await open(adviser, {
    permissions: ['geolocation'],
    geolocation: { latitude: 4.8133, longitude: -75.6961 },
  });
  await tap(page, 'Add a farm');
  await setSignal(page, false);
  await fill(page, 'Farm name', 'El Roble');
  await fill(page, 'Contact name', 'José Peña');
  await fill(page, 'Contact phone', '(202) 555-0199');
  await fill(page, 'Hectares', '100001');
  await tap(page, 'Save');
  await expect(shown(page, /^Hectares must be .* or less$/)).toBeVisible();
  await fill(page, 'Hectares', '12,5');
  await tap(page, "I'm at the farm");
  await expect(shown(page, /4\.8133°\sN · 75\.6961°\sW/)).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('img', { name: 'Map: El Roble' })).toBeVisible();
  await expect(shown(page, '12.5')).toBeVisible();

  await setSignal(page, true);
  await expect
    .poll(async () => (await adviser.db()).selectFrom('farm').selectAll().execute())
    .toMatchObject([{ hectares: 12.5, lat: 4.8133, contactPhone: '+12025550199', ownerId: null }]);

  await tap(page, 'Back');
  await tap(page, 'Clients', 'tab');
  await page.getByRole('searchbox').fill('nobody');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await page.getByRole('searchbox').fill('pena');
  await expect(shown(page, 'José Peña · 12.5 ha')).toBeVisible();
});

test('a farm that no owner has joined is deleted with its tasks', async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  const { id: farmId } = await addFarm(adviser, 'Mistake');
  await adviser.act((action) => addTask(action, { farmId, title: 'Prune', dueDate: '2027-03-01' }));
  const page = await open(adviser, { path: '/tasks' });
  await expect(shown(page, 'Prune')).toBeVisible();
  await tap(page, 'Clients', 'tab');
  await tap(page, /Mistake/);
  await tap(page, 'Delete farm');
  await tap(page, 'Delete');
  await expect(shown(page, 'Mistake')).toBeHidden();

  await tap(page, new RegExp(farm.name));
  await expect(page.getByRole('button', { name: 'Edit farm' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete farm' })).toBeHidden();
  await tap(page, 'Back');
  await tap(page, 'Tasks', 'tab');
  await expect(shown(page, 'Prune')).toBeHidden();
});

test('a visit is planned, cancelled and put back, and only a located farm has a pin', async ({
  world,
  open,
}) => {
  const { adviser, farm } = await world.pair();
  await adviser.act((action) => action.update('farm', farm.id, { lat: 4.8, lng: -75.7 }));
  await addFarm(adviser, 'Nowhere');
  const page = await open(adviser);
  for (const name of [/^Nowhere/, /^Hill Farm/]) {
    await tap(page, 'New visit');
    await tap(page, 'Save');
    await expect(shown(page, 'Farm is missing')).toBeVisible();
    await chooseFarm(page, name);
    await tap(page, 'Save');
  }
  await expect(page.getByRole('button', { name: /^Dictate at/ })).toHaveCount(2);
  await expect(page.getByRole('img', { name: 'Map: Hill Farm', exact: true })).toBeVisible();

  await tap(page, 'Next week');
  await expect(shown(page, 'No visits this week')).toBeVisible();
  await tap(page, /Back to this week/);

  await tap(page, /^Hill Farm/);
  await tap(page, 'Cancel visit');
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await tap(page, 'Put back on the route');
  await expect(shown(page, 'Scheduled')).toBeVisible();
});

test('a plot is added, edited and deleted, and its history outlives it', async ({
  world,
  open,
}) => {
  const { adviser, farm } = await world.pair();
  const words = 'diagnosis leaf rust, remind in 15 days fumigate';
  await adviser.act((action) => world.recordVisit(action, { farmId: farm.id, words }));
  const page = await open(adviser, { path: `/farm/${farm.id}` });
  await tap(page, 'Add a storehouse');
  await fill(page, 'Name', 'Barn');
  await tap(page, 'Save');
  await tap(page, 'Add a plot');
  await fill(page, 'Name', 'North');
  await tap(page, 'Save');

  await tap(page, /^Visits/);
  await tap(page, /leaf rust/i);
  await tap(page, 'North', 'radio');
  await expect(page.getByRole('radio', { name: 'North' })).toBeChecked();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, /^North/);
  await expect(shown(page, /^leaf rust/i)).toBeVisible();
  await tap(page, 'Tasks', 'radio');
  await expect(shown(page, 'Fumigate')).toBeVisible();
  await tap(page, 'Edit plot');
  await fill(page, 'Hectares', '2,25');
  await tap(page, 'Save');
  await expect(shown(page, '2.25 ha')).toBeVisible();

  await tap(page, 'Delete plot');
  await tap(page, 'Delete');
  await expect(shown(page, 'Barn')).toBeVisible();
  await expect(shown(page, 'North')).toHaveCount(0);
  await tap(page, /^Visits/);
  await expect(shown(page, /^leaf rust/i)).toBeVisible();
});

test('a task is created, moved to another farm, answered for its client, stopped and deleted', async ({
  world,
  open,
}) => {
  const { adviser } = await world.pair();
  await addFarm(adviser, 'El Roble');
  const page = await open(adviser, { path: '/tasks' });
  await tap(page, 'New task');
  await fill(page, 'Title', 'Check traps');
  await chooseFarm(page, /^Hill Farm/);
  await page.getByLabel('Due date').fill('2099-01-31');
  await tap(page, 'Every month', 'radio');
  await tap(page, 'Save');

  await tap(page, /^Check traps/);
  await expect(shown(page, /has no account/)).toHaveCount(0);
  await tap(page, 'Edit task');
  await chooseFarm(page, /^El Roble/);
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['El Roble']);

  await tap(page, /^Check traps/);
  await tap(page, "Couldn't");
  await fill(page, 'Reason (optional)', 'River too high');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Undo answer' })).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Check traps Feb 28, 2099/);
  await tap(page, 'Stop repeating');
  await expect(shown(page, 'Once')).toBeVisible();
  await tap(page, 'Delete task');
  await tap(page, 'Delete');
  await expect(shown(page, 'Nothing to do')).toBeVisible();
  await tap(page, "Couldn't", 'radio');
  await expect(shown(page, 'River too high')).toBeVisible();
});

test('Regenerate replaces the code and keeps the farms, and says when it needs signal', async ({
  world,
  open,
}) => {
  const { adviser, owner } = await world.pair();
  const old = adviser.user.inviteCode!;
  const page = await open(adviser, { path: '/more' });
  await tap(page, /^My Code/);
  await setSignal(page, false);
  const regenerate = async () => {
    await tap(page, 'Regenerate');
    await page.getByRole('dialog').getByRole('button', { name: 'Regenerate' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  await regenerate();
  await expect(shown(page, /needs a connection/)).toBeVisible();
  await expect(shown(page, old)).toBeVisible();

  await setSignal(page, true);
  await regenerate();
  await expect(shown(page, old)).toHaveCount(0);
  const code = await shown(page, /^[A-Z2-9]{6}$/).innerText();
  const join = async (typed: string) =>
    (await world.server.call('POST', '/farms/join', owner, { code: typed, farmName: 'Second' }))
      .status;
  expect([await join(old), await join(code)]).toEqual([404, 200]);
  expect(await (await adviser.db()).selectFrom('farm').select('id').execute()).toHaveLength(2);
});

for (const [timezoneId, offset] of [
  ['America/Bogota', '-05:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`March 1 is March 1 in every list in ${timezoneId}`, async ({ world, open }) => {
    // Thursday 4 March, so that no list says "today" or "yesterday".
    const now = new Date(`2021-03-04T12:00:00${offset}`);
    world.server.clock.set(now.getTime());
    const { adviser, farm } = await world.pair();
    const plot = await adviser.act(async (action) => {
      const { id: placeId } = await action.create('plot', { farmId: farm.id, name: 'North' });
      const named = { farmId: farm.id, placeId };
      await planVisit(action, { ...named, scheduledFor: '2021-03-01' });
      const { id } = await addTask(action, { ...named, title: 'Spray', dueDate: '2021-03-01' });
      await answerTask(action, id, 'done');
      return placeId;
    });
    const page = await open(adviser, {
      timezoneId,
      prepare: (page) => page.clock.install({ time: now }),
    });
    await expect(shown(page, 'Mar 1–7, 2021')).toBeVisible();
    await expect(shown(page, 'Mon, Mar 1')).toBeVisible();
    await tap(page, /^Hill Farm/);
    await expect(shown(page, 'Mon, Mar 1, 2021')).toBeVisible();
    await tap(page, /^Hill Farm/);
    await tap(page, /^Visits/);
    await expect(shown(page, 'Mon, Mar 1')).toBeVisible();

    await page.goto(`/place/${plot}`);
    await expect(shown(page, 'Mon, Mar 1')).toBeVisible();
    await page.goto('/tasks');
    await tap(page, 'Done', 'radio');
    await tap(page, /^Spray Mon, Mar 1 /);
    await expect(shown(page, 'Mon, Mar 1, 2021')).toBeVisible();
  });
}

test('a list keeps its rows and its place while another screen covers it', async ({
  world,
  open,
}) => {
  const { adviser } = await world.pair();
  for (let number = 10; number < 40; number++) await addFarm(adviser, `Farm ${number}`);
  const page = await open(adviser, { path: '/clients' });
  const row = page.getByText('Farm 19', { exact: true });
  await page.getByText('Farm 10', { exact: true }).hover();
  await page.mouse.wheel(0, 600);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Farm 19' })).toBeVisible();
  expect((await row.first().boundingBox())?.height).toBeGreaterThan(0);
  await tap(page, 'Back');
  await expect(row).toBeInViewport();
});

test("Route starts at today, and puts the week's past days last", async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  for (const scheduledFor of ['2027-03-01', '2027-03-03', '2027-03-05']) {
    await adviser.act((action) => planVisit(action, { farmId: farm.id, scheduledFor }));
  }
  const page = await open(adviser, {
    prepare: (blank) => blank.clock.setFixedTime('2027-03-03T12:00'),
  });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    /^Today/,
    /^Friday/,
    'Earlier this week',
  ]);
});

test('hectares that cannot be right are refused with their cause', async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  const page = await open(adviser, { path: '/clients' });
  await tap(page, new RegExp(`^${farm.name}`));
  await tap(page, /^Edit/);
  for (const [typed, cause] of [
    ['100001', /^Hectares must be 100,?000 or less/],
    ['-1', /^Hectares cannot be below 0/],
    ['0,125', /^Hectares can have 2 decimals/],
    ['1,500', /^Hectares could mean two amounts/],
  ] as const) {
    await fill(page, 'Hectares', typed);
    await tap(page, 'Save');
    await expect(shown(page, cause)).toBeVisible();
  }
});
