import { countSignUp, MAX_TRIES, WINDOW_MS } from '@/server/accounts/throttle';
import { PASSWORD, startServer, type Member, type TestServer } from '@/test/support/server';

// Requests are injected, so these addresses are only labels.
const [VILLAGE, TOWN, PROXY] = ['192.0.2.1', '192.0.2.2', '192.0.2.99'];

let server: TestServer;
let owner: Member;
let neighbour: Member;

beforeEach(async () => {
  server = await startServer({ env: { TRUST_PROXY: PROXY } });
  owner = await server.signUp('owner');
  neighbour = await server.signUp('owner');
});
afterEach(() => server.stop());

async function post(url, { token }, body, remoteAddress = VILLAGE, headers = {}) {
  headers = { ...headers, authorization: `Bearer ${token}` };
  return (await server.app.inject({ method: 'POST', url, body, remoteAddress, headers }))
    .statusCode;
}

const signIn = (member, password, ...from) =>
  post('/auth/login', member, { email: member.user.email, password }, ...from);

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

/** Wrong for every one of these calls. */
const wrong = ({ user: { email } }) => ({
  email,
  role: 'owner',
  name: 'Luis',
  password: 'a wrong guess',
  newPassword: PASSWORD,
  code: 'ZZZZZZ',
  farmName: 'El Roble',
});

test.each([
  ['/auth/signup', 409],
  ['/auth/login', 401],
  ['/auth/reset', 404],
  ['/farms/join', 404],
  ['/codes/redeem', 404],
  ['/me/password', 403],
  ['/me/delete', 403],
])('guesses at %s stop for a while, for that person only', async (url, refusal) => {
  const guess = (member) => post(url, member, wrong(member));
  const statuses = await times(MAX_TRIES.guesses + 3, () => guess(owner));
  expect(statuses.sort()).toEqual([...Array(MAX_TRIES.guesses).fill(refusal), 429, 429, 429]);

  expect(await guess(neighbour)).toBe(refusal);
  server.clock.advance(WINDOW_MS);
  expect(await guess(owner)).toBe(refusal);
});

test('a right answer neither uses a try nor wins one back', async () => {
  const adviser = await server.signUp('adviser');
  for (let round = 0; round < MAX_TRIES.guesses; round++) {
    await server.join(owner, adviser, `Farm ${round}`);
    expect(await post('/farms/join', owner, wrong(owner))).toBe(404);
  }
  await expect(server.join(owner, adviser)).rejects.toThrow('Too many tries');
});

test('guessing from one address does not lock the person out elsewhere', async () => {
  await times(MAX_TRIES.guessesFromAnywhere + 1, () => signIn(owner, 'a guess', TOWN));
  expect([await signIn(owner, PASSWORD, TOWN), await signIn(owner, PASSWORD)]).toEqual([429, 200]);
});

test('guessing from many addresses is stopped too', async () => {
  const guess = (index) =>
    post('/auth/login', owner, { ...wrong(owner), email: 'a@example.com' }, `198.51.100.${index}`);
  const statuses = await times(MAX_TRIES.guessesFromAnywhere + 1, guess);
  expect(statuses.filter((status) => status === 429)).toHaveLength(1);
});

test('a flood of new accounts is stopped, but not signing in', async () => {
  for (let count = 0; count < MAX_TRIES.signUps; count++)
    await countSignUp(server.services, VILLAGE);
  const body = { ...wrong(owner), email: 'new@example.com' };
  expect(await post('/auth/signup', owner, body)).toBe(429);
  expect(await post('/auth/signup', owner, body, TOWN)).toBe(200);
  expect(await signIn(owner, PASSWORD)).toBe(200);
});

test('X-Forwarded-For is believed only from the proxy', async () => {
  await times(MAX_TRIES.guesses, () => signIn(owner, 'a guess'));
  const via = (sender, client) => signIn(owner, PASSWORD, sender, { 'x-forwarded-for': client });
  expect(await via(VILLAGE, TOWN)).toBe(429);
  expect(await via(PROXY, `${TOWN}, ${VILLAGE}`)).toBe(429);
  expect(await via(PROXY, TOWN)).toBe(200);
});
