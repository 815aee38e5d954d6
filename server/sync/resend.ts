import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { ProblemError } from '@/core/problems';
import type { Entity } from '@/core/records/entities';
import { instant } from '@/core/records/fields';
import { backdate, earlier, pick, stampOf } from '@/core/sync/merge';
import { writableFields } from '@/core/sync/permissions';
import type { Copy, Fields } from '@/core/sync/protocol';
import { RULES } from '@/core/sync/rules';
import { parseOrRefuse, validCopy, validRecord } from '@/core/sync/validate';
import { readSent, type Desk, type Held, type Sent } from './desk';
import { sealOf } from './history';
import { stopSuccessors, successor } from './series';
import { edit, newRecord } from './writes';

const proofs = z.object({
  stamps: z.record(z.string(), instant).nullish(),
  seal: z
    .string()
    .regex(/^\w{32}$/)
    .nullish(),
});

/** A farm joined after the backup. Either party can bring it back, with the server's own seal. */
async function joinedFarm(desk: Desk, copy: Copy, stamp: string): Promise<Held> {
  const { ownerId, adviserId } = copy as Copy & { ownerId: string; adviserId: string };
  const seal = Buffer.from(sealOf(desk.writer.head, copy));
  const isSealed = copy.seal && timingSafeEqual(Buffer.from(copy.seal), seal);
  if (!isSealed || ![ownerId, adviserId].includes(desk.actor.id)) {
    throw new ProblemError({ code: 'notAllowed' });
  }
  // Saved again, each person's record lies past the other's cursor.
  for (const id of [ownerId, adviserId]) {
    const person = await desk.find(id);
    if (person?.entity === 'user') desk.put(person);
  }
  const fields = pick(copy, ['id', 'createdAt', ...writableFields(desk.actor, 'farm', copy)]);
  const farm = validRecord('farm', { ...fields, ownerId, adviserId, updatedAt: stamp });
  return { entity: 'farm', farmId: copy.id, ownerId, adviserId, copy: farm };
}

/** A photo comes back with its file, by upload. A deleted one needs none. */
async function deletedPhoto(desk: Desk, copy: Copy, stamp: string): Promise<Held> {
  const farm = await desk.mustFindOwn(copy, 'farmId', 'farm');
  const mayDelete = writableFields(desk.actor, 'photo', copy).includes('deletedAt');
  const isPartys = [farm.ownerId, farm.adviserId].includes(copy.uploaderId as string);
  if (!mayDelete || !isPartys) throw new ProblemError({ code: 'notAllowed' });
  const fields = { ...copy, placeId: null, remoteUrl: '', updatedAt: stamp };
  return { ...farm, entity: 'photo', copy: validRecord('photo', fields) };
}

/** Makes a lost record again, if this person could have made it in the first place. */
async function remake(desk: Desk, entity: Entity, copy: Copy, stamp: string): Promise<Held> {
  const { role } = desk.actor;
  // The deletion follows as an edit, after the others.
  const alive = { ...copy, deletedAt: null };
  if (entity === 'farm' && copy.ownerId) return joinedFarm(desk, alive, stamp);
  if (RULES[entity].createdBy.includes(role)) return newRecord(desk, entity, alive, stamp);
  if (entity === 'task' && copy.previousId) return successor(desk, copy, stamp);
  if (entity === 'photo' && copy.deletedAt) return deletedPhoto(desk, copy, stamp);
  throw new ProblemError({ code: 'notFound' });
}

async function takeBack(desk: Desk, item: Sent): Promise<void> {
  const { entity, payload } = readSent(item);
  const { stamps, seal } = parseOrRefuse(proofs, payload);
  const copy: Copy = {
    ...validCopy(entity, payload),
    stamps: stamps ?? undefined,
    seal: seal ?? undefined,
  };
  const stampFor = (field: string): string => earlier(stampOf(copy, field), desk.now);
  const current = (): Promise<Held> => desk.mustFindOwn(copy, 'id', entity);

  const created = stampFor('created');
  if (!(await desk.find(copy.id))) desk.put(await remake(desk, entity, copy, created));
  const held = await current();
  const writable = writableFields(desk.actor, entity, held.copy);
  // A record made again since the restore would otherwise outdate every edit from before it.
  if (writable.length > 0) desk.revise(held, backdate(held.copy, created));

  for (const field of writable) {
    const standing = await current();
    const isNewer = stamps?.[field] && stampFor(field) > (standing.copy.stamps?.[field] ?? '');
    // A dropped next instance was made as deleted, so its deletion has no stamp.
    if (field === 'deletedAt' ? copy.deletedAt : isNewer) {
      await edit(desk, standing, pick(copy, [field]), stampFor(field));
    }
  }

  // The stop of its series may have come back first, from another phone.
  const previous = (await desk.findOwn(held.copy.previousId, 'task'))?.copy;
  if (previous?.recurrence === 'none') {
    await stopSuccessors(desk, previous.id, stampOf(previous, 'recurrence'));
  }
}

/**
 * Merges the copies that a phone sends back after a restore, each field under its own stamp and the
 * usual permissions. Gives the ids of the records that are still missing.
 */
export async function takeBackCopies(desk: Desk, copies: Sent[]): Promise<string[]> {
  await desk.prepare(copies);
  const missing: string[] = [];
  for (const item of copies) {
    const id = (item.payload as Fields)?.id;
    const refusal = await desk.attempt(() => takeBack(desk, item));
    if (refusal && typeof id === 'string') missing.push(id);
  }
  await desk.save();
  return missing;
}
