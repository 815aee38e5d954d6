import { issueResetCode } from '@/server/accounts/passwords';
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@/core/days';
import { PASSWORD } from '@/test/support/server';
import { expect, fill, setSignal, shown, tap, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('sign-in and sign-up say what is wrong, and keep what was typed', async ({ world, open }) => {
  const { user } = await world.person('owner');
  const page = await open();
  await signIn(page, user.email, 'not the one');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();

  await tap(page, 'Create account');
  await fill(page, 'Password', 'short');
  await tap(page, 'Create account');
  for (const error of [
    'Type your name',
    'Choose adviser or farm owner',
    /^Password is too short/,
  ]) {
    await expect(shown(page, error)).toBeVisible();
  }
  await expect(shown(page, 'Choose adviser or farm owner')).toBeInViewport();
  await fill(page, 'Name', 'Tom Hale');
  await fill(page, 'Email', user.email);
  await fill(page, 'Password', PASSWORD);
  await tap(page, /^Farm owner/, 'radio');
  await setSignal(page, false);
  await tap(page, 'Create account');
  await expect(shown(page, /^This needs a connection/)).toBeVisible();
  await setSignal(page, true);
  await tap(page, 'Create account');
  await expect(shown(page, 'This email already has an account')).toBeVisible();
});

test('after the trial the profile still saves offline, and a plan ends read-only', async ({
  world,
  open,
}) => {
  const { adviser, owner } = await world.pair();
  world.server.clock.advance(8 * DAY_MS);
  const page = await open(owner, { path: '/settings' });
  await expect(shown(page, 'Your free trial has ended')).toBeVisible();

  await setSignal(page, false);
  await tap(page, /^Tom Hale/);
  await fill(page, 'Name', 'Thomas Hale');
  await fill(page, 'Phone', '(202) 555-0199');
  await tap(page, 'Save');
  await expect(shown(page, 'Thomas Hale')).toBeVisible();
  await expect(shown(page, '1 change pending')).toBeVisible();
  await setSignal(page, true);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  const seen = await (await adviser.db()).selectFrom('user').select(['name', 'phone']).execute();
  expect(seen).toContainEqual({ name: 'Thomas Hale', phone: '+12025550199' });

  await tap(page, /^Plans/);
  await tap(page, 'Restore');
  await expect(shown(page, 'This account has no plan to restore')).toBeVisible();
  await tap(page, /^Yearly.*US\$3\.33 a month.*Save 33%/, 'radio');
  await tap(page, 'Subscribe · US$39.99');
  await expect(page.getByRole('button', { name: /^Plans\s*Active until/ })).toBeVisible();

  await tap(page, /^Language/);
  await tap(page, 'Español', 'radio');
  await expect(shown(page, 'Ajustes')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect(page).toHaveTitle('Bitácora de Finca');
});

test('an account changes its password, downloads its data and is deleted', async ({
  world,
  open,
}) => {
  const { owner } = await world.pair();
  const page = await open(owner, { path: '/settings' });
  await tap(page, 'Change password');
  await fill(page, 'Current password', PASSWORD);
  await fill(page, 'New password', 'another horse');
  await tap(page, 'Change password');
  await expect(shown(page, 'Password changed')).toBeVisible();

  const download = page.waitForEvent('download');
  await tap(page, 'Download my data');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Hill Farm');

  await tap(page, 'Delete my account');
  await fill(page, 'Password', PASSWORD);
  await tap(page, 'Delete my account');
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await fill(page, 'Password', 'another horse');
  await tap(page, 'Delete my account');
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await signIn(page, owner.user.email, 'another horse');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
});

test("a forgotten password is replaced with the operator's code", async ({ world, open }) => {
  const { user } = (await world.pair()).owner;
  const code = await issueResetCode(world.server.services, user.email);
  const page = await open();
  await tap(page, 'Forgot password');
  await fill(page, 'Email', user.email.toUpperCase());
  await fill(page, 'Reset code', code.toLowerCase());
  await fill(page, 'New password', 'a better secret');
  await tap(page, 'Set new password');
  await expect(shown(page, 'No tasks this month')).toBeVisible();
});
