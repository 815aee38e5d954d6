import { useSyncExternalStore } from 'react';
import { useSession } from '@/auth/store';
import type { SyncStatus } from '@/sync/status';

/** One field of the sync status, so that a screen does not redraw at every round. */
export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  const { engine } = useSession();
  return useSyncExternalStore(engine.subscribe, () => engine.getStatus()[key]);
}
