import { dropKey, readKey, writeKey } from './keyed';
import type { Writer } from './rows';
import type { Database } from './schema';

/** Unfinished work, kept on this phone only. */
export type Scratch = {
  get<T>(key: string): Promise<T | undefined>;
  set(key: string, value: unknown): Promise<void>;
  drop(key: string): Promise<void>;
};

type Write = (work: (writer: Writer) => Promise<void>) => Promise<void>;

export function openScratch(db: Database, write: Write): Scratch {
  // Speech can come faster than the disk takes it. Each write stores the newest value instead of
  // its own, so a crash loses one write's worth and not a backlog.
  const newest = new Map<string, unknown>();

  function keep(key: string, value?: unknown): Promise<void> {
    newest.set(key, value);
    return write((writer) =>
      newest.get(key) === undefined
        ? dropKey(writer, 'scratch', key)
        : writeKey(writer, 'scratch', key, newest.get(key)),
    );
  }

  return { get: (key) => readKey(db, 'scratch', key), set: keep, drop: (key) => keep(key) };
}
