import { expect, shown, tap, test } from './support/fixtures';

test('a toast ends on time, though the screen behind it changes', async ({ world, open }) => {
  const { adviser, farm } = await world.pair();
  const path = `/plan-visit?farmId=${farm.id}`;
  const page = await open(adviser, { path, prepare: (fresh) => fresh.clock.install() });
  await expect(shown(page, 'Hill Farm')).toBeVisible();
  await tap(page, 'Save');
  await expect(shown(page, /^Visit planned/)).toBeVisible();

  await page.clock.fastForward(5_000);
  await tap(page, 'More', 'tab');
  await expect(shown(page, 'My Code')).toBeVisible();
  await page.clock.fastForward(3_000);
  await expect(shown(page, /^Visit planned/)).toBeHidden({ timeout: 2_000 });
});
