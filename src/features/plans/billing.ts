import { api, updateAccount } from '@/auth/session';
import { PLAN_MONTHS, type PlanId } from '@/core/access';
import type { Account } from '@/core/accounts';

/** The price is text, ready to show, as a store gives it. */
export type Plan = { id: PlanId; price: string };

/** All that the screens know of paying. Each grant gives the account as it then stands. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Account>;
  restore(): Promise<Account>;
  redeem(code: string): Promise<Account>;
};

const PRICES: Record<PlanId, string> = {
  monthly: 'US$4.99',
  halfYear: 'US$24.99',
  yearly: 'US$39.99',
};

async function adopt(answer: Promise<{ data: Account }>): Promise<Account> {
  const { data } = await answer;
  await updateAccount(data);
  return data;
}

/** It takes no payment. The server records each grant, so a new phone can restore it. */
export const billing: Billing = {
  getPlans: async () =>
    (Object.keys(PLAN_MONTHS) as PlanId[]).map((id) => ({ id, price: PRICES[id] })),
  purchase: (planId) => adopt(api.http.post('/billing/purchase', { planId })),
  restore: () => adopt(api.http.get('/me')),
  redeem: (code) => adopt(api.http.post('/codes/redeem', { code })),
};
