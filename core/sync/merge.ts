import type { Instant } from '@/core/days';
import type { Copy, Fields, Stamps } from './protocol';

export const later = (a: Instant, b: Instant): Instant => (a > b ? a : b);
export const earlier = (a: Instant, b: Instant): Instant => (a < b ? a : b);

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

export function pick(record: Fields, fields: readonly string[]): Fields {
  const picked: Fields = {};
  for (const field of fields) if (record[field] !== undefined) picked[field] = record[field];
  return picked;
}

export const stampOf = (record: Copy, field: string): Instant =>
  record.stamps?.[field] ?? record.stamps?.created ?? record.updatedAt;

/** Sets the fields whatever their stamps. A stamp never moves back. */
export function overwrite(record: Copy, fields: Fields, stamp: Instant): Copy {
  // Object.assign is several times faster than a spread that then gains keys.
  const stamps: Stamps = Object.assign({}, record.stamps ?? { created: record.updatedAt });
  for (const field of Object.keys(fields)) stamps[field] = later(stamp, stampOf(record, field));
  return Object.assign({}, record, fields, { stamps, updatedAt: later(stamp, record.updatedAt) });
}

/** Last write wins, field by field, and a tie goes to this write. A delete wins and is final. */
export function merge(record: Copy, fields: Fields, stamp: Instant): Copy {
  if (record.deletedAt) return record;
  const winners = Object.keys(fields).filter((field) =>
    field === 'deletedAt' ? fields.deletedAt : stamp >= stampOf(record, field),
  );
  return winners.length > 0 ? overwrite(record, pick(fields, winners), stamp) : record;
}

/**
 * Two phones made the same record. It counts as made at the earlier time, or what one phone did to
 * it next would lose to the other's untouched starting values.
 */
export function backdate(record: Copy, stamp: Instant): Copy {
  if (stamp >= stampOf(record, 'created')) return record;
  return { ...record, stamps: { ...record.stamps, created: stamp } };
}
