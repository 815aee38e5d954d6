import { randomUUID } from 'node:crypto';
import { openLogbook } from '@/db/logbook';
import type { Database } from '@/db/schema';
import { readMonthTasks } from '@/features/answers/reads';
import { readWaitingVisits } from '@/features/dictation/reads';
import { readFarms } from '@/features/farms/reads';
import { readHistory, readVisitReport } from '@/features/history/reads';
import { readPlaces } from '@/features/places/reads';
import { readShoppingList } from '@/features/purchases/reads';
import { readWeek } from '@/features/route/reads';
import { readTask, readTasks, readTasksAt } from '@/features/tasks/reads';
import { sqliteConnection } from './support/sqlite';

const DAY = '2027-03-01';
const SEARCH = { scope: { farmId: 'a' }, search: 'urea', confirmedOnly: true, limit: 40 };

test.each<[string, (db: Database) => Promise<unknown>]>([
  ['visitByDay', (db) => readWeek(db, DAY)],
  ['visitByFarm', (db) => readHistory(db, SEARCH)],
  ['visitToConfirm', readWaitingVisits],
  ['farmByName', (db) => readFarms(db, 'a', 40)],
  ['taskByFarmStatus', (db) => readTasks(db, { status: 'done', search: '' }, 40)],
  ['taskByFarmStatus', (db) => readTask(db, 'a')],
  ['taskByStatus', (db) => readMonthTasks(db, DAY, ['a'])],
  ['taskByPlace', (db) => readTasksAt(db, 'a', 40)],
  ['plotByFarm', (db) => readPlaces(db, 'a')],
  ['purchaseByBought', (db) => readShoppingList(db, DAY)],
  ['purchaseByVisit', (db) => readVisitReport(db, 'a')],
])('a screen reads through the index %s, and scans no table of records', async (index, read) => {
  const sqlite = sqliteConnection();
  const { db } = await openLogbook(sqlite, { newId: randomUUID });
  const run = jest.spyOn(sqlite, 'run');
  await read(db);
  const explained = [...run.mock.calls].map(([statement, values]) =>
    sqlite.run(`explain query plan ${statement}`, values),
  );
  const steps = (await Promise.all(explained)).flatMap(({ rows }) => rows);
  const plan = steps.map((step) => step.detail).join('\n');
  expect(plan).toContain(`USING INDEX ${index}`);
  expect(plan).not.toMatch(/^SCAN (?!scratch)\w+$/m);
});
