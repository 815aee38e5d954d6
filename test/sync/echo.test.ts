import { nextInstanceId } from '@/core/recurrence';
import { answerTask } from '@/features/tasks/actions';
import { syncAll } from '@/test/support/phone';
import { MINUTE, openFarm } from './farm';

/** Syncs, and gives the ids of the records that the pull brought. */
async function pulledBy(phone) {
  const ids = [];
  await phone.syncOver(async (request, deliver) => {
    const answer = await deliver();
    const { records = {} } = JSON.parse(answer.data);
    ids.push(...Object.values(records).flatMap((copies) => copies.map(({ id }) => id)));
    return answer;
  });
  return ids;
}

test('what applied as sent does not come back, and still reaches everyone else', async () => {
  const { adviser, owner, farmId, newPhone, sharedTask } = await openFarm();
  const id = await sharedTask();
  await adviser.act((action) => action.update('task', id, { title: 'Prune' }));
  await adviser.act((action) => action.create('plot', { farmId, name: 'Creek' }));

  expect(await pulledBy(adviser)).toEqual([]);
  expect(await pulledBy(owner)).toHaveLength(2);
  expect(adviser.contents()).toEqual((await newPhone('adviser')).contents());
});

test("someone else's news is not skipped along with the phone's own", async () => {
  const { adviser, owner, farmId, sharedTask } = await openFarm();
  const id = await sharedTask();
  await owner.act((action) => action.update('farm', farmId, { crop: 'Rice' }));
  await owner.sync();
  await adviser.act((action) => action.update('task', id, { title: 'Prune' }));

  expect(await pulledBy(adviser)).toContain(farmId);
});

test('what the server adds to a push comes back, even on a record that the push edits', async () => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask({ recurrence: 'weekly' });
  await owner.act((action) => answerTask(action, id, 'done'));
  await syncAll(owner, adviser);
  server.clock.advance(MINUTE);
  const next = nextInstanceId(id);
  await adviser.act((action) => action.update('task', id, { recurrence: 'none' }));
  await adviser.act((action) => action.update('task', next, { title: 'Prune' }));
  await adviser.sync();

  expect(await adviser.get('task', next)).toMatchObject({ title: 'Prune', recurrence: 'none' });
});
