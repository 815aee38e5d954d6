import { expect, tap, test } from '../support/fixtures';

for (const [year, lastDay] of [
  [2023, 28],
  [2024, 29],
]) {
  test(`Acceptance check 6: Done on a monthly task of Jan 31, ${year} makes one for Feb ${lastDay}`, async ({
    world,
    open,
  }) => {
    const { adviser, owner, farm } = await world.pair();
    await adviser.act((action) =>
      action.create('task', {
        farmId: farm.id,
        title: 'Check the traps',
        dueDate: `${year}-01-31`,
        recurrence: 'monthly',
      }),
    );
    const page = await open(owner);
    const cards = page.getByTestId('card').filter({ hasText: 'Check the traps' });
    const done = cards.first().getByRole('button', { name: 'Done' });

    await done.click();
    await expect(cards).toHaveText([
      /Jan 31.*Undo/,
      new RegExp(`Feb ${lastDay}, ${year}.*Couldn't`),
    ]);

    // A mistaken Done, undone and given again, makes no second one.
    await tap(page, 'Undo: Check the traps');
    await done.click();
    await expect(cards.first()).toContainText('Undo');
    const tasks = async () =>
      (await adviser.db())
        .selectFrom('task')
        .select(['dueDate', 'status'])
        .orderBy('dueDate')
        .execute();
    await expect.poll(tasks).toEqual([
      { dueDate: `${year}-01-31`, status: 'done' },
      { dueDate: `${year}-02-${lastDay}`, status: 'open' },
    ]);
  });
}
