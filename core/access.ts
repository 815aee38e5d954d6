import type { Account } from './accounts';
import { DAY_MS } from './days';

const TRIAL_DAYS = 7;

/** Each plan's length in months. */
export const PLAN_MONTHS = { monthly: 1, halfYear: 6, yearly: 12 } as const;
export type PlanId = keyof typeof PLAN_MONTHS;
export const PLAN_IDS = Object.keys(PLAN_MONTHS) as PlanId[];

export type Access =
  | { kind: 'premium'; endsAt: number }
  | { kind: 'trial'; endsAt: number; daysLeft: number }
  | { kind: 'readOnly' };

export function accessOf(
  { trialStart, premiumUntil }: Pick<Account, 'trialStart' | 'premiumUntil'>,
  now: number,
): Access {
  const premiumEnd = premiumUntil ? Date.parse(premiumUntil) : 0;
  if (now < premiumEnd) return { kind: 'premium', endsAt: premiumEnd };

  const endsAt = Date.parse(trialStart) + TRIAL_DAYS * DAY_MS;
  if (now >= endsAt) return { kind: 'readOnly' };
  // A phone whose clock runs behind the server's must not show an eighth day.
  const daysLeft = Math.min(TRIAL_DAYS, Math.ceil((endsAt - now) / DAY_MS));
  return { kind: 'trial', endsAt, daysLeft };
}
