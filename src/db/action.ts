import { toInstant, type Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import type { Entity, NewRecord, RecordOf } from '@/core/records/entities';
import { later, overwrite, pick, sameValue } from '@/core/sync/merge';
import { SYNC_LIMITS, type Copy, type Fields } from '@/core/sync/protocol';
import { FIELDS, isEditable, withCompanions } from '@/core/sync/rules';
import { basisOf } from '@/core/sync/transcripts';
import { validFields, validRecord } from '@/core/sync/validate';
import { dropKey } from './keyed';
import { insertRows, readCopies, saveCopies, type Writer } from './rows';
import type { Database } from './schema';

/** One thing that a person does. Its writes are saved, sent and accepted as a whole. */
export type Action = {
  /** The transaction. Inside an action, read through this: `logbook.db` would wait for ever. */
  db: Database;
  now: Instant;
  newId(): string;
  /** Whether the action has changed any record so far. */
  hasWritten(): boolean;
  get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E>>;
  /** Like `get`, it also gives a deleted record. */
  find<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | undefined>;
  /** If the id exists, nothing changes and that record is returned. */
  create<E extends Entity>(entity: E, fields: NewRecord<E>): Promise<RecordOf<E>>;
  /** Only the fields that `core/sync/rules` lists as writable can change. */
  update<E extends Entity>(entity: E, id: string, fields: Partial<NewRecord<E>>): Promise<void>;
  remove(entity: Entity, id: string): Promise<void>;
  dropScratch(key: string): Promise<void>;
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

  // Each statement is a trip to another thread, so a record is read once.
  const seen = new Map<string, Copy | undefined>();

  async function read(entity: Entity, id: string): Promise<Copy | undefined> {
    if (!seen.has(entity + id))
      seen.set(entity + id, (await readCopies(writer.db, entity, [id]))[0]);
    return seen.get(entity + id);
  }

  async function save(write: Write, after: Copy): Promise<void> {
    await saveCopies(writer, write.entity, [after]);
    seen.set(write.entity + after.id, after);
    writes.push(write);
  }

  async function mustRead(entity: Entity, id: string): Promise<Copy> {
    const copy = await read(entity, id);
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
    await save({ entity, before, payload }, overwrite(before, fields, updatedAt));
  }

  const result = await work({
    db: writer.db,
    now,
    newId,
    hasWritten: () => writes.length > 0,
    get: async (entity, id) => asRecord(entity, await mustRead(entity, id)),
    async find(entity, id) {
      const copy = await read(entity, id);
      return copy && asRecord(entity, copy);
    },
    async create(entity, fields) {
      const existing = fields.id && (await read(entity, fields.id));
      if (existing) return asRecord(entity, existing);
      const payload = validRecord(entity, { ...fields, id: fields.id ?? newId(), updatedAt: now });
      await save({ entity, before: undefined, payload }, payload);
      return asRecord(entity, payload);
    },
    update,
    remove: (entity, id) => update(entity, id, { deletedAt: now }),
    dropScratch: (key) => dropKey(writer, 'scratch', key),
  });
  // Ids that start with the time lie side by side in the server's index of applied changes.
  await enqueue(writer, writes, `${Date.parse(now).toString(36)}-${newId()}`);
  return result;
}
