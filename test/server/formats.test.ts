import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MIGRATIONS } from '@/server/db/migrations';
import { fillFarm } from '@/test/support/farm';
import { install, type Installation } from '@/test/support/processes';
import { runOnPostgres } from '@/test/support/storage';

// A folder for each database version that has shipped, which every later release must open.
// It holds a backup (which is also a SQLite data folder), a PostgreSQL dump, and what they contain.
const SAMPLES = join(__dirname, 'samples');

let site: Installation;

beforeEach(async () => {
  site = await install({ S3_BUCKET_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' });
});
afterEach(() => site.remove());

async function writeSample(folder: string) {
  const server = await site.serve();
  const adviser = await server.signUp('adviser', { name: 'Ana Muñoz', phone: '+573001234567' });
  const owner = await server.signUp('owner');
  const ids = await fillFarm(server, owner, adviser);
  await server.save(owner, 'task', { id: ids.task, status: 'could_not', reason: 'Llovió' });
  const { out: giftCode } = await site.run('gift-codes', '--days', '30');
  const { records, cursor } = (await server.call('GET', '/sync', adviser)).body;
  await server.stop();

  await site.run('backup', join(folder, 'backup'));
  writeFileSync(
    join(folder, 'contents.json'),
    JSON.stringify({ adviser, giftCode, cursor, records }, null, 2),
  );
  const schema = /test_\w+/.exec(site.env.DATABASE_URL)[0];
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '-n',
    schema,
    process.env.TEST_DATABASE_URL,
  ]);
  // Without its schema and settings, the dump loads wherever a test points it.
  const statements = `${dump}`
    .replaceAll(`${schema}.`, '')
    .replace(/^(--|\\|SET |SELECT |CREATE SCHEMA|$).*\n/gm, '');
  writeFileSync(join(folder, 'postgres.sql'), statements);
}

test("today's version has a sample", async () => {
  if (process.env.WRITE_SAMPLE) await writeSample(join(SAMPLES, `${MIGRATIONS.length}`));
  expect(readdirSync(SAMPLES)).toContain(`${MIGRATIONS.length}`);
});

const LOADERS = {
  async 'as the server left it'(folder: string) {
    cpSync(join(folder, 'backup'), site.env.DATA_DIR, { recursive: true });
    if (!site.env.DATABASE_URL) return;
    await runOnPostgres(readFileSync(join(folder, 'postgres.sql'), 'utf8'), site.env.DATABASE_URL);
  },
  'from its backup': (folder: string) => site.run('restore', join(folder, 'backup')),
};

describe.each(readdirSync(SAMPLES))('version %s', (version) => {
  test.each(Object.entries(LOADERS))('opens %s', async (_, load) => {
    const folder = join(SAMPLES, version);
    const { adviser, giftCode, cursor, records } = JSON.parse(
      readFileSync(join(folder, 'contents.json'), 'utf8'),
    );
    await load(folder);
    const server = await site.serve();

    expect((await server.signIn(adviser)).user).toMatchObject(adviser.user);
    const held = await server.pullAll(adviser);
    for (const [entity, list] of Object.entries(records)) {
      expect(held[entity]).toEqual(
        expect.arrayContaining(list.map((each) => expect.objectContaining(each))),
      );
    }
    const photo = await server.call('GET', records.photo[0].remoteUrl, adviser);
    expect((await sharp(photo.body).metadata()).width).toBe(64);
    expect((await server.call('POST', '/codes/redeem', adviser, { code: giftCode })).status).toBe(
      200,
    );

    // A phone carries on from where it was.
    await server.save(adviser, 'plot', { id: records.plot[0].id, name: 'Renamed' });
    const { body } = await server.call('GET', `/sync?since=${cursor}`, adviser);
    expect(body.records.plot).toMatchObject([{ name: 'Renamed' }]);
  });
});
