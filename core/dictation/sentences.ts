import { amount } from './amounts/amounts';
import { timing } from './dates/timings';
import { endsWith, maybe, oneOf, read, sequence, several, token } from './grammar';
import { isAfterRest } from './pauses';
import { connective, subjectAndModal, trim } from './prose';
import { remark } from './remarks';
import { is, isVerb, type Token } from './tokens';

/**
 * What a pause in plain text stands for: nothing, the comma after "if it rains", the end of a
 * sentence, or something that the words on its two sides do not settle.
 */
export type Pause = 'nothing' | 'comma' | 'end' | 'unsure';

/** How far from a pause words can still bear on it. */
const REACH = 30;

const anyVerb = oneOf('verb', 'verbOrNoun');
const advisedVerb = token(({ mayBeAdvised }) => mayBeAdvised);

/** "Then give", "do not sell", "he should wait", "the soil is dry". */
const clause = oneOf(
  remark,
  sequence([
    several(connective, 0, 3),
    maybe('preamble'),
    oneOf(
      sequence([subjectAndModal, anyVerb]),
      sequence([subjectAndModal, 'negation', oneOf(anyVerb, advisedVerb, 'modal', 'thereIs')]),
      sequence([several('modal', 1, 3), advisedVerb]),
      token((word) => is(word, 'pronoun') && !is(word, 'determiner')),
      'thereIs',
    ),
  ]),
);
const predicate = oneOf('stateVerb', 'personalModal');
/** Words that say when, where or how, of the clause before them or of the one after. */
const circumstance = oneOf('condition', 'preposition', timing);
const sequel = oneOf('and', 'or', 'of', 'manner', 'again');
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

/** A clause follows, but the sentence so far may be waiting for it: "if it rains… don't spray". */
function beforeClause(sentence: Token[]): Pause {
  const start = sentence.findLastIndex(
    (word, at) => word.gap === 'comma' || is(word, 'joiner') || isAfterRest(sentence, at),
  );
  const last = trim(sentence.slice(Math.max(0, start)));
  if (!circumstance(last, 0) || is(last[0], 'of')) return 'end';
  if (holdsClause(last)) return is(last[0], 'condition') ? 'unsure' : 'end';
  return start > 0 ? 'unsure' : 'comma';
}

function readPause(sentence: Token[], next: Token[]): Pause {
  const [first] = sentence;
  if (!first || !trim(next).length || sequel(next, 0)) return 'nothing';
  const isSubject = is(first, 'determiner') && !holdsClause(sentence);
  if (predicate(next, 0) && (isSubject || !(first.mayBeAdvised || holdsClause(sentence))))
    return 'nothing';
  // "Don't let the cows… go in"
  if (anyVerb(next, 0) && sentence.some((_, at) => read('causative', sentence, at)))
    return 'unsure';
  if (clause(next, 0)) return beforeClause(sentence);
  if (detail(next, 0)) return holdsClause(next) ? 'unsure' : 'nothing';
  if (first.mayBeAdvised && advisedVerb(next, 0)) return beforeClause(sentence);
  const needsMore =
    sentence.length === 1
      ? isVerb(first) || first.mayBeAdvised
      : isSubject && sentence.length === 2;
  return needsMore ? 'nothing' : 'unsure';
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
