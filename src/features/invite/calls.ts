import { api, updateAccount } from '@/auth/session';
import type { Account } from '@/core/accounts';

/** The old code stops working. Farms that joined with it stay. */
export async function regenerateCode(): Promise<void> {
  await updateAccount((await api.http.post<Account>('/me/invite-code', {})).data);
}
