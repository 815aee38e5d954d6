import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import * as field from './fields';

export const SECTIONS = ['diagnosis', 'recommendations', 'purchases', 'reminders'] as const;
export type Section = (typeof SECTIONS)[number];

/** Where the sorter had to guess. Review points each one out. */
const DOUBTS = [
  /** No amount was heard, so the line is 1 unit. */
  'noAmount',
  /** "4 to 5 bales" became 5, or "make that 6 bags" could be meant for another line. */
  'amountRange',
  /** "By 2 liters…" was taken for "buy", or "he needs 2 liters…" was left outside the purchases. */
  'heardBy',
  /** No date was heard, so the task is due in 7 days. */
  'defaultDate',
  /** "In 10 to 15 days" became 10, or a vague date was pinned to a day. */
  'dateGuess',
  /** "Every 3 days" is no repeat that a task can hold, so it is due once. */
  'oddRepeat',
  /** "Every week for 3 weeks" repeats until it is stopped. */
  'endlessRepeat',
  /** "3 bags of urea and gloves" is one line, and so are words said after a pause. */
  'twoProducts',
  /** A title or a recommendation runs on after a pause or a correction. */
  'twoTasks',
  /** The whole title is "repeat" or "again". */
  'bareRepeat',
  /** "Remind me" or "I'll be back" makes a task for the owner, like any other reminder. */
  'remindMe',
] as const;
export type Doubt = (typeof DOUBTS)[number];

const offset = z.int().min(0).max(LIMITS.transcript);

// A sorted line may be empty ("remind in 15 days"); Confirm asks for the missing words.
const words = field.text(LIMITS.transcript);

const origin = {
  /** Also the id of the purchase or task that the row becomes. */
  id: field.id,
  /** The row's place in the transcript. Null for a row added by hand. */
  source: z.object({ start: offset, end: offset }).nullable(),
  doubts: z.array(z.enum(DOUBTS)).max(DOUBTS.length),
};

const draftRow = z.discriminatedUnion('section', [
  z.object({ ...origin, section: z.literal('diagnosis'), text: words }),
  z.object({ ...origin, section: z.literal('recommendations'), text: words }),
  z.object({
    ...origin,
    section: z.literal('purchases'),
    quantity: field.quantity,
    unit: field.unit,
    product: words,
  }),
  z.object({
    ...origin,
    section: z.literal('reminders'),
    title: words,
    dueDate: field.day,
    recurrence: field.recurrence,
  }),
]);

/** A visit's sorted dictation. Only its adviser ever holds it. */
export const draft = z.object({
  rows: field.rows(draftRow),
  /** How much of the transcript the rows cover, so that more dictation only adds rows. */
  sortedLength: offset,
  /** From each sorting until Confirm, so that every phone knows of rows that are still to review. */
  unconfirmed: z.literal(true).optional(),
});

export type DraftRow = z.infer<typeof draftRow>;
export type RowOf<S extends Section> = Extract<DraftRow, { section: S }>;
export type Draft = z.infer<typeof draft>;

export const rowsOf = <Row extends { section: Section }, S extends Section>(
  rows: readonly Row[],
  section: S,
): Extract<Row, { section: S }>[] =>
  rows.filter((row): row is Extract<Row, { section: S }> => row.section === section);
