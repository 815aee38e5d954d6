import { readVisitReport } from '@/features/history/reads';
import { addTask } from '@/features/tasks/actions';
import { readTask } from '@/features/tasks/reads';
import { planVisit } from '@/features/visits/actions';
import { addFarm } from './support/adviser';
import { memoryLogbook } from './support/sqlite';

const DAY = '2027-03-01';

test('a deleted farm leaves no visit or task to open', async () => {
  const { act, db } = await memoryLogbook();
  const task = await act(async (action) => {
    const { id: farmId } = await addFarm(action, 'Hill Farm');
    const { id: visitId } = await planVisit(action, { farmId, scheduledFor: DAY });
    return addTask(action, { farmId, visitId, title: 'Prune', dueDate: DAY });
  });
  const shown = () => Promise.all([readVisitReport(db, task.visitId!), readTask(db, task.id)]);

  expect(await shown()).toMatchObject([{ id: task.visitId }, { id: task.id }]);
  await act((action) => action.remove('farm', task.farmId));
  expect(await shown()).toEqual([null, null]);
});
