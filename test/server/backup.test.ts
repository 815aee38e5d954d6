import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { change } from '@/test/support/client';
import { fillFarm } from '@/test/support/farm';
import { install, type Installation } from '@/test/support/processes';

let site: Installation;
let elsewhere: Installation;
let server;
let adviser;
let owner;
let ids;
let folder: string;

beforeEach(async () => {
  site = await install();
  elsewhere = await install();
  server = await site.serve();
  adviser = await server.signUp('adviser');
  owner = await server.signUp('owner');
  ids = await fillFarm(server, owner, adviser);
  folder = join(site.env.DATA_DIR, 'backups/monday');
});
afterEach(() => Promise.all([site.remove(), elsewhere.remove()]));

test('a backup taken during writes restores on a new server, whole', async () => {
  const addPlots = () => {
    const changes = Array.from({ length: 150 }, () =>
      change('plot', { farmId: ids.farm, name: 'Lot' }),
    );
    return server.call('POST', '/sync', adviser, {
      changes: changes.map((each) => ({ ...each, actionId: changes[0].id })),
    });
  };
  await Promise.all([addPlots(), addPlots()]);
  const { plot: plotsBefore, ...before } = await server.pullAll(adviser);
  const { out: code } = await site.run('gift-codes', '--days', '30');

  let backup;
  site.run('backup', folder).then((result) => (backup = result));
  while (!backup) await Promise.all([addPlots(), wait(50)]);
  expect(backup).toMatchObject({ status: 0, out: `Backed up to ${folder}. Photos: 1.` });
  expect((await elsewhere.run('restore', folder)).status).toBe(0);

  const restored = await elsewhere.serve();
  const { plot, ...after } = await restored.pullAll(adviser);
  expect(after).toEqual(before);
  expect(plot).toEqual(expect.arrayContaining(plotsBefore));
  expect(plot.length % 150).toBe(1);
  const photoOn = (each) => each.call('GET', `/photos/${ids.photo}`, owner);
  expect(await photoOn(restored)).toEqual(await photoOn(server));
  expect((await restored.call('POST', '/codes/redeem', owner, { code })).status).toBe(200);
});

test('neither command overwrites unless it is told to', async () => {
  await site.run('backup', folder);
  expect((await site.run('backup', folder)).error).toContain('already exists');
  const latecomer = await server.signUp('owner');
  expect((await site.run('restore', folder)).error).toContain('--replace');
  expect((await server.call('GET', '/me', latecomer)).status).toBe(200);

  await server.stop();
  expect((await site.run('restore', folder, '--replace')).status).toBe(0);
  const restored = await site.serve();
  expect((await restored.call('GET', '/me', latecomer)).status).toBe(401);
  expect((await restored.call('GET', '/me', owner)).status).toBe(200);
});

test.each([
  ['backup', 'copy'],
  ['gift-codes', '--days', '30'],
  ['reset-password', 'ana@example.com'],
])('%s without the server’s settings fails, and makes no empty database', async (...args) => {
  delete elsewhere.env.DATABASE_URL;
  expect(await elsewhere.run(...args)).toMatchObject({
    status: 1,
    error: expect.stringContaining(`There is no database in ${elsewhere.env.DATA_DIR}`),
  });
  expect(readdirSync(elsewhere.env.DATA_DIR)).toEqual([]);
});

test('a backup that has lost a photo restores the rest, and says so', async () => {
  await site.run('backup', folder);
  rmSync(join(folder, 'photos', readdirSync(join(folder, 'photos'))[0]));
  expect(await elsewhere.run('restore', folder)).toMatchObject({
    status: 1,
    error: 'Photos whose files could not be found: 1.',
  });
  expect((await (await elsewhere.serve()).pullAll(owner)).task).toHaveLength(1);
});
