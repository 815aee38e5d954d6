import { endsWith, followedBy, notFollowedBy, oneOf, sequence, token } from './grammar';
import { person } from './people';
import { listItems, splitAt, trim } from './prose';
import type { SortedRow } from './rows';
import { spanOf, textOf, type Token } from './tokens';

// The two sections that are plain text.

function notes(section: 'diagnosis' | 'recommendations', parts: Token[][]): SortedRow[] {
  return parts
    .map((part) => trim(part))
    .filter((words) => words.length)
    .map((words) => ({ section, text: textOf(words), doubts: [], source: spanOf(words) }));
}

export const readDiagnosis = (tokens: Token[]): SortedRow[] =>
  notes('diagnosis', listItems(tokens));

/** Not "in addition to", nor an "also" that closes its sentence. */
const also = sequence(['also', notFollowedBy('of', 'cueLink'), followedBy(token())]);
const subjectAlso = sequence([oneOf('pronoun', person), oneOf(also, sequence(['modal', also]))]);
const midClause = oneOf('pronoun', 'person', 'modal', 'linkingVerb');

const startsAnother = (tokens: Token[], at: number): boolean =>
  tokens[at]?.gap === 'stop' ||
  tokens[at]?.isBulleted ||
  !!subjectAlso(tokens, at) ||
  (!!also(tokens, at) && !endsWith(midClause, tokens.slice(Math.max(0, at - 3), at)));

export const readRecommendations = (tokens: Token[]): SortedRow[] =>
  notes('recommendations', splitAt(tokens, startsAnother));
