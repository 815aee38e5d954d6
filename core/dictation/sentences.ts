import { amount } from './amounts/amounts';
import { timing } from './dates/timings';
import { endsWith, isOnly, maybe, notFollowedBy, oneOf, sequence, several, token } from './grammar';
import { isAfterRest } from './pauses';
import { connective, subjectAndModal, trim } from './prose';
import { remark } from './remarks';
import { hasForm, is, type Token } from './tokens';

/**
 * What a pause in plain text stands for: nothing, the comma after "if it rains", the end of a
 * sentence, or something that the words on its two sides do not settle.
 */
export type Pause = 'nothing' | 'comma' | 'end' | 'unsure';

/** How far from a pause words can still bear on it. */
const REACH = 30;

const anyVerb = oneOf('verb', 'verbOrNoun');
const advisedVerb = token((word) => hasForm(word, 'advisedVerb'));

/** "Then give", "do not sell", "he should wait", "the soil is dry". */
const clause = oneOf(
  remark,
  sequence([
    several(connective, 0, 3),
    maybe('preamble'),
    oneOf(
      sequence([subjectAndModal, 'verb']),
      // "Water the beds", but not "(drinking) water for five days"
      sequence(['verbOrNoun', notFollowedBy('preposition'), oneOf('object', amount)]),
      sequence([subjectAndModal, 'negation', oneOf(anyVerb, advisedVerb, 'modal', 'thereIs')]),
      sequence([several('modal', 1, 3), oneOf(anyVerb, advisedVerb)]),
      token((word) => is(word, 'pronoun') && !is(word, 'determiner')),
      'thereIs',
    ),
  ]),
);
/** "Clearing the drains", but not "(the old) bedding". */
const advice = sequence([advisedVerb, notFollowedBy('preposition', 'joiner'), token()]);
const predicate = oneOf('stateVerb', 'personalModal');
/** Words that say when, where or how, of the clause before them or of the one after. */
const circumstance = oneOf('condition', 'preposition', timing);
const sequel = sequence([notFollowedBy('thereIs'), oneOf('and', 'or', 'of', 'manner', 'again')]);
const detail = oneOf(circumstance, 'qualifier', 'joiner', amount);

const verbOfClause = oneOf(anyVerb, 'stateVerb', 'thereIs');
/** The verbs of "to dry it" and "that are sick" make no clause of their own. */
const beforeLesserVerb = oneOf('preposition', 'determiner', 'qualifier', 'pronoun', 'joiner');

const holdsClause = (words: Token[]): boolean =>
  words.some((_, at) => verbOfClause(words, at) && !endsWith(beforeLesserVerb, words.slice(0, at)));

/** What was said in one breath from `at` on. */
function breathFrom(tokens: Token[], at: number): Token[] {
  const words = tokens.slice(at, at + REACH);
  const end = words.findIndex(({ gap }, each) => each > 0 && (gap === 'pause' || gap === 'stop'));
  return end < 0 ? words : words.slice(0, end);
}

/** The end of a sentence, from its last comma, pause or joining word. */
function lastPhrase(sentence: Token[]): Token[] {
  const start = sentence.findLastIndex(
    (word, at) => word.gap === 'comma' || is(word, 'joiner') || isAfterRest(sentence, at),
  );
  return trim(sentence.slice(Math.max(0, start)));
}

/** A clause follows, but the sentence so far may be waiting for it: "if it rains… don't spray". */
function beforeClause(sentence: Token[]): Pause {
  const last = lastPhrase(sentence);
  if (!circumstance(last, 0) || is(last[0], 'of')) return 'end';
  if (holdsClause(last)) return is(last[0], 'condition') ? 'unsure' : 'end';
  return last[0] === sentence[0] ? 'comma' : 'unsure';
}

const isSubject = (words: Token[]): boolean => is(words[0], 'determiner') && !holdsClause(words);

/** "The cows in the north pen… (have mastitis)". */
function awaitsVerb(sentence: Token[], next: Token[]): boolean {
  if (isSubject(lastPhrase(sentence))) return is(next[0], 'modal') || !!predicate(next, 0);
  return !!predicate(next, 0) && !advisedVerb(sentence, 0) && !holdsClause(sentence);
}

/** "Apply…", "the calves…". */
const bareOpening = oneOf(anyVerb, advisedVerb, sequence(['determiner', token()]));

function readPause(sentence: Token[], next: Token[]): Pause {
  if (!sentence.length || !trim(next).length || sequel(next, 0)) return 'nothing';
  if (awaitsVerb(sentence, next)) return 'nothing';
  // "Don't let the cows… go in", "(recomiendo) que pode… que abone"
  const isGoverned = anyVerb(next, 0) && sentence.some((word) => is(word, 'causative'));
  if (clause(next, 0)) return isGoverned ? 'unsure' : beforeClause(sentence);
  if (detail(next, 0)) return holdsClause(next) || is(next[0], 'causative') ? 'unsure' : 'nothing';
  if (advisedVerb(sentence, 0) && advice(next, 0)) return beforeClause(sentence);
  return isOnly(bareOpening, sentence) ? 'nothing' : 'unsure';
}

/** What each pause stands for, by the word that follows it. */
export function readPauses(tokens: Token[]): Map<Token | undefined, Pause> {
  const pauses = new Map<Token | undefined, Pause>();
  let start = 0;
  tokens.forEach((word, at) => {
    if (isAfterRest(tokens, at)) {
      const sentence = trim(tokens.slice(Math.max(start, at - REACH), at));
      pauses.set(word, readPause(sentence, breathFrom(tokens, at)));
    }
    if (word.gap === 'stop' || word.isBulleted || pauses.get(word) === 'end') start = at;
  });
  return pauses;
}
