import { expect, setSignal, shown, test } from '../support/fixtures';
import { dictate, scriptRecogniser } from '../support/recogniser';
import { plannedVisit, rowsIn } from '../support/visits';

test('Acceptance check 4: a visit dictated offline is pending, and fills in after reconnecting', async ({
  world,
  open,
}) => {
  const { adviser, visit } = await plannedVisit(world);
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare: scriptRecogniser });
  await expect(shown(page, 'Hill Farm')).toBeVisible();
  await setSignal(page, false);
  await dictate(page, 'diagnosis leaf rust buy 2 liters fungicide');

  await expect(shown(page, /Sorting waits for signal/)).toBeVisible();
  await expect(shown(page, 'buy 2 liters fungicide')).toBeVisible();
  await expect(rowsIn(page, 'purchases')).toHaveCount(0);

  await page.goto('/settings');
  await expect(shown(page, /1 change pending/)).toBeVisible();
  await page.goto(`/review/${visit.id}`);
  await expect(shown(page, /Sorting waits for signal/)).toBeVisible();

  await setSignal(page, true);
  await expect(rowsIn(page, 'diagnosis')).toContainText(['Leaf rust']);
  await expect(rowsIn(page, 'purchases')).toContainText([/Fungicide.*2 liters/]);
});
