import { lastOfMonth, plusDays, type Day } from '@/core/days';
import { ordinal, smallNumber, whole } from '../amounts/numbers';
import {
  clauseEnd,
  close,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  where,
  type Rule,
} from '../grammar';
import { correction } from '../prose';
import {
  anyMonth,
  edgeOfMonth,
  findDay,
  inWeekOf,
  lastWeekday,
  monthsAhead,
  namedMonth,
  nthWeekday,
  numbered,
  type DayOfMonth,
  type Months,
} from './calendar';
import { DAY, MONTH, WEEK, YEAR } from './lengths';

// Dates that name a place in a month: "March third", "the 18th", "the end of next month".

export type SpokenDate = {
  /** Null when there is no such day. */
  find: (visit: Day) => Day | null;
  isGuess?: boolean;
};

type Place = { dayOf: DayOfMonth; isGuess?: boolean };

const dateIn = (months: Months, { dayOf, isGuess }: Place): SpokenDate => ({
  find: (visit) => findDay(visit, months, dayOf),
  isGuess,
});

/** 0 for "this month", 1 for "next month", 2 for "the month after next". */
export const stepsAhead = (noun: Rule<unknown>): Rule<number> =>
  oneOf(
    sequence([oneOf('next', 'coming'), noun], () => 1),
    sequence(
      [maybe(oneOf('the', 'this')), noun, 'nextAfterNoun', notFollowedBy('period', 'weekday')],
      () => 1,
    ),
    sequence([maybe('the'), noun, 'afterNext', notFollowedBy('period', 'weekday')], () => 2),
    sequence(['this', noun], () => 0),
  );

/** What shows a number to be an amount or an hour, and no day or year. */
const notAnAmount = notFollowedBy('unit', 'clock', 'afterName', 'period');

const yearNumber = where(
  oneOf(
    whole,
    sequence([where('number', (value) => value === 20), smallNumber], ([, rest]) => 2000 + rest),
  ),
  (value) => value >= 2000 && value < 2200 && Number.isInteger(value),
);

const link = oneOf('of', 'inMonth', 'slash');

const year = oneOf(
  sequence(
    [maybe(link), maybe('the'), maybe(YEAR), yearNumber, notAnAmount],
    ([, , , value]) =>
      () =>
        value,
  ),
  sequence(
    [maybe(link), stepsAhead(YEAR)],
    ([, steps]) =>
      (visitYear: number) =>
        visitYear + steps,
  ),
);

const monthByName = sequence(
  [
    maybe(oneOf('this', 'next', 'coming', sequence([maybe('the'), MONTH, 'of']))),
    'month',
    maybe('nextAfterNoun'),
    maybe(year),
  ],
  ([, month, , year]) => namedMonth(month, year),
);
const monthFromNow = sequence([stepsAhead(MONTH)], ([steps]) => monthsAhead(steps));
const month = oneOf(monthByName, monthFromNow);

const isDayNumber = (value: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= 31;

/** A day's number as the speaker left it: "3rd no sorry the 4th". */
function dayBy(number: Rule<number>): Rule<number> {
  const restated = sequence([correction, maybe('the'), number], ([, , meant]) => meant);
  const day = sequence([number, maybe(restated)], ([said, meant]) => meant ?? said);
  return where(day, isDayNumber);
}

const ordinalDay = dayBy(ordinal);
const cardinalDay = dayBy(smallNumber);
const dayNumber = oneOf(ordinalDay, cardinalDay);

/** "The 3rd", "el día 3", and the earlier end of "3 to 5". */
const numberedDay: Rule<Place> = oneOf(
  sequence([maybe('the'), maybe(DAY), dayNumber], ([, , day]) => ({ dayOf: numbered(day) })),
  sequence(
    [maybe(oneOf('from', 'between')), maybe('the'), dayNumber, 'upTo', maybe('the'), dayNumber],
    ([, , day, , , far]) => (day < far ? { dayOf: numbered(day), isGuess: true } : null),
  ),
  sequence(['between', maybe('the'), dayNumber, 'and', maybe('the'), dayNumber], ([, , day]) => ({
    dayOf: numbered(day),
    isGuess: true,
  })),
  sequence([maybe('the'), where('digitRange', (ends) => ends.every(isDayNumber))], ([, [day]]) => ({
    dayOf: numbered(day),
    isGuess: true,
  })),
);

export const edge = sequence(
  [maybe(oneOf('atAge', 'preposition')), maybe('the'), 'edge'],
  ([, , value]) => value,
);

const nth = where(ordinal, (value) => value <= 5);

/** A day that needs its month said: "the first Friday", "the last day", "the middle". */
const describedDay: Rule<Place> = oneOf(
  sequence([maybe('the'), nth, 'weekday'], ([, count, weekday]) => ({
    dayOf: nthWeekday(count, weekday),
  })),
  sequence([maybe('the'), 'last', 'weekday'], ([, , weekday]) => ({ dayOf: lastWeekday(weekday) })),
  sequence([maybe('the'), ordinalDay, DAY], ([, day]) => ({ dayOf: numbered(day) })),
  sequence([maybe('the'), 'last', DAY], () => ({ dayOf: lastOfMonth })),
  sequence([maybe('inMonth'), maybe('the'), nth, WEEK], ([, , count]) => ({
    dayOf: numbered(7 * count - 6),
    isGuess: true,
  })),
  sequence([maybe('inMonth'), maybe('the'), 'last', WEEK], () => ({
    dayOf: (first: Day) => plusDays(lastOfMonth(first), -6),
    isGuess: true,
  })),
  sequence([edge], ([value]) => ({ dayOf: edgeOfMonth(value), isGuess: value !== 'end' })),
);

const place = oneOf(numberedDay, describedDay);

/** "The 5th of every month", "cada fin de mes". */
export const monthlyDay = oneOf(
  sequence([place, maybe(link), 'every', MONTH], ([day]) => dateIn(anyMonth, day)),
  sequence(['every', place, link, maybe('the'), MONTH], ([, day]) => dateIn(anyMonth, day)),
);

/** "March third", "the 20th of next month", "the end of the month", "3/15". */
const dayAndMonth: Rule<SpokenDate> = oneOf(
  sequence([place, maybe(link), close(month)], ([day, , months]) => dateIn(months, day)),
  sequence(
    [
      maybe('inMonth'),
      month,
      maybe(oneOf('on', 'slash')),
      numberedDay,
      notAnAmount,
      notFollowedBy('counted'),
    ],
    ([, months, , day]) => dateIn(months, day),
  ),
  sequence(['month', numberedDay, year], ([month, day, year]) =>
    dateIn(namedMonth(month, year), day),
  ),
  sequence([yearNumber, 'month', numberedDay], ([year, month, day]) =>
    dateIn(
      namedMonth(month, () => year),
      day,
    ),
  ),
  sequence([place, link, maybe('the'), MONTH], ([day]) => dateIn(anyMonth, day)),
  sequence(
    [maybe('the'), where('edge', (value) => value === 'end'), maybe('of'), maybe('the'), MONTH],
    () => ({ find: lastOfMonth }),
  ),
  sequence(
    [maybe('the'), 'digitDate', notAnAmount, notFollowedBy('of', 'article', 'the')],
    ([, { year, month, day }]) =>
      month >= 1 && month <= 12 && day >= 1 && (year === undefined || year >= 2000)
        ? dateIn(namedMonth(month, year === undefined ? undefined : () => year), {
            dayOf: numbered(day),
          })
        : null,
  ),
  sequence([maybe('inMonth'), 'holiday', maybe(year)], ([, { month, day }, year]) =>
    dateIn(namedMonth(month, year), { dayOf: numbered(day) }),
  ),
);

const monthEnd = sequence([maybe('the'), MONTH, where('edge', (value) => value === 'end')]);

const endOfDate = followedBy(clauseEnd, 'joiner', 'verb', 'cueLink', 'pronoun', 'correction');
const standsAlone = sequence([notAnAmount, notFollowedBy('counted', 'month')]);

/** "On the 18th", "el 18". "The second" is a date only where it cannot be "the second dose". */
const dayAlone = oneOf(
  sequence(['onOrdinalDay', ordinalDay, standsAlone], ([, day]) => day),
  sequence(['onCardinalDay', cardinalDay, standsAlone], ([, day]) => day),
  sequence(['the', ordinalDay, endOfDate], ([, day]) => day),
  sequence([maybe('the'), where(ordinalDay, (day) => day > 5), standsAlone], ([, day]) => day),
);

/** "Monday the 21st": the next day that is both. */
const weekdayAndDay = oneOf(
  sequence(['weekday', maybe('the'), dayNumber, standsAlone], ([weekday, , day]) => ({
    weekday,
    day,
  })),
  sequence([dayAlone, maybe('on'), maybe('article'), 'weekday'], ([day, , , weekday]) => ({
    weekday,
    day,
  })),
);

function onWeekday(weekday: number, dayOf: DayOfMonth): DayOfMonth {
  return (first) => {
    const day = dayOf(first);
    return day && inWeekOf(day, weekday) === day ? day : null;
  };
}

export const monthDay: Rule<SpokenDate> = oneOf(
  sequence(
    [
      maybe(sequence([maybe(oneOf('the', 'this', 'next', 'coming')), maybe(DAY), 'weekday'])),
      dayAndMonth,
    ],
    ([, date]) => date,
  ),
  dayAndMonth,
  sequence([maybe(oneOf('the', 'this', 'next', 'coming')), weekdayAndDay], ([, { weekday, day }]) =>
    dateIn(anyMonth, { dayOf: onWeekday(weekday, numbered(day)) }),
  ),
  sequence([monthEnd], () => ({ find: lastOfMonth })),
  sequence([dayAlone], ([day]) => dateIn(anyMonth, { dayOf: numbered(day) })),
  sequence(
    [followedBy('between', 'from'), where(numberedDay, ({ isGuess }) => !!isGuess), endOfDate],
    ([, day]) => dateIn(anyMonth, day),
  ),
  // A month alone is its first day.
  sequence(
    [oneOf('inMonth', 'on', 'starting', followedBy('this', 'next')), monthByName],
    ([, months]) => dateIn(months, { dayOf: numbered(1), isGuess: true }),
  ),
);
