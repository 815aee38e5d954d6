import { plusDays, type Day } from '@/core/days';
import { ordinal, smallNumber } from '../amounts/numbers';
import {
  followedBy,
  isOnly,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  where,
  withWords,
  type Rule,
} from '../grammar';
import type { Edge } from '../vocabulary/terms';
import { inWeekOf, plus, SATURDAY, weekdayAfter } from './calendar';
import { DAY, inDays, length, times, WEEK, YEAR, type SpokenLength } from './lengths';
import { monthDay, type SpokenDate } from './monthDays';
import { stepsAhead } from './months';
import { edge, nth, rank } from './places';

/** A working week's Monday, Wednesday and Friday. */
const WEEKDAY_AT: Record<Edge, number> = { start: 0, middle: 2, end: 4 };
const DATE_AT: Record<Edge, string> = { start: '01-01', middle: '07-01', end: '12-31' };

export const after = (wait: SpokenLength): SpokenDate => ({
  find: (visit) => plus(visit, wait),
  isGuess: wait.isGuess,
});

export const nextWeekday = (weekday: number): SpokenDate => ({
  find: (visit) => weekdayAfter(visit, weekday),
});

const guess = (date: SpokenDate): SpokenDate => ({ ...date, isGuess: true });

/** Another day, found from this date. */
function moved(date: SpokenDate, move: (day: Day) => Day): SpokenDate {
  return {
    ...date,
    find(visit) {
      const day = date.find(visit);
      return day && move(day);
    },
  };
}

function weekdayIn(weeksAhead: number, weekday: number): SpokenDate {
  if (weeksAhead === 0) return nextWeekday(weekday);
  return { find: (visit) => inWeekOf(plusDays(visit, 7 * weeksAhead), weekday) };
}

const weekday = oneOf(
  'weekday',
  sequence(['weekend'], () => SATURDAY),
);
const theWeekday = sequence(
  [maybe(oneOf('the', 'this', 'coming')), maybe(DAY), weekday],
  ([, , day]) => day,
);
const weeks = where(
  length,
  ({ days, months, isWorking }) => !months && !isWorking && days % 7 === 0,
);

/** "Next week", "in two weeks". */
const weeksAhead = oneOf(
  stepsAhead(WEEK),
  sequence(['in', weeks, maybe('fromNow')], ([, { days }]) => days / 7),
);

/** "(The end of) the week", "(the end of) next week". */
const thisOrAhead = (noun: Rule<unknown>): Rule<number> =>
  oneOf(
    stepsAhead(noun),
    sequence([maybe('the'), noun], () => 0),
  );

const dayOfWeek: Rule<SpokenDate> = oneOf(
  sequence([theWeekday], ([day]) => nextWeekday(day)),
  sequence(['next', maybe(DAY), weekday], ([, , day]) => weekdayIn(1, day)),
  sequence([theWeekday, 'nextAfterNoun', notFollowedBy('period')], ([day]) => weekdayIn(1, day)),
  sequence([theWeekday, 'afterNext', notFollowedBy('period')], ([day]) => weekdayIn(2, day)),
  // "Friday of next week", "next week on Friday"
  sequence([theWeekday, maybe(oneOf('of', 'inMonth')), weeksAhead], ([day, , count]) =>
    weekdayIn(count, day),
  ),
  // "Friday in two weeks", where the "in" belongs to the weeks
  sequence([theWeekday, weeksAhead], ([day, count]) => weekdayIn(count, day)),
  sequence([weeksAhead, maybe('on'), theWeekday], ([count, , day]) => weekdayIn(count, day)),
  // "Two Fridays from now", "the second Friday from now"
  sequence(
    [
      maybe(oneOf('in', 'the')),
      where(oneOf(smallNumber, ordinal), (count) => count >= 1 && count <= 52),
      oneOf('weekdays', 'weekday'),
      'fromNow',
    ],
    ([, count, day]) =>
      moved(nextWeekday(day), (first) => plusDays(first, 7 * (Math.floor(count) - 1))),
  ),
  sequence([edge, maybe('of'), thisOrAhead(WEEK)], ([part, , count]) =>
    guess(weekdayIn(count, WEEKDAY_AT[part])),
  ),
  sequence([maybe('later'), where(stepsAhead(WEEK), (count) => count === 0)], () =>
    guess(nextWeekday(WEEKDAY_AT.end)),
  ),
);

const partOfYear = sequence(
  [edge, maybe('of'), thisOrAhead(YEAR)],
  ([part, , count]): SpokenDate => ({
    find: (visit) => `${Number(visit.slice(0, 4)) + count}-${DATE_AT[part]}`,
    isGuess: part !== 'end',
  }),
);

/** "Next month", "the week after next". */
const nextPeriod = oneOf(
  sequence([oneOf('next', 'coming'), 'period'], ([, period]) => after(period)),
  sequence(
    [maybe('the'), 'period', 'nextAfterNoun', notFollowedBy('period', 'weekday')],
    ([, period]) => after(period),
  ),
  sequence(
    [maybe('the'), 'period', 'afterNext', notFollowedBy('period', 'weekday')],
    ([, period]) => after(times(2, period)),
  ),
);

const nearDay = sequence(['nearDay', maybe(theWeekday)], ([count]) =>
  after({ days: count, months: 0 }),
);

const sureMonthDay = sequence([withWords(monthDay)], ([{ value, words }]) =>
  isOnly(rank, words) ? null : value,
);

/** A date that others can be counted from. "15 days after the first" counts from a dose. */
const anchor: Rule<SpokenDate> = oneOf(nearDay, dayOfWeek, sureMonthDay, nextPeriod, partOfYear);

const direction = oneOf(
  sequence(['after'], () => 1),
  sequence(['before'], () => -1),
);
const wait: Rule<SpokenLength> = oneOf(
  length,
  sequence([maybe('the'), 'period'], ([, period]) => period),
);

const offset: Rule<SpokenDate> = oneOf(
  // "3 days from tomorrow", "the day before March 3"
  sequence([maybe('in'), wait, direction, anchor], ([, by, sign, date]) =>
    moved(date, (day) => plus(day, by, sign)),
  ),
  // "A week on Friday", "a week today"
  sequence([weeks, maybe('on'), oneOf(nearDay, dayOfWeek)], ([by, , date]) =>
    moved(date, (day) => plus(day, by)),
  ),
  // "Friday week"
  sequence(
    [
      oneOf(nearDay, dayOfWeek),
      oneOf(
        WEEK,
        where('period', ({ days }) => days === 14),
      ),
    ],
    ([date, by]) => moved(date, (day) => plus(day, by)),
  ),
  // "De hoy en ocho" counts both ends, so it is a week. A number of "días" is literal, but in doubt.
  sequence(
    [
      maybe('from'),
      oneOf(nearDay, dayOfWeek),
      'daysOn',
      where(smallNumber, (count) => count === 8 || count === 15),
      maybe(DAY),
      notFollowedBy('period', 'unit'),
    ],
    ([, date, , count, daysSaid]) =>
      daysSaid
        ? guess(moved(date, (day) => plusDays(day, count)))
        : moved(date, (day) => plusDays(day, count - 1)),
  ),
  sequence(['from', nearDay, 'daysOn', length], ([, date, , by]) =>
    moved(date, (day) => plus(day, by)),
  ),
  // "The second Monday after March 3"
  sequence([maybe('the'), nth, 'weekday', 'after', anchor], ([, count, weekday, , date]) =>
    moved(date, (day) => plusDays(weekdayAfter(day, weekday), 7 * (count - 1))),
  ),
  // "The Monday after March 3"
  sequence([theWeekday, direction, anchor], ([weekday, sign, date]) =>
    moved(date, (day) => weekdayAfter(sign > 0 ? day : plusDays(day, -8), weekday)),
  ),
);

/** "(30 days) after sowing", "(a los 30 días) de la siembra", "(in a week) from the first". */
const fromEvent = sequence([
  oneOf('after', 'before', 'of'),
  maybe('determiner'),
  oneOf('cropEvent', rank),
]);
const wholeDays = where(length, (value) => inDays(value) >= 1);

const fromVisit: Rule<SpokenDate> = oneOf(
  sequence(['in', wholeDays, maybe('fromNow'), notFollowedBy(fromEvent)], ([, value]) =>
    after(value),
  ),
  sequence([maybe(oneOf('in', 'atAge')), wholeDays, 'fromNow'], ([, value]) => after(value)),
  sequence(
    [
      'atAge',
      where(wholeDays, ({ days, months }) => months > 0 || days > 1),
      notFollowedBy('after', 'before', 'of', 'intervals'),
    ],
    ([, value]) => after(value),
  ),
);

const rankAsDay = sequence([followedBy(rank), monthDay], ([, date]) => guess(date));

const single = oneOf(anchor, offset, fromVisit, rankAsDay);

const introduced: Rule<SpokenDate> = oneOf(
  single,
  sequence([oneOf('on', 'inMonth'), single], ([, date]) => date),
  sequence(['roughlyOn', single], ([, date]) => guess(date)),
);

/** Any one-off date. Of "Monday or Tuesday" and other ranges it is the first named. */
export const date: Rule<SpokenDate> = oneOf(
  sequence([introduced, maybe(sequence(['upTo', introduced]))], ([first, other]) =>
    other ? guess(first) : first,
  ),
  sequence([oneOf('between', 'from'), single, oneOf('and', 'upTo'), single], ([, first]) =>
    guess(first),
  ),
);
