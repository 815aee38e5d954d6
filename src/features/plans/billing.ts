import { api, updateAccount } from '@/auth/session';
import { PLAN_IDS, PLAN_MONTHS, type PlanId } from '@/core/access';
import type { Account } from '@/core/accounts';

/** Prices are text, ready to show, as a store gives them. The saving is against paying monthly. */
export type Plan = { id: PlanId; price: string; perMonth: string; percentSaved: number };

/** All that the screens know of paying. Each grant gives the account as it then stands. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Account>;
  restore(): Promise<Account>;
  redeem(code: string): Promise<Account>;
};

const DOLLARS: Record<PlanId, number> = { monthly: 4.99, halfYear: 24.99, yearly: 39.99 };

const priceText = (dollars: number): string => `US$${dollars.toFixed(2)}`;

function planOf(id: PlanId): Plan {
  const perMonth = DOLLARS[id] / PLAN_MONTHS[id];
  return {
    id,
    price: priceText(DOLLARS[id]),
    perMonth: priceText(perMonth),
    percentSaved: Math.floor(100 * (1 - perMonth / DOLLARS.monthly)),
  };
}

async function adopt(answer: Promise<{ data: Account }>): Promise<Account> {
  const { data } = await answer;
  await updateAccount(data);
  return data;
}

/** It takes no payment. The server records each grant, so a new phone can restore it. */
export const billing: Billing = {
  getPlans: async () => PLAN_IDS.map(planOf),
  purchase: (planId) => adopt(api.http.post('/billing/purchase', { planId })),
  restore: () => adopt(api.http.get('/me')),
  redeem: (code) => adopt(api.http.post('/codes/redeem', { code })),
};
