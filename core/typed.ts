import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { flag } from './problems';

// These schemas read what people type into a form, and give the value that is stored.

/** "1,500" is 1500 to some and 1.5 to others. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** "1,500.25" and "1.500.000" leave no doubt about which mark groups the thousands. */
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;

function readNumber(typed: string): number | 'ambiguousNumber' | 'notNumber' {
  if (EITHER_WAY.test(typed)) return 'ambiguousNumber';
  const [, whole = 0, above, below] = FRACTION.exec(typed) ?? [];
  if (below) return Number(whole) + Number(above) / Number(below);
  const thousandsMark = GROUPED.exec(typed)?.[1];
  const plain = thousandsMark ? typed.replaceAll(thousandsMark, '') : typed;
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : 'notNumber';
}

/** Text that reads back as the same number: 1.125 gains a zero, so that it cannot mean 1125. */
export function writeNumber(value: number, decimalMark: string): string {
  const text = String(value).replace('.', decimalMark);
  return EITHER_WAY.test(text) ? `${text}0` : text;
}

/** A number with either decimal mark. Empty text gives null. */
const typedNumber = z.string().transform((typed, context) => {
  const tidy = typed.replace(/\s+/g, ' ').trim();
  const value = tidy ? readNumber(tidy) : null;
  if (typeof value !== 'string') return value;
  context.addIssue(flag(value));
  return z.NEVER;
});

export const numberInput = <Value extends number | null>(
  rule: z.ZodType<Value, Value>,
): z.ZodType<Value, string> => typedNumber.pipe(rule as z.ZodType<Value, number | null>);

/** The international form of a number written in any usual way, or null if it cannot be called. */
function readPhone(typed: string, region?: string): string | null {
  const country = region as CountryCode | undefined;
  // "00" opens an international number in most countries, whatever the phone's own region uses.
  const readings = [typed, typed.replace(/^[\s(]*00/, '+')];
  const numbers = readings.map((reading) => parsePhoneNumberFromString(reading, country));
  return numbers.find((number) => number?.isValid())?.number ?? null;
}

export const phoneInput = (region?: string): z.ZodType<string, string> =>
  z.string().transform((typed, context) => {
    const number = typed.trim() ? readPhone(typed, region) : '';
    if (number === null) context.addIssue(flag('notPhone'));
    return number ?? z.NEVER;
  });
