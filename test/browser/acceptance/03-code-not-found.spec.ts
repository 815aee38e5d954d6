import { expect, fill, tap, test } from '../support/fixtures';

test('Acceptance check 3: the code ZZZZZZ gives "Code not found"', async ({ world, open }) => {
  const page = await open(await world.person('owner'));
  await fill(page, "Adviser's code", 'ZZZZZZ');
  await fill(page, 'Farm name', 'Hill Farm');
  await tap(page, 'Join');
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await expect(page.getByRole('textbox', { name: 'Farm name' })).toHaveValue('Hill Farm');
});
