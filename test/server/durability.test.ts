import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import sharp from 'sharp';
import { sqliteFile } from '@/server/db/open';
import { change } from '@/test/support/client';
import { noise, photoForm } from '@/test/support/photos';
import { install, type Installation } from '@/test/support/processes';
import { startServer } from '@/test/support/server';

const KILLS = 50;

const onLocalDisk = process.env.TEST_DATABASE_URL ? test.skip : test;

let site: Installation;

beforeEach(async () => {
  site = await install();
});
afterEach(() => site.remove());

async function withFarm(server) {
  const adviser = await server.signUp('adviser');
  return { adviser, farmId: await server.save(adviser, 'farm', { name: 'La Esperanza' }) };
}

const idsOf = (records = []) => records.map(({ id }) => id);

function expectSoundDatabase() {
  if (site.env.DATABASE_URL) return;
  const database = new Sqlite(sqliteFile(site.env.DATA_DIR));
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  database.close();
}

test(`all that was acknowledged survives ${KILLS} kills, and nothing is half there`, async () => {
  let server = await site.serve();
  const { adviser, farmId } = await withFarm(server);
  const acknowledged = { visits: [], photos: [] };
  const file = await noise(200, 150);

  /** One action: a visit and its task. */
  async function confirmVisit() {
    const visit = change('visit', { farmId, scheduledFor: '2027-01-04' });
    const visitId = visit.payload.id;
    const task = change('task', { farmId, visitId, title: 'Fumigate', dueDate: '2027-01-19' });
    const changes = [visit, task].map((each) => ({ ...each, actionId: visitId }));
    const { body } = await server.call('POST', '/sync', adviser, { changes });
    expect(body.results.map(({ status }) => status < 300)).toEqual([true, true]);
    acknowledged.visits.push(visitId);
  }
  const addPhoto = async () => acknowledged.photos.push(await server.upload(adviser, farmId, file));

  for (let kill = 0; kill < KILLS; kill++) {
    await Promise.all([confirmVisit(), addPhoto()]);
    const writers = Promise.allSettled(
      [confirmVisit, confirmVisit, addPhoto, addPhoto].map(async (write) => {
        for (;;) await write();
      }),
    );
    await wait(5 + kill);
    await server.stop('SIGKILL');
    // Each writer ended because the connection broke, and not because it was refused.
    for (const { reason } of await writers) expect(reason.name).toBe('TypeError');
    server = await site.serve();
  }

  const { visit, task, photo } = await server.pullAll(adviser);
  expect(idsOf(visit)).toEqual(expect.arrayContaining(acknowledged.visits));
  expect(task.map(({ visitId }) => visitId).sort()).toEqual(idsOf(visit).sort());
  expect(idsOf(photo)).toEqual(expect.arrayContaining(acknowledged.photos));
  for (const url of photo.flatMap(({ remoteUrl }) => [remoteUrl, `${remoteUrl}/thumbnail`])) {
    const { body } = await server.call('GET', url, adviser);
    expect(await sharp(body).raw().toBuffer()).toHaveLength(200 * 150 * 3);
  }
  expectSoundDatabase();
}, 300_000);

const longVisit = (farmId) =>
  change('visit', { farmId, scheduledFor: '2027-01-04', transcript: 'leaf rust '.repeat(2000) });

/** Sends visits until one fails. Gives the ids of those that were accepted, and the one that was not. */
async function fillUp(server, adviser, farmId) {
  for (const accepted = []; accepted.length < 200;) {
    const item = longVisit(farmId);
    const { status, body } = await server.call('POST', '/sync', adviser, { changes: [item] });
    if (status !== 200) return { accepted, item, failure: { status, code: body.code } };
    accepted.push(item.payload.id);
  }
  throw new Error('The disk never filled');
}

onLocalDisk('files that cannot grow give an error and damage nothing', async () => {
  const full = await site.serve({ maxFileBytes: 1024 * 1024 });
  const { adviser, farmId } = await withFarm(full);

  const form = await photoForm({ id: randomUUID(), farmId }, await noise(1600, 1600));
  expect((await full.call('POST', '/photos', adviser, form)).status).toBe(500);
  const { accepted, item, failure } = await fillUp(full, adviser, farmId);
  expect(failure).toEqual({ status: 500, code: 'serverFault' });

  const held = await full.pullAll(adviser);
  expect([idsOf(held.visit).sort(), idsOf(held.photo)]).toEqual([accepted.sort(), []]);
  await full.stop();
  expect(readdirSync(join(site.env.DATA_DIR, 'photos')).join()).not.toContain('partial');

  const roomy = await site.serve();
  await roomy.call('POST', '/sync', adviser, { changes: [item] });
  await roomy.call('POST', '/photos', adviser, form);
  const { visit, photo } = await roomy.pullAll(adviser);
  expect([visit.length, photo.length]).toEqual([accepted.length + 1, 1]);
  expectSoundDatabase();
});

onLocalDisk('a full database is named in the log, and works again once there is room', async () => {
  let log = '';
  const server = await startServer({ logs: { write: (line) => (log += line) } });
  const { adviser, farmId } = await withFarm(server);
  await sql`pragma max_page_count = 100`.execute(server.db);
  const { accepted, item, failure } = await fillUp(server, adviser, farmId);
  expect(failure.status).toBe(500);
  expect(log).toContain('disk is full');

  await sql`pragma max_page_count = 10000`.execute(server.db);
  await server.call('POST', '/sync', adviser, { changes: [item] });
  expect((await server.pullAll(adviser)).visit).toHaveLength(accepted.length + 1);
  await server.stop();
});
