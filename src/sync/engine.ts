import { ApiError, type Api } from '@/api/client';
import type { Account } from '@/core/accounts';
import { sameValue } from '@/core/sync/merge';
import type { Page } from '@/core/sync/protocol';
import type { Logbook } from '@/db/logbook';
import * as photos from './photos';
import { readProgress, type Progress } from './progress';
import { discardAction, retryAction } from './queue';
import { runRound } from './round';
import { createStatus, type StatusStore, type SyncStatus } from './status';

const INTERVAL_MS = 30_000;
/** Lets a few quick taps share one request. */
const AFTER_WRITE_MS = 200;
const FIRST_BACKOFF_MS = 2_000;

type Options = {
  logbook: Logbook;
  api: Api;
  account: Account;
  /** The server's view of the account, whenever it differs from the last. */
  onAccount(account: Account): void;
  /** A failure worth a crash report. Having no signal is not one. */
  onFault(error: unknown): void;
  readPhoto: photos.ReadPhoto;
};

export type SyncEngine = StatusStore & {
  /** Ends once all that was queued before the call has been tried. It never throws. */
  sync(): Promise<void>;
  /** Syncs now, after each write, and every 30 seconds. */
  start(): void;
  /** Cuts off a round under way. Wait for it before closing the logbook or changing the token. */
  stop(): Promise<void>;
  retry(actionId: string): Promise<void>;
  discard(actionId: string): Promise<void>;
  queuePhoto(photo: photos.NewPhoto): Promise<string>;
  retryPhoto(id: string): Promise<void>;
  discardPhoto(id: string): Promise<void>;
};

const statusOf = ({ lastSyncedAt, received }: Progress) => ({
  lastSyncedAt,
  firstSyncDone: lastSyncedAt !== null,
  received,
});

export async function createSyncEngine(options: Options): Promise<SyncEngine> {
  const { logbook, api, onFault, readPhoto } = options;
  const { setStatus, ...status } = createStatus({
    syncing: false,
    connection: 'online',
    ...statusOf(await readProgress(logbook.db)),
  });
  let { account } = options;
  let failures = 0;
  let running: { done: Promise<void>; abort: AbortController; again: boolean } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Set while the engine is started. */
  let stopListening: (() => void) | undefined;

  function onPage({ me }: Page, progress: Progress): void {
    setStatus(statusOf(progress));
    if (!sameValue(me, account)) options.onAccount((account = me));
  }

  function connectionAfter(error: unknown): SyncStatus['connection'] {
    const kind = error instanceof ApiError ? error.kind : undefined;
    if (kind === 'sessionEnded') return 'signInNeeded';
    if (kind !== 'unreachable') onFault(error);
    return 'offline';
  }

  /** Gives how long to wait before the next round. */
  async function tryRound(signal: AbortSignal): Promise<number> {
    try {
      const round = { logbook, calls: api.syncCalls(signal), signal, account, onFault };
      await runRound(round, { readPhoto, onPage });
      failures = 0;
      setStatus({ connection: 'online' });
      const retries = (await photos.readyUploads(logbook)).flatMap(({ retryAt }) => retryAt ?? []);
      return Math.min(...retries.map((retryAt) => Date.parse(retryAt) - logbook.now()));
    } catch (error) {
      if (!signal.aborted) setStatus({ connection: connectionAfter(error) });
      return FIRST_BACKOFF_MS * 2 ** failures++;
    }
  }

  function syncIn(milliseconds: number): void {
    if (!stopListening) return;
    clearTimeout(timer);
    timer = setTimeout(sync, milliseconds);
  }

  function sync(): Promise<void> {
    if (running) {
      running.again = true;
      return running.done;
    }
    const run = { done: Promise.resolve(), abort: new AbortController(), again: true };
    running = run;
    setStatus({ syncing: true });
    run.done = (async () => {
      while (run.again && !run.abort.signal.aborted) {
        run.again = false;
        clearTimeout(timer);
        timer = undefined;
        const wait = await tryRound(run.abort.signal);
        // A write during the round has set a sooner timer.
        if (!timer) syncIn(Math.min(INTERVAL_MS, Math.max(FIRST_BACKOFF_MS, wait)));
      }
      running = undefined;
      setStatus({ syncing: false });
    })();
    return run.done;
  }

  const syncSoon = (): void => syncIn(AFTER_WRITE_MS);

  return {
    ...status,
    sync,
    start() {
      stopListening ??= logbook.onQueued(syncSoon);
      void sync();
    },
    async stop() {
      stopListening?.();
      stopListening = undefined;
      clearTimeout(timer);
      running?.abort.abort();
      await running?.done;
    },
    retry: (actionId) => retryAction(logbook, actionId).finally(syncSoon),
    discard: (actionId) => discardAction(logbook, actionId),
    queuePhoto: (photo) => photos.queuePhoto(logbook, photo).finally(syncSoon),
    retryPhoto: (id) => photos.retryPhoto(logbook, id).finally(syncSoon),
    discardPhoto: (id) => photos.discardPhoto(logbook, id).finally(syncSoon),
  };
}
