import { LIMITS } from '@/core/limits';
import {
  close,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  token,
  where,
  withWords,
  written,
  type Rule,
} from '../grammar';
import type { Unit } from '../lexicon';
import { correction } from '../prose';
import { hasForm, type Token } from '../tokens';
import type { Area } from '../vocabulary/terms';
import { andFraction, extent, number, smallNumber } from './numbers';

export type Amount = {
  quantity: number;
  isRange?: boolean;
  /** It has two readings, so the line is kept as said. */
  isUnclear?: boolean;
  /** None for a plain count: "3 (pruning shears)". */
  unit?: Unit & { words: Token[] };
  /** What was said of the pack between count and unit: "two 5 liter cans". */
  packSize?: Token[];
  area?: Area;
};

const amountOf = (quantity: number, unit?: Amount['unit'], isRange = false): Amount => ({
  quantity,
  unit,
  isRange,
});

const count = sequence([several('about', 0, 2), extent], ([, { low, high }]) =>
  amountOf(high, undefined, low < high),
);

const unit = sequence([withWords('unit')], ([{ value, words }]) => ({
  name: value.name,
  isPack: value.isPack,
  words,
}));
const pack = where(unit, ({ isPack }) => isPack);
const measure = where(unit, ({ isPack }) => !isPack);

export const perArea = sequence(
  ['per', maybe(where(number, (value) => value === 1)), 'area'],
  ([, , area]) => area,
);

/** "Per liter", "por cada 50 kilos", "per plant". */
export const perDose = sequence(['per', maybe(number), oneOf(measure, 'doseBasis')]);

/** What may follow a count and make more of it. */
const afterCount: Rule<(amount: Amount) => Amount | null> = oneOf(
  // "2 liters", "2 more bags", "a kilo and a half"
  sequence(
    [maybe('more'), unit, maybe(andFraction)],
    ([, unit, part = 0]) =>
      ({ quantity, isRange }: Amount) =>
        amountOf(quantity + part, unit, isRange),
  ),
  // "half a liter", "un cuarto de kilo", "a dozen of bottles"
  sequence(
    [maybe('of'), maybe('article'), unit],
    ([of, , unit]) =>
      (amount: Amount) =>
        of || !Number.isInteger(amount.quantity) ? { ...amount, unit } : null,
  ),
  // "two 5 liter cans", "3 x 50 kg bags", "2 large bags"
  sequence(
    [maybe('times'), withWords(oneOf(sequence([number, measure]), 'packSize')), pack],
    ([, { words }, unit]) =>
      (amount: Amount) => ({ ...amount, unit, packSize: words }),
  ),
);

const spokenOnes = where('number', (value) => value < 10);
const spokenTens = sequence(
  [followedBy(where('number', (value) => value >= 20)), close(smallNumber)],
  ([, value]) => value,
);
const plural = followedBy(close(token((word) => hasForm(word, 'plural'))));

/** Numbers said with a word left out, as in "one fifty". */
const shorthand: Rule<Amount> = oneOf(
  // "Two fifty ml"
  sequence(
    [spokenOnes, spokenTens, where(measure, ({ name }) => name === 'ml' || name === 'g')],
    ([hundreds, rest, unit]) => amountOf(hundreds * 100 + rest, unit),
  ),
  // "One fifty kilos", "one fifty seedlings"
  sequence(['impliedHundred', spokenTens, plural, maybe(unit)], ([hundreds, rest, , unit]) =>
    amountOf(hundreds + rest, unit),
  ),
  // "Three out of four liters"
  sequence(
    [smallNumber, 'outOf', smallNumber, maybe('of'), maybe('article'), measure],
    ([above, , below, , , unit]) => (above < below ? amountOf(above / below, unit) : null),
  ),
);

/** "Two fifty kg" is 250 kg or two bags, and "three out of four bags" is a share. */
const unclear = sequence(
  [
    oneOf(
      sequence([spokenOnes, spokenTens, followedBy('unit', 'of')]),
      sequence([smallNumber, 'outOf', smallNumber]),
    ),
    maybe(unit),
  ],
  ([, unit]): Amount => ({ ...amountOf(1, unit), isUnclear: true }),
);

const single: Rule<Amount> = oneOf(
  sequence([count, close(afterCount)], ([amount, extend]) => extend(amount)),
  // "litro y medio"
  sequence([unit, andFraction], ([unit, part]) => amountOf(1 + part, unit)),
  sequence(['another', followedBy('of')], () => amountOf(1)),
  shorthand,
  unclear,
  count,
);

/** "2 liters to 3 liters". */
const twoEnded = sequence([single, 'upTo', single], ([low, , high]) =>
  low.unit && low.unit.name === high.unit?.name && low.quantity < high.quantity
    ? { ...high, isRange: true }
    : null,
);

const stated = sequence(
  [oneOf(single, twoEnded), maybe(close('orSo')), maybe(perArea)],
  ([amount, , area]): Amount => (area ? { ...amount, area } : amount),
);

export const isUsable = ({ quantity }: Amount): boolean =>
  quantity >= 1e-6 && quantity <= LIMITS.quantity;

/** What the speaker takes back is replaced; the rest, such as the unit, stands. */
export const correct = (said: Amount, meant: Amount): Amount => ({
  ...meant,
  unit: meant.unit ?? said.unit,
  area: meant.area ?? said.area,
});

const restated = sequence(
  [correction, stated],
  ([, meant]) =>
    (said: Amount) =>
      correct(said, meant),
);
const otherUnit = sequence(['correction', unit], ([, unit]) => (said: Amount) => ({
  ...said,
  unit,
}));

/** An amount as the speaker left it: "2 no sorry 3 liters". */
export const amount = sequence(
  [stated, several(oneOf(restated, otherUnit), 0, 3)],
  ([first, changes]) => changes.reduce((said, change) => change(said), first),
);

export const amountWithUnit = where(amount, ({ unit }) => unit !== undefined);

const grade = close(where(smallNumber, (value) => value <= 65));

/** Numbers that belong to a name: "triple 15", "80 WP", "10 30 10". */
export const numberedName = oneOf(
  'numberedName',
  sequence([
    'beforeName',
    close(smallNumber),
    notFollowedBy('unit', 'hundred', 'thousand', smallNumber),
  ]),
  sequence(['beforeName', close(smallNumber), followedBy(amountWithUnit)]),
  sequence([number, notFollowedBy('notAfterName'), close('afterName')]),
  sequence([where(smallNumber, (value) => value <= 65), grade, grade, notFollowedBy('unit')]),
  sequence([written('digits', /^2[.,]4$/), token(({ word }) => word === 'd')]),
);
