import type { Role } from '@/core/accounts';
import { ProblemError } from '@/core/problems';
import { SCHEMAS, type Entity } from '@/core/records/entities';
import { pick, sameValue } from './merge';
import type { Copy, Fields } from './protocol';
import { isEditable, RULES } from './rules';

export type Actor = { id: string; role: Role };

function hiddenFields(entity: Entity, record: Copy, actor: Actor): readonly string[] {
  if (entity === 'user') return record.id === actor.id ? [] : ['voiceAssistant'];
  return (actor.role === 'owner' && RULES[entity].hiddenFromOwner?.(record)) || [];
}

/** Whether `shownTo` can blank anything in records of this entity. */
export const mayHide = ({ role }: Actor, entity: Entity): boolean =>
  entity === 'user' || (role === 'owner' && !!RULES[entity].hiddenFromOwner);

/** What each field holds when nothing was given for it. */
const BLANKS: Partial<Record<Entity, Fields>> = {
  user: SCHEMAS.user.pick({ voiceAssistant: true }).parse({}),
  visit: SCHEMAS.visit.partial().parse({}),
  // These two cannot be empty.
  purchaseItem: { product: '-' },
  task: { title: '-' },
};

/** The record as this person may see it. A hidden field is blank, and has no stamp. */
export function shownTo(actor: Actor, entity: Entity, record: Copy): Copy {
  const hidden = hiddenFields(entity, record, actor);
  if (hidden.length === 0) return record;
  const shown = { ...record, ...pick(BLANKS[entity] ?? {}, hidden) };
  if (record.stamps) {
    shown.stamps = { ...record.stamps };
    for (const field of hidden) delete shown.stamps[field];
  }
  return shown;
}

/** The fields that this person may change on a record that they can see. */
export function writableFields(actor: Actor, entity: Entity, record: Copy): readonly string[] {
  const fields = RULES[entity].writes[actor.role];
  if (entity === 'user' && record.id !== actor.id) return [];
  if (entity === 'photo' && actor.role === 'owner' && record.uploaderId !== actor.id) return [];
  // An owner's history is not the adviser's to delete.
  if (entity === 'farm' && record.ownerId) return fields.filter((field) => field !== 'deletedAt');
  return fields;
}

/** The fields of a new record that its maker decides. The server sets or defaults the rest. */
export const startingFields = ({ role }: Actor, entity: Entity): string[] => [
  ...(RULES[entity].fixed ?? []),
  ...RULES[entity].writes[role],
];

/**
 * The part of an edit that may be applied. The server's own fields are ignored, as is anything
 * sent back unchanged; a change to any other field that is not this person's is refused.
 */
export function permittedEdit(actor: Actor, entity: Entity, record: Copy, sent: Fields): Fields {
  const writable = writableFields(actor, entity, record);
  const shown = shownTo(actor, entity, record);
  for (const field of Object.keys(sent)) {
    if (writable.includes(field) || sameValue(sent[field], shown[field])) continue;
    if (isEditable(entity, field) || RULES[entity].fixed?.includes(field)) {
      throw new ProblemError({ code: 'notAllowed', field });
    }
  }
  return pick(sent, writable);
}
