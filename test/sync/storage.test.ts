import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NewerLogbookError } from '@/db/migrations';
import { readWaitingVisits } from '@/features/dictation/reads';
import { addTask } from '@/features/tasks/actions';
import { OFFLINE, openPhone, syncAll } from '@/test/support/phone';
import { addManyTasks, openFarm } from './farm';

/** From here SQLite fails as it does on a full disk. Gives the way to free some space. */
function fillDisk({ sqlite }) {
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
  return () => sqlite.pragma('max_page_count = 1000000');
}

test('on a full disk an action fails whole, and works once there is room', async () => {
  const { adviser, owner, farmId } = await openFarm();
  const before = adviser.contents();
  const save = async (action) => {
    await action.update('farm', farmId, { crop: 'Rice' });
    await addTask(action, { farmId, title: 'x'.repeat(50_000), dueDate: '2027-03-05' });
  };
  const makeRoom = fillDisk(adviser);
  await expect(adviser.act(save)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(adviser.contents()).toEqual(before);
  expect(await adviser.pending()).toBe(0);

  makeRoom();
  await adviser.act(save);
  await syncAll(adviser, owner);
  expect(await owner.all('task')).toHaveLength(1);
});

test('on a full disk a pull keeps its place, and is reported', async () => {
  const { server, members, owner, farmId } = await openFarm();
  await addManyTasks(server, members.adviser, farmId, 500);
  const makeRoom = fillDisk(owner);
  await owner.sync();
  expect(owner.faults).toMatchObject([{ code: 'SQLITE_FULL' }]);
  expect(owner.sqlite.pragma('integrity_check', { simple: true })).toBe('ok');

  makeRoom();
  await owner.sync();
  expect(await owner.all('task')).toHaveLength(500);
});

const firstFormat = () =>
  new Sqlite(':memory:').exec(readFileSync(join(__dirname, 'samples/logbook-1.sql'), 'utf8'));

test('a logbook of the first format opens, with its records and its unsent work', async () => {
  const { server, members } = await openFarm();
  const phone = await openPhone(server, members.adviser, { sqlite: firstFormat() });
  expect(await phone.all('visit')).toMatchObject([{ status: 'done', draft: { sortedLength: 71 } }]);
  expect(await phone.all('purchaseItem')).toMatchObject([{ quantity: 2, unit: 'liter' }]);
  expect(await phone.logbook.scratch.get('words')).toBe('buy two');
  expect(await phone.pending()).toBe(2);

  const sent = [];
  await phone.syncOver((request, deliver) => (sent.push(request.data), OFFLINE(request, deliver)));
  expect(JSON.parse(sent[0]).changes).toMatchObject([
    { entity: 'farm', payload: { crop: 'Rice' } },
  ]);
});

test('a correction that waited in the first format still waits', async () => {
  const { server, members } = await openFarm();
  const sqlite = firstFormat();
  sqlite.exec(`insert into scratch select 'correction/' || id, '{}' from visit`);
  const { logbook } = await openPhone(server, members.adviser, { sqlite });
  expect(await readWaitingVisits(logbook.db)).toMatchObject([{ step: 'correcting' }]);
});

test('a logbook from a newer app is refused untouched', async () => {
  const { server, members } = await openFarm();
  const sqlite = new Sqlite(':memory:');
  sqlite.pragma('user_version = 1000');
  await expect(openPhone(server, members.owner, { sqlite })).rejects.toThrow(NewerLogbookError);
});
