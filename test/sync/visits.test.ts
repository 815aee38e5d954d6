import { addDictation, sortNow } from '@/features/dictation/actions';
import { readWaitingVisits } from '@/features/dictation/reads';
import { readShoppingList } from '@/features/purchases/reads';
import { confirmVisit } from '@/features/review/actions';
import { moveVisit, rescheduleVisit } from '@/features/visits/actions';
import { addFarm } from '@/test/support/adviser';
import { OFFLINE, syncAll } from '@/test/support/phone';
import { confirm, dictate, MINUTE, openFarm, WORDS } from './farm';

test('a visit dictated offline is one pending record, and is sorted after reconnecting', async () => {
  const { adviser, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.syncOver(OFFLINE);
  await adviser.restart();
  expect(await adviser.pending()).toBe(1);

  await adviser.sync();
  const { structuring, draft } = await adviser.get('visit', id);
  expect(structuring).toBe('ready');
  expect(draft.rows.map((row) => row.section)).toEqual(['diagnosis', 'purchases', 'reminders']);
  expect(await adviser.pending()).toBe(0);
  expect(adviser.faults).toEqual([]);
});

test('an owner gets the findings once confirmed, and never the dictation', async () => {
  const { adviser, owner, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.act((action) => action.update('visit', id, { diagnosis: 'A first guess' }));
  await syncAll(adviser, owner);
  const hidden = { transcript: '', draft: null, structuring: null };
  expect(await owner.get('visit', id)).toMatchObject({ ...hidden, diagnosis: '' });

  await confirm(adviser, id);
  await syncAll(adviser, owner);
  expect(await owner.get('visit', id)).toMatchObject({
    ...hidden,
    diagnosis: expect.stringMatching(/leaf rust/i),
  });
  expect(await owner.all('purchaseItem')).toMatchObject([{ quantity: 2, unit: 'liter' }]);
  expect(await owner.all('task')).toMatchObject([{ dueDate: '2027-03-16' }]);
});

test('a visit moved off the wrong farm leaves its owner none of its words', async () => {
  const { server, members, adviser, owner, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await confirm(adviser, id);
  await syncAll(adviser, owner);
  await adviser.act(async (action) => moveVisit(action, id, (await addFarm(action, 'Creek')).id));
  await syncAll(adviser, owner);

  const exported = await server.call('GET', '/me/export', members.owner);
  expect(exported.body.records.visit).toHaveLength(1);
  expect(JSON.stringify([owner.contents(), exported.body])).not.toMatch(/rust|fungicide|fumigate/);
});

test('a visit confirmed on one phone and rescheduled on another keeps its purchases', async () => {
  const { server, adviser, owner, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.sync();
  const other = await newPhone('adviser');
  await confirm(adviser, id);
  server.clock.advance(MINUTE);
  const next = await other.act((action) => rescheduleVisit(action, id, '2027-03-02'));
  await syncAll(adviser, other);
  await confirm(other, next.id);
  await syncAll(other, owner);

  expect(await readShoppingList(owner.logbook.db, '2027-03-02')).toMatchObject([{ quantity: 2 }]);
});

test.each([
  ['before', [1, 0]],
  ['after', [0, 1]],
])("words that arrive %s another phone's Confirm wait for review on both", async (_, order) => {
  const { server, adviser, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.sync();
  const phones = [adviser, await newPhone('adviser')];
  const waiting = () => Promise.all(phones.map(({ logbook }) => readWaitingVisits(logbook.db)));
  await phones[1].act((action) => addDictation(action, id, 'buy 5 kg lime', 'en'));
  server.clock.advance(MINUTE);
  await confirm(adviser, id);
  await syncAll(...order.map((index) => phones[index]));
  expect(await waiting()).toMatchObject(Array(2).fill([{ id, step: 'correcting' }]));

  await confirm(adviser, id);
  await syncAll(...phones);
  expect(await waiting()).toEqual([[], []]);
});

test('a phone that missed the Confirm adds its rows, and brings back none that were removed', async () => {
  const { server, adviser, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.sync();
  const other = await newPhone('adviser');
  const { draft } = await adviser.get('visit', id);
  await adviser.act((action) => confirmVisit(action, id, { ...draft, rows: [draft.rows[0]] }));
  server.clock.advance(MINUTE);
  for (const words of ['buy 5 kg lime', 'buy 3 bags urea']) {
    await other.act((action) => addDictation(action, id, words, 'en'));
  }
  await syncAll(adviser, other);

  expect((await other.get('visit', id)).draft.rows).toMatchObject([
    { text: 'leaf rust' },
    { product: 'lime' },
    { product: 'urea' },
  ]);
});

test('words added while the server was sorting the first ones are sorted too', async () => {
  const { adviser, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.syncOver(async (request, deliver) => {
    if (request.url.endsWith('structure')) {
      await adviser.act((action) => addDictation(action, id, 'buy 3 bags urea', 'en'));
    }
    return deliver();
  });
  await adviser.sync();

  expect((await adviser.get('visit', id)).draft.rows.at(-1)).toMatchObject({ product: 'urea' });
});

test.each([
  ['earlier', [0, 1]],
  ['later', [1, 0]],
])('two phones dictate one visit and the %s arrives first: all is kept', async (_, order) => {
  const { server, adviser, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.sync();
  const phones = [adviser, await newPhone('adviser')];
  for (const [index, words] of ['buy 3 bags urea', 'buy 5 kg lime'].entries()) {
    server.clock.advance(MINUTE);
    await phones[index].act((action) => addDictation(action, id, words, 'en'));
    await phones[index].act((action) => sortNow(action, id));
  }
  await syncAll(...order.map((index) => phones[index]));

  const { transcript, draft } = await adviser.get('visit', id);
  expect(transcript.split('\n').sort()).toEqual(['buy 3 bags urea', 'buy 5 kg lime', WORDS]);
  expect(draft.rows.flatMap(({ quantity }) => quantity ?? []).sort()).toEqual([2, 3, 5]);
});

test("a person's edit beats the server's sorting, even from a slow clock", async () => {
  const { server, adviser, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId);
  await adviser.syncOver((request, deliver) => (request.url === '/sync' ? deliver() : OFFLINE()));
  const other = await newPhone('adviser');
  server.clock.advance(-MINUTE);
  const draft = { rows: [], sortedLength: WORDS.length };
  await adviser.act((action) => action.update('visit', id, { draft, structuring: 'ready' }));
  server.clock.advance(2 * MINUTE);
  await syncAll(other, adviser);

  expect(await other.get('visit', id)).toMatchObject({ draft, structuring: 'ready' });
});

test('many changes that each lose on one long visit get a bounded answer', async () => {
  const { server, adviser, newPhone, farmId } = await openFarm();
  const id = await dictate(adviser, farmId, 'leaf '.repeat(10_000));
  await adviser.sync();
  const behind = await newPhone('adviser');
  for (let count = 0; count < 200; count++) {
    await behind.act((action) => action.update('visit', id, { diagnosis: `Guess ${count}` }));
  }
  server.clock.advance(MINUTE);
  await adviser.act((action) => action.update('visit', id, { diagnosis: 'Rust' }));
  await adviser.sync();
  const sizes = [];
  await behind.syncOver((_, deliver) => deliver().then((a) => (sizes.push(a.data.length), a)));

  expect(Math.max(...sizes)).toBeLessThan(2_500_000);
  expect(behind.contents()).toEqual(adviser.contents());
});
