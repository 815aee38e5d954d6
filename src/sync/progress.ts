import type { Instant } from '@/core/days';
import { readKey, writeKey } from '@/db/keyed';
import type { Writer } from '@/db/rows';
import type { Database } from '@/db/schema';

/** How far this phone has come. It commits together with the records that it accounts for. */
export type Progress = {
  cursor: string;
  /** Set while the server has acknowledged something that lies past the cursor. */
  mark: string;
  lastSyncedAt: Instant | null;
  received: number;
};

const START: Progress = { cursor: '', mark: '', lastSyncedAt: null, received: 0 };

export const readProgress = async (db: Database): Promise<Progress> =>
  (await readKey<Progress>(db, 'meta', 'progress')) ?? START;

export async function saveProgress(writer: Writer, news: Partial<Progress>): Promise<void> {
  await writeKey(writer, 'meta', 'progress', { ...(await readProgress(writer.db)), ...news });
}

/** The newest point of the server's history that this phone relies on. */
export const newestMark = ({ mark, cursor }: Progress): string => mark || cursor;
