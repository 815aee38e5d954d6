import { lastOfMonth, type Day } from '@/core/days';
import {
  clauseEnd,
  close,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  token,
  where,
  type Rule,
} from '../grammar';
import { hasForm } from '../tokens';
import {
  anyMonth,
  findDay,
  inWeekOf,
  isNearYear,
  namedMonth,
  nthWeekday,
  numbered,
  type DayOfMonth,
  type Months,
} from './calendar';
import { DAY, MONTH } from './lengths';
import {
  endOfDate,
  link,
  month,
  monthByName,
  notAnAmount,
  shortYear,
  year,
  yearNumber,
} from './months';
import {
  cardinalDay,
  dayNumber,
  nth,
  numberedDay,
  ordinalDay,
  place,
  type MonthPlace,
} from './places';

// Dates that name a place in a month: "March third", "the 18th", "the end of next month".

export type SpokenDate = {
  /** Null when there is no such day. */
  find: (visit: Day) => Day | null;
  isGuess?: boolean;
};

const dateIn = (months: Months, { dayOf, isGuess }: MonthPlace): SpokenDate => ({
  find: (visit) => findDay(visit, months, dayOf),
  isGuess,
});

/** "The second Sunday" of no month is most likely the next one that is its month's second. */
const inSomeMonth = (count: number, weekday: number): SpokenDate =>
  dateIn(anyMonth, { dayOf: nthWeekday(count, weekday), isGuess: true });

const inShortYear = (day: MonthPlace, month: number, year: number): SpokenDate => ({
  find: (visit) =>
    isNearYear(year, visit)
      ? findDay(
          visit,
          namedMonth(month, () => year),
          day.dayOf,
        )
      : null,
  isGuess: day.isGuess,
});

const listedDay = sequence([maybe('the'), dayNumber]);
/** "(The 3rd,) 10th and 17th of": the month that comes next is that of them all. */
const restOfList = sequence([several(listedDay, 0, 3), 'and', listedDay, link]);
const monthOfList = sequence([restOfList, month, notFollowedBy(dayNumber)], ([, months]) => months);

/** "The 5th of every month", "cada fin de mes". */
export const monthlyDay = oneOf(
  sequence([place, maybe(link), 'every', MONTH], ([day]) => dateIn(anyMonth, day)),
  sequence(['every', place, link, maybe('the'), MONTH], ([, day]) => dateIn(anyMonth, day)),
  sequence([numberedDay, followedBy(sequence([restOfList, 'every', MONTH]))], ([day]) =>
    dateIn(anyMonth, day),
  ),
  sequence(['every', nth, 'weekday'], ([, count, weekday]) => inSomeMonth(count, weekday)),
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
  sequence([numberedDay, maybe(link), 'month', shortYear], ([day, , month, year]) =>
    inShortYear(day, month, year),
  ),
  sequence(['month', numberedDay, shortYear], ([month, day, year]) =>
    inShortYear(day, month, year),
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

const standsAlone = sequence([notAnAmount, notFollowedBy('counted', 'month', monthOfList)]);

/** "On the 18th", "el 18". "The second" is a date only where it cannot be "the second dose". */
const dayAlone = oneOf(
  sequence(['onOrdinalDay', ordinalDay, standsAlone], ([, day]) => day),
  sequence(['onCardinalDay', cardinalDay, standsAlone], ([, day]) => day),
  sequence(['the', ordinalDay, endOfDate], ([, day]) => day),
  sequence([maybe('the'), where(ordinalDay, (day) => day > 5), standsAlone], ([, day]) => day),
);

/** Not the number of "(Monday) 15 cows". */
const uncountedDay = sequence(
  [cardinalDay, notFollowedBy(token((word) => !word.senses.length && hasForm(word, 'plural')))],
  ([day]) => day,
);

const order = sequence([maybe('cueLink'), oneOf('verb', 'verbOrNoun')]);

/** "(March 3 and) the 17th", counted from the day before it in the list. */
export const furtherDay = sequence(
  [
    maybe('on'),
    maybe('the'),
    oneOf(
      sequence([ordinalDay, standsAlone], ([day]) => day),
      sequence([cardinalDay, followedBy(clauseEnd, 'joiner', order)], ([day]) => day),
    ),
  ],
  ([, , day]) => dateIn(anyMonth, { dayOf: numbered(day) }),
);

/** "Monday the 21st": the next day that is both. */
const weekdayAndDay = oneOf(
  sequence(
    ['weekday', maybe('the'), oneOf(ordinalDay, uncountedDay), standsAlone],
    ([weekday, , day]) => ({
      weekday,
      day,
    }),
  ),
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
  // "Spray first Monday" may be "spray first, Monday".
  sequence(
    [maybe('the'), nth, close('weekday'), notFollowedBy('after', 'before')],
    ([the, count, weekday]) => (the || count > 1 ? inSomeMonth(count, weekday) : null),
  ),
  sequence([numberedDay, followedBy(monthOfList)], ([day, months]) => dateIn(months, day)),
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
