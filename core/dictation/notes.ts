import type { Doubt } from '@/core/records/draft';
import { soundsLikePurchase } from './cues/needs';
import { endsWith, followedBy, notFollowedBy, oneOf, sequence, token } from './grammar';
import { person } from './people';
import { splitAt, trim } from './prose';
import { rowsOfAll, type SortedRow } from './rows';
import { readPauses, type Pause } from './sentences';
import { spanOf, textOf, type Token } from './tokens';

// The two sections that are plain text.

type NoteSection = 'diagnosis' | 'recommendations';

function note(section: NoteSection, part: Token[], doubts: Doubt[]): SortedRow[] {
  const words = trim(part);
  if (soundsLikePurchase(words)) doubts.push('heardBy');
  return words.length ? [{ section, text: textOf(words), doubts, source: spanOf(words) }] : [];
}

/** Findings are often a bare list, so a comma suits a pause that may or may not end one. */
const PUNCTUATION: Record<Pause, string> = { nothing: ' ', comma: ', ', unsure: ', ', end: '. ' };

const punctuated = (word: Token, pause: Pause | undefined): Token =>
  pause ? { ...word, spacing: PUNCTUATION[pause] } : word;

const isAfterStop = (word: Token | undefined): boolean =>
  word?.gap === 'stop' || !!word?.isBulleted;

/** A diagnosis is one row, but for the items of a list and any purchase, which may be moved. */
function paragraphs(sentences: Token[][]): Token[][] {
  const parts: Token[][] = [];
  let wasPurchase = false;
  for (const sentence of sentences) {
    const [last, isPurchase] = [parts.at(-1), soundsLikePurchase(sentence)];
    if (!last || isPurchase || wasPurchase || sentence[0]?.isBulleted) parts.push(sentence);
    else for (const word of sentence) last.push(word);
    wasPurchase = isPurchase;
  }
  return parts;
}

export function readDiagnosis(tokens: Token[]): SortedRow[] {
  const pauses = readPauses(tokens);
  const words = tokens.map((word) => punctuated(word, pauses.get(word)));
  const sentences = splitAt(
    words,
    (_, at) => pauses.get(tokens[at]) === 'end' || isAfterStop(words[at]),
  );
  return rowsOfAll(paragraphs(sentences), (part) => note('diagnosis', part, []));
}

/** Not "in addition to", nor an "also" that closes its sentence. */
const also = sequence(['also', notFollowedBy('of', 'cueLink'), followedBy(token())]);
const subjectAlso = sequence([oneOf('pronoun', person), oneOf(also, sequence(['modal', also]))]);
const midClause = oneOf('pronoun', 'person', 'formalPerson', 'modal', 'linkingVerb');

const startsAnother = (tokens: Token[], at: number): boolean =>
  isAfterStop(tokens[at]) ||
  !!subjectAlso(tokens, at) ||
  (!!also(tokens, at) && !endsWith(midClause, tokens.slice(Math.max(0, at - 3), at)));

export function readRecommendations(tokens: Token[]): SortedRow[] {
  const pauses = readPauses(tokens);
  const parts = splitAt(
    tokens,
    (_, at) => pauses.get(tokens[at]) === 'end' || startsAnother(tokens, at),
  );
  return rowsOfAll(parts, (part) => {
    const mayBeTwo = part.some((word, at) => at > 0 && pauses.get(word) === 'unsure');
    const words = part.map((word) =>
      pauses.get(word) === 'comma' ? punctuated(word, 'comma') : word,
    );
    return note('recommendations', words, mayBeTwo ? ['twoTasks'] : []);
  });
}
