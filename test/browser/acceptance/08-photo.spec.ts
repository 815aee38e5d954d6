import { expect, fill, shown, tap, test } from '../support/fixtures';
import { chooseFromGallery, drawnPictures } from '../support/media';

test('Acceptance check 8: the adviser sees the photo that the owner tagged pest', async ({
  world,
  open,
}) => {
  const { adviser, owner } = await world.pair();
  const ownerPage = await open(owner);
  await tap(ownerPage, 'My Farm', 'tab');
  await tap(ownerPage, /^Photos/);
  await tap(ownerPage, 'Add photo');
  await chooseFromGallery(ownerPage);
  await tap(ownerPage, 'Pest', 'checkbox');
  await fill(ownerPage, 'Note (optional)', 'Under the leaves');
  await tap(ownerPage, 'Save');
  await expect(ownerPage.getByRole('button', { name: /^Pest/ })).toBeVisible();
  await expect(shown(ownerPage, 'Queued')).toBeHidden();

  const page = await open(adviser);
  await tap(page, 'Clients', 'tab');
  await tap(page, /Hill Farm/);
  await tap(page, /^Photos/);
  await expect(shown(page, 'Pest')).toBeVisible();
  await expect.poll(() => drawnPictures(page)).toEqual(['480x360']);

  await tap(page, /^Pest/);
  await expect(shown(page, 'Under the leaves')).toBeVisible();
  await expect(shown(page, 'Tom Hale')).toBeVisible();
  await expect.poll(() => drawnPictures(page)).toEqual(['640x480']);
});
