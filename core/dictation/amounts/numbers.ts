import {
  close,
  followedBy,
  glued,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  where,
  written,
  type Rule,
} from '../grammar';

const ones = where('number', (value) => value >= 1 && value <= 9);
const tens = where('number', (value) => value >= 20 && value % 10 === 0);

/** "Seven", "twenty five", "treinta y dos". */
const smallWords = oneOf(
  sequence([tens, maybe('tensLink'), close(ones)], ([ten, , one]) => ten + one),
  'number',
);

/** "1 000 000". "2 500 ml bottles" is not one of them. */
const spacedDigits = sequence(
  [where('digits', (value) => value < 1000), several(close(written('digits', /^000$/)), 1, 2)],
  ([head, groups]) => head * 1000 ** groups.length,
);

/** A number with no hundreds or thousands said in words. */
export const smallNumber = oneOf(smallWords, 'digits', spacedDigits);

/** `smaller` by itself, or with the scale: "hundred", "two hundred", "two hundred and five". */
function scaled(scale: 'hundred' | 'thousand' | 'million', smaller: Rule<number>): Rule<number> {
  const rest = close(
    sequence(
      [maybe('hundredsLink'), smaller, notFollowedBy(scale, 'fraction')],
      ([, value]) => value,
    ),
  );
  const fromScale = sequence([scale, maybe(rest)], ([size, extra = 0]) => ({ size, extra }));
  return oneOf(
    sequence([smaller, maybe(close(fromScale))], ([count, tail]) =>
      tail ? count * tail.size + tail.extra : count,
    ),
    sequence([maybe('article'), fromScale], ([, { size, extra }]) => size + extra),
  );
}

export const whole = scaled('million', scaled('thousand', scaled('hundred', smallNumber)));

const decimalDigits = several(
  close(
    oneOf(
      whole,
      sequence(['zeroDigit'], () => 0),
    ),
  ),
  1,
  4,
);
const decimalsAfter = (mark: 'point' | 'looksLikePoint'): Rule<number> =>
  sequence([mark, decimalDigits], ([, groups]) => Number(`0.${groups.join('')}`) || 0);
const decimals = decimalsAfter('point');

/** "Half", "a quarter", "three quarters", "1/2". */
const fraction = oneOf(
  sequence([maybe(oneOf(ones, 'digits', 'article')), 'fraction'], ([count, part]) =>
    typeof count === 'number' ? count * part : part,
  ),
  // "Fifteen hundredths", "three over four"
  sequence(
    [smallWords, where('fraction', (part) => part <= 1 / 100)],
    ([count, part]) => count * part,
  ),
  sequence(
    [
      smallNumber,
      'dividedBy',
      smallNumber,
      followedBy(sequence([maybe('of'), maybe('article'), 'unit'])),
    ],
    ([above, , below]) => (above < below ? above / below : null),
  ),
  'digitFraction',
);

/** "(A kilo) and a half". In "2 kilos and half a liter of oil" the half is the oil's. */
export const andFraction = sequence(
  [
    'and',
    fraction,
    notFollowedBy(sequence([maybe('of'), maybe('article'), oneOf('unit', 'dozen')])),
  ],
  ([, part]) => part,
);

const plusFraction = sequence(['and', fraction], ([, part]) => part);
/** "Dos con cinco kilos", but not "dos con cinco boquillas". */
const looseDecimals = sequence(
  [decimalsAfter('looksLikePoint'), followedBy('unit')],
  ([part]) => part,
);
const remainder = close(oneOf(decimals, looseDecimals, 'digitFraction', plusFraction));

/** "Two million and a half" adds half a million. */
const millionsAndPart = sequence(
  [smallNumber, 'million', plusFraction],
  ([count, size, part]) => (count + part) * size,
);

const plain = oneOf(
  millionsAndPart,
  sequence([whole, maybe(remainder)], ([count, part = 0]) => count + part),
  decimals,
  fraction,
  sequence(['couple', notFollowedBy('paired')], () => 2),
);

const multiplier = sequence(
  [maybe('of'), maybe('article'), oneOf('dozen', 'hundred', 'thousand', 'million')],
  ([, , size]) => size,
);

/** Any number: "2,5", "two point five", "two and a half", "half a dozen", "docena y media". */
export const number = oneOf(
  sequence([plain, glued('thousandSign'), followedBy('unit')], ([count]) => count * 1000),
  sequence(
    [plain, maybe(close(sequence([multiplier, maybe(plusFraction)], (values) => values)))],
    ([count, [size, part = 0] = [1]]) => (count + part) * size,
  ),
  sequence(
    [maybe('article'), oneOf('dozen', 'million'), maybe(plusFraction)],
    ([, size, part = 0]) => (1 + part) * size,
  ),
);

/** A number, or the two ends of a range: "4 to 5", "between 4 and 5", "4-5". */
export type Extent = { low: number; high: number };

const rising = (low: number, high: number): Extent | null => (low < high ? { low, high } : null);

export const extent: Rule<Extent> = oneOf(
  sequence([number], ([value]) => ({ low: value, high: value })),
  sequence([maybe('from'), number, 'upTo', maybe('about'), number], ([, low, , , high]) =>
    rising(low, high),
  ),
  sequence(['between', number, 'and', number], ([, low, , high]) => rising(low, high)),
  sequence(['digitRange'], ([[low, high]]) => ({ low, high })),
  sequence(['article'], () => ({ low: 1, high: 1 })),
);

/** "Third", "twenty first", "21st". */
export const ordinal = oneOf(
  sequence([tens, where('ordinal', (value) => value < 10)], ([ten, one]) => ten + one),
  sequence(['digits', glued('ordinalEnding')], ([value]) => value),
  'ordinal',
);
