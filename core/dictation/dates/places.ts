import { lastOfMonth, plusDays, type Day } from '@/core/days';
import { ordinal, smallNumber } from '../amounts/numbers';
import { maybe, notFollowedBy, oneOf, sequence, where, withWords, type Rule } from '../grammar';
import { correction } from '../prose';
import { is } from '../tokens';
import {
  edgeOfMonth,
  firstWorkingDay,
  lastWeekday,
  lastWorkingDay,
  nthWeekday,
  numbered,
  type DayOfMonth,
} from './calendar';
import { DAY, WEEK } from './lengths';

// A place in a month that is not yet named: "the 18th", "the first Friday", "the end".

export type MonthPlace = { dayOf: DayOfMonth; isGuess?: boolean };

const isDayNumber = (value: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= 31;

/** A day's number as the speaker left it: "3rd no sorry the 4th". */
function dayBy(number: Rule<number>): Rule<number> {
  const restated = sequence([correction, maybe('the'), number], ([, , meant]) => meant);
  const day = sequence([number, maybe(restated)], ([said, meant]) => meant ?? said);
  return where(day, isDayNumber);
}

export const ordinalDay = dayBy(sequence([notFollowedBy('notADay'), ordinal], ([, day]) => day));
export const cardinalDay = dayBy(smallNumber);
export const dayNumber = oneOf(ordinalDay, cardinalDay);

/** "The 3rd", "el día 3", and the earlier end of "3 to 5". */
export const numberedDay: Rule<MonthPlace> = oneOf(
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

/** Not "until (the end of March)". */
const towards = where(
  withWords(oneOf('atAge', 'preposition')),
  ({ words }) => !is(words[0], 'beforeNoDate'),
);

export const edge = sequence([maybe(towards), maybe('the'), 'edge'], ([, , value]) => value);

export const nth = where(ordinal, (value) => value <= 5);
/** "The first", in words. By itself it is as often a dose or a plot as a day. */
export const rank = sequence([maybe('the'), where('ordinal', (value) => value <= 5)]);
const workingDay = where('period', ({ isWorking }) => !!isWorking);

/** A day that needs its month said: "the first Friday", "the last day", "the middle". */
const describedDay: Rule<MonthPlace> = oneOf(
  sequence([maybe('the'), nth, 'weekday'], ([, count, weekday]) => ({
    dayOf: nthWeekday(count, weekday),
  })),
  sequence([maybe('the'), 'last', 'weekday'], ([, , weekday]) => ({ dayOf: lastWeekday(weekday) })),
  sequence([maybe('the'), ordinalDay, DAY], ([, day]) => ({ dayOf: numbered(day) })),
  sequence([maybe('the'), where(nth, (count) => count === 1), workingDay], () => ({
    dayOf: firstWorkingDay,
  })),
  sequence([maybe('the'), 'last', workingDay], () => ({ dayOf: lastWorkingDay })),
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

export const place = oneOf(numberedDay, describedDay);
