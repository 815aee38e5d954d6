import type { Role } from '@/core/accounts';
import { ENTITIES, SCHEMAS, type Entity, type RecordOf } from '@/core/records/entities';

type Rule<Field extends string = string> = {
  /** Who may make one. Accounts, joined farms and photos are made by calls of their own. */
  createdBy: readonly Role[];
  /** Given when the record is made, and never changed. */
  fixed?: readonly Field[];
  /** What each role may write. A field that is listed nowhere is the server's. */
  writes: Record<Role, readonly Field[]>;
  /** Fields that make sense only as a whole, so a change to one carries the others. */
  together?: readonly (readonly Field[])[];
  /** What the farm's owner is not shown. A deleted record may have been meant for another farm. */
  hiddenFromOwner?: (record: Record<string, unknown>) => readonly Field[];
};

const PROFILE = ['name', 'phone', 'voiceAssistant'] as const;
const FARM_DETAILS = ['name', 'crop', 'hectares', 'lat', 'lng'] as const;
const DICTATION = ['transcript', 'language', 'structuring', 'draft'] as const;
const FINDINGS = ['diagnosis', 'recommendations', 'correctedAt'] as const;
const VISIT_PLAN = ['placeId', 'scheduledFor', 'status', 'rescheduledTo'] as const;
const TASK_PLAN = ['placeId', 'title', 'dueDate', 'dayOfMonth', 'recurrence', 'seriesId'] as const;
const ANSWER = ['status', 'reason'] as const;
const CAPTION = ['tags', 'note', 'placeId', 'deletedAt'] as const;

const TABLE: { [E in Entity]: Rule<keyof RecordOf<E> & string> } = {
  user: { createdBy: [], writes: { adviser: PROFILE, owner: PROFILE } },
  farm: {
    createdBy: ['adviser'],
    fixed: ['createdAt'],
    writes: {
      adviser: [...FARM_DETAILS, 'contactName', 'contactPhone', 'deletedAt'],
      owner: FARM_DETAILS,
    },
    together: [['lat', 'lng']],
  },
  plot: {
    createdBy: ['adviser'],
    fixed: ['farmId'],
    writes: { adviser: ['name', 'hectares', 'crop', 'deletedAt'], owner: [] },
  },
  storehouse: {
    createdBy: ['adviser'],
    fixed: ['farmId'],
    writes: { adviser: ['name', 'notes', 'deletedAt'], owner: [] },
  },
  visit: {
    createdBy: ['adviser'],
    fixed: ['farmId'],
    writes: { adviser: [...VISIT_PLAN, ...DICTATION, ...FINDINGS, 'deletedAt'], owner: [] },
    together: [
      ['status', 'rescheduledTo'],
      ['transcript', 'structuring'],
    ],
    hiddenFromOwner: ({ status, deletedAt }) =>
      status === 'done' && !deletedAt ? DICTATION : [...DICTATION, ...FINDINGS],
  },
  purchaseItem: {
    createdBy: ['adviser'],
    // A corrected purchase is a new one, so an old "Bought" cannot land on a new amount.
    fixed: ['farmId', 'visitId', 'product', 'quantity', 'unit'],
    writes: { adviser: ['position', 'boughtAt', 'deletedAt'], owner: ['boughtAt'] },
    hiddenFromOwner: ({ deletedAt }) => (deletedAt ? ['product'] : []),
  },
  task: {
    // An owner makes only a series' next instance, which the server works out for itself.
    createdBy: ['adviser'],
    fixed: ['farmId', 'visitId', 'previousId'],
    writes: { adviser: [...TASK_PLAN, ...ANSWER, 'deletedAt'], owner: ANSWER },
    together: [ANSWER, ['dueDate', 'dayOfMonth']],
    hiddenFromOwner: ({ deletedAt }) => (deletedAt ? ['title'] : []),
  },
  photo: { createdBy: [], writes: { adviser: CAPTION, owner: CAPTION } },
};

/** Who may write and see what, for every entity. */
export const RULES: Record<Entity, Rule> = TABLE;

/** The fields of a payload that name a record which it needs. */
export const REFERENCES = ['id', 'farmId', 'visitId', 'placeId', 'previousId'];

export const FIELDS = Object.fromEntries(
  ENTITIES.map((entity) => [entity, Object.keys(SCHEMAS[entity].shape)]),
) as Record<Entity, string[]>;

/** Whether anyone may change the field once the record exists. */
export const isEditable = (entity: Entity, field: string): boolean =>
  RULES[entity].writes.adviser.includes(field);

export function withCompanions(entity: Entity, fields: string[]): string[] {
  const groups = RULES[entity].together?.filter((group) => group.some((f) => fields.includes(f)));
  return [...new Set([...fields, ...(groups?.flat() ?? [])])];
}
