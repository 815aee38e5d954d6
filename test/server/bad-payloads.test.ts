import fc from 'fast-check';
import { ENTITIES, SCHEMAS } from '@/core/records/entities';
import { WINDOW_MS } from '@/server/accounts/throttle';
import { change } from '@/test/support/client';
import { fillFarm } from '@/test/support/farm';
import { noise, photoForm } from '@/test/support/photos';
import { PASSWORD, startServer, type TestServer } from '@/test/support/server';

const SEED = 2027;

/** Values that have broken a database, a parser or a date before. */
const AWKWARD = [
  ...[null, true, 0, -1, 1e308, 2 ** 53, 0.005, '', ' ', [], {}, [[]], [null], { toString: 1 }],
  ...[
    '\0',
    'a\0@example.com',
    '\ud800',
    '__proto__',
    'constructor',
    "'; --",
    '%',
    'x'.repeat(70_000),
  ],
  ...['2027-02-30', '0000-01-01', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
];

let server: TestServer;
let people;
let ids;
let records;
let junk: fc.Arbitrary<unknown>;

beforeAll(async () => {
  server = await startServer();
  people = [await server.signUp('owner'), await server.signUp('adviser')];
  ids = await fillFarm(server, people[0], people[1]);
  records = await server.pullAll(people[1]);
  // Real ids and real values in the wrong place get further in than noise does.
  const real = Object.values(records).flat().flatMap(Object.values);
  junk = fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.constantFrom(...real),
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  );
});
afterAll(() => server.stop());

/** Sends requests as either person. The server must not fail, and must still serve both afterwards. */
async function withstands<Input>(inputs: fc.Arbitrary<Input>, send, numRuns = 150) {
  const property = fc.asyncProperty(inputs, fc.constantFrom(...people), async (input, as) => {
    server.clock.advance(WINDOW_MS);
    const { status, body } = await send(input, as);
    expect(status).toBeLessThan(500);
    if (status >= 400)
      expect(body).toMatchObject({ message: expect.any(String), code: expect.any(String) });
  });
  await fc.assert(property, { seed: SEED, numRuns });
  for (const person of people) {
    const held = await server.pullAll(person);
    for (const entity of ENTITIES) for (const each of held[entity]) SCHEMAS[entity].parse(each);
  }
}

/** The object, with junk in one or two of its fields. */
const spoiled = (valid: object, keys = Object.keys(valid)) =>
  fc
    .dictionary(fc.constantFrom(...keys), junk, { minKeys: 1, maxKeys: 2 })
    .map((bad) => ({ ...valid, ...bad }));

const EMAIL = 'owner1@example.com';
const BODIES = {
  '/auth/signup': {
    role: 'owner',
    name: 'Rosa',
    email: 'rosa@example.com',
    password: PASSWORD,
    phone: '',
  },
  '/auth/login': { email: EMAIL, password: PASSWORD },
  '/auth/reset': { email: EMAIL, code: 'ZZZZZZ', newPassword: PASSWORD },
  '/me/password': { password: 'a guess', newPassword: PASSWORD },
  '/me/delete': { password: 'a guess' },
  '/farms/join': { code: 'ZZZZZZ', farmName: 'El Roble' },
  '/codes/redeem': { code: 'ZZZZZZ' },
  '/billing/purchase': { planId: 'monthly' },
  '/sync': { changes: [], mark: '' },
  '/sync/resend': { copies: [], mark: '' },
};

test.each(Object.entries(BODIES))('POST %s', (url, valid) =>
  withstands(
    fc.oneof(
      spoiled(valid),
      spoiled(valid),
      junk.map((value) => [value]),
    ),
    (body, as) => server.call('POST', url, as, body),
    60,
  ),
);

test.each(['/sync?since=', '/sync?mark=', '/photos/', '/visits/*/structure'])(
  '%s with any text',
  (url) =>
    withstands(fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.uuid()), (text, as) => {
      const escaped = encodeURIComponent(text);
      const isPost = url.includes('*');
      return server.call(
        isPost ? 'POST' : 'GET',
        isPost ? url.replace('*', () => escaped) : url + escaped,
        as,
      );
    }),
);

describe.each(ENTITIES)('a spoiled %s', (entity) => {
  const items = () =>
    fc
      .tuple(
        spoiled(records[entity][0], [...Object.keys(SCHEMAS[entity].shape), 'stamps', 'seal']),
        fc.boolean(),
      )
      .map(([{ id, ...fields }, isNew]) => change(entity, isNew ? fields : { id, ...fields }));

  test('in a push', () =>
    withstands(
      items().chain((item) =>
        fc.oneof(
          fc.constant(item),
          fc.constant(item),
          spoiled(item, [...Object.keys(item), 'actionId', 'basis']),
        ),
      ),
      (item, as) => server.call('POST', '/sync', as, { changes: [item] }),
    ));

  test('in a resend', () =>
    withstands(items(), (item, as) => server.call('POST', '/sync/resend', as, { copies: [item] })));
});

describe('an upload', () => {
  test('with spoiled fields', () =>
    withstands(
      spoiled({ farmId: ids.farm }, [
        'id',
        'farmId',
        'placeId',
        'tags',
        'note',
        'takenAt',
        'file',
        '__proto__',
      ]),
      async (fields, as) => {
        const texts = Object.entries(fields).map(([key, value]) => [
          key,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]);
        return server.call('POST', '/photos', as, await photoForm(Object.fromEntries(texts)));
      },
    ));

  test('with bytes changed or cut off', async () => {
    const whole = new Response(await photoForm({ farmId: ids.farm }, await noise(8, 8)));
    const bytes = Buffer.from(await whole.arrayBuffer());
    const place = fc.nat(bytes.length);
    await withstands(
      fc.tuple(fc.array(fc.tuple(place, fc.nat(255))), fc.option(place, { freq: 2 })),
      async ([edits, cut], { token }) => {
        const payload = Buffer.from(bytes.subarray(0, cut ?? undefined));
        for (const [index, byte] of edits) payload[index] = byte;
        const headers = {
          authorization: `Bearer ${token}`,
          'content-type': whole.headers.get('content-type'),
        };
        const answer = await server.app.inject({
          method: 'POST',
          url: '/photos',
          headers,
          payload,
        });
        return { status: answer.statusCode, body: answer.json() };
      },
    );
  });

  test.each([
    ['application/json', '{"file":"x"}'],
    ['multipart/form-data', 'no boundary'],
    ['application/json', ''],
  ])('sent as %s %j is refused', async (type, payload) => {
    const headers = { authorization: `Bearer ${people[0].token}`, 'content-type': type };
    expect(
      (await server.app.inject({ method: 'POST', url: '/photos', headers, payload })).statusCode,
    ).toBe(400);
  });
});
