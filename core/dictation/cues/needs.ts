import { amount } from '../amounts/amounts';
import { close, maybe, notFollowedBy, oneOf, sequence, token, where } from '../grammar';
import { canBeAny } from '../kinds';
import { is, type Token } from '../tokens';
import { purchaseLine } from './words';

// Only a cue opens the purchases, so "he needs 3 bags of urea" stays where it was said, marked.

/** "(Needs) 20 traps", "a new sprayer", but not "3 days" nor "a rest". */
const countedGoods = sequence([
  oneOf(sequence(['article', 'packSize']), sequence([notFollowedBy('article'), amount])),
  notFollowedBy('period', 'afterName', 'preposition', 'joiner'),
  close(token()),
]);
const rate = where(amount, ({ area }) => !!area);
const goods = sequence([notFollowedBy(rate), oneOf(purchaseLine, countedGoods)]);
const needed = sequence(['lacks', maybe('addressee'), goods]);

const buy = oneOf(
  'misheardBuy',
  where('cueVerb', (section) => section === 'purchases'),
);
/** "Cut the weeds… by 2 kg of lime", "some are not… buy 2 doses of it": the pause may have ended a sentence. */
const undoneCue = sequence([buy, purchaseLine]);

const mayAsk = canBeAny(['lacks', 'misheardBuy', 'cueVerb']);

/** Whether words outside the purchases seem to ask for something to be bought. */
export const soundsLikePurchase = (words: Token[]): boolean =>
  words.some(
    ({ kind, gap }, at) =>
      mayAsk(kind) &&
      ((needed(words, at) && !is(words[at - 1], 'negation')) ||
        (gap === 'pause' && undoneCue(words, at))),
  );
