import { startServer, type Member, type TestServer } from '@/test/support/server';

let server: TestServer;
let adviser: Member;
let owner: Member;

beforeEach(async () => {
  server = await startServer();
  adviser = await server.signUp('adviser');
  owner = await server.signUp('owner');
});
afterEach(() => server.stop());

const join = (code, farmName, as = owner) =>
  server.call('POST', '/farms/join', as, { code, farmName });

test('a code works in any case, with spaces and dashes', async () => {
  const typed = adviser.user.inviteCode.toLowerCase().replace(/^(...)/, ' $1 - ');
  expect((await join(typed, ' El Roble ')).body).toMatchObject({
    name: 'El Roble',
    ownerId: owner.user.id,
    adviserId: adviser.user.id,
    hectares: null,
  });
});

test('an unknown code is not found', async () => {
  expect(await join('ZZZZZZ', 'El Roble')).toMatchObject({
    status: 404,
    body: { message: 'Code not found' },
  });
});

test('the same name is already linked, whatever its case, accents and spacing', async () => {
  await server.join(owner, adviser, 'San José');
  expect(await join(adviser.user.inviteCode, 'san  JOSE')).toMatchObject({
    status: 409,
    body: { message: 'Already linked' },
  });
});

test('another name, adviser or owner makes another farm', async () => {
  const farms = [
    await server.join(owner, adviser, 'San José'),
    await server.join(owner, adviser, 'San Juan'),
    await server.join(owner, await server.signUp('adviser'), 'San José'),
    await server.join(await server.signUp('owner'), adviser, 'San José'),
  ];
  expect(new Set(farms.map(({ id }) => id)).size).toBe(4);
});

test('a double tap links one farm', async () => {
  const answers = await Promise.all([1, 2].map(() => join(adviser.user.inviteCode, 'El Roble')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});
