import type { Page } from '@playwright/test';
import { picture } from '@/test/support/photos';
import type { Person } from '@/test/support/world';
import { expect, fill, setSignal, shown, tap, test, wake } from './support/fixtures';
import { chooseFromGallery, drawnPictures } from './support/media';

const photosOf = async (person: Person) =>
  (await person.db()).selectFrom('photo').selectAll().where('deletedAt', 'is', null).execute();

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const folders = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(folders.map((folder) => folder.keys()))).flat().length;
  });

async function addPhoto(page: Page, file?: Buffer) {
  await tap(page, 'Add photo');
  await chooseFromGallery(page, file);
  await tap(page, 'Soil', 'checkbox');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: /^Soil/ })).toBeVisible();
}

test('a portrait of 4000×3000 with EXIF orientation 6 is upright at 1200×1600', async ({
  world,
  open,
}) => {
  const { owner, farm } = await world.pair();
  const page = await open(owner, { path: `/farm/${farm.id}/photos` });
  await addPhoto(
    page,
    await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  await expect.poll(() => drawnPictures(page)).toEqual(['1200x1600']);
  await expect(shown(page, 'Queued')).toBeHidden();
});

test('a photo whose upload is cut arrives once after a restart', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const page = await open(owner, { path: `/farm/${farm.id}/photos` });
  await page.route(`${world.url}/photos`, () => {});
  const started = page.waitForRequest(`${world.url}/photos`);
  await addPhoto(page);
  await started;
  await expect(shown(page, 'Queued')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(`/farm/${farm.id}/photos`);
  await expect(shown(page, 'Soil')).toHaveCount(1);
  await expect(shown(page, 'Queued')).toBeHidden();
  expect(await photosOf(adviser)).toMatchObject([{ tags: ['soil'] }]);
});

test('an upload is retried three times, then waits for Retry', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const page = await open(owner, { path: `/farm/${farm.id}/photos` });
  let tries = 0;
  await page.route(`${world.url}/photos`, (route) => (tries++, route.abort()));
  await addPhoto(page);

  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(async () => {
    // The phone's clock follows the server's, so this skips each wait.
    world.server.clock.advance(60_000);
    await wake(page);
    await expect(retry).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  expect(tries).toBe(4);

  await page.unrouteAll();
  await retry.click();
  await expect(shown(page, /Not sent|Queued/)).toBeHidden();
  expect(await photosOf(adviser)).toHaveLength(1);
});

test('a photo once seen stays visible offline, until it is deleted', async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  await world.addPhoto(owner, farm.id);
  const page = await open(adviser, { path: `/farm/${farm.id}/photos` });
  await expect.poll(() => drawnPictures(page)).toEqual(['480x360']);

  await setSignal(page, false);
  await page.reload();
  await tap(page, /^Pest/);
  await expect(shown(page, 'Tom Hale')).toBeVisible();
  await expect.poll(() => drawnPictures(page)).toEqual(['480x360']);

  const ownerPage = await open(owner, { path: `/farm/${farm.id}/photos` });
  await tap(ownerPage, /^Pest/);
  await tap(ownerPage, 'Delete photo');
  await tap(ownerPage, 'Delete');
  await expect.poll(() => photosOf(adviser)).toEqual([]);
  await setSignal(page, true);
  await expect(shown(page, 'This is not here')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('an unsaved photo survives a restart, and a discarded one leaves no file', async ({
  world,
  open,
}) => {
  const { owner, farm } = await world.pair();
  const page = await open(owner, { path: `/farm/${farm.id}/add-photo` });
  await chooseFromGallery(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be used');
  await chooseFromGallery(page);
  await expect.poll(() => drawnPictures(page)).toEqual(['640x480']);

  await setSignal(page, false);
  await page.reload();
  await expect.poll(() => drawnPictures(page)).toEqual(['640x480']);
  await fill(page, 'Note (optional)', 'By the gate');
  await tap(page, 'Save');
  await tap(page, /^Photo.*Queued/);
  await tap(page, 'Delete photo');
  await tap(page, 'Delete');
  await expect(shown(page, 'No photos yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toBe(0);
});
