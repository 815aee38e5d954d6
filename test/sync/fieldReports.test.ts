import { randomUUID } from 'node:crypto';
import { addTask, answerTask } from '@/features/tasks/actions';
import { hasUnsentWork } from '@/sync/queue';
import { change } from '@/test/support/client';
import { LOSES_ANSWERS, OFFLINE, openPhone, syncAll } from '@/test/support/phone';
import { addManyTasks, confirm, dictate, MINUTE, openFarm } from './farm';

// Each case is a fault that users of a similar app have reported.

const task =
  (farmId, title, more = {}) =>
  (action) =>
    addTask(action, { farmId, title, dueDate: '2027-03-05', ...more });

test('weak signal does not double records', async () => {
  const { adviser, owner, farmId } = await openFarm();
  await confirm(adviser, await dictate(adviser, farmId));
  await adviser.syncOver(LOSES_ANSWERS);
  await adviser.syncOver(LOSES_ANSWERS);
  await syncAll(adviser, owner);

  expect(await owner.all('visit')).toHaveLength(1);
  expect(await owner.all('task')).toHaveLength(1);
  expect(await owner.all('purchaseItem')).toHaveLength(1);
  expect(await adviser.pending()).toBe(0);
});

test('a refused record does not multiply, or hold up the others', async () => {
  const { adviser, owner, farmId } = await openFarm();
  await adviser.act(task(farmId, 'First'));
  await adviser.act(task(randomUUID(), 'On no farm'));
  await adviser.act(task(farmId, 'Last'));
  for (let round = 0; round < 3; round++) await adviser.sync();
  await owner.sync();

  expect(await owner.all('task')).toMatchObject([{ title: 'First' }, { title: 'Last' }]);
  expect(await adviser.failed()).toMatchObject([
    {
      problem: { code: 'notFound', field: 'farmId' },
      changes: [{ record: { title: 'On no farm' } }],
    },
  ]);
  expect(adviser.faults).toHaveLength(1);
});

test('fast taps do not save twice', async () => {
  const { adviser, owner, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await Promise.all([confirm(adviser, id), confirm(adviser, id), confirm(adviser, id)]);
  await syncAll(adviser, owner);

  expect(await owner.all('task')).toHaveLength(1);
  expect(await owner.get('visit', id)).toMatchObject({ status: 'done', correctedAt: null });
});

test('Done on two offline phones makes one next instance', async () => {
  const { adviser, owner, sharedTask } = await openFarm();
  const id = await sharedTask({ recurrence: 'weekly' });
  for (const phone of [adviser, owner]) await phone.act((a) => answerTask(a, id, 'done'));
  await syncAll(owner, adviser);

  for (const phone of [adviser, owner]) {
    expect((await phone.all('task')).map(({ dueDate }) => dueDate)).toEqual([
      '2027-03-05',
      '2027-03-12',
    ]);
  }
});

test('a dead session does not look like no signal', async () => {
  const { server, members, adviser, owner, farmId } = await openFarm();
  for (const title of ['One', 'Two', 'Three']) await adviser.act(task(farmId, title));
  await server.call('POST', '/auth/logout', members.adviser);
  await adviser.sync();
  expect(adviser.engine.getStatus().connection).toBe('signInNeeded');
  expect(await adviser.pending()).toBe(3);
  expect(await adviser.failed()).toEqual([]);

  adviser.token = (await server.signIn(members.adviser)).token;
  await syncAll(adviser, owner);
  expect(adviser.engine.getStatus().connection).toBe('online');
  expect(await owner.all('task')).toHaveLength(3);
});

test('sign-out leaves nothing of the old account to the next, and keeps its work', async () => {
  const { server, adviser, owner, farmId } = await openFarm();
  await adviser.act(task(farmId, 'Unsent'));
  await adviser.syncOver(OFFLINE);
  await adviser.engine.stop();
  expect(await hasUnsentWork(adviser.logbook.db)).toBe(true);

  const next = await openPhone(server, await server.signUp('adviser'));
  await syncAll(next, owner);
  expect(next.contents()).toMatchObject([{ entity: 'user', id: next.account.id }]);
  expect(await owner.all('task')).toEqual([]);

  await adviser.restart();
  await syncAll(adviser, owner);
  expect(await owner.all('task')).toMatchObject([{ title: 'Unsent' }]);
  expect(await hasUnsentWork(adviser.logbook.db)).toBe(false);
});

test('schedules on the 31st do not go astray', async () => {
  const { adviser, owner, sharedTask } = await openFarm();
  await sharedTask({ dueDate: '2027-01-31', recurrence: 'monthly' });
  for (let month = 0; month < 3; month++) {
    const { id } = (await owner.all('task')).find(({ status }) => status === 'open');
    await owner.act((action) => answerTask(action, id, 'done'));
  }
  await syncAll(owner, adviser);

  expect((await adviser.all('task')).map(({ dueDate }) => dueDate).sort()).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test.each([
  ['before', OFFLINE],
  ['after', LOSES_ANSWERS],
])('a photo whose upload is cut %s it lands arrives once, after a restart', async (_, cut) => {
  const { server, adviser, owner, farmId } = await openFarm();
  await owner.engine.queuePhoto({ farmId, tags: ['pest'], fileName: 'leaf.jpg' });
  await owner.syncOver((request, deliver) =>
    request.url === '/photos' ? cut(request, deliver) : deliver(),
  );
  await owner.restart();
  server.clock.advance(MINUTE);
  await syncAll(owner, adviser);

  expect(await adviser.all('photo')).toMatchObject([{ tags: ['pest'] }]);
  expect(await owner.pending()).toBe(0);
});

test('a broken first sync does not pass for complete', async () => {
  const { server, members, farmId } = await openFarm();
  await addManyTasks(server, members.adviser, farmId, 4_500);
  const phone = await openPhone(server, members.owner);
  let pages = 0;
  await phone.syncOver((request, deliver) => (pages++ ? OFFLINE(request, deliver) : deliver()));
  await phone.restart();
  const { firstSyncDone, received } = phone.engine.getStatus();
  expect(firstSyncDone).toBe(false);
  expect(received).toBe(phone.contents().length);
  expect(received).toBeGreaterThan(0);

  await phone.sync();
  expect(phone.engine.getStatus()).toMatchObject({ firstSyncDone: true, received: 4_503 });
});

test('one big first sync does not block everyone', async () => {
  const { server, members, farmId } = await openFarm();
  await addManyTasks(server, members.adviser, farmId, 20_000);
  const other = await server.signUp('adviser');
  const [big, small] = [await openPhone(server, members.adviser), await openPhone(server, other)];
  await server.call('POST', '/sync', other, { changes: [change('farm', { name: 'Small' })] });
  const finished = [];
  await Promise.all([big, small].map((phone) => phone.sync().then(() => finished.push(phone))));

  expect(finished[0] === small).toBe(true);
  expect(await small.all('farm')).toHaveLength(1);
  expect(await big.all('task')).toHaveLength(20_000);
});
