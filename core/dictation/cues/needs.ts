import { amount } from '../amounts/amounts';
import { buy } from '../amounts/choices';
import { close, followedBy, maybe, notFollowedBy, oneOf, sequence, token } from '../grammar';
import { canBeAny } from '../kinds';
import { is, type Token } from '../tokens';
import { purchaseLine } from './words';

// Only a cue opens the purchases, so "he needs 3 bags of urea" stays where it was said, marked.

/** "20 traps", "a new sprayer", but not "3 more days" nor "a rest". */
const countedGoods = sequence([
  oneOf(sequence(['article', 'packSize']), sequence([notFollowedBy('article'), amount])),
  maybe('more'),
  notFollowedBy('period', 'afterName', 'preposition', 'joiner'),
  close(token()),
]);
const goods = oneOf(purchaseLine, countedGoods);
const opensPhrase = followedBy(token(({ gap }) => gap !== 'space'));

const request = oneOf(
  sequence(['lacks', maybe('addressee'), goods]),
  // "Get 2 bags", but not "the cows get 2 kg"
  sequence([opensPhrase, 'need', goods]),
  // A cue that was undone from across a pause: "cut the weeds… by 2 kg of lime"
  sequence([opensPhrase, oneOf(buy, 'misheardBuy'), purchaseLine]),
);
const mayAsk = canBeAny(['lacks', 'need', 'misheardBuy', 'cueVerb']);

/** Whether words outside the purchases seem to ask for something to be bought. */
export const soundsLikePurchase = (words: Token[]): boolean =>
  words.some(
    ({ kind, gap }, at) =>
      mayAsk(kind) && request(words, at) && (gap === 'pause' || !is(words[at - 1], 'negation')),
  );
