import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { goBack } from '@/components/goBack';
import { showToast } from '@/components/Toast';
import { accessOf } from '@/core/access';
import type { Account } from '@/core/accounts';
import { useIfStillHere } from '@/hooks/useIfStillHere';

/** After a purchase, a code or Restore: with premium, back to what the person was doing. */
export function useOnGranted(): (account: Account) => void {
  const { t } = useTranslation();
  const { logbook } = useSession();
  const ifStillHere = useIfStillHere();
  return (account) => {
    const isPremium = accessOf(account, logbook.now()).kind === 'premium';
    showToast({ text: t(isPremium ? 'plans.granted' : 'plans.nothingToRestore') });
    if (isPremium) ifStillHere(goBack);
  };
}
