import { expect, fill, shown, tap, test } from '../support/fixtures';

test('Acceptance check 1: a new adviser sees an empty Route, and "7 days left" in Plans', async ({
  open,
}) => {
  const page = await open();
  await tap(page, 'Create account');
  await fill(page, 'Name', 'Ana Ruiz');
  await fill(page, 'Email', 'ana@example.com');
  await fill(page, 'Password', 'correct horse');
  await tap(page, /^Adviser/, 'radio');
  await tap(page, 'Create account');

  await expect(page.getByRole('heading', { name: 'Route' })).toBeVisible();
  await expect(shown(page, 'No clients yet')).toBeVisible();
  await expect(page.getByTestId('card')).toHaveCount(0);

  await tap(page, 'More', 'tab');
  await tap(page, /^Plans/);
  await expect(page.getByRole('heading', { name: 'Plans', level: 1 })).toBeVisible();
  await expect(shown(page, '7 days left')).toBeVisible();
});
