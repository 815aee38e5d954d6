import {
  clauseEnd,
  endingLength,
  followedBy,
  oneOf,
  read,
  sequence,
  several,
  type Part,
} from './grammar';
import { canBeAny } from './kinds';
import { person } from './people';
import { is, isApart, type Token } from './tokens';

export const correction = oneOf('correction', 'looseCorrection');

/** "I would", "you need to", "the owner should", "hay que". */
export const subjectAndModal = oneOf(
  several('modal', 0, 5),
  sequence(['pronoun', several('modal', 0, 5)]),
  sequence([person, several('modal', 1, 5)]),
);

export const connective = oneOf('filler', 'joiner');

/** "Well, …" and "well the maize…", but not "well water". */
const looseOpening = sequence([
  'looseFiller',
  followedBy(clauseEnd, connective, 'pronoun', 'determiner'),
]);
const opening = oneOf(connective, looseOpening);

const mayClose = canBeAny(['joiner', 'filler', 'looseFiller']);

/** How many of the tokens before `end` only close the sentence, or lead on to the next. */
function closingLength(tokens: Token[], start: number, end: number): number {
  const last = tokens.slice(Math.max(start, end - 6), end);
  if (!last.some(({ kind }) => mayClose(kind))) return 0;
  const joiner = endingLength('joiner', last);
  const length = joiner || endingLength('filler', last) || endingLength('looseFiller', last);
  const [before, first] = [tokens[end - length - 1], tokens[end - length]];
  if (joiner || !length || isApart(first)) return length;
  if (is(first, 'filler')) return is(before, 'linkingVerb') && length === 1 ? 0 : length;
  return is(before, 'filler') || is(before, 'joiner') ? length : 0;
}

/** Without the fillers and joining words at the end, and from `start` on. */
export function trimEnd(tokens: Token[], start = 0): Token[] {
  let end = tokens.length;
  for (let length = 1; length > 0 && end > start; end -= length)
    length = closingLength(tokens, start, end);
  return tokens.slice(start, end);
}

/** Without the fillers and joining words at either end, nor any `extra` at the start. */
export function trim(tokens: Token[], extra?: Part): Token[] {
  for (let start = 0; ;) {
    const skipped = opening(tokens, start) ?? (extra && read(extra, tokens, start));
    if (!skipped || skipped.end === start) return trimEnd(tokens, start);
    start = skipped.end;
  }
}

/** Cuts the tokens before each one where `startsPart` holds. */
export function splitAt(
  tokens: Token[],
  startsPart: (tokens: Token[], at: number) => boolean,
): Token[][] {
  const parts: Token[][] = [];
  for (let start = 0, at = 1; at <= tokens.length; at++) {
    if (at < tokens.length && !startsPart(tokens, at)) continue;
    parts.push(tokens.slice(start, at));
    start = at;
  }
  return parts;
}

/** The items of a typed list, or else all the words as one. */
export const listItems = (tokens: Token[]): Token[][] =>
  splitAt(tokens, (_, at) => !!tokens[at]?.isBulleted);
