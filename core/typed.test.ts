import fc from 'fast-check';
import * as field from './records/fields';
import { numberInput, phoneInput, writeNumber } from './typed';

const outcome = (result: { data?: unknown; error?: { issues: { message: string }[] } }) =>
  result.error ? result.error.issues[0]!.message : result.data;

const hectares = numberInput(field.hectares.nullable());
const quantity = numberInput(field.quantity);

test.each([
  ['12,5', 12.5],
  [' 12.50 ', 12.5],
  [',5', 0.5],
  ['12,', 12],
  ['0', 0],
  ['1 1/2', 1.5],
  ['1 500', 1500],
  ['1,500.25', 1500.25],
  ['1.500,25', 1500.25],
  ['100000', 100_000],
  ['', null],
  ['1,500', 'ambiguousNumber'],
  ['12.500', 'ambiguousNumber'],
  ['100000.01', 'tooLarge:100000'],
  ['-1', 'negative'],
  ['0.125', 'tooPrecise:2'],
  ['twelve', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1,2,3', 'notNumber'],
  ['1/0', 'notNumber'],
])('hectares %j give %j', (typed, expected) => {
  expect(outcome(hectares.safeParse(typed))).toBe(expected);
});

test.each([
  ['0,75', 0.75],
  ['0,750', 0.75],
  ['1.500.000', 1_500_000],
  ['0', 'notPositive'],
  ['', 'notNumber'],
])('quantity %j gives %j', (typed, expected) => {
  expect(outcome(quantity.safeParse(typed))).toBe(expected);
});

test('a stored number, written into a field, reads back as itself', () => {
  const stored = fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(stored, fc.constantFrom('.', ','), (value, mark) => {
      expect(quantity.parse(writeNumber(value, mark))).toBe(value);
    }),
    { seed: 1 },
  );
});

test.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['321 1234567', 'CO', '+573211234567'],
  ['+57 321 123 4567', undefined, '+573211234567'],
  ['0057 321 1234567', 'US', '+573211234567'],
  ['  ', 'US', ''],
  ['321 1234567', undefined, 'notPhone'],
  ['555', 'US', 'notPhone'],
  ['321 1234567', '419', 'notPhone'],
])('phone %j in %s gives %j', (typed, region, expected) => {
  expect(outcome(phoneInput(region).safeParse(typed))).toBe(expected);
});
