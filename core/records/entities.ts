import { z } from 'zod';
import { LANGUAGES } from '@/core/languages';
import { LIMITS } from '@/core/limits';
import { draft } from './draft';
import * as field from './fields';

// A field with a default may be left out when a record is created.
const unset = <Value extends z.ZodType>(value: Value): z.ZodDefault<z.ZodNullable<Value>> =>
  value.nullable().default(null);

const record = { id: field.id, updatedAt: field.instant, deletedAt: unset(field.instant) };
const farmRecord = { ...record, farmId: field.id };

/** The plot or storehouse whose history lists the record. */
const placeId = unset(field.id);
const crop = field.trimmedText(LIMITS.name);
const note = field.trimmedText(LIMITS.note);

/** A person, as the other party to a farm sees them. */
const user = z.object({
  ...record,
  name: field.name,
  phone: field.phone.default(''),
  /** Sent to its own account only. */
  voiceAssistant: z.boolean().default(false),
});

const farm = z.object({
  ...record,
  /** Null for a client with no account, who is reached through the contact fields. */
  ownerId: unset(field.id),
  adviserId: field.id,
  name: field.name,
  lat: unset(z.number().min(-90).max(90)),
  lng: unset(z.number().min(-180).max(180)),
  crop: crop.default(''),
  hectares: unset(field.hectares),
  contactName: field.trimmedText(LIMITS.name).default(''),
  contactPhone: field.phone.default(''),
  createdAt: field.instant,
});

const plot = z.object({
  ...farmRecord,
  name: field.name,
  hectares: unset(field.hectares),
  crop: unset(crop),
});

const storehouse = z.object({ ...farmRecord, name: field.name, notes: unset(note) });

const visit = z.object({
  ...farmRecord,
  adviserId: field.id,
  placeId,
  scheduledFor: field.day,
  status: z.enum(['scheduled', 'done', 'rescheduled', 'cancelled']).default('scheduled'),
  rescheduledTo: unset(field.day),
  transcript: field.text(LIMITS.transcript).default(''),
  language: z.enum(LANGUAGES).default('en'),
  /** Null until something is dictated. */
  structuring: unset(z.enum(['pending', 'ready', 'failed'])),
  draft: unset(draft),
  diagnosis: field.trimmedText(LIMITS.transcript).default(''),
  recommendations: field.rows(field.line).default([]),
  correctedAt: unset(field.instant),
});

const purchaseItem = z.object({
  ...farmRecord,
  visitId: field.id,
  /** Its place in the visit's list. */
  position: z.int().min(0).max(LIMITS.rowsPerVisit).default(0),
  product: field.line,
  quantity: field.quantity,
  unit: field.unit,
  boughtAt: unset(field.instant),
});

const task = z.object({
  ...farmRecord,
  visitId: unset(field.id),
  placeId,
  title: field.line,
  dueDate: field.day,
  recurrence: field.recurrence.default('none'),
  status: z.enum(['open', 'done', 'could_not']).default('open'),
  reason: unset(note),
  /** The id of the series' first task. */
  seriesId: unset(field.id),
  /** The instance whose answer made this one. */
  previousId: unset(field.id),
  /** The day that a monthly series returns to after a short month. */
  dayOfMonth: unset(z.int().min(1).max(31)),
});

export const PHOTO_TAGS = ['pest', 'irrigation', 'soil', 'disease', 'livestock', 'other'] as const;
export type PhotoTag = (typeof PHOTO_TAGS)[number];

const photo = z.object({
  ...farmRecord,
  uploaderId: field.id,
  placeId,
  tags: z.array(z.enum(PHOTO_TAGS)).max(PHOTO_TAGS.length).default([]),
  note: unset(note),
  remoteUrl: z.string(),
  takenAt: field.instant,
});

/** Every kind of record that syncs. A parent stands before its children. */
export const SCHEMAS = { user, farm, plot, storehouse, visit, purchaseItem, task, photo };

export type Entity = keyof typeof SCHEMAS;
export const ENTITIES = Object.keys(SCHEMAS) as Entity[];

export type RecordOf<E extends Entity> = z.output<(typeof SCHEMAS)[E]>;

/** What a writer gives to make a record. */
export type NewRecord<E extends Entity> = Omit<z.input<(typeof SCHEMAS)[E]>, 'id' | 'updatedAt'> & {
  id?: string;
};

export type Person = RecordOf<'user'>;
export type Farm = RecordOf<'farm'>;
export type Storehouse = RecordOf<'storehouse'>;
export type Visit = RecordOf<'visit'>;
export type PurchaseItem = RecordOf<'purchaseItem'>;
export type Task = RecordOf<'task'>;
export type Photo = RecordOf<'photo'>;
