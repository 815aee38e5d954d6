import { sql } from 'kysely';
import { ApiError, type SyncCalls } from '@/api/client';
import type { Account } from '@/core/accounts';
import { toInstant } from '@/core/days';
import type { Page } from '@/core/sync/protocol';
import type { Logbook } from '@/db/logbook';
import { readyUploads, removeDiscarded, upload, type ReadPhoto } from './photos';
import type { Progress } from './progress';
import { pull } from './pull';
import { push } from './push';
import { noteRestore, resend, wakeOwedCopies } from './restore';

/** What each step of a round of sync works with. */
export type Round = {
  logbook: Logbook;
  calls: SyncCalls;
  /** Aborted when the engine is stopped. */
  signal: AbortSignal;
  account: Pick<Account, 'id' | 'role'>;
  /** For the crash report. The error holds no text of the user's. */
  onFault(error: unknown): void;
};

type Hooks = { readPhoto: ReadPhoto; onPage(page: Page, progress: Progress): void };

/** Asks for the sorting of each dictation that the server has in full. A pull brings the result. */
async function askForSorting({ logbook, calls, onFault }: Round): Promise<void> {
  // Written out, because SQLite picks the partial index only for a literal.
  const { rows } = await sql<{ id: string }>`select id from visit
    where structuring = 'pending' and deletedAt is null
    and id not in (select recordId from pendingChange)`.execute(logbook.db);
  for (const { id } of rows) {
    await calls.structure(id).catch((error: ApiError) => {
      if (error.kind !== 'refused') throw error;
      onFault(error);
    });
  }
}

/** Gives whether the pull brought anything. */
async function exchange(round: Round, { onPage }: Hooks): Promise<boolean> {
  try {
    await resend(round);
    await push(round);
    await askForSorting(round);
  } catch (error) {
    // A server that cannot take writes, with a full disk say, may still have news.
    if (error instanceof ApiError && error.kind === 'serverFault') await pull(round, onPage);
    throw error;
  }
  const hasNews = await pull(round, onPage);
  await removeDiscarded(round.logbook);
  return hasNews;
}

/** Sends and receives until nothing is left to do. With nothing new, that is one request. */
export async function runRound(round: Round, hooks: Hooks): Promise<void> {
  const { logbook } = round;
  const tried = new Set<string>();
  for (let wasRestored = false; ;) {
    try {
      if ((await exchange(round, hooks)) && (await wakeOwedCopies(round))) continue;
    } catch (error) {
      const isRestore = error instanceof ApiError && error.problem?.code === 'serverRestored';
      if (!isRestore || wasRestored) throw error;
      wasRestored = true;
      await noteRestore(round);
      continue;
    }
    // One photo at a time, so that a queue of them never holds up an answer or a visit.
    const now = toInstant(logbook.now());
    const photo = (await readyUploads(logbook)).find(
      ({ id, retryAt }) => !tried.has(id) && (retryAt ?? now) <= now,
    );
    if (!photo) return;
    tried.add(photo.id);
    await upload(round, photo, hooks.readPhoto);
  }
}
