import type { z } from 'zod';
import { api, signOutAndErase } from '@/auth/session';
import type { changePasswordInput, deleteAccountInput } from '@/core/accounts';
import { toDay } from '@/core/days';
import { shareJson } from '@/device/documents';

/** Years of records, on a weak signal. */
const EXPORT_TIMEOUT_MS = 300_000;

export async function changePassword(input: z.output<typeof changePasswordInput>): Promise<void> {
  await api.http.post('/me/password', input);
}

export async function downloadData(): Promise<void> {
  const { data } = await api.http.get('/me/export', { timeout: EXPORT_TIMEOUT_MS });
  await shareJson(`farm-logbook-${toDay(new Date())}`, data);
}

export async function deleteAccount(input: z.output<typeof deleteAccountInput>): Promise<void> {
  await api.http.post('/me/delete', input);
  await signOutAndErase();
}
