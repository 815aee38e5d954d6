import { create } from 'zustand';
import type { Account, Role } from '@/core/accounts';
import type { Logbook } from '@/db/logbook';
import type { PhotoFiles } from '@/device/photoFiles';
import type { SyncEngine } from '@/sync/engine';

/** An account that is open on this phone. */
export type Session = {
  account: Account;
  logbook: Logbook;
  engine: SyncEngine;
  photoFiles: PhotoFiles;
};

type SessionState =
  | { kind: 'starting' }
  | { kind: 'signedOut' }
  | { kind: 'unreadable' }
  | ({ kind: 'open' } & Session);

export const useSessionState = create<SessionState>(() => ({ kind: 'starting' }));

export const setSessionState = (state: SessionState): void => useSessionState.setState(state, true);

/** For screens behind a `RoleGate`, which unmounts them before the session ends. */
export function useSession(): Session {
  const state = useSessionState();
  if (state.kind !== 'open') throw new Error('This screen needs a signed-in account.');
  return state;
}

/** Null for someone who is signed out. */
export const useRole = (): Role | null =>
  useSessionState((state) => (state.kind === 'open' ? state.account.role : null));
