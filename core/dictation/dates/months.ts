import { smallNumber, whole } from '../amounts/numbers';
import {
  clauseEnd,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  where,
  type Rule,
} from '../grammar';
import { monthsAhead, namedMonth } from './calendar';
import { MONTH, YEAR } from './lengths';

// The month and year that a day is said to be in.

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
export const notAnAmount = notFollowedBy('unit', 'clock', 'afterName', 'period');

export const yearNumber = where(
  oneOf(
    whole,
    sequence([where('number', (value) => value === 20), smallNumber], ([, rest]) => 2000 + rest),
  ),
  (value) => value >= 2000 && value < 2200 && Number.isInteger(value),
);

export const link = oneOf('of', 'inMonth', 'slash');

export const year = oneOf(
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

/** What shows that a date is over, so that its last number counts nothing else. */
export const endOfDate = followedBy(
  clauseEnd,
  'joiner',
  'verb',
  'cueLink',
  'pronoun',
  'correction',
);

const isShortYear = (value: number): boolean =>
  Number.isInteger(value) && value >= 20 && value < 100;

/** "(18 Dec) 27", "(18 de diciembre) del 27", but not "(18 Dec) 27 calves". */
export const shortYear = sequence(
  [
    oneOf(
      sequence([maybe('slash'), 'digits'], ([, value]) => value),
      sequence(['of', smallNumber], ([, value]) => value),
    ),
    notFollowedBy('of', 'unit', 'goods', sequence([oneOf('upTo', 'and'), smallNumber])),
    oneOf(endOfDate, followedBy('verbOrNoun')),
  ],
  ([value]) => (isShortYear(value) ? 2000 + value : null),
);

export const monthByName = sequence(
  [
    maybe(oneOf('this', 'next', 'coming', sequence([maybe('the'), MONTH, 'of']))),
    'month',
    maybe('nextAfterNoun'),
    maybe(year),
  ],
  ([, month, , year]) => namedMonth(month, year),
);
const monthFromNow = sequence([stepsAhead(MONTH)], ([steps]) => monthsAhead(steps));
export const month = oneOf(monthByName, monthFromNow);
