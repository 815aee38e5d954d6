import { opensPlan } from '../dates/signOffs';
import {
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  read,
  sequence,
  several,
  where,
  withWords,
  type Match,
} from '../grammar';
import { connective, correction, subjectAndModal } from '../prose';
import { opensRemark } from '../remarks';
import { hasForm, is, isApart, type Token } from '../tokens';
import { amount, amountWithUnit, isUsable, numberedName, perDose, type Amount } from './amounts';
import { buy } from './choices';
import { number } from './numbers';
import { price } from './prices';

/** What stands between a piece and the one before it, from the weakest parting to the strongest. */
export type Joint = 'none' | 'pause' | 'and' | 'comma' | 'break' | 'correction';

/** A shopping list is a run of pieces: amounts, prices, and the words between them. */
export type Piece = {
  joint: Joint;
  jointWords: Token[];
  words: Token[];
  amount?: Amount;
  isPrice?: boolean;
};

const dose = sequence([amountWithUnit, perDose]);
const rate = sequence(
  ['atRate', where(amountWithUnit, ({ area }) => !!area)],
  ([, value]) => value,
);

/** "(Buy) bag of urea". */
const lonePack = sequence(
  [where('unit', ({ isPack }) => isPack), followedBy('of')],
  ([unit]): Amount => ({
    quantity: 1,
    unit: { ...unit, words: [] },
  }),
);

/** Words that go on about the product before them. */
export const qualifier = oneOf('preposition', 'qualifier', 'or');

/** Words that open a line though they hold no amount to buy. */
export const vagueAmount = oneOf('some', dose);

const connectives = several(connective, 1, 4);
/** "He will also need", "get". */
const need = oneOf(
  sequence([subjectAndModal, 'need']),
  sequence([maybe('pronoun'), maybe('also'), 'need']),
);
/** "Scratch that, buy" mends the line before it. A lone "sorry" may only add a forgotten one. */
export const buyAgain = sequence([
  where(withWords('correction'), ({ words }) => words.length > 1),
  subjectAndModal,
  buy,
]);
const mend = oneOf('correction', buyAgain, sequence([correction, followedBy(amountWithUnit)]));

function readJoint(tokens: Token[], at: number): Match<Joint> {
  const gap = tokens[at]?.gap;
  const joined = connectives(tokens, at)?.end ?? at;
  const mended = at > 0 ? (mend(tokens, at) ?? mend(tokens, joined)) : null;
  if (mended) return { value: 'correction', end: mended.end };
  const needed = need(tokens, joined);
  if (needed) return { value: 'break', end: needed.end };
  const isAnd = joined === at + 1 && is(tokens[at], 'and');
  if (
    gap === 'stop' ||
    (joined > at && !isAnd) ||
    (gap === 'pause' && opensRemark(tokens, at)) ||
    opensPlan(tokens, joined)
  )
    return { value: 'break', end: joined };
  if (gap === 'comma') return { value: 'comma', end: joined };
  return { value: isAnd ? 'and' : gap === 'pause' ? 'pause' : 'none', end: joined };
}

/** The amount to buy that starts here, if the number is one. */
function readAmount(tokens: Token[], at: number, opensClause: boolean): Match<Amount> | null {
  const [before, first] = [at ? tokens[at - 1] : undefined, tokens[at]];
  // "B12", "for 20 cows", "or 2 liters of neem"
  const governor = is(before, 'determiner') && at > 1 ? tokens[at - 2] : before;
  const isBound = first?.gap === 'glued' || is(governor, 'preposition') || is(before, 'or');
  if (!opensClause && isBound) return null;
  const match =
    amount(tokens, at) ??
    rate(tokens, at) ??
    (opensClause && !hasForm(first, 'plural') ? lonePack(tokens, at) : null);
  if (!match || !isUsable(match.value)) return null;
  if (match.value.unit) return match;

  const next = tokens[match.end];
  if (next?.gap === 'glued' && !is(next, 'times')) return null;
  if (opensClause) return match;
  // "The field has 20 sick plants"
  if (!Number.isInteger(match.value.quantity) || is(before, 'stateVerb')) return null;
  const hasProduct = !isApart(next) && !read(qualifier, tokens, match.end) && !is(next, 'joiner');
  if (is(first, 'article')) return hasProduct ? match : null;
  // With no product after it, only a plural makes it a count: "traps 20", but "mancozeb 80".
  return (hasProduct && !number(tokens, match.end)) ||
    (hasForm(before, 'plural') && !amountWithUnit(tokens, match.end))
    ? match
    : null;
}

const priceAside = oneOf(price, sequence([connective, price]));
/** Among them "o si no", whose "no" corrects nothing. */
const keptWhole = oneOf(numberedName, dose, 'or', sequence(['some', notFollowedBy(number)]));

export function readPieces(tokens: Token[]): Piece[] {
  const pieces: Piece[] = [];
  for (let at = 0; at < tokens.length;) {
    const priced = priceAside(tokens, at);
    if (priced) {
      pieces.push({
        joint: 'none',
        jointWords: [],
        words: tokens.slice(at, priced.end),
        isPrice: true,
      });
      at = priced.end;
      continue;
    }
    const { value: joint, end: start } = readJoint(tokens, at);
    if (start === tokens.length && joint !== 'correction') break;
    const last = pieces.at(-1);
    const opensClause = !last || !!last.isPrice || (joint !== 'none' && joint !== 'pause');
    const kept = keptWhole(tokens, start);
    const found = readAmount(tokens, start, opensClause);
    const amount = found && (!kept || found.end > kept.end) ? found : null;
    const end = (amount ?? kept ?? number(tokens, start))?.end ?? start + 1;
    const words = tokens.slice(start, end);
    if (!amount && joint === 'none' && last && !last.amount && !last.isPrice)
      last.words.push(...words);
    else pieces.push({ joint, jointWords: tokens.slice(at, start), words, amount: amount?.value });
    at = end;
  }
  return pieces;
}
