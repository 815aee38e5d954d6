import { readReport } from '@/features/history/reads';
import { comingTasks } from '@/features/notices/reads';
import { readShoppingList } from '@/features/purchases/reads';
import { addTask } from '@/features/tasks/actions';
import { readTask } from '@/features/tasks/reads';
import { planVisit } from '@/features/visits/actions';
import { addFarm } from './support/adviser';
import { memoryLogbook } from './support/sqlite';

const DAY = '2027-03-01';

test('a deleted farm leaves nothing to buy, to be reminded of, or to open', async () => {
  const { act, db } = await memoryLogbook();
  const task = await act(async (action) => {
    const { id: farmId } = await addFarm(action, 'Hill Farm');
    const { id: visitId } = await planVisit(action, { farmId, scheduledFor: DAY });
    await action.update('visit', visitId, { status: 'done' });
    await action.create('purchaseItem', {
      farmId,
      visitId,
      product: 'urea',
      quantity: 2,
      unit: 'bag',
    });
    return addTask(action, { farmId, visitId, title: 'Prune', dueDate: DAY });
  });
  const shown = async () =>
    [
      ...(await readShoppingList(db, DAY)),
      ...(await comingTasks(db, new Date(2027, 0, 1))),
      await readReport(db, task.visitId!),
      await readTask(db, task.id),
    ].filter(Boolean);

  expect(await shown()).toHaveLength(4);
  await act((action) => action.remove('farm', task.farmId));
  expect(await shown()).toEqual([]);
});
