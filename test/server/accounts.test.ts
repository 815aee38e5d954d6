import { DAY_MS } from '@/core/days';
import { issueResetCode } from '@/server/accounts/passwords';
import { PASSWORD, startServer, type Member, type TestServer } from '@/test/support/server';

const NOW = '2027-03-10T12:00:00.000Z';
const NEW_PASSWORD = 'a new password';

let server: TestServer;
let adviser: Member;

beforeEach(async () => {
  server = await startServer({ now: NOW });
  adviser = await server.signUp('adviser', { email: ' Ana@Example.com ', phone: '+573001234567' });
});
afterEach(() => server.stop());

const signIn = (password, email = 'ana@example.com') =>
  server.call('POST', '/auth/login', undefined, { email, password });
const statusOfMe = async (member) => (await server.call('GET', '/me', member)).status;

describe('signing up', () => {
  test('starts the trial, and gives an adviser a code', async () => {
    expect((await server.call('GET', '/me', adviser)).body).toEqual({
      id: adviser.user.id,
      role: 'adviser',
      name: 'adviser 1',
      phone: '+573001234567',
      email: 'ana@example.com',
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      trialStart: NOW,
      premiumUntil: null,
      voiceAssistant: false,
    });
  });

  test('ignores the fields that only the server sets', async () => {
    const forged = {
      premiumUntil: '2099-01-01T00:00:00Z',
      inviteCode: 'ABCDEF',
      id: adviser.user.id,
    };
    const { user } = await server.signUp('owner', forged);
    expect(user).toMatchObject({ premiumUntil: null, inviteCode: null });
    expect(user.id).not.toBe(adviser.user.id);
  });

  const valid = { role: 'owner', name: 'Luis', email: 'luis@example.com', password: PASSWORD };
  const signUp = (fields) =>
    server.call('POST', '/auth/signup', undefined, { ...valid, ...fields });

  test.each([
    [{ email: 'ANA@example.com' }, 409, { code: 'emailTaken', field: 'email' }],
    [{ email: 'luis' }, 400, { code: 'notEmail', field: 'email' }],
    [{ name: '  ' }, 400, { message: 'name is missing' }],
    [{ password: 'short' }, 400, { code: 'tooShort', field: 'password', limit: 8 }],
    [{ role: 'admin' }, 400, { field: 'role' }],
  ])('with %j is refused', async (fields, status, body) => {
    expect(await signUp(fields)).toMatchObject({ status, body });
  });

  test('twice at once makes one account', async () => {
    const answers = await Promise.all([signUp({}), signUp({})]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('signing in', () => {
  test('answers a wrong password and an unknown email alike', async () => {
    const refusal = await signIn('wrong password');
    expect(refusal).toMatchObject({ status: 401, body: { message: 'Wrong email or password' } });
    expect(await signIn(PASSWORD, 'nobody@example.com')).toEqual(refusal);
  });

  test('takes either spelling of an accented password', async () => {
    const { user } = await server.signUp('owner', { password: 'contrase\u00f1a' });
    expect((await signIn('contrasen\u0303a', user.email)).status).toBe(200);
  });

  test('gives a session of its own, which signing out ends', async () => {
    const second = await server.signIn(adviser);
    await server.call('POST', '/auth/logout', second);
    expect([await statusOfMe(second), await statusOfMe(adviser)]).toEqual([401, 200]);
  });
});

test('the database holds no password, token or reset code', async () => {
  const code = (await issueResetCode(server.services, adviser.user.email)).replaceAll('-', '');
  const tables = ['accounts', 'sessions', 'resetCodes'] as const;
  const rows = await Promise.all(
    tables.map((name) => server.db.selectFrom(name).selectAll().execute()),
  );
  const stored = JSON.stringify(rows);
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, adviser.token, code]) expect(stored).not.toContain(secret);
});

test('a regenerated code replaces the old one', async () => {
  const owner = await server.signUp('owner');
  const { body: user } = await server.call('POST', '/me/invite-code', adviser);
  await expect(server.join(owner, adviser)).rejects.toThrow('Code not found');
  expect((await server.join(owner, { ...adviser, user })).adviserId).toBe(user.id);
});

describe('changing the password', () => {
  const change = (password) =>
    server.call('POST', '/me/password', adviser, { password, newPassword: NEW_PASSWORD });

  test('ends the other sessions and the old password', async () => {
    const other = await server.signIn(adviser);
    await change(PASSWORD);
    expect([await statusOfMe(adviser), await statusOfMe(other)]).toEqual([200, 401]);
    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('needs the current one, and a wrong one does not look like an ended session', async () => {
    expect(await change('a guess')).toMatchObject({ status: 403, body: { field: 'password' } });
    expect((await signIn(PASSWORD)).status).toBe(200);
  });
});

describe('a reset code', () => {
  const issue = () => issueResetCode(server.services, adviser.user.email);
  const reset = (code, email = adviser.user.email) =>
    server.call('POST', '/auth/reset', undefined, { email, code, newPassword: NEW_PASSWORD });

  test('sets the password once, signs in and ends every earlier session', async () => {
    const code = await issue();
    const { body } = await reset(code.toLowerCase());
    expect([await statusOfMe(body), await statusOfMe(adviser)]).toEqual([200, 401]);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    expect((await reset(code)).body.message).toBe('Code not found');
  });

  test('does not work for another account, after a newer one, or after a day', async () => {
    const [older, newer] = [await issue(), await issue()];
    expect((await reset(newer, (await server.signUp('owner')).user.email)).status).toBe(404);
    expect((await reset(older)).status).toBe(404);
    server.clock.advance(DAY_MS);
    expect((await reset(newer)).status).toBe(404);
  });
});
