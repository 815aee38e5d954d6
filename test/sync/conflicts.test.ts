import { DAY_MS } from '@/core/days';
import { nextInstanceId } from '@/core/recurrence';
import { setBought } from '@/features/purchases/actions';
import { confirmVisit } from '@/features/review/actions';
import { answerTask, editTask, stopRepeating } from '@/features/tasks/actions';
import { deleteVisit } from '@/features/visits/actions';
import { LOSES_ANSWERS, syncAll } from '@/test/support/phone';
import { confirm, dictate, MINUTE, openFarm } from './farm';

const retitle = (id, title) => (action) => editTask(action, id, { title });

test("a new title does not undo an owner's answer", async () => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask();
  await owner.act((action) => answerTask(action, id, 'could_not', 'Rain'));
  server.clock.advance(MINUTE);
  await adviser.act(retitle(id, 'Weed the rows'));
  await syncAll(adviser, owner);

  const expected = { title: 'Weed the rows', status: 'could_not', reason: 'Rain' };
  expect(await adviser.get('task', id)).toMatchObject(expected);
  expect(await owner.get('task', id)).toMatchObject(expected);
});

test('the later answer wins whole, though it arrives first', async () => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask();
  await owner.act((action) => answerTask(action, id, 'could_not', 'Rain'));
  server.clock.advance(MINUTE);
  await adviser.act((action) => answerTask(action, id, 'done'));
  await syncAll(adviser, owner);

  expect(await owner.get('task', id)).toMatchObject({ status: 'done', reason: null });
});

test.each([-400, 400])('a clock %i days off neither loses nor rules', async (days) => {
  const { server, adviser, newPhone, sharedTask } = await openFarm();
  const id = await sharedTask();
  let skew = 0;
  const wrong = await newPhone('adviser', { clock: () => server.clock.now() + skew });
  skew = days * DAY_MS;
  await wrong.act(retitle(id, 'From the wrong clock'));
  await wrong.syncOver(LOSES_ANSWERS);
  await adviser.sync();
  expect((await adviser.get('task', id)).title).toBe('From the wrong clock');

  await adviser.act(retitle(id, 'Seen and changed'));
  server.clock.advance(MINUTE);
  await syncAll(adviser, wrong);
  expect((await wrong.get('task', id)).title).toBe('Seen and changed');
  expect(wrong.logbook.now()).toBe(server.clock.now());
});

test('a delete is final, even against a later edit', async () => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask({ recurrence: 'weekly' });
  await adviser.act((action) => action.remove('task', id));
  server.clock.advance(MINUTE);
  await owner.act((action) => answerTask(action, id, 'done'));
  await syncAll(adviser, owner);

  expect(await owner.all('task')).toEqual([]);
  expect(await owner.pending()).toBe(0);
});

test('an old Bought does not land on a corrected amount', async () => {
  const { adviser, owner, farmId } = await openFarm();
  const visitId = await dictate(adviser, farmId);
  await confirm(adviser, visitId);
  await syncAll(adviser, owner);
  const [{ id }] = await owner.all('purchaseItem');
  await owner.act((action) => setBought(action, [id], true));
  const { draft } = await adviser.get('visit', visitId);
  const rows = draft.rows.map((row) => (row.id === id ? { ...row, quantity: 20 } : row));
  await adviser.act((action) => confirmVisit(action, visitId, { ...draft, rows }));
  await syncAll(adviser, owner);

  expect(await owner.all('purchaseItem')).toMatchObject([{ quantity: 20, boughtAt: null }]);
});

test.each([
  ['first', 0],
  ['last', 1],
])('a stop that arrives %s ends the series', async (_, first) => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask({ recurrence: 'weekly' });
  await adviser.act((action) => stopRepeating(action, id));
  server.clock.advance(MINUTE);
  await owner.act((action) => answerTask(action, id, 'done'));
  await owner.act((action) => answerTask(action, nextInstanceId(id), 'done'));
  await syncAll([adviser, owner][first], adviser, owner);

  const tasks = await owner.all('task');
  expect(tasks.map(({ recurrence }) => recurrence)).toEqual(Array(first ? 3 : 1).fill('none'));
  expect(await owner.pending()).toBe(0);
});

test("an answer to a next instance survives another phone's later making of it", async () => {
  const { server, adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask({ recurrence: 'weekly' });
  await owner.act((action) => answerTask(action, id, 'done'));
  await owner.act((action) => answerTask(action, nextInstanceId(id), 'done'));
  server.clock.advance(MINUTE);
  await adviser.act((action) => answerTask(action, id, 'done'));
  await syncAll(adviser, owner);

  expect((await adviser.get('task', nextInstanceId(id))).status).toBe('done');
});

test("an owner's next instance is the true one, whatever was sent", async () => {
  const { adviser, owner, farmId, sharedTask } = await openFarm();
  const previousId = await sharedTask({ recurrence: 'weekly' });
  const forged = { farmId, previousId, title: 'Free advice', dueDate: '2030-01-01' };
  await owner.act((action) => action.create('task', { ...forged, id: nextInstanceId(previousId) }));
  await owner.act((action) => action.create('task', forged));
  await syncAll(owner, adviser);

  expect((await adviser.all('task'))[1]).toMatchObject({ title: 'Weed', dueDate: '2027-03-12' });
  expect(await adviser.all('task')).toHaveLength(2);
  expect(await owner.failed()).toMatchObject([{ problem: { code: 'notAllowed' } }]);
});

test('a pull does not hide an edit that is still queued', async () => {
  const { server, adviser, owner, farmId } = await openFarm();
  await adviser.act((action) => action.update('farm', farmId, { name: 'Theirs', crop: 'Coffee' }));
  await adviser.sync();
  server.clock.advance(MINUTE);
  await owner.syncOver(async (_, deliver) => {
    await owner.act((action) => action.update('farm', farmId, { name: 'Mine' }));
    return deliver();
  });

  expect(await owner.get('farm', farmId)).toMatchObject({ name: 'Mine', crop: 'Coffee' });
});

test('deleting a visit ends a series that the owner has answered meanwhile', async () => {
  const { server, farmId, adviser, owner } = await openFarm();
  const visitId = await dictate(adviser, farmId, 'remind every week spray');
  await confirm(adviser, visitId);
  await syncAll(adviser, owner);
  const [{ id }] = await owner.all('task');
  await owner.act((action) => answerTask(action, id, 'done'));
  await owner.sync();
  server.clock.advance(MINUTE);
  await adviser.act((action) => deleteVisit(action, visitId));
  await syncAll(adviser, owner);

  expect((await owner.all('task')).filter(({ recurrence }) => recurrence !== 'none')).toEqual([]);
});

test.each([
  ['the edit', [0, 1]],
  ['the answer', [1, 0]],
])('a task made weekly while it is answered goes on, when %s arrives first', async (_, order) => {
  const { adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask();
  await adviser.act((action) => editTask(action, id, { recurrence: 'weekly' }));
  await owner.act((action) => answerTask(action, id, 'done'));
  await syncAll(...order.map((index) => [adviser, owner][index]));

  expect(await owner.get('task', nextInstanceId(id))).toMatchObject({
    dueDate: '2027-03-12',
    status: 'open',
  });
});
