import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { flag } from '@/core/problems';

const REQUIRED = { error: flag('required') };

export const id = z.uuid({ error: flag('invalid') }).toLowerCase();

export const day = z.iso
  .date({ error: flag('notDay') })
  .refine((value) => value >= '2000' && value < '2200', flag('notDay'));

const isNormal = (value: string): boolean => /\.\d{3}Z$/.test(value);

/** Normalised, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) =>
    isNormal(value) || Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString(),
  );

/** PostgreSQL cannot store NUL, and nobody means to type it. */
export const text = (limit: number): z.ZodString =>
  z
    .string(REQUIRED)
    .max(limit, flag('tooLong', limit))
    .overwrite((value) => value.replaceAll('\0', ' '));

export const trimmedText = (limit: number): z.ZodString => text(limit).trim();

export const requiredText = (limit: number): z.ZodString => trimmedText(limit).min(1, REQUIRED);

export const name = requiredText(LIMITS.name);

/** A line of a visit: a recommendation, a product or a task's title. */
export const line = requiredText(LIMITS.transcript);

export const rows = <Row extends z.ZodType>(row: Row): z.ZodArray<Row> =>
  z.array(row).max(LIMITS.rowsPerVisit, flag('tooMany', LIMITS.rowsPerVisit));

export const hectares = z
  .number({ error: flag('notNumber') })
  .min(0, flag('negative'))
  .max(LIMITS.hectares, flag('tooLarge', LIMITS.hectares))
  .refine((value) => Number(value.toFixed(2)) === value, flag('tooPrecise', 2));

export const quantity = z
  .number({ error: flag('notNumber') })
  .positive(flag('notPositive'))
  .max(LIMITS.quantity, flag('tooLarge', LIMITS.quantity));

export const unit = requiredText(LIMITS.unit);

/** International form, or empty for none. */
export const phone = z.string(REQUIRED).regex(/^(\+[1-9]\d{5,14})?$/, flag('notPhone'));

export const RECURRENCES = ['none', 'weekly', 'biweekly', 'monthly'] as const;
export const recurrence = z.enum(RECURRENCES);
export type Recurrence = z.infer<typeof recurrence>;
