import { DAY_MS } from '@/core/days';
import { AWKWARD_PRODUCT } from '@/test/support/documents';
import { expect, tap, test } from './support/fixtures';
import { exportDocx, exportPdf } from './support/media';

test('special characters are intact in PDF and DOCX', async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  await adviser.act(async (action) => {
    const visit = await world.recordVisit(action, { farmId: farm.id, words: 'leaf rust' });
    const item = { farmId: farm.id, visitId: visit.id, quantity: 1, unit: 'bag' };
    await action.create('purchaseItem', { ...item, product: AWKWARD_PRODUCT });
  });
  const page = await open(adviser, { path: '/report' });

  expect(await exportPdf(page)).toContain(AWKWARD_PRODUCT);
  expect((await exportDocx(page)).paragraphs).toContain(AWKWARD_PRODUCT);
});

test("the report names a visit's plot", async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  await adviser.act(async (action) => {
    const plot = await action.create('plot', { farmId: farm.id, name: 'North block' });
    await world.recordVisit(action, { farmId: farm.id, placeId: plot.id, words: 'leaf rust' });
  });
  const page = await open(adviser, { path: '/report' });

  const { paragraphs } = await exportDocx(page);
  expect(paragraphs.filter((text) => text === 'Hill Farm, North block')).toHaveLength(2);
});

for (const timezoneId of ['America/Bogota', 'Pacific/Auckland']) {
  test(`March 1 is March 1 in ${timezoneId}`, async ({ world, open }) => {
    const now = Date.parse('2027-03-03T12:00:00Z');
    world.server.clock.set(now);
    const { adviser, farm } = await world.pair();
    await adviser.act(async (action) => {
      const day = '2027-03-01';
      const visit = await world.recordVisit(action, { farmId: farm.id, day, words: 'leaf rust' });
      await action.create('task', {
        farmId: farm.id,
        visitId: visit.id,
        title: 'Spray',
        dueDate: day,
      });
    });
    const page = await open(adviser, {
      path: '/report',
      timezoneId,
      prepare: (fresh) => fresh.clock.setSystemTime(now),
    });

    for (const text of [await exportPdf(page), (await exportDocx(page)).paragraphs.join('\n')]) {
      expect(text).toContain('Monday, March 1');
      expect(text).toMatch(/Spray\s+Mar 1, 2027/);
      expect(text).not.toMatch(/Feb|Mar(ch)? 2/);
    }
  });
}

test('after the trial, Export opens Plans', async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  await adviser.act((action) => world.recordVisit(action, { farmId: farm.id, words: 'leaf rust' }));
  world.server.clock.advance(8 * DAY_MS);
  const page = await open(adviser, { path: '/report' });

  await tap(page, 'Export');
  await expect(page).toHaveURL(/\/plans$/);
});
