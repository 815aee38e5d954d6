import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_TRIES } from '@/server/accounts/throttle';
import { PASSWORD } from '@/test/support/client';
import { install, type Installation } from '@/test/support/processes';

let site: Installation;

beforeEach(async () => {
  site = await install();
});
afterEach(() => site.remove());

/** Both start at the same moment, on a database that does not exist yet. */
const twoServers = () => Promise.all([site.serve(), site.serve()]);

test('two processes share sessions, records and photos', async () => {
  const [first, second] = await twoServers();
  const adviser = await first.signUp('adviser');
  const owner = await second.signUp('owner');
  const farm = await first.join(owner, adviser);
  const photoId = await second.upload(adviser, farm.id);
  expect((await first.call('GET', `/photos/${photoId}`, owner)).status).toBe(200);
});

test('of two people who redeem one gift code at once, one gets it', async () => {
  const servers = await twoServers();
  const people = [await servers[0].signUp('owner'), await servers[1].signUp('adviser')];
  const codes = (await site.run('gift-codes', '--days', '30', '--count', '20')).out.split('\n');
  expect(codes).toHaveLength(20);

  for (const code of codes) {
    const answers = await Promise.all(
      servers.map((server, index) => server.call('POST', '/codes/redeem', people[index], { code })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('wrong guesses add up across processes', async () => {
  const servers = await twoServers();
  const guesses = Array.from({ length: MAX_TRIES.guesses * 2 }, (_, index) =>
    servers[index % 2].call('POST', '/auth/login', undefined, {
      email: 'ana@example.com',
      password: 'a guess',
    }),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);
  expect(statuses.filter((status) => status === 401)).toHaveLength(MAX_TRIES.guesses);
  expect(statuses.filter((status) => status === 429)).toHaveLength(MAX_TRIES.guesses);
});

test('the server listens on loopback, and on SIGTERM finishes the request under way', async () => {
  const server = await site.serve();
  expect(server.address).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  const { email } = (await server.signUp('owner')).user;

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.address}/auth/login`, { method: 'POST', headers });
  await once(slow, 'continue');
  const stopped = server.stop();
  setTimeout(() => slow.end(JSON.stringify({ email, password: PASSWORD })), 200);

  const [answer] = await once(slow, 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});

test('a signal that comes twice, as under npm start, does not cut a request off', async () => {
  const server = await site.serve();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.address}/auth/login`, { method: 'POST', headers });
  await once(slow, 'continue');
  const stopped = server.stop('SIGINT');
  // The port closes once the first signal has been handled.
  while (await fetch(`${server.address}/health`).catch(() => null));
  process.kill(server.pid, 'SIGINT');
  slow.end(JSON.stringify({ email: 'ana@example.com', password: PASSWORD }));

  const [answer] = await once(slow, 'response');
  expect(answer.resume().statusCode).toBe(401);
  expect(await stopped).toBe(0);
});

test('the operator issues a password reset while the server runs', async () => {
  const server = await site.serve();
  const { email } = (await server.signUp('owner')).user;
  const { out: code } = await site.run('reset-password', email.toUpperCase());
  const body = { email, code, newPassword: 'a new password' };
  expect((await server.call('POST', '/auth/reset', undefined, body)).status).toBe(200);
});

test.each([
  [['reset-password', 'nobody@example.com'], 'No account has the email nobody@example.com'],
  [['gift-codes', '--days', '1.5'], 'a whole number from 1 to 3650'],
  [['restore', 'no-such-folder'], 'no-such-folder is not a backup'],
  [['bakcup'], 'error:'],
])('%j fails and says why', async (args, reason) => {
  await (await site.serve()).stop();
  expect(await site.run(...args)).toEqual({
    status: 1,
    out: '',
    error: expect.stringContaining(reason),
  });
});
