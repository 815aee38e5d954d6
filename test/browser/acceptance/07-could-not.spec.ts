import { inDays } from '@/test/support/visits';
import { expect, fill, tap, test, wake } from '../support/fixtures';

test("Acceptance check 7: an owner's Couldn't and its reason reach the adviser", async ({
  world,
  open,
}) => {
  const { adviser, owner, farm } = await world.pair();
  await adviser.act((action) =>
    action.create('task', { farmId: farm.id, title: 'Fumigate', dueDate: inDays(0) }),
  );
  const ownerPage = await open(owner);
  await tap(ownerPage, "Couldn't: Fumigate");
  await fill(ownerPage, 'Reason (optional)', 'It rained all week');
  await tap(ownerPage, 'Save');
  const answer = /Fumigate.*Couldn't.*It rained all week/;
  await expect(ownerPage.getByTestId('card').filter({ hasText: answer })).toBeVisible();

  const adviserPage = await open(adviser, { path: '/tasks' });
  await tap(adviserPage, /^Couldn't/, 'radio');
  await wake(adviserPage);
  await expect(adviserPage.getByTestId('card').filter({ hasText: answer })).toBeVisible();
});
