import { mintGiftCodes } from '@/server/billing/premium';
import { startServer, type Member, type TestServer } from '@/test/support/server';

let server: TestServer;
let owner: Member;

beforeEach(async () => {
  server = await startServer({ now: '2027-05-31T12:00:00Z' });
  owner = await server.signUp('owner');
});
afterEach(() => server.stop());

const buy = (planId) => server.call('POST', '/billing/purchase', owner, { planId });
const redeem = (code, as = owner) => server.call('POST', '/codes/redeem', as, { code });
const lastDay = ({ body }) => body.premiumUntil.slice(0, 10);

test.each([
  ['monthly', '2027-06-30'],
  ['halfYear', '2027-11-30'],
  ['yearly', '2028-05-31'],
])('the %s plan lasts until %s, on a new phone too', async (planId, day) => {
  expect(lastDay(await buy(planId))).toBe(day);
  expect(lastDay(await server.call('GET', '/me', await server.signIn(owner)))).toBe(day);
});

test('an unknown plan is refused', async () => {
  expect(await buy('forever')).toMatchObject({ status: 400, body: { field: 'planId' } });
});

test('a gift code gives its days once', async () => {
  const [code] = await mintGiftCodes(server.db, 30);
  expect((await redeem(code.toLowerCase())).body.premiumUntil).toBe('2027-06-30T12:00:00.000Z');
  for (const member of [owner, await server.signUp('adviser')]) {
    expect(await redeem(code, member)).toMatchObject({
      status: 409,
      body: { message: 'Code already used' },
    });
  }
  expect(await redeem('ZZZZZZ')).toMatchObject({
    status: 404,
    body: { message: 'Code not found' },
  });
});

test('time counts from the later of now and the end of premium', async () => {
  const [first, second] = await mintGiftCodes(server.db, 10, 2);
  await buy('monthly');
  expect(lastDay(await redeem(first))).toBe('2027-07-10');
  server.clock.set('2028-01-01T12:00:00Z');
  expect(lastDay(await redeem(second))).toBe('2028-01-11');
});
