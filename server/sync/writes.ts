import type { Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import type { Entity } from '@/core/records/entities';
import { merge, pick } from '@/core/sync/merge';
import { startingFields } from '@/core/sync/permissions';
import type { Basis, Fields } from '@/core/sync/protocol';
import { validRecord } from '@/core/sync/validate';
import type { Desk, Held } from './desk';
import { mergeVisit } from './dictation';
import { stopSuccessors } from './series';

const TARGETS: Record<string, Entity[]> = { visitId: ['visit'], placeId: ['plot', 'storehouse'] };

/** A record may name only records of its own farm. */
async function checkReferences(desk: Desk, farmId: string | null, fields: Fields): Promise<void> {
  for (const [field, entities] of Object.entries(TARGETS)) {
    if (!fields[field]) continue;
    const target = await desk.mustFindOwn(fields, field, ...entities);
    if (target.farmId !== farmId) throw new ProblemError({ code: 'notFound', field });
  }
}

/** A new record from valid fields, with the server's own fields filled in. */
export async function newRecord(
  desk: Desk,
  entity: Entity,
  sent: Fields,
  stamp: Instant,
): Promise<Held> {
  const given = pick(sent, ['id', ...startingFields(desk.actor, entity)]);
  const { id: adviserId } = desk.actor;
  const fields = { createdAt: stamp, ...given, adviserId, updatedAt: stamp };
  if (entity === 'farm') {
    const copy = validRecord(entity, fields);
    return { entity, farmId: copy.id, ownerId: null, adviserId, copy };
  }
  const parent = await (entity === 'purchaseItem' && !given.farmId
    ? desk.mustFindOwn(given, 'visitId', 'visit')
    : desk.mustFindOwn(given, 'farmId', 'farm'));
  await checkReferences(desk, parent.farmId, given);
  return { ...parent, entity, copy: validRecord(entity, { ...fields, farmId: parent.farmId }) };
}

/** Merges fields that are valid and permitted. */
export async function edit(
  desk: Desk,
  held: Held,
  fields: Fields,
  stamp: Instant,
  basis?: Basis,
): Promise<void> {
  await checkReferences(desk, held.farmId, fields);
  const merged = (held.entity === 'visit' ? mergeVisit : merge)(held.copy, fields, stamp, basis);
  desk.revise(held, merged);
  const stops = fields.recurrence === 'none' && merged.recurrence === 'none';
  if (stops) await stopSuccessors(desk, merged.id, stamp);
}
