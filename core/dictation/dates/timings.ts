import type { Recurrence } from '@/core/records/fields';
import { ordinal, smallNumber } from '../amounts/numbers';
import {
  close,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  token,
  where,
  type Rule,
} from '../grammar';
import { is, type Token } from '../tokens';
import { days, months, type Length } from '../vocabulary/terms';
import { SATURDAY } from './calendar';
import { after, date, nextWeekday } from './dates';
import { inDays, length, times, type SpokenLength } from './lengths';
import { monthlyDay, type SpokenDate } from './monthDays';
import { notAnAmount } from './months';
import { dayNumber } from './places';

/** What one phrase says about when a task is due. */
export type Timing = {
  date?: SpokenDate;
  /** The time between repeats. */
  period?: SpokenLength;
  /** The date only says when a repeat starts. */
  isStart?: boolean;
  /** The date counts from the reminder before: "10 days later". */
  isLater?: boolean;
  /** The date is the next such day after the one before: "(March 3 and) 17". */
  isListed?: boolean;
  /** The phrase says more than a task can hold, so it stays in the title. */
  isKept?: boolean;
};

const RECURRENCE_BY_DAYS: Record<number, Recurrence> = {
  7: 'weekly',
  14: 'biweekly',
  15: 'biweekly',
  30: 'monthly',
};

export const recurrenceOf = (period: Length): Recurrence =>
  (!period.isWorking && RECURRENCE_BY_DAYS[inDays(period)]) || 'none';

const occasions = oneOf(
  'timesWord',
  sequence([where(smallNumber, (count) => count >= 1), 'occasions'], ([count]) => count),
);

const period: Rule<SpokenLength> = oneOf(
  'frequency',
  sequence(['every', oneOf(length, 'period')], ([, value]) => value),
  sequence(['every', 'dayPart'], () => days(1)),
  sequence(['everyOther', 'period'], ([, value]) => times(2, value)),
  sequence(['every', where(ordinal, (count) => count < 100), 'period'], ([, count, value]) =>
    times(count, value),
  ),
  // "Once a week", "twice a month"
  sequence(
    [
      occasions,
      oneOf(
        sequence(['timesPer', oneOf('period', length)], ([, value]) => value),
        'frequency',
      ),
    ],
    ([count, value]) => (count === 1 ? value : days(inDays(value) / count)),
  ),
  // "At 7 day intervals", "at intervals of 7 days"
  sequence([maybe('preposition'), oneOf(length, 'frequency'), 'intervals'], ([, value]) => value),
  sequence(['preposition', 'intervals', 'of', length], ([, , , value]) => value),
);

const inWeeks = where(period, (value) => ['weekly', 'biweekly'].includes(recurrenceOf(value)));

const repeat: Rule<Timing> = oneOf(
  sequence([period], ([value]) => ({ period: value, isKept: recurrenceOf(value) === 'none' })),
  sequence([maybe('on'), 'weekdays'], ([, day]) => ({ period: days(7), date: nextWeekday(day) })),
  // "On Mondays every two weeks", and the other way round
  sequence([maybe('on'), 'weekdays', inWeeks], ([, day, period]) => ({
    period,
    date: nextWeekday(day),
  })),
  sequence([inWeeks, maybe('on'), 'weekdays'], ([period, , day]) => ({
    period,
    date: nextWeekday(day),
  })),
  sequence(['every', 'weekday'], ([, day]) => ({ period: days(7), date: nextWeekday(day) })),
  sequence(['every', 'weekend'], () => ({ period: days(7), date: nextWeekday(SATURDAY) })),
  sequence(['everyOther', oneOf('weekday', 'weekdays')], ([, day]) => ({
    period: days(14),
    date: nextWeekday(day),
  })),
  sequence([maybe('on'), monthlyDay], ([, date]) => ({ period: months(1), date })),
);

const today = after(days(0));

export const timing: Rule<Timing> = oneOf(
  repeat,
  sequence([date, maybe(close('orSo'))], ([date]) => ({ date })),
  sequence(['starting', date], ([, date]) => ({ date, isStart: true })),
  sequence([maybe('atAge'), length, 'later', notFollowedBy('of', 'cropEvent')], ([, wait]) => ({
    date: after(wait),
    isLater: true,
  })),
  sequence([oneOf('tonight', sequence(['in', where(length, (wait) => inDays(wait) < 1)]))], () => ({
    date: today,
    isKept: true,
  })),
);

/** Straight after the cue, "15 days" needs no "in". */
export const openingTiming: Rule<Timing> = oneOf(
  timing,
  sequence([maybe('on'), length, notFollowedBy('after', 'before', 'of', 'later')], ([, wait]) => ({
    date: after(wait),
  })),
);

/** Words that hold a date or a length, yet do not say when the task is due. */
export const noTiming = oneOf(
  'noDate',
  sequence(['lasting', length, notFollowedBy('fromNow')]),
  sequence(['beforeNoDate', date]),
  sequence(['negation', date, 'butRather']),
  // "Plot 3 (May 5)"
  sequence([
    'beforeName',
    smallNumber,
    followedBy('and', sequence(['month', dayNumber, notAnAmount])),
  ]),
  sequence([ordinal, 'weekday', oneOf('after', 'before')]),
  sequence([length, oneOf('after', 'before'), token()]),
);

const lasting = sequence(['lasting', length], ([, value]) => value);

/** "(Every week) for 3 weeks", "until harvest", "4 times". "For 2 hours" is how long each takes. */
export const endsRepeat = (words: Token[], period: Length): boolean =>
  words.some((word, at) => {
    const span = lasting(words, at)?.value;
    return span ? inDays(span) > inDays(period) : is(word, 'until') || !!occasions(words, at);
  });
