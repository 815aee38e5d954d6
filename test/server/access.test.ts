import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { ENTITIES } from '@/core/records/entities';
import { mintGiftCodes } from '@/server/billing/premium';
import { change } from '@/test/support/client';
import { fillFarm, TRANSCRIPT } from '@/test/support/farm';
import { photoForm } from '@/test/support/photos';
import { PASSWORD, startServer, type TestServer } from '@/test/support/server';

/** The columns of every table below. The strangers share a farm of their own. */
const CALLERS = ['nobody', 'owner', 'adviser', 'otherOwner', 'otherAdviser'];

const ANYONE = [200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200];
const BOTH_PARTIES = [401, 200, 200, 404, 404];
const ITS_ADVISER = [401, 403, 200, 404, 404];

let server: TestServer;
let people;
let ids;
let otherIds;

const routes = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const each of [method].flat()) routes.add(`${each.replace('HEAD', 'GET')} ${url}`);
  }),
);

beforeEach(async () => {
  server = await startServer();
  const roles = {
    owner: 'owner',
    adviser: 'adviser',
    otherOwner: 'owner',
    otherAdviser: 'adviser',
  };
  people = {};
  for (const [name, role] of Object.entries(roles)) people[name] = await server.signUp(role);
  ids = { ...(await fillFarm(server, people.owner, people.adviser)), user: people.owner.user.id };
  otherIds = await fillFarm(server, people.otherOwner, people.otherAdviser);
});
afterEach(() => server.stop());

const allRecords = () => server.db.selectFrom('records').selectAll().orderBy('id').execute();

/** Each caller's status, in the order of the columns. A refusal must change and reveal nothing. */
async function statusesOf(act) {
  const statuses = [];
  for (const name of CALLERS) {
    const before = await allRecords();
    const { status, body } = await act(people[name]);
    if (status >= 400) expect(await allRecords()).toEqual(before);
    if (name !== 'adviser' && name !== 'otherAdviser')
      expect(JSON.stringify(body)).not.toContain(TRANSCRIPT);
    if (name !== 'adviser' && name !== 'owner') {
      for (const id of Object.values(ids)) expect(JSON.stringify(body)).not.toContain(id);
    }
    statuses.push(status);
  }
  return statuses;
}

async function push(as, item) {
  const { status, body } = await server.call('POST', '/sync', as, { changes: [item] });
  return { status: body.results?.[0].status ?? status, body };
}

describe('endpoints', () => {
  const newcomer = () => ({
    role: 'owner',
    name: 'Rosa',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });
  const credentials = () => ({ email: people.otherOwner.user.email, password: PASSWORD });

  /** Each route's statuses, and the body and `:id` that it is called with. */
  const TABLE = {
    'GET /health': [ANYONE],
    'GET /openapi.json': [ANYONE],
    'POST /auth/signup': [ANYONE, newcomer],
    'POST /auth/login': [ANYONE, credentials],
    'POST /auth/reset': [
      [404, 404, 404, 404, 404],
      () => ({ ...credentials(), code: 'ZZZZZZ', newPassword: PASSWORD }),
    ],
    'POST /auth/logout': [SIGNED_IN],
    'GET /me': [SIGNED_IN],
    'GET /me/export': [SIGNED_IN],
    'POST /me/invite-code': [[401, 403, 200, 403, 200]],
    'POST /me/password': [SIGNED_IN, () => ({ password: PASSWORD, newPassword: PASSWORD })],
    'POST /me/delete': [SIGNED_IN, () => ({ password: PASSWORD })],
    'POST /billing/purchase': [SIGNED_IN, () => ({ planId: 'monthly' })],
    'POST /codes/redeem': [
      SIGNED_IN,
      async () => ({ code: (await mintGiftCodes(server.db, 1))[0] }),
    ],
    'POST /farms/join': [
      [401, 200, 403, 200, 403],
      () => ({ code: people.adviser.user.inviteCode, farmName: 'New' }),
    ],
    'GET /sync': [SIGNED_IN],
    'POST /sync': [SIGNED_IN, () => ({ changes: [] })],
    'POST /sync/resend': [SIGNED_IN, () => ({ copies: [] })],
    'POST /visits/:id/structure': [ITS_ADVISER, undefined, 'visit'],
    'POST /photos': [BOTH_PARTIES, () => photoForm({ farmId: ids.farm })],
    'GET /photos/:id': [BOTH_PARTIES, undefined, 'photo'],
    'GET /photos/:id/thumbnail': [BOTH_PARTIES, undefined, 'photo'],
  };

  test('every route has a row', async () => {
    expect([...routes].sort()).toEqual(Object.keys(TABLE).sort());
  });

  test.each(Object.entries(TABLE))('%s', async (route, [expected, body, entity]) => {
    const [method, url] = route.replace(':id', ids[entity]).split(' ');
    expect(await statusesOf(async (as) => server.call(method, url, as, await body?.()))).toEqual(
      expected,
    );
  });
});

describe('entities', () => {
  const NEVER = [401, 403, 403, 403, 403];
  const ADD_TO_FARM = [401, 403, 200, 403, 404];
  const FIXED = [401, 403, 403, 404, 404];
  const name = { name: 'Changed' };
  const remove = { deletedAt: '2027-01-01T00:00:00.000Z' };
  const task = { title: 'Prune', dueDate: '2027-02-01' };
  const purchase = { product: 'urea', quantity: 1, unit: 'bag' };

  const TABLE = [
    ['user', 'create', name, NEVER],
    ['user', 'edit', name, [401, 200, 404, 404, 404]],
    ['farm', 'create', name, [401, 403, 200, 403, 200]],
    ['farm', 'edit', { crop: 'Coffee' }, BOTH_PARTIES],
    ['farm', 'edit', { contactName: 'Rosa' }, ITS_ADVISER],
    ['farm', 'edit', remove, FIXED],
    ['plot', 'create', name, ADD_TO_FARM],
    ['plot', 'edit', name, ITS_ADVISER],
    ['plot', 'edit', remove, ITS_ADVISER],
    ['storehouse', 'create', name, ADD_TO_FARM],
    ['storehouse', 'edit', name, ITS_ADVISER],
    ['storehouse', 'edit', remove, ITS_ADVISER],
    ['visit', 'create', { scheduledFor: '2027-02-01' }, ADD_TO_FARM],
    ['visit', 'edit', { diagnosis: 'Healthy' }, ITS_ADVISER],
    ['visit', 'edit', { transcript: 'other words' }, ITS_ADVISER],
    ['visit', 'edit', remove, ITS_ADVISER],
    ['purchaseItem', 'create', purchase, ADD_TO_FARM],
    ['purchaseItem', 'edit', { boughtAt: '2027-01-01T00:00:00.000Z' }, BOTH_PARTIES],
    ['purchaseItem', 'edit', { quantity: 99 }, FIXED],
    ['purchaseItem', 'edit', remove, ITS_ADVISER],
    ['task', 'create', task, ADD_TO_FARM],
    ['task', 'edit', { status: 'could_not', reason: 'Rain' }, BOTH_PARTIES],
    ['task', 'edit', task, ITS_ADVISER],
    ['task', 'edit', remove, ITS_ADVISER],
    ['photo', 'create', {}, NEVER],
    ['photo', 'edit', { note: 'Rust' }, BOTH_PARTIES],
    ['photo', 'edit', remove, BOTH_PARTIES],
  ];

  test('every entity has rows', () => {
    for (const action of ['create', 'edit']) {
      const listed = TABLE.filter((row) => row[1] === action).map(([entity]) => entity);
      expect([...new Set(listed)]).toEqual(ENTITIES);
    }
  });

  test.each(TABLE)('%s: %s %j', async (entity, action, fields, expected) => {
    const target =
      action === 'edit' ? { id: ids[entity] } : { farmId: ids.farm, visitId: ids.visit };
    expect(await statusesOf((as) => push(as, change(entity, { ...target, ...fields })))).toEqual(
      expected,
    );
  });

  test('the two parties see the same records, and of each other only name and phone', async () => {
    for (const [viewer, other] of [
      [people.owner, people.adviser],
      [people.adviser, people.owner],
    ]) {
      const { user, ...records } = await server.pullAll(viewer);
      for (const entity of ENTITIES.slice(1))
        expect(records[entity]).toMatchObject([{ id: ids[entity] }]);
      const { id, name, phone } = other.user;
      const blanks = { updatedAt: expect.any(String), deletedAt: null, voiceAssistant: false };
      expect(user.filter((each) => each.id !== viewer.user.id)).toEqual([
        { id, name, phone, ...blanks },
      ]);
    }
  });
});

describe('forgeries', () => {
  const recordsOfFarm = async () => (await allRecords()).filter((row) => row.ownerId === ids.user);

  test.each(ENTITIES)("a stranger cannot take over a %s's id", async (entity) => {
    const before = await recordsOfFarm();
    const { otherAdviser: stranger } = people;
    const mine = await server.pullAll(stranger);
    const stamps = { created: '2020-01-01T00:00:00.000Z', name: new Date().toISOString() };
    for (const claimed of ENTITIES) {
      const item = change(claimed, { ...mine[claimed][0], id: ids[entity], stamps });
      await push(stranger, { ...item, create: true });
      await server.call('POST', '/sync/resend', stranger, { copies: [item] });
    }
    const form = await photoForm({ id: ids[entity], farmId: otherIds.farm });
    expect((await server.call('POST', '/photos', stranger, form)).status).toBe(403);

    expect(await recordsOfFarm()).toEqual(before);
    expect(JSON.stringify(await server.pullAll(stranger))).not.toContain(ids[entity]);
  });

  test("a record cannot point into another's farm, or move there", async () => {
    const { otherAdviser: stranger } = people;
    const task = { farmId: otherIds.farm, title: 'Prune', dueDate: '2027-02-01' };
    const form = await photoForm({ farmId: otherIds.farm, placeId: ids.plot });
    const answers = [
      await push(stranger, change('task', { ...task, visitId: ids.visit })),
      await push(stranger, change('task', { ...task, previousId: ids.task })),
      await push(stranger, change('task', { id: otherIds.task, placeId: ids.plot })),
      await server.call('POST', '/photos', stranger, form),
      await push(stranger, change('task', { id: otherIds.task, farmId: ids.farm })),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 403]);
  });

  test("an adviser cannot put a farm into someone's account", async () => {
    const forged = { name: 'Planted', ownerId: ids.user, seal: 'a'.repeat(32) };
    await push(people.otherAdviser, change('farm', forged));
    const copies = [change('farm', { ...forged, adviserId: people.otherAdviser.user.id })];
    await server.call('POST', '/sync/resend', people.otherAdviser, { copies });
    expect((await server.pullAll(people.owner)).farm).toMatchObject([{ id: ids.farm }]);
  });

  test.each(['owner', 'adviser'])("the %s cannot set the server's fields", async (role) => {
    const { user } = people[role];
    const stranger = people.otherOwner.user.id;
    const far = '2099-01-01T00:00:00.000Z';
    const account = {
      role: 'admin',
      email: 'x@example.com',
      inviteCode: 'ABCDEF',
      trialStart: far,
      premiumUntil: far,
    };
    const links = { ownerId: stranger, adviserId: stranger, uploaderId: stranger, remoteUrl: '/x' };
    const before = await allRecords();

    for (const [entity, id] of Object.entries({ ...ids, user: user.id })) {
      const stamps = Object.fromEntries(
        Object.keys({ ...account, ...links }).map((key) => [key, far]),
      );
      const item = change(entity, { id, ...account, ...links, stamps });
      await push(people[role], item);
      await server.call('POST', '/sync/resend', people[role], { copies: [item] });
    }
    expect(await allRecords()).toEqual(before);
    expect((await server.call('GET', '/me', people[role])).body).toEqual(user);
  });
});
