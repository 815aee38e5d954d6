import { router } from 'expo-router';
import { useSession } from '@/auth/store';
import { accessOf } from '@/core/access';

/**
 * The one place that makes the app read-only after the trial. The function it gives says whether
 * a write or an export may go ahead, and opens Plans when it may not.
 */
export function useGate(): () => boolean {
  const { account, logbook } = useSession();
  return () => {
    const allowed = accessOf(account, logbook.now()).kind !== 'readOnly';
    if (!allowed) router.navigate('/plans');
    return allowed;
  };
}
