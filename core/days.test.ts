import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { firstOfMonth, lastOfMonth, mondayOf, plusDays, plusMonths, toDate, toDay } from './days';

const anyDay = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('days count as they do in UTC, across months, years and leap days', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, count) => {
      const expected = new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);
      expect(plusDays(day, count)).toBe(expected);
      expect(toDay(toDate(day))).toBe(day);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-31', 1, undefined, '2027-02-28'],
  ['2028-01-31', 1, undefined, '2028-02-29'],
  ['2027-02-28', 1, undefined, '2027-03-28'],
  ['2027-02-28', 1, 31, '2027-03-31'],
  ['2027-12-15', 1, undefined, '2028-01-15'],
  ['2027-03-31', -1, undefined, '2027-02-28'],
])('%s plus %d months, aiming for day %s, is %s', (day, count, dayOfMonth, expected) => {
  expect(plusMonths(day, count, dayOfMonth)).toBe(expected);
});

test('a week runs from Monday to Sunday, also over New Year', () => {
  const days = ['2026-12-28', '2027-01-01', '2027-01-03', '2027-01-04'];
  expect(days.map(mondayOf)).toEqual(['2026-12-28', '2026-12-28', '2026-12-28', '2027-01-04']);
});

test('a month has its first and its last day', () => {
  expect([firstOfMonth('2028-02-10'), lastOfMonth('2028-02-10')]).toEqual([
    '2028-02-01',
    '2028-02-29',
  ]);
});

// Santiago has no midnight on 5 September 2027. A zone can only be set as a process starts.
test.each(['America/Bogota', 'Pacific/Auckland', 'America/Santiago'])(
  'days are the same in %s',
  (TZ) => {
    const script = `const days = require('./core/days.ts');
    console.log(days.toDate('2027-03-01').getDate(), days.mondayOf('2027-03-01'), days.plusDays('2027-09-04', 1))`;
    const env = { ...process.env, TZ, FORCE_COLOR: '0' };
    const printed = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], { env });
    expect(String(printed).trim()).toBe('1 2027-03-01 2027-09-05');
  },
);
