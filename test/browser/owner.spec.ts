import { inDays, writeVisit } from '@/test/support/visits';
import { expect, setSignal, shown, tap, test } from './support/fixtures';

test("the first screen holds Call, Message and the first task's buttons, and a double tap answers once", async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const task = { title: 'Fumigate the lower plot before the rains', dueDate: inDays(-40) };
  await adviser.act((action) => writeVisit(action, farm, { tasks: [task] }));
  const page = await open(owner);
  for (const name of ['Call', 'Message', 'Done', "Couldn't"]) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
  await page.getByRole('button', { name: 'Done' }).dblclick({ delay: 200 });
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
});

test('the keyboard reaches nothing in the tabs underneath', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act((action) => writeVisit(action, farm, { buy: [[1, 'bag', 'urea']] }));
  const page = await open(owner, { path: '/to-buy' });
  await expect(shown(page, 'Urea')).toBeVisible();
  await tap(page, 'This Month', 'tab');
  const reached = [];
  for (let count = 0; count < 12; count++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Call Ana Ruiz');
  expect(reached).not.toContain('Bought: Urea');
});

test('a browser with no dialer is given the link, and then shows the number to copy', async ({
  world,
  open,
}) => {
  const page = await open((await world.pair()).owner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const request = page.waitForRequest('tel:+12025550143');
  await tap(page, 'Call Ana Ruiz');
  await request;
  // Chromium's own question about the link holds the mouse.
  await page.getByRole('button', { name: 'Copy the number' }).dispatchEvent('click');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('+12025550143');
});

test('at the shop with no signal: one list, shown large, ticked, and later seen by the adviser', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const creek = await world.server.join(owner, adviser, 'Creek');
  const visit = await adviser.act(async (action) => {
    await writeVisit(action, creek, { scheduledFor: inDays(-9), buy: [[1, 'liter', 'Fungicide']] });
    await writeVisit(action, farm, { scheduledFor: inDays(-61), buy: [[4, 'bag', 'lime']] });
    return writeVisit(action, farm, {
      buy: [
        [1.5, 'liter', 'fungicide'],
        [1, 'bag', 'urea'],
      ],
    });
  });
  const page = await open(owner, { path: '/to-buy', viewport: { width: 360, height: 1400 } });
  await expect(shown(page, '2 items to buy')).toBeVisible();
  await setSignal(page, false);
  await page.reload();
  await expect(page.getByRole('main')).toHaveText(
    /Updated .*Fungicide2\.5 liters.*Hill Farm: 1\.5\sliters.*Creek: 1\sliter.*Urea1 bag.*Older than 60 days.*Lime4 bags/,
  );

  await tap(page, 'Bought: Urea');
  await tap(page, 'Undo: Urea');
  await tap(page, 'Bought: Fungicide');
  await expect(shown(page, '1 item to buy')).toBeVisible();
  await tap(page, 'Show at the shop');
  await expect(page.getByRole('main')).toHaveText(
    /I needUrea1 bag1 item older than 60 days is left out\.$/,
  );
  await expect(shown(page, '1 bag')).toHaveCSS('font-size', '40px');

  await setSignal(page, true);
  const adviserPage = await open(adviser, { path: `/visit/${visit.id}` });
  const cards = adviserPage.getByTestId('card');
  await expect(cards.filter({ hasText: '1.5 liters' })).toContainText(/Bought \w+ \d+/);
  await expect(cards.filter({ hasText: '1 bag' })).toContainText('Not bought yet');
});

test('five years of visits: the next one on top, the newest first by month, and any one found', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act(async (action) => {
    await writeVisit(action, farm, { status: 'scheduled', scheduledFor: inDays(1) });
    await writeVisit(action, farm, {
      scheduledFor: '2021-01-05',
      diagnosis: 'Pale leaves',
      buy: [[3, 'kg', 'Fósforo']],
    });
    for (let week = 0; week < 260; week++) {
      await writeVisit(action, farm, {
        scheduledFor: inDays(-7 * week),
        diagnosis: `Week ${week}.`,
      });
    }
  });
  const page = await open(owner, { path: '/my-farm' });
  await tap(page, /^Visits/);
  await expect(page.getByRole('main')).toHaveText(
    /Next visit: Tomorrow.*\w+ \d{4}Today.*Ana RuizWeek 0\..*Week 1\./,
  );

  await page.getByRole('searchbox').fill('FOSFORO');
  await expect(shown(page, 'January 2021')).toBeVisible();
  await tap(page, /Pale leaves Fósforo 1 item to buy/);
  await expect(shown(page, '3 kg')).toBeVisible();

  await tap(page, 'Back');
  await page.getByRole('searchbox').fill('locusts');
  await tap(page, 'Show all visits');
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(shown(page, 'Pale leaves')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
