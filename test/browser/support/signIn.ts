import type { Page } from '@playwright/test';
import { PASSWORD } from '@/test/support/server';
import { fill, tap } from './fixtures';

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await tap(page, 'Sign in');
}
