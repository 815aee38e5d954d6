import { randomUUID } from 'expo-crypto';
import { createApi } from '@/api/client';
import type { Account, SignedIn } from '@/core/accounts';
import { openLogbook } from '@/db/logbook';
import { reportError } from '@/device/crashReports';
import { eraseDatabase, openDatabase } from '@/device/database';
import { eraseExports } from '@/device/documents';
import { photoFilesOf } from '@/device/photoFiles';
import { serverAddress } from '@/device/serverAddress';
import { dropToken, keepToken, readToken } from '@/device/tokenVault';
import { onWakeUp } from '@/device/wakeUps';
import { loadPreferences, usePreferences } from '@/stores/preferences';
import { createSyncEngine } from '@/sync/engine';
import { watchPhotoFiles } from '@/sync/photoFiles';
import { hasUnsentWork } from '@/sync/queue';
import { queryClient, refreshReadsOf } from './queryClient';
import { setSessionState, useSessionState, type Session } from './store';
import { dropAccount, keepAccount, readAccount } from './storedAccount';

let token: string | null = null;
let stopWakeUps: (() => void) | undefined;

/** A locked keychain fails the request as no signal would, and so is no sign-out. */
async function recallToken(): Promise<string | null> {
  const stored = token ?? (await readToken());
  return (token ??= stored);
}

export const api = createApi({ baseUrl: serverAddress(), token: recallToken });

function currentSession(): Session | undefined {
  const state = useSessionState.getState();
  return state.kind === 'open' ? state : undefined;
}

export async function syncNow(): Promise<void> {
  await currentSession()?.engine.sync();
}

/** Takes the server's latest word on the signed-in account. */
export async function updateAccount(account: Account): Promise<void> {
  const session = currentSession();
  if (session?.account.id !== account.id) return;
  setSessionState({ ...session, kind: 'open', account });
  await keepAccount(account);
}

async function openSession(account: Account): Promise<Session> {
  const logbook = await openLogbook(await openDatabase(account.id), { newId: randomUUID });
  const photoFiles = photoFilesOf(account.id);
  const engine = await createSyncEngine({
    logbook,
    api,
    account,
    onAccount: updateAccount,
    onFault: (error) => reportError(error, 'sync'),
    readPhoto: photoFiles.formPart,
  });
  logbook.onChange(refreshReadsOf);
  watchPhotoFiles(logbook, photoFiles);
  const session = { account, logbook, engine, photoFiles };
  setSessionState({ kind: 'open', ...session });
  engine.start();
  stopWakeUps = onWakeUp(syncNow);
  return session;
}

/** Opens the stored session, if there is one. It never waits for the network. */
export async function resumeSession(): Promise<void> {
  try {
    const [account] = await Promise.all([readAccount(), loadPreferences()]);
    if (currentSession()) return;
    if (account) return void (await openSession(account));
    // The iOS keychain outlives a reinstall.
    setSessionState({ kind: 'signedOut' });
    await dropToken();
  } catch {
    setSessionState({ kind: 'unreadable' });
  }
}

/** Starts a session that the server has just granted. */
export async function enter({ token: granted, user }: SignedIn): Promise<Session> {
  const previous = currentSession();
  const isRenewal = previous?.account.id === user.id;
  if (!isRenewal) await closeSession();
  token = granted;
  await Promise.all([keepToken(granted), keepAccount(user)]);
  if (isRenewal) {
    void previous.engine.sync();
    return previous;
  }
  usePreferences.setState({ voiceAssistant: user.voiceAssistant });
  return openSession(user);
}

/** Closes the account's database and leaves all that is stored as it is. */
export async function closeSession(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  stopWakeUps?.();
  await session.engine.stop();
  setSessionState({ kind: 'signedOut' });
  token = null;
  await session.logbook.close();
  queryClient.clear();
}

async function leave(keepsCopy: (session: Session) => Promise<boolean>): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const isKept = await keepsCopy(session);
  const headers = { Authorization: `Bearer ${token}` };
  await Promise.all([dropAccount(), dropToken()]);
  await closeSession();
  // With no signal the server cannot be told, but the token is gone from the phone either way.
  api.http.post('/auth/logout', {}, { headers }).catch(() => {});
  eraseExports();
  if (!isKept) await Promise.all([eraseDatabase(session.account.id), session.photoFiles.erase()]);
}

/** Unsent work stays on the phone for its account. Without any, the local copy is erased. */
export const signOut = (): Promise<void> => leave(({ logbook }) => hasUnsentWork(logbook.db));

/** For a deleted account, whose unsent work has nowhere to go. */
export const signOutAndErase = (): Promise<void> => leave(async () => false);
