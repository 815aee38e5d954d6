import type { Generated, Kysely, Selectable } from 'kysely';
import type { Instant } from '@/core/days';
import type { Problem } from '@/core/problems';
import type { Entity, Photo, RecordOf } from '@/core/records/entities';
import type { Basis, Copy } from '@/core/sync/protocol';

/** The record's searchable fields, folded by `core/text`. */
type Searchable = { searchText: string };

/** One write that the server has not acknowledged. */
type PendingChange = {
  /** Its place in the queue. */
  position: Generated<number>;
  id: string;
  actionId: string;
  entity: Entity;
  recordId: string;
  isCreate: boolean;
  payload: Copy;
  basis: Basis | null;
  attempts: Generated<number>;
  /** Why the server refused it. Null while it is only waiting. */
  problem: Problem | null;
};

export type Queued = Selectable<PendingChange>;

/** A photo taken on this phone that has not yet come back from the server as a record. */
export type PhotoUpload = Pick<Photo, 'id' | 'farmId' | 'placeId' | 'tags' | 'note' | 'takenAt'> & {
  fileName: string;
  uploadState: 'queued' | 'failed';
  attempts: number;
  /** No attempt is made before this. */
  retryAt: Instant | null;
  problem: Problem | null;
};

export type Tables = {
  user: RecordOf<'user'> & Searchable;
  farm: RecordOf<'farm'> & Searchable;
  plot: RecordOf<'plot'>;
  storehouse: RecordOf<'storehouse'>;
  visit: RecordOf<'visit'> & Searchable;
  purchaseItem: RecordOf<'purchaseItem'> & Searchable;
  task: RecordOf<'task'>;
  /** `fileName` is set on the phone that took it. */
  photo: RecordOf<'photo'> & { fileName: string | null };

  pendingChange: PendingChange;
  /** The server's version of each record with pending changes. Null if it has none yet. */
  serverCopy: { entity: Entity; recordId: string; copy: Copy | null };
  /** What is owed to a server that was restored from a backup. */
  owedCopy: {
    position: Generated<number>;
    entity: Entity;
    recordId: string;
    copy: Copy;
    /** Someone else must bring the record back first. */
    isWaiting: boolean;
  };
  photoUpload: PhotoUpload;
  /** Text still being spoken or typed. */
  scratch: { key: string; value: unknown };
  meta: { key: string; value: unknown };
};

export type TableName = keyof Tables;
export type Database = Kysely<Tables>;

// SQLite has neither type, so results are decoded by column name.
export const JSON_COLUMNS = [
  ...['draft', 'recommendations', 'tags', 'stamps'],
  ...['payload', 'basis', 'problem', 'copy', 'value'],
];
export const BOOLEAN_COLUMNS = ['voiceAssistant', 'isCreate', 'isWaiting'];
