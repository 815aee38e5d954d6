import { randomUUID } from 'node:crypto';
import { memoryLogbook } from '@/test/support/sqlite';
import { writeVisit } from '@/test/support/visits';
import { readHistory, readNextVisit } from './reads';

const farm = { id: randomUUID(), adviserId: randomUUID() };
const placeId = randomUUID();
let db;

beforeAll(async () => {
  const logbook = await memoryLogbook();
  db = logbook.db;
  await logbook.act(async (action) => {
    const visit = (scheduledFor, written) => writeVisit(action, farm, { scheduledFor, ...written });
    await visit('2027-01-01', { diagnosis: 'Roya en el CAFÉ', buy: [[1, 'kg', 'Fósforo 46%']] });
    await visit('2027-02-01', {
      tasks: [{ title: 'Aplicar AZÚFRE', dueDate: '2027-02-08' }],
      diagnosis: 'Broca',
      recommendations: ['Secar el café'],
      placeId,
    });
    await visit('2027-02-10', { status: 'scheduled' });
    await visit('2027-03-05', { status: 'cancelled' });
    await visit('2027-03-09', { status: 'scheduled' });
    await action.remove('visit', (await visit('2027-02-20', { diagnosis: 'Café' })).id);
    await writeVisit(action, { ...farm, id: randomUUID() }, { diagnosis: 'Café' });
  });
});

const read = (listing) =>
  readHistory(db, {
    scope: { farmId: farm.id },
    search: '',
    confirmedOnly: true,
    limit: 40,
    ...listing,
  });

test.each([
  ['cafe', ['Secar el café', 'Roya en el CAFÉ']],
  [' FOSFO ', ['Fósforo 46%']],
  ['fosforo roya', ['Fósforo 46%']],
  ['fosforo broca', []],
  ['brocas', ['Broca']],
  ['azufres', ['Aplicar AZÚFRE']],
  ['azufre', ['Aplicar AZÚFRE']],
  ['azufre broca', ['Aplicar AZÚFRE']],
  ['azufre roya', []],
  ['%', ['Fósforo 46%']],
  ['_', []],
])('a search for "%s" finds %j', async (search, passages) => {
  expect((await read({ search })).map(({ found }) => found)).toEqual(passages);
});

test('an owner gets the confirmed visits, an adviser all, and a plot its own', async () => {
  const days = async (listing) =>
    (await read(listing)).map(({ scheduledFor }) => scheduledFor.slice(5));
  expect(await days({})).toEqual(['02-01', '01-01']);
  expect(await days({ confirmedOnly: false })).toEqual([
    '03-09',
    '03-05',
    '02-10',
    '02-01',
    '01-01',
  ]);
  expect(await days({ scope: { placeId } })).toEqual(['02-01']);
});

test('the next visit is neither a missed one nor a cancelled one', async () => {
  expect(await readNextVisit(db, farm.id, '2027-03-01')).toBe('2027-03-09');
});
