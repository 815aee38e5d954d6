import { PHOTO_SIZES } from '@/core/photos';
import { listTables } from '@/server/db/copy';
import { openSqlite } from '@/server/db/open';
import { fileName } from '@/server/photos/photos';
import { fillFarm, TRANSCRIPT } from '@/test/support/farm';
import { PASSWORD, startServer, type Member, type TestServer } from '@/test/support/server';

let server: TestServer;
let adviser: Member;
let owner: Member;
let ids;

beforeEach(async () => {
  server = await startServer();
  adviser = await server.signUp('adviser', { name: 'Ana Rojas', phone: '+573001234567' });
  owner = await server.signUp('owner', { name: 'Luis Mora', phone: '+573007654321' });
  ids = await fillFarm(server, owner, adviser);
});
afterEach(() => server.stop());

const leave = (member, password = PASSWORD) =>
  server.call('POST', '/me/delete', member, { password });

async function everythingStored() {
  // On PostgreSQL, introspection would walk the schemas that other tests are dropping.
  const blank = await openSqlite(':memory:');
  const tables = await listTables(blank).finally(() => blank.destroy());
  const rows = tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute());
  return JSON.stringify(await Promise.all(rows));
}

async function countFiles(farmId, id) {
  const files = PHOTO_SIZES.map((size) =>
    server.services.files.get(fileName({ farmId, id }, size)),
  );
  return (await Promise.all(files)).filter(Boolean).length;
}

describe('downloading my data', () => {
  test('gives the account and every record that it sees', async () => {
    const { body } = await server.call('GET', '/me/export', adviser);
    expect(body.account).toEqual(adviser.user);
    for (const [entity, id] of Object.entries(ids))
      expect(body.records[entity]).toMatchObject([{ id }]);
    expect(body.records.visit[0].transcript).toBe(TRANSCRIPT);
  });

  test("gives an owner no transcript, draft or adviser's email", async () => {
    const text = JSON.stringify((await server.call('GET', '/me/export', owner)).body);
    expect(text).toContain('Leaf rust');
    for (const hidden of [TRANSCRIPT, 'sortedLength', adviser.user.email])
      expect(text).not.toContain(hidden);
  });
});

describe('deleting my account', () => {
  test('needs the password', async () => {
    expect(await leave(owner, 'a guess')).toMatchObject({
      status: 403,
      body: { code: 'wrongPassword' },
    });
    expect((await server.call('GET', '/me', owner)).status).toBe(200);
  });

  test.each(['adviser', 'owner'])("leaves the farm's history, without the %s", async (role) => {
    const [leaver, other] = role === 'adviser' ? [adviser, owner] : [owner, adviser];
    const { user: _, ...history } = await server.pullAll(other);
    const { cursor } = (await server.call('GET', '/sync', other)).body;
    await leave(leaver);

    const { user, ...after } = await server.pullAll(other);
    expect(after).toEqual(history);
    expect((await server.call('GET', `/photos/${ids.photo}`, other)).status).toBe(200);
    const { records } = (await server.call('GET', `/sync?since=${cursor}`, other)).body;
    expect(records.user).toMatchObject([
      { id: leaver.user.id, name: '', phone: '', deletedAt: expect.any(String) },
    ]);

    const stored = await everythingStored();
    for (const detail of ['name', 'phone', 'email'])
      expect(stored).not.toContain(leaver.user[detail]);
    expect(stored.includes(TRANSCRIPT)).toBe(role === 'owner');
  });

  test('ends its sessions and its code, and frees the email for a stranger to the farm', async () => {
    await leave(adviser);
    expect((await server.call('GET', '/me', adviser)).status).toBe(401);
    await expect(server.join(owner, adviser, 'Another')).rejects.toThrow('Code not found');
    const newcomer = await server.signUp('adviser', { email: adviser.user.email });
    expect((await server.pullAll(newcomer)).farm ?? []).toEqual([]);
  });

  test('erases a farm that only the adviser saw', async () => {
    const farmId = await server.save(adviser, 'farm', { name: 'El Roble', contactName: 'Rosa' });
    const photoId = await server.upload(adviser, farmId);
    expect(await countFiles(farmId, photoId)).toBe(2);
    await leave(adviser);
    expect(await everythingStored()).not.toMatch(/El Roble|Rosa/);
    expect(await countFiles(farmId, photoId)).toBe(0);
  });

  test("erases a farm once both have left, and nobody else's", async () => {
    const neighbour = await server.signUp('owner');
    const kept = await server.join(neighbour, adviser, 'El Roble');
    await leave(owner);
    await leave(adviser);
    expect(await everythingStored()).not.toContain(ids.farm);
    expect(await countFiles(ids.farm, ids.photo)).toBe(0);
    expect((await server.pullAll(neighbour)).farm).toMatchObject([{ id: kept.id }]);
  });
});
