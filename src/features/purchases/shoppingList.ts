import { plusDays, type Day } from '@/core/days';
import { rateOf } from '@/core/dictation/units';
import { groupBy, type NonEmpty } from '@/core/lists';
import type { PurchaseItem } from '@/core/records/entities';
import { fold } from '@/core/text';

/** Advice older than this may no longer hold. */
export const FRESH_DAYS = 60;

/** A purchase, with the day of the visit that asked for it. */
export type Purchase = Pick<
  PurchaseItem,
  'id' | 'farmId' | 'visitId' | 'product' | 'quantity' | 'unit' | 'boughtAt'
> & {
  day: Day;
  /** The visit's plot, or its farm if it names none. */
  landName: string;
  hectares: number | null;
};

/** One thing to ask for at the counter: the sum of its `parts`. */
export type Line = Pick<Purchase, 'id' | 'product' | 'quantity' | 'unit' | 'boughtAt'> & {
  isOld: boolean;
  parts: NonEmpty<Purchase>;
};

const isOld = ({ day }: Purchase, today: Day): boolean => day < plusDays(today, -FRESH_DAYS);

/** Rounded, since 0.7 + 0.2 + 0.1 is one liter and not 0.9999999999999999 liters. */
export const totalOf = (parts: readonly Purchase[]): number =>
  Number(parts.reduce((total, { quantity }) => total + quantity, 0).toPrecision(15));

export function lineOf(parts: NonEmpty<Purchase>, today: Day): Line {
  const [{ id, product, unit, boughtAt }] = parts;
  const quantity = totalOf(parts);
  return { id, product, quantity, unit, boughtAt, isOld: isOld(parts[0], today), parts };
}

/**
 * Adds up the same product and unit, keeping the purchases' order. A rate never joins another,
 * nor old advice new. What was ticked together stays together, so that Undo undoes just that.
 */
export function shoppingList(purchases: readonly Purchase[], today: Day): Line[] {
  const keyOf = (each: Purchase): string =>
    rateOf(each.unit)
      ? each.id
      : [fold(each.product), fold(each.unit), isOld(each, today), each.boughtAt].join('\n');
  return groupBy(purchases, keyOf).map((parts) => lineOf(parts, today));
}

/** What is shown at the shop, shared and read aloud. */
export const wantedNow = (lines: readonly Line[]): Line[] =>
  lines.filter((line) => !line.boughtAt && !line.isOld);

export const countOld = (lines: readonly Line[]): number =>
  lines.filter((line) => !line.boughtAt && line.isOld).length;
