import { toInstant, type Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import type { Entity, NewRecord, RecordOf } from '@/core/records/entities';
import { later, overwrite, pick, sameValue } from '@/core/sync/merge';
import { SYNC_LIMITS, type Copy, type Fields } from '@/core/sync/protocol';
import { FIELDS, isEditable, withCompanions } from '@/core/sync/rules';
import { basisOf } from '@/core/sync/transcripts';
import { validFields, validRecord } from '@/core/sync/validate';
import { dropKey } from './keyed';
import { insertRows, type Writer } from './rows';
import type { Database } from './schema';
import { workingSet } from './workingSet';

/** One thing that a person does. Its writes are saved, sent and accepted as a whole. */
export type Action = {
  now: Instant;
  newId(): string;
  /** Whether the action has changed any record so far. */
  hasWritten(): boolean;
  /** Any query, which sees the writes so far. Inside an action, `logbook.db` would wait for ever. */
  query<T>(run: (db: Database) => Promise<T>): Promise<T>;
  /** Reads many records at once, ahead of a loop that creates or changes them. */
  preload(entity: Entity, ids: readonly string[]): Promise<void>;
  get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E>>;
  /** Like `get`, it also gives a deleted record. */
  find<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | undefined>;
  /** If the id exists, nothing changes and that record is returned. */
  create<E extends Entity>(entity: E, fields: NewRecord<E>): Promise<RecordOf<E>>;
  /** Only the fields that `core/sync/rules` lists as writable can change. */
  update<E extends Entity>(entity: E, id: string, fields: Partial<NewRecord<E>>): Promise<void>;
  remove(entity: Entity, id: string): Promise<void>;
  dropScratch(key: string): Promise<void>;
  /** Takes a farm's photos out of the upload queue. */
  dropUploads(farmId: string): Promise<void>;
};

type Write = { entity: Entity; before: Copy | undefined; payload: Copy };

const asRecord = <E extends Entity>(entity: E, copy: Copy): RecordOf<E> =>
  pick(copy, FIELDS[entity]) as RecordOf<E>;

async function enqueue(writer: Writer, writes: Write[], actionId: string): Promise<void> {
  const changes = writes.map(({ entity, before, payload }, index) => ({
    id: `${actionId}.${index}`,
    actionId,
    entity,
    recordId: payload.id,
    isCreate: !before,
    payload,
    basis:
      before && ('transcript' in payload || 'draft' in payload)
        ? basisOf(String(before.transcript), String(payload.transcript ?? before.transcript))
        : null,
  }));
  const { changesPerPush, actionCharacters } = SYNC_LIMITS;
  if (changes.length > changesPerPush) {
    throw new ProblemError({ code: 'tooMany', limit: changesPerPush });
  }
  if (JSON.stringify(changes).length > actionCharacters) {
    throw new ProblemError({ code: 'tooLong', limit: actionCharacters });
  }
  await insertRows(writer, 'pendingChange', changes);
  // Only a record's first pending change finds it as the server has it; later rows are ignored.
  const copies = writes.map(({ entity, before, payload }) => ({
    entity,
    recordId: payload.id,
    copy: before,
  }));
  await insertRows(writer, 'serverCopy', copies);
}

export async function runAction<T>(
  writer: Writer,
  { now, newId }: { now: Instant; newId: () => string },
  work: (action: Action) => Promise<T>,
): Promise<T> {
  const writes: Write[] = [];
  const records = workingSet(writer);

  function save(write: Write, after: Copy): void {
    records.put(write.entity, after);
    writes.push(write);
  }

  async function mustRead(entity: Entity, id: string): Promise<Copy> {
    const copy = await records.find(entity, id);
    if (!copy) throw new Error(`This phone holds no such ${entity}.`);
    return copy;
  }

  async function update(entity: Entity, id: string, given: Fields): Promise<void> {
    const before = await mustRead(entity, id);
    const valid = validFields(entity, given);
    const edited = Object.keys(valid).filter((field) => !sameValue(valid[field], before[field]));
    if (edited.length === 0 || before.deletedAt) return;
    const fixed = edited.find((field) => !isEditable(entity, field));
    if (fixed) throw new Error(`The ${fixed} of a ${entity} cannot be changed.`);

    const fields = pick({ ...before, ...valid }, withCompanions(entity, edited));
    // However wrong the clock, an edit is stamped after the version that its author saw.
    const updatedAt = later(now, toInstant(Date.parse(before.updatedAt) + 1));
    const payload = { id, updatedAt, ...fields };
    save({ entity, before, payload }, overwrite(before, fields, updatedAt));
  }

  const result = await work({
    now,
    newId,
    hasWritten: () => writes.length > 0,
    query: (run) => records.flush().then(() => run(writer.db)),
    preload: records.load,
    get: async (entity, id) => asRecord(entity, await mustRead(entity, id)),
    async find(entity, id) {
      const copy = await records.find(entity, id);
      return copy && asRecord(entity, copy);
    },
    async create(entity, fields) {
      const existing = fields.id && (await records.find(entity, fields.id));
      if (existing) return asRecord(entity, existing);
      const payload = validRecord(entity, { ...fields, id: fields.id ?? newId(), updatedAt: now });
      save({ entity, before: undefined, payload }, payload);
      return asRecord(entity, payload);
    },
    update,
    remove: (entity, id) => update(entity, id, { deletedAt: now }),
    dropScratch: (key) => dropKey(writer, 'scratch', key),
    async dropUploads(farmId) {
      await writer.db.deleteFrom('photoUpload').where('farmId', '=', farmId).execute();
      writer.changed.add('photoUpload');
    },
  });
  await records.flush();
  // Ids that start with the time lie side by side in the server's index of applied changes.
  await enqueue(writer, writes, `${Date.parse(now).toString(36)}-${newId()}`);
  return result;
}
