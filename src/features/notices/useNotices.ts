import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSessionState } from '@/auth/store';
import { notifier } from '@/device/notifier';
import { keepNotices } from './keepNotices';

// Crash reports carry only uncaught errors and sync failures.
const onFault = (error: unknown): void => console.warn('notices', error);

/** An owner has notices for as long as they are signed in, and leaves none behind. */
export function useNotices(): void {
  const isSignedOut = useSessionState((state) => state.kind === 'signedOut');
  const owned = useSessionState(
    useShallow((state) =>
      state.kind === 'open' && state.account.role === 'owner'
        ? { logbook: state.logbook, sync: state.engine }
        : null,
    ),
  );

  useEffect(() => {
    if (owned) return keepNotices({ ...owned, notifier, onFault });
    if (isSignedOut) notifier.clear().catch(onFault);
  }, [owned, isSignedOut]);
}
