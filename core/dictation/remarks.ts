import { notFollowedBy, oneOf, sequence, several, token } from './grammar';
import { canBeAny } from './kinds';
import { isAfterRest } from './pauses';
import { connective } from './prose';
import { is, isVerb, type Token } from './tokens';

// A cue holds until the next one, so whatever is said after a purchase or a task lands in its row.

const inSubject = sequence([notFollowedBy('stateVerb', 'qualifier', 'verb'), token()]);

/** "Also the fence by the road is (down)", but not "the one that is" nor "he has to". */
export const remark = sequence([
  several(connective, 0, 3),
  notFollowedBy('qualifier', 'preposition'),
  oneOf('determiner', 'pronoun'),
  several(inSubject, 0, 6),
  notFollowedBy(sequence(['modal', oneOf('verb', 'verbOrNoun')])),
  'stateVerb',
  // Without its accent, "está" is also the "esta" of "esta semana".
  notFollowedBy('period', 'dayPart'),
]);

const leadsOn = canBeAny(['preposition', 'determiner', 'qualifier', 'cueLink', 'joiner']);
const goesOn = canBeAny(['preposition', 'qualifier', 'or', 'again']);

/** Whether the speaker stopped before this word, at a place where a row could end. */
const isAfterPause = (tokens: Token[], at: number): boolean =>
  at > 0 && (tokens[at]?.gap === 'stop' || !!tokens[at]?.isBulleted || isAfterRest(tokens, at));

/** A sentence of its own after a pause. It gets its own row, which one tap moves elsewhere. */
export const opensRemark = (tokens: Token[], at: number): boolean =>
  isAfterPause(tokens, at) && !!remark(tokens, at);

/** "(2 kg lime) the field looks better". After a verb it is one task: "check the pump is working". */
const holdsRemark = (words: Token[]): boolean =>
  words.some((word) => is(word, 'stateVerb')) &&
  words.some((word, at) => {
    const before = words[at - 1];
    const isFree = before && (word.gap === 'pause' || !(leadsOn(before.kind) || isVerb(before)));
    return isFree && remark(words, at);
  });

const breaksOff = (word: Token, at: number, words: Token[]): boolean =>
  is(word, 'correction') || (word.gap !== 'space' && isAfterPause(words, at) && !goesOn(word.kind));

/** Whether a product or a title may hold a second thing, or words that were taken back. */
export const runsOn = (words: Token[]): boolean => words.some(breaksOff) || holdsRemark(words);
