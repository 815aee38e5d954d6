import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import type { PillLook } from '@/components/Pill';
import { accessOf, type Access } from '@/core/access';
import { toDay } from '@/core/days';
import { watchClock } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

const LOOKS: Record<Access['kind'], PillLook> = {
  trial: { tone: 'info', icon: 'hourglass' },
  premium: { tone: 'good', icon: 'star' },
  readOnly: { tone: 'warn', icon: 'lock-closed' },
};

/** Where the account stands with its trial or plan, in a line that follows the clock. */
export function useStanding(): PillLook & { kind: Access['kind']; headline: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { account, logbook } = useSession();
  const access = (): Access => accessOf(account, logbook.now());

  function headlineOf(now: Access): string {
    if (now.kind === 'trial') return t('plans.daysLeft', { count: now.daysLeft });
    if (now.kind === 'readOnly')
      return t(account.premiumUntil ? 'plans.planEnded' : 'plans.trialEnded');
    return t('plans.premiumUntil', { date: format.day(toDay(new Date(now.endsAt)), 'date') });
  }

  const headline = useSyncExternalStore(watchClock, () => headlineOf(access()));
  const kind = useSyncExternalStore(watchClock, () => access().kind);
  return { kind, headline, ...LOOKS[kind] };
}
