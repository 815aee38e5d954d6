import { randomUUID } from 'node:crypto';
import { addTask } from '@/features/tasks/actions';
import { hasUnsentWork } from '@/sync/queue';
import { OFFLINE, syncAll } from '@/test/support/phone';
import { MINUTE, openFarm } from './farm';

const task = (farmId, title) => (action) =>
  addTask(action, { farmId, title, dueDate: '2027-03-05' });
const rows = (phone, table) => phone.logbook.db.selectFrom(table).selectAll().execute();
const ours = (status, code) => ({ status, data: JSON.stringify({ code, message: code }) });

test.each([
  ['no signal', OFFLINE, 0],
  ['a login page', async () => ({ status: 200, data: '<html>Log in</html>' }), 0],
  ["a portal's JSON", async () => ({ status: 200, data: '{"login":true}' }), 0],
  ["a portal's 400", async () => ({ status: 400, data: 'Bad request' }), 0],
  ["a portal's 401", async () => ({ status: 401, data: 'Log in' }), 0],
  ['a 408', async () => ({ status: 408, data: '' }), 0],
  ['a 429', async () => ours(429, 'tooManyTries'), 1],
  ['a 500', async () => ours(500, 'serverFault'), 1],
])('%s is no refusal: the change stays queued', async (_, network, reports) => {
  const { adviser, farmId } = await openFarm();
  await adviser.act(task(farmId, 'Weed'));
  await adviser.syncOver(network);

  expect(await rows(adviser, 'pendingChange')).toMatchObject([{ attempts: 1, problem: null }]);
  expect(adviser.engine.getStatus()).toMatchObject({ connection: 'offline', syncing: false });
  expect(adviser.faults).toHaveLength(reports);
});

test('a batch refused whole is halved until the one at fault is found', async () => {
  const { adviser, owner, farmId } = await openFarm();
  for (const title of ['A', 'B', 'Poison', 'C', 'D']) await adviser.act(task(farmId, title));
  await adviser.syncOver(async (request, deliver) =>
    request.data?.includes('Poison') ? ours(413, 'tooBig') : deliver(),
  );
  await owner.sync();
  expect((await owner.all('task')).map(({ title }) => title)).toEqual(['A', 'B', 'C', 'D']);

  const [{ actionId, problem }] = await adviser.failed();
  expect(problem.code).toBe('tooBig');
  await adviser.engine.retry(actionId);
  await syncAll(adviser, owner);
  expect(await owner.all('task')).toHaveLength(5);
});

test('what needs a refused record waits, and is discarded with it', async () => {
  const { adviser, farmId } = await openFarm();
  const plot = await adviser.act((a) => a.create('plot', { farmId: randomUUID(), name: 'North' }));
  const { id } = await adviser.act(task(farmId, 'Weed'));
  await adviser.act((action) => action.update('task', id, { placeId: plot.id }));
  await adviser.act((action) => action.update('plot', plot.id, { name: 'South' }));
  await syncAll(adviser);
  const failed = await adviser.failed();
  expect(failed).toMatchObject([{ waiting: 2, changes: [{ entity: 'plot', isCreate: true }] }]);

  await adviser.engine.discard(failed[0].actionId);
  expect(await adviser.all('plot')).toEqual([]);
  expect(await adviser.all('task')).toMatchObject([{ title: 'Weed', placeId: null }]);
  expect(await hasUnsentWork(adviser.logbook.db)).toBe(false);
});

test("a refused action applies nowhere, and discarding it shows the server's state", async () => {
  const { adviser, owner, farmId, sharedTask } = await openFarm();
  const id = await sharedTask();
  await owner.act(async (action) => {
    await action.update('farm', farmId, { crop: 'Maize' });
    await action.update('task', id, { title: 'Rest' });
  });
  await adviser.act((action) => action.update('task', id, { title: 'Prune' }));
  await syncAll(owner, adviser);
  expect((await adviser.get('farm', farmId)).crop).toBe('');

  await owner.engine.discard((await owner.failed())[0].actionId);
  expect(owner.contents()).toEqual(adviser.contents());
});

test('text still being typed counts as unsent work, but not as pending', async () => {
  const { adviser } = await openFarm();
  await adviser.logbook.scratch.set('dictation', 'leaf ru');
  expect([await hasUnsentWork(adviser.logbook.db), await adviser.pending()]).toEqual([true, 0]);
});

describe('photos', () => {
  const photo = (farmId) => ({ farmId, tags: ['soil'], note: 'Wet', fileName: 'soil.jpg' });

  test('three retries with backoff, then failed, then Retry; no signal spends none', async () => {
    const { server, owner, farmId } = await openFarm();
    const id = await owner.engine.queuePhoto(photo(farmId));
    for (let round = 0; round < 5; round++) await owner.syncOver(OFFLINE);
    let tries = 0;
    const failing = async (request, deliver) =>
      request.url === '/photos' && ++tries ? ours(500, 'serverFault') : deliver();
    await owner.syncOver(failing);
    await owner.syncOver(failing);
    expect(tries).toBe(1);

    for (let round = 0; round < 5; round++) {
      server.clock.advance(MINUTE);
      await owner.syncOver(failing);
    }
    expect(tries).toBe(4);
    expect(await rows(owner, 'photoUpload')).toMatchObject([{ uploadState: 'failed' }]);

    await owner.engine.retryPhoto(id);
    await owner.sync();
    expect(await rows(owner, 'photo')).toMatchObject([{ id, ...photo(farmId) }]);
  });

  test('a photo waits for its farm, and is always in one table or the other', async () => {
    const { adviser } = await openFarm();
    const farm = await adviser.act((action) =>
      action.create('farm', { name: 'New', adviserId: adviser.account.id, createdAt: action.now }),
    );
    await adviser.engine.queuePhoto(photo(farm.id));
    const shown = new Set();
    const count = adviser.sqlite.prepare(
      'select id from photo union all select id from photoUpload',
    );
    adviser.logbook.onChange(() => shown.add(count.all().length));
    await adviser.sync();

    expect(shown).toEqual(new Set([1]));
    expect(await adviser.all('photo')).toHaveLength(1);
  });

  test('a photo discarded during its upload does not come back', async () => {
    const { adviser, owner, farmId } = await openFarm();
    const id = await owner.engine.queuePhoto(photo(farmId));
    await owner.syncOver(async (request, deliver) => {
      if (request.url === '/photos') await owner.engine.discardPhoto(id);
      return deliver();
    });
    await syncAll(owner, adviser);

    expect(await adviser.get('photo', id)).toMatchObject({ deletedAt: expect.any(String) });
  });

  test('a refused photo fails at once, with the reason, and can be discarded', async () => {
    const { owner } = await openFarm();
    const id = await owner.engine.queuePhoto(photo(randomUUID()));
    await owner.sync();
    expect(await rows(owner, 'photoUpload')).toMatchObject([
      { uploadState: 'failed', problem: { code: 'notFound' } },
    ]);

    await owner.engine.discardPhoto(id);
    expect(await owner.pending()).toBe(0);
  });
});
