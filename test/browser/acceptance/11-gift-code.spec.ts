import { DAY_MS } from '@/core/days';
import { mintGiftCodes } from '@/server/billing/premium';
import { expect, fill, shown, tap, test } from '../support/fixtures';

test('Acceptance check 11: a 30-day gift code gives 30 days, once', async ({ world, open }) => {
  const { owner } = await world.pair();
  const [code] = await mintGiftCodes(world.server.db, 30);
  const now = Date.now();
  world.server.clock.set(now);
  const page = await open(owner, { path: '/settings' });

  async function redeem() {
    await tap(page, /^Plans/);
    await tap(page, 'I have a code');
    await fill(page, 'Gift code', ` ${code.toLowerCase()} `);
    await tap(page, 'Redeem');
  }

  await redeem();
  await expect(page.getByRole('button', { name: /^Plans\s*Active until/ })).toBeVisible();
  await redeem();
  await expect(shown(page, 'Code already used')).toBeVisible();

  const { body } = await world.server.call('GET', '/me', owner);
  expect(Date.parse(body.premiumUntil)).toBe(now + 30 * DAY_MS);
});
