import { plusDays } from '@/core/days';
import { expect, tap, test } from '../support/fixtures';
import { say, scriptRecogniser } from '../support/recogniser';
import { dayAfter, plannedVisit, rowsIn, today } from '../support/visits';

test('Acceptance check 5: a dictation becomes a diagnosis, a purchase and a task', async ({
  world,
  open,
}) => {
  const { adviser, owner } = await plannedVisit(world);
  const page = await open(adviser, { prepare: scriptRecogniser });

  // Four taps from Route to confirmed.
  await tap(page, 'Dictate');
  await tap(page, /Hill Farm.*Scheduled/);
  await say(page, 'diagnosis leaf rust, buy 2 liters fungicide, remind in 15 days fumigate');
  await tap(page, 'Stop');
  await expect(rowsIn(page, 'diagnosis')).toContainText(['Leaf rust']);
  await expect(rowsIn(page, 'purchases')).toContainText([/Fungicide.*2 liters/]);
  await expect(rowsIn(page, 'reminders')).toContainText([RegExp(`Fumigate.*${dayAfter(15)}`)]);
  await tap(page, 'Confirm');

  const read = async (table: 'task' | 'purchaseItem') =>
    (await owner.db()).selectFrom(table).selectAll().execute();
  await expect
    .poll(() => read('task'))
    .toMatchObject([{ title: 'fumigate', dueDate: plusDays(today(), 15) }]);
  expect(await read('purchaseItem')).toMatchObject([
    { quantity: 2, unit: 'liter', product: 'fungicide' },
  ]);
});
