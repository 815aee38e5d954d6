import { plusDays, mondayOf, toDay } from '@/core/days';
import { planVisit } from '@/features/visits/actions';
import { expect, shown, tap, test } from '../support/fixtures';

test('Acceptance check 12: a rescheduled visit stays, and a new one is scheduled on the chosen date', async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  const monday = plusDays(mondayOf(toDay(new Date())), 7);
  const thursday = plusDays(monday, 3);
  await adviser.act((action) => planVisit(action, { farmId: farm.id, scheduledFor: monday }));

  const page = await open(adviser);
  await tap(page, 'Next week');
  await tap(page, /^Hill Farm/);
  await tap(page, 'Reschedule');
  await page.getByLabel('New date').fill(monday);
  await expect(shown(page, /already on that day/)).toBeVisible();
  await page.getByLabel('New date').fill(thursday);
  await tap(page, 'Save');
  await expect(shown(page, 'Rescheduled')).toBeVisible();

  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /^Hill Farm/ })).toHaveText([
    /Rescheduled.*Moved to Thu/,
    /Scheduled/,
  ]);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/Monday/, /Thursday/]);
  await expect
    .poll(async () =>
      (await owner.db())
        .selectFrom('visit')
        .select(['scheduledFor', 'status', 'rescheduledTo'])
        .orderBy('scheduledFor')
        .execute(),
    )
    .toEqual([
      { scheduledFor: monday, status: 'rescheduled', rescheduledTo: thursday },
      { scheduledFor: thursday, status: 'scheduled', rescheduledTo: null },
    ]);
});
