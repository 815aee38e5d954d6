import { formatFor } from '@/locales/format';
import { fromTodayOn } from './reads';
import { weekText } from './weekText';

jest.mock('expo-localization', () => ({ getLocales: () => [] }));

test('the next stop is on top, and past days come last', () => {
  const stops = [
    { id: 'past', scheduledFor: '2027-03-01', status: 'scheduled' },
    { id: 'done', scheduledFor: '2027-03-03', status: 'done' },
    { id: 'next', scheduledFor: '2027-03-03', status: 'scheduled' },
    { id: 'later', scheduledFor: '2027-03-05', status: 'scheduled' },
  ];
  const order = fromTodayOn(stops, '2027-03-03').map(({ id }) => id);
  expect(order).toEqual(['next', 'done', 'later', 'past']);
});

test.each([
  ['en', '2027-01-04', 'Jan 4–10, 2027'],
  ['es', '2027-01-04', '4–10 ene 2027'],
  ['en', '2027-03-29', 'Mar 29 – Apr 4, 2027'],
] as const)('a week names its month once: %s %s', (language, monday, text) => {
  expect(weekText(monday, formatFor(language))).toBe(text);
});
