import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@/core/limits';
import { webApp } from '@/server/http/web';
import { PASSWORD, startServer, type TestServer } from '@/test/support/server';

const SCRIPT = '/_expo/static/js/entry-0a1b.js';

let server: TestServer;
let log: string;

beforeEach(async () => {
  log = '';
  server = await startServer({
    env: { LOG_LEVEL: 'info' },
    logs: { write: (line) => (log += line) },
  });
  const { DATA_DIR } = server.services.settings;
  const root = join(DATA_DIR, 'web');
  mkdirSync(join(root, '_expo/static/js'), { recursive: true });
  writeFileSync(join(root, 'index.html'), 'the page');
  writeFileSync(join(root, SCRIPT), 'start();'.repeat(500));
  writeFileSync(join(DATA_DIR, 'private.txt'), 'private');
  server.app.register(webApp, { root });
});
afterEach(() => server.stop());

const get = (url, headers = {}) => server.app.inject({ url, headers });

describe('the web app', () => {
  test.each(['/', '/farm/1', '/visit/1/review?from=route'])('is the page at %s', async (url) => {
    const { body, headers } = await get(url, { accept: 'text/html' });
    expect(body).toBe('the page');
    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=0',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-embedder-policy': 'require-corp',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval'"),
    });
  });

  test('has its hashed files compressed and cached for good', async () => {
    const { rawPayload, headers } = await get(SCRIPT, { 'accept-encoding': 'gzip' });
    expect(gunzipSync(rawPayload).toString()).toMatch(/^start/);
    expect(headers['cache-control']).toContain('immutable');
  });

  test.each(['/nothing', '/assets/gone.png', '/..%2fprivate.txt', '/assets/%00', '/%zz'])(
    'does not answer for %s',
    async (url) => {
      const answer = await get(url);
      expect([400, 404]).toContain(answer.statusCode);
      expect(answer.json()).toMatchObject({ message: expect.any(String) });
    },
  );
});

describe('a request body', () => {
  async function send(payload, headers = {}) {
    const { token } = await server.signUp('owner');
    headers = { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...headers };
    const answer = await server.app.inject({
      method: 'POST',
      url: '/billing/purchase',
      payload,
      headers,
    });
    return { status: answer.statusCode, ...answer.json() };
  }
  const padded = (bytes) => '{"planId":"yearly"}'.padEnd(bytes);
  const GZIP = { 'content-encoding': 'gzip' };
  const TOO_BIG = { status: 413, message: 'The request is too big: 8 MB at most' };

  test('may be compressed, up to the limit', async () => {
    expect((await send(gzipSync(padded(LIMITS.bodyBytes)), GZIP)).status).toBe(200);
  });

  test('is refused past the limit', async () => {
    expect(await send(padded(LIMITS.bodyBytes + 1))).toMatchObject(TOO_BIG);
  });

  test('is refused when it inflates past the limit', async () => {
    expect(await send(gzipSync(padded(LIMITS.bodyBytes + 1)), GZIP)).toMatchObject(TOO_BIG);
  });

  test.each([
    ['{"planId":', {}],
    ['not gzip', GZIP],
    ['{}', { 'content-encoding': 'unheard-of' }],
    ['<plan/>', { 'content-type': 'application/xml' }],
  ])('such as %s with %j is not valid', async (payload, headers) => {
    expect(await send(payload, headers)).toMatchObject({ status: 400, code: 'invalid' });
  });
});

test('the OpenAPI document comes from the schemas', async () => {
  const { paths } = (await get('/openapi.json')).json();
  const signUp = paths['/auth/signup'].post;
  const { schema } = signUp.requestBody.content['application/json'];
  expect(schema.properties.name.maxLength).toBe(LIMITS.name);
  expect([signUp.security, paths['/me'].get.security]).toEqual([[], [{ session: [] }]]);
  const form = paths['/photos'].post.requestBody.content['multipart/form-data'].schema;
  expect(form.required).toEqual(['file', 'farmId']);
});

test('logs hold no secret and no farm text, even of a fault', async () => {
  const adviser = await server.signUp('adviser');
  const owner = await server.signUp('owner');
  const farm = await server.join(owner, adviser, 'Esperanza');
  await get('/clients?search=Esperanza');
  await server.db
    .updateTable('records')
    .set({ data: 'Esperanza' })
    .where('id', '=', farm.id)
    .execute();
  await expect(server.join(owner, adviser, 'Esperanza')).rejects.toThrow(
    'The server had a problem',
  );

  expect(log).toMatch(/"url":"\/farms\/join".*SyntaxError.*Request failed/);
  for (const secret of [
    PASSWORD,
    owner.token,
    owner.user.email,
    adviser.user.inviteCode,
    'Esperanza',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('health fails when the database does', async () => {
  expect((await get('/health')).statusCode).toBe(200);
  await server.db.destroy();
  expect((await get('/health')).statusCode).toBe(500);
});
