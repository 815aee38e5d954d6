import { expect, fill, shown, tap, test } from '../support/fixtures';

test('Acceptance check 2: an owner joins with a code, and My Farm shows the farm and its adviser', async ({
  world,
  open,
}) => {
  const adviser = await world.person('adviser', { name: 'Ana Ruiz', phone: '+12025550143' });
  const page = await open(await world.person('owner'));
  async function join(farmName: string) {
    await fill(page, "Adviser's code", adviser.user.inviteCode!.toLowerCase());
    await fill(page, 'Farm name', farmName);
    await tap(page, 'Join');
  }

  await join('La Peña');
  await expect(page.getByRole('tab', { name: 'My Farm', selected: true })).toBeVisible();
  await expect(shown(page, 'La Peña')).toBeVisible();
  const card = page.getByTestId('card').filter({ hasText: 'Your adviser' });
  await expect(card).toContainText('Ana Ruiz(202) 555-0143');
  await expect(card.getByRole('button')).toHaveText([/Call/, /Message/]);

  await tap(page, /^Join Farm/);
  await join('la  pena');
  await expect(shown(page, 'Already linked')).toBeVisible();
  await join('El Roble');
  await expect(page.getByRole('button', { name: 'Farm: El Roble' })).toBeVisible();
});
