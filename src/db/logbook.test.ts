import { randomUUID } from 'node:crypto';
import { memoryLogbook } from '@/test/support/sqlite';

const adviserId = randomUUID();
const addFarm = (logbook, name = 'La Cañada') =>
  logbook.act((action) => action.create('farm', { name, adviserId, createdAt: action.now }));
const queued = (logbook) => logbook.db.selectFrom('pendingChange').selectAll().execute();

test('a record is read back with its JSON decoded and its search text folded', async () => {
  const logbook = await memoryLogbook();
  const farm = await addFarm(logbook);
  const fields = { scheduledFor: '2027-03-01', diagnosis: 'Roya', recommendations: ['Podá "ya"'] };
  await logbook.act((a) => a.create('visit', { farmId: farm.id, adviserId, ...fields }));

  expect(await logbook.db.selectFrom('visit').selectAll().execute()).toMatchObject([
    { ...fields, draft: null, searchText: 'roya poda "ya"' },
  ]);
  expect(await logbook.act((action) => action.get('farm', farm.id))).toEqual(farm);
});

test('an update queues what changed, with the fields that travel with it', async () => {
  const logbook = await memoryLogbook(() => 0);
  const { id, name } = await addFarm(logbook);
  await logbook.act((action) => action.update('farm', id, { name, lat: 4.5 }));

  expect((await queued(logbook))[1].payload).toEqual({
    id,
    updatedAt: '1970-01-01T00:00:00.001Z',
    lat: 4.5,
    lng: null,
  });
});

test('listeners hear only of tables that changed', async () => {
  const logbook = await memoryLogbook();
  const { id, name } = await addFarm(logbook);
  const heard = [];
  logbook.onChange((tables) => heard.push([...tables]));
  await logbook.act((action) => action.update('farm', id, { name }));
  await logbook.scratch.drop('absent');
  await logbook.scratch.set('words', { text: 'leaf' });

  expect(heard).toEqual([['scratch']]);
  expect(await logbook.scratch.get('words')).toEqual({ text: 'leaf' });
});

test('the first write of a burst already stores its last words', async () => {
  const { scratch } = await memoryLogbook();
  const first = scratch.set('words', 'leaf');
  const afterFirst = scratch.get('words');
  await Promise.all([first, scratch.set('words', 'leaf rust')]);

  expect(await afterFirst).toBe('leaf rust');
  await Promise.all([scratch.set('words', 'again'), scratch.drop('words')]);
  expect(await scratch.get('words')).toBeUndefined();
});

test('a read sees the actions begun before it, and nothing of one that fails', async () => {
  const logbook = await memoryLogbook();
  const { id } = await addFarm(logbook);
  const crop = async () => (await logbook.db.selectFrom('farm').select('crop').execute())[0].crop;
  const plant = (name, then = () => {}) =>
    logbook.act(async (action) => {
      await action.update('farm', id, { crop: name });
      await action.query(() => new Promise((resume) => setTimeout(resume, 5)));
      then();
    });
  const fail = () => JSON.parse('');
  const seen = [crop(), plant('Rice'), crop(), plant('Oats', fail).catch(() => {}), crop()];

  expect((await Promise.all(seen)).join()).toBe(',,Rice,,Rice');
});

test('a query inside an action sees its writes so far', async () => {
  const logbook = await memoryLogbook();
  const { id } = await addFarm(logbook);
  const seen = await logbook.act(async (action) => {
    await action.update('farm', id, { crop: 'Coffee' });
    await action.preload('farm', [id]);
    await action.update('farm', id, { hectares: 3 });
    return action.query((db) => db.selectFrom('farm').select(['crop', 'hectares']).execute());
  });

  expect(seen).toEqual([{ crop: 'Coffee', hectares: 3 }]);
});

test('an action with a bad write saves nothing, and names the field', async () => {
  const logbook = await memoryLogbook();
  const { id } = await addFarm(logbook);
  const failing = logbook.act(async (action) => {
    await action.update('farm', id, { crop: 'Coffee' });
    await action.update('farm', id, { hectares: -1 });
  });

  await expect(failing).rejects.toMatchObject({ problem: { code: 'negative', field: 'hectares' } });
  expect(await logbook.db.selectFrom('farm').select('crop').execute()).toEqual([{ crop: '' }]);
  expect(await queued(logbook)).toHaveLength(1);
});

test('an action too large for the server is never queued', async () => {
  const logbook = await memoryLogbook();
  const farm = await addFarm(logbook);
  const recommendations = Array(30).fill('x'.repeat(50_000));
  const visit = { farmId: farm.id, adviserId, scheduledFor: '2027-03-01', recommendations };

  await expect(logbook.act((action) => action.create('visit', visit))).rejects.toMatchObject({
    problem: { code: 'tooLong' },
  });
  expect(await queued(logbook)).toHaveLength(1);
});
