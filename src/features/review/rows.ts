import { z } from 'zod';
import type { Day } from '@/core/days';
import { defaultDueDate } from '@/core/dictation/dates/reminders';
import { rateOf } from '@/core/dictation/units';
import { rowsOf, type Doubt, type DraftRow, type Section } from '@/core/records/draft';
import * as field from '@/core/records/fields';
import { numberInput, writeNumber } from '@/core/typed';
import type { Row, RowIn } from './edits';

export type Field = 'text' | 'product' | 'quantity' | 'unit' | 'title' | 'dueDate' | 'recurrence';

const DOUBTED_FIELDS: Record<Doubt, Field> = {
  noAmount: 'quantity',
  amountRange: 'quantity',
  heardBy: 'product',
  defaultDate: 'dueDate',
  dateGuess: 'dueDate',
  oddRepeat: 'recurrence',
  endlessRepeat: 'recurrence',
  twoProducts: 'product',
  twoTasks: 'title',
  bareRepeat: 'title',
  remindMe: 'title',
};

/** The field that settles a doubt. */
export const fieldInDoubt = (row: Row, doubt: Doubt): Field =>
  'text' in row ? 'text' : DOUBTED_FIELDS[doubt];

const quantityInput = numberInput(field.quantity);

const RULES = {
  // An emptied line is left out, so it needs no message.
  diagnosis: z.object({}),
  recommendations: z.object({}),
  purchases: z.object({ product: field.line, quantity: quantityInput, unit: field.unit }),
  reminders: z.object({ title: field.line, dueDate: field.day }),
};

/** A section's lines, without the empty ones. */
export const textsOf = (
  rows: readonly DraftRow[],
  section: 'diagnosis' | 'recommendations',
): string[] => rowsOf(rows, section).flatMap(({ text }) => text.trim() || []);

export const toRow = (row: DraftRow, typed = (value: number) => writeNumber(value, '.')): Row =>
  row.section === 'purchases' ? { ...row, quantity: typed(row.quantity) } : row;

export const quantityOf = (row: RowIn<'purchases'>): number | undefined =>
  quantityInput.safeParse(row.quantity).data;

/** The row as it would be saved, or else what is wrong with it, as flags from `core/problems`. */
export function checkRow(row: Row): { valid?: DraftRow; flags: [Field, string][] } {
  const { data, error } = RULES[row.section].safeParse(row);
  if (!error) return { valid: { ...row, ...data } as DraftRow, flags: [] };
  return { flags: error.issues.map(({ path, message }) => [path[0] as Field, message]) };
}

/** A row's own words: the line, the product or the task's title. */
export function wordsOf(row: Row): string {
  if (row.section === 'purchases') return row.product;
  return row.section === 'reminders' ? row.title : row.text;
}

export function blankRow(id: string, section: Section, visitDay: Day): Row {
  const origin = { id, source: null, doubts: [] };
  if (section === 'purchases')
    return { ...origin, section, product: '', quantity: '1', unit: 'unit' };
  if (section !== 'reminders') return { ...origin, section, text: '' };
  return { ...origin, section, title: '', dueDate: defaultDueDate(visitDay), recurrence: 'none' };
}

const ACRES_PER_HECTARE = 2.47105;

/** What a rate, such as 2 liter/ha, comes to over an area. Null if the row is no rate. */
export function totalFor(
  row: RowIn<'purchases'>,
  hectares: number,
): { quantity: number; unit: string } | null {
  const [rate, each] = [rateOf(row.unit), quantityOf(row)];
  if (!rate || !each) return null;
  const exact = each * hectares * (rate.area === 'acre' ? ACRES_PER_HECTARE : 1);
  return { quantity: Number(exact < 1 ? exact.toPrecision(2) : exact.toFixed(2)), unit: rate.unit };
}
