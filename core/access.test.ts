import { accessOf } from './access';

const trialStart = '2027-01-01T10:00:00.000Z';
const at = (now: string, premiumUntil: string | null = null) =>
  accessOf({ trialStart, premiumUntil }, Date.parse(now));

test.each([
  ['2027-01-01T09:00:00.000Z', 7],
  ['2027-01-01T10:00:00.000Z', 7],
  ['2027-01-02T09:59:59.999Z', 7],
  ['2027-01-02T10:00:00.000Z', 6],
  ['2027-01-08T09:59:59.999Z', 1],
])('at %s the trial has %d days left', (now, daysLeft) => {
  expect(at(now)).toMatchObject({ kind: 'trial', daysLeft });
});

test('the app is read-only from the instant that seven days have passed', () => {
  expect(at('2027-01-08T10:00:00.000Z')).toEqual({ kind: 'readOnly' });
});

test('premium counts during the trial and after it, until its own end', () => {
  const until = '2027-02-01T00:00:00.000Z';
  expect(at('2027-01-02T00:00:00.000Z', until)).toEqual({
    kind: 'premium',
    endsAt: Date.parse(until),
  });
  expect(at('2027-01-31T23:59:59.999Z', until).kind).toBe('premium');
  expect(at(until, until).kind).toBe('readOnly');
});

test('a premium that ends early leaves the rest of the trial', () => {
  expect(at('2027-01-05T10:00:00.000Z', '2027-01-03T00:00:00.000Z')).toMatchObject({
    kind: 'trial',
    daysLeft: 3,
  });
});
