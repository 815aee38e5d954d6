import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setBought } from '@/features/purchases/actions';
import { addTask, answerTask } from '@/features/tasks/actions';
import { OFFLINE, openPhone, syncAll, type Phone } from '@/test/support/phone';
import { install, type Installation } from '@/test/support/processes';
import { confirm, dictate, openFarm } from './farm';

const sites: Installation[] = [];
afterEach(() => sites.pop()?.remove());

/** A real server process with a backup of "yesterday", and the two phones of its one farm. */
async function backedUpSite() {
  const site = await install();
  sites.push(site);
  let server = await site.serve();
  const members = { adviser: await server.signUp('adviser'), owner: await server.signUp('owner') };
  const farm = await server.join(members.owner, members.adviser);
  const address = { url: server.address };
  const adviser = await openPhone(address, members.adviser);
  const owner = await openPhone(address, members.owner);
  const task = { farmId: farm.id, title: 'Weed', dueDate: '2027-03-05' };
  const weekly = await adviser.act((action) => addTask(action, { ...task, recurrence: 'weekly' }));
  const mistake = await adviser.act((action) => addTask(action, task));
  await syncAll(adviser, owner);
  const folder = join(site.env['DATA_DIR'], 'yesterday');
  expect((await site.run('backup', folder)).status).toBe(0);

  async function restore() {
    await server.stop();
    expect((await site.run('restore', folder, '--replace')).status).toBe(0);
    server = await site.serve();
    address.url = server.address;
    return server;
  }

  async function freshInstall(role: 'adviser' | 'owner') {
    const phone = await openPhone(address, members[role]);
    await phone.sync();
    return phone;
  }
  return { server, members, adviser, owner, weekly, mistake, restore, freshInstall };
}

/** What a person would see. Stamps of remade records may differ. */
const seenOn = (phone: Phone) => phone.contents().map(({ updatedAt, stamps, ...row }) => row);

test("after restoring yesterday's backup, the phones bring back today's work", async () => {
  const { server, members, adviser, owner, weekly, mistake, ...site } = await backedUpSite();
  const { id: farmId } = await server.join(members.owner, members.adviser, 'Joined today');
  await syncAll(adviser, owner);
  await confirm(adviser, await dictate(adviser, farmId));
  await adviser.act((action) => action.remove('task', mistake.id));
  await syncAll(adviser, owner);
  const [purchase] = await owner.all('purchaseItem');
  await owner.act((action) => setBought(action, [purchase.id], true));
  await owner.act((action) => answerTask(action, weekly.id, 'could_not', 'Rain'));
  const photoId = await owner.engine.queuePhoto({ farmId, tags: ['pest'], fileName: 'leaf.jpg' });
  // The adviser never hears of the owner's work before the restore.
  await owner.sync();
  const today = seenOn(owner);

  const restored = await site.restore();
  expect((await restored.pullAll(members.owner))['visit']).toBeUndefined();
  await syncAll(owner, adviser, owner);

  expect(seenOn(await site.freshInstall('owner'))).toEqual(today);
  expect(adviser.contents()).toEqual((await site.freshInstall('adviser')).contents());
  expect((await restored.call('GET', `/photos/${photoId}`, members.adviser)).status).toBe(200);
  expect([await adviser.pending(), await owner.pending()]).toEqual([0, 0]);
});

test('a write that was acknowledged but never pulled comes back too', async () => {
  const { adviser, weekly, restore, freshInstall } = await backedUpSite();
  await adviser.act((action) => action.update('task', weekly.id, { title: 'Weed well' }));
  await adviser.syncOver((request, deliver) =>
    request.method === 'get' ? OFFLINE(request, deliver) : deliver(),
  );
  expect(await adviser.pending()).toBe(0);
  await restore();
  await adviser.sync();

  expect((await (await freshInstall('owner')).get('task', weekly.id)).title).toBe('Weed well');
});

test('sending back gives nobody a right that they did not have', async () => {
  const { server, members, adviser, owner, farmId, sharedTask } = await openFarm();
  const task = await owner.get('task', await sharedTask());
  const [farm] = await owner.all('farm');
  const stranger = await server.signUp('owner');
  const before = adviser.contents();
  const stamps = { title: '2030-01-01T00:00:00Z', name: '2030-01-01T00:00:00Z' };
  const copies = [
    { entity: 'task', payload: { ...task, title: 'Rest', stamps } },
    { entity: 'task', payload: { ...task, id: randomUUID() } },
    { entity: 'farm', payload: { ...farm, id: randomUUID() } },
    { entity: 'farm', payload: { ...farm, id: randomUUID(), ownerId: stranger.user.id } },
    { entity: 'plot', payload: { ...task, id: randomUUID(), farmId, name: 'Mine' } },
    {
      entity: 'user',
      payload: { ...(await adviser.get('user', farm.adviserId)), name: 'X', stamps },
    },
  ];
  for (const sender of [members.owner, stranger]) {
    expect((await server.call('POST', '/sync/resend', sender, { copies })).status).toBe(200);
  }
  await adviser.sync();

  expect(adviser.contents()).toEqual(before);
});
