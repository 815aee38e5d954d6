import { editsKey, notesKey } from '@/features/dictation/scratchKeys';
import { deleteFarm } from '@/features/farms/actions';
import { readVisitReport } from '@/features/history/reads';
import { addTask } from '@/features/tasks/actions';
import { readTask } from '@/features/tasks/reads';
import { planVisit } from '@/features/visits/actions';
import { queuePhoto } from '@/sync/photos';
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
  await act((action) => deleteFarm(action, task.farmId));
  expect(await shown()).toEqual([null, null]);
});

test('its photos, uploads and edits go with it, but not unsaved words or another farm’s work', async () => {
  const logbook = await memoryLogbook();
  const { act, db, scratch } = logbook;
  async function busyFarm(name: string) {
    const { id: farmId } = await act((action) => addFarm(action, name));
    const { id: visitId } = await act((action) => planVisit(action, { farmId, scheduledFor: DAY }));
    await act((action) =>
      action.create('photo', {
        farmId,
        uploaderId: farmId,
        tags: [],
        takenAt: action.now,
        remoteUrl: '/photos/1',
      }),
    );
    await queuePhoto(logbook, { farmId, tags: [], fileName: 'photo.jpg' });
    const keys = [notesKey(visitId), editsKey(visitId), `form/farm/${farmId}`];
    for (const key of keys) await scratch.set(key, {});
    return { farmId, keys };
  }
  const [gone, kept] = [await busyFarm('Hill Farm'), await busyFarm('Creek')];
  await act((action) => deleteFarm(action, gone.farmId));

  const left = [{ farmId: kept.farmId }];
  expect(
    await db.selectFrom('photo').select('farmId').where('deletedAt', 'is', null).execute(),
  ).toEqual(left);
  expect(await db.selectFrom('photoUpload').select('farmId').execute()).toEqual(left);
  const keys = await db.selectFrom('scratch').select('key').execute();
  expect(new Set(keys.map(({ key }) => key))).toEqual(new Set([gone.keys[0], ...kept.keys]));
});
