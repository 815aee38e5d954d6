import { DAY_MS } from '@/core/days';
import { expect, tap, test } from '../support/fixtures';
import { scriptRecogniser } from '../support/recogniser';
import { plannedVisit } from '../support/visits';

test('Acceptance check 9: on day 8 of the trial, Dictate opens Plans', async ({ world, open }) => {
  world.server.clock.set(Date.now() - 7.5 * DAY_MS);
  const { adviser, visit } = await plannedVisit(world);
  world.server.clock.set(Date.now());

  const page = await open(adviser, { prepare: scriptRecogniser });
  const plans = page.getByRole('heading', { name: 'Plans', exact: true });
  await tap(page, 'Dictate');
  await expect(plans).toBeVisible();

  // A link straight to the screen is no way round.
  await page.goto(`/dictate/${visit.id}`);
  await tap(page, 'Record');
  await expect(plans).toBeVisible();
});
