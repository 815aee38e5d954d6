import type { z } from 'zod';
import { groupBy } from '@/core/lists';
import { ProblemError } from '@/core/problems';
import type { Entity } from '@/core/records/entities';
import { backdate, earlier, later, overwrite, sameValue } from '@/core/sync/merge';
import { permittedEdit } from '@/core/sync/permissions';
import type { ChangeResult, Copy, Fields, Pushed, pushInput } from '@/core/sync/protocol';
import { RULES } from '@/core/sync/rules';
import { validCopy } from '@/core/sync/validate';
import { inChunks } from '@/server/db/records';
import { statusOf } from '@/server/http/failures';
import { readSent, type Desk } from './desk';
import { hasNews, sendable } from './pull';
import { continueSeries, successor } from './series';
import { edit, newRecord } from './writes';

type Push = z.infer<typeof pushInput>;
type SentChange = Push['changes'][number];

/** Bounds the records in one answer: many small changes can each name one very long visit. */
const ANSWER_CHARACTERS = 2_000_000;

const holdsAll = (record: Fields | undefined, fields: Fields): boolean =>
  Object.keys(fields).every((field) => sameValue(fields[field], record?.[field]));

async function create(desk: Desk, entity: Entity, sent: Copy): Promise<void> {
  const isSuccessor = entity === 'task' && sent.previousId;
  if (!isSuccessor && !RULES[entity].createdBy.includes(desk.actor.role)) {
    throw new ProblemError({ code: 'notAllowed' });
  }
  const stamp = earlier(sent.updatedAt, desk.now);
  if (await desk.find(sent.id)) {
    const held = await desk.mustFindOwn(sent, 'id', entity);
    const mayHaveMadeIt = desk.actor.role === 'adviser' || held.copy.previousId;
    if (!mayHaveMadeIt) throw new ProblemError({ code: 'notAllowed' });
    return desk.revise(held, backdate(held.copy, stamp));
  }
  desk.put(
    await (isSuccessor ? successor(desk, sent, stamp) : newRecord(desk, entity, sent, stamp)),
  );
}

/**
 * Gives whether the record now holds just what was sent, so that the phone needs no copy. If so, the
 * phone's own version of it is noted in `foreseen`.
 */
async function apply(
  desk: Desk,
  change: SentChange,
  foreseen: Map<string, Copy>,
): Promise<boolean> {
  const { entity, payload } = readSent(change);
  const sent = validCopy(entity, payload);
  const { id, updatedAt, ...fields } = sent;
  const before = await desk.find(id);
  if (change.create) await create(desk, entity, sent);
  else {
    const held = await desk.mustFindOwn(sent, 'id', entity);
    // The record's own stamp can be ahead of this clock if another process wrote it.
    const stamp = earlier(updatedAt, later(desk.now, held.copy.updatedAt));
    await edit(
      desk,
      held,
      permittedEdit(desk.actor, entity, held.copy, fields),
      stamp,
      change.basis,
    );
  }
  const after = await desk.find(id);
  if (!after || after === before || (change.create && before)) return false;
  if (!holdsAll(after.copy, payload)) return false;
  const onPhone = foreseen.get(id) ?? desk.original(id);
  foreseen.set(id, onPhone ? overwrite(onPhone, fields, updatedAt) : sent);
  return true;
}

async function alreadyApplied(
  { writer, actor }: Desk,
  changes: SentChange[],
): Promise<Set<string>> {
  const applied = new Set<string>();
  for (const ids of inChunks(changes.map(({ id }) => id))) {
    const rows = await writer.db
      .selectFrom('appliedChanges')
      .select('id')
      .where('accountId', '=', actor.id)
      .where('id', 'in', ids)
      .execute();
    for (const { id } of rows) applied.add(id);
  }
  return applied;
}

/** Applies each action wholly or not at all, and no change twice. */
export async function applyChanges(
  desk: Desk,
  { changes, since }: Push,
): Promise<Omit<Pushed, 'mark'>> {
  const hadAll = !!since && !(await hasNews(desk.writer, desk.actor, since));
  await desk.prepare(changes);
  const applied = await alreadyApplied(desk, changes);
  const appliedNow = new Set<string>();
  const results = new Map<SentChange, ChangeResult>();
  const foreseen = new Map<string, Copy>();
  let room = ANSWER_CHARACTERS;

  async function standing({ entity, payload }: SentChange): Promise<Copy | undefined> {
    const held = await desk.findOwn((payload as Fields)?.id, entity as Entity);
    if (!held) return undefined;
    // Saved again, a record that finds no room here comes with the next pull.
    if (room <= 0) return void desk.put(held);
    room -= JSON.stringify(held.copy).length;
    return sendable(desk.writer.head, desk.actor, held.entity, held.copy);
  }

  for (const action of groupBy(changes, (change) => change.actionId ?? change)) {
    const refusal = await desk.attempt(async () => {
      for (const change of action) {
        const { id } = change;
        const isAsSent =
          !applied.has(id) && !appliedNow.has(id) && (await apply(desk, change, foreseen));
        const record = isAsSent ? undefined : await standing(change);
        results.set(change, { id, status: 200, record });
      }
    });
    for (const change of action) {
      const { id } = change;
      if (refusal) {
        const { message, problem } = refusal;
        const record = room > 0 ? await standing(change) : undefined;
        results.set(change, { id, status: statusOf(problem), message, problem, record });
      } else if (!applied.has(id)) appliedNow.add(id);
    }
  }

  await continueSeries(desk);
  await desk.save();
  for (const ids of inChunks([...appliedNow])) {
    const rows = ids.map((id) => ({ accountId: desk.actor.id, id }));
    await desk.writer.db.insertInto('appliedChanges').values(rows).execute();
  }
  const caughtUp =
    hadAll &&
    [...results.values()].every(({ status, record }) => status === 200 && !record) &&
    desk.changed().every(({ copy }) => holdsAll(foreseen.get(copy.id), copy));
  return { results: changes.flatMap((change) => results.get(change) ?? []), caughtUp };
}
