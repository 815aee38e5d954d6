import { andFraction, extent } from '../amounts/numbers';
import { maybe, oneOf, sequence, several, where, type Rule } from '../grammar';
import { correction } from '../prose';
import type { Length } from '../vocabulary/terms';

export type SpokenLength = Length & { isGuess?: boolean };

const DAYS_IN_MONTH = 30;
const FEW = 3;
/** Ten years. A reminder for later than that was misheard. */
const MOST_DAYS = 3660;

export const inDays = ({ days, months }: Length): number => days + months * DAYS_IN_MONTH;

export function times(count: number, period: Length, isGuess = false): SpokenLength {
  const months = Math.floor(count * period.months);
  return {
    months,
    days: count * period.days + (count * period.months - months) * DAYS_IN_MONTH,
    isGuess,
    isWorking: period.isWorking,
  };
}

/** The vocabulary's word for a period of exactly this many days. */
const periodOf = (days: number): Rule<Length> =>
  where('period', (period) => inDays(period) === days && !period.isWorking);

export const DAY = periodOf(1);
export const WEEK = periodOf(7);
export const MONTH = periodOf(DAYS_IN_MONTH);
export const YEAR = periodOf(12 * DAYS_IN_MONTH);

const counted: Rule<SpokenLength> = oneOf(
  // "15 days", "10 to 15 days", "half a year", "a month and a half"
  sequence(
    [maybe('about'), extent, maybe(oneOf('article', 'more')), 'period', maybe(andFraction)],
    ([, { low, high }, , period, part = 0]) => times(low + part, period, low < high),
  ),
  // "mes y medio"
  sequence(['period', andFraction], ([period, part]) => times(1 + part, period)),
  sequence(['few', 'period'], ([, period]) => times(FEW, period, true)),
);

/** "A week or two", "10 days to 2 weeks". */
const farEnd = sequence(['upTo', extent, maybe('period')]);
const smallerPart = sequence([maybe('and'), counted], ([, length]) => length);

function add(large: SpokenLength, small: SpokenLength): SpokenLength {
  return { ...large, days: large.days + small.days, months: large.months + small.months };
}

/** "Two weeks", "two weeks and three days". */
export const length = where(
  oneOf(
    counted,
    sequence([counted, several(smallerPart, 1, 2)], ([large, rest]) =>
      rest.every((small) => inDays(small) < inDays(large) && !small.isWorking)
        ? rest.reduce(add, large)
        : null,
    ),
    // "10 no sorry 12 days", "10 days I mean 12"
    sequence([oneOf(counted, extent), correction, maybe('in'), counted], ([, , , meant]) => meant),
    sequence(
      [extent, 'period', 'correction', maybe('in'), extent],
      ([, period, , , { low }]): SpokenLength => times(low, period),
    ),
    sequence([counted, farEnd], ([near]): SpokenLength => ({ ...near, isGuess: true })),
  ),
  (value) => inDays(value) <= MOST_DAYS,
);
