import type { z } from 'zod';
import { firstProblem, ProblemError } from '@/core/problems';
import { SCHEMAS, type Entity } from '@/core/records/entities';
import type { Copy, Fields } from './protocol';

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new ProblemError(firstProblem(parsed.error));
  return parsed.data;
}

/** A whole record, with its defaults filled in. */
export const validRecord = (entity: Entity, fields: Fields): Copy =>
  parseOrRefuse<Copy>(SCHEMAS[entity], fields);

/** Only the given fields, each in its stored form. Unknown ones are dropped. */
export function validFields(entity: Entity, fields: Fields): Fields {
  const valid: Fields = {};
  const shape: Record<string, z.ZodType> = SCHEMAS[entity].shape;
  for (const field in shape) {
    if (fields[field] === undefined) continue;
    const parsed = shape[field]!.safeParse(fields[field]);
    if (!parsed.success) throw new ProblemError({ ...firstProblem(parsed.error), field });
    valid[field] = parsed.data;
  }
  return valid;
}

/** A payload: valid fields that say which record, and when. */
export function validCopy(entity: Entity, payload: Fields): Copy {
  const field = ['id', 'updatedAt'].find((name) => payload[name] === undefined);
  if (field) throw new ProblemError({ code: 'required', field });
  return validFields(entity, payload) as Copy;
}
