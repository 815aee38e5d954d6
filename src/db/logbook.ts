import { toInstant } from '@/core/days';
import { runAction, type Action } from './action';
import { connect, type SqliteConnection } from './connection';
import { readKey, writeKey } from './keyed';
import { migrate } from './migrations';
import type { Writer } from './rows';
import type { Database, TableName } from './schema';
import { openScratch, type Scratch } from './scratch';

export type { Action, SqliteConnection, TableName };

type Listener = (tables: ReadonlySet<TableName>) => void;

/** One account's database on this phone. */
export type Logbook = {
  /** For reads. Deleted records are still rows, with `deletedAt` set. */
  db: Database;
  /** Milliseconds, corrected by the server's clock as last heard. */
  now(): number;
  newId(): string;
  act<T>(work: (action: Action) => Promise<T>): Promise<T>;
  /** A transaction that queues nothing for the server. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  scratch: Scratch;
  /** Called after each commit, with the tables that it changed. */
  onChange(listener: Listener): () => void;
  /** Called after each action that queued something. */
  onQueued(listener: () => void): () => void;
  correctClock(serverTime: number): Promise<void>;
  close(): Promise<void>;
};

// A page of a first sync touches most of every index. With 16 MB of cache and of log, those are
// neither read again nor copied out of the log after each page.
const SETTINGS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 4000;`;

/** Less than this is the network's delay, and not worth a write. */
const CLOCK_TOLERANCE_MS = 1_000;

export async function openLogbook(
  connection: SqliteConnection,
  { newId, clock = Date.now }: { newId: () => string; clock?: () => number },
): Promise<Logbook> {
  try {
    await connection.exec(SETTINGS);
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const db = connect(connection);
  const listeners = new Set<Listener>();
  const queueListeners = new Set<() => void>();
  let clockError = (await readKey<number>(db, 'meta', 'clockError')) ?? 0;
  const now = (): number => clock() - clockError;

  async function write<T>(work: (writer: Writer) => Promise<T>): Promise<T> {
    const changed = new Set<TableName>();
    const result = await db.transaction().execute((trx) => work({ db: trx, changed }));
    changed.delete('meta');
    if (changed.size > 0) listeners.forEach((listener) => listener(changed));
    return result;
  }

  return {
    db,
    now,
    newId,
    write,
    async act(work) {
      const [result, changed] = await write(async (writer) => {
        const done = await runAction(writer, { now: toInstant(now()), newId }, work);
        return [done, writer.changed] as const;
      });
      if (changed.has('pendingChange')) queueListeners.forEach((listener) => listener());
      return result;
    },
    scratch: openScratch(db, write),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onQueued(listener) {
      queueListeners.add(listener);
      return () => queueListeners.delete(listener);
    },
    async correctClock(serverTime) {
      if (Math.abs(now() - serverTime) < CLOCK_TOLERANCE_MS) return;
      clockError = clock() - serverTime;
      await write((writer) => writeKey(writer, 'meta', 'clockError', clockError));
    },
    close: () => db.destroy(),
  };
}
