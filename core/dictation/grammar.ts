import { perKind, UNKNOWN, type Kind } from './kinds';
import type { Meanings, Term } from './lexicon';
import {
  ANY_WORDS,
  either,
  goesOnWith,
  inOrder,
  NO_WORDS,
  ONE_WORD,
  optional,
  outlineOfTerm,
  type Outline,
} from './outlines';
import { shortlister } from './shortlist';
import { isApart, type Token } from './tokens';

// The few ways in which rules are put together. No rule calls itself and every repetition has a
// limit, so a rule reads a bounded number of tokens and sorting takes linear time.

export type Match<Value> = { value: Value; end: number };

/** Reads the tokens from `at` on, or gives null when they say something else. */
export type Rule<Value> = (tokens: Token[], at: number) => Match<Value> | null;

/** A rule, or a term of the vocabulary. */
export type Part = Term | Rule<unknown>;

type ValueOf<P> = P extends Rule<infer Value> ? Value : P extends Term ? Meanings[P] : never;
type ValuesOf<Parts> = { [Index in keyof Parts]: ValueOf<Parts[Index]> };

const NO_TOKENS: Token[] = [];
const outlines = new WeakMap<Rule<unknown>, Outline>();

/** A rule that is written by hand may read anything. */
const outlineOf = (part: Part): Outline =>
  typeof part === 'string' ? outlineOfTerm(part) : (outlines.get(part) ?? ANY_WORDS);

function outlined<Value>(outline: Outline, rule: Rule<Value>): Rule<Value> {
  outlines.set(rule, outline);
  return rule;
}

export function read<P extends Part>(
  part: P,
  tokens: Token[],
  at: number,
): Match<ValueOf<P>> | null;
export function read(part: Part, tokens: Token[], at: number): Match<unknown> | null {
  if (typeof part !== 'string') return part(tokens, at);
  const token = at < tokens.length && tokens[at];
  if (!token) return null;
  for (const { term, value, length } of token.senses) {
    if (term === part && at + length <= tokens.length) return { value, end: at + length };
  }
  return null;
}

/** Whether a rule with this outline can match at a word of a given kind. */
const opener = (outline: Outline): ((word: Kind) => boolean) =>
  perKind((word) => outline.mayEnd || goesOnWith(outline, word));

const kindAt = (tokens: Token[], at: number): Kind =>
  (at < tokens.length && tokens[at]?.kind) || UNKNOWN;

/** The parts in order, within one sentence. `build` may still refuse them, by giving null. */
export function sequence<const Parts extends Part[], Value = true>(
  parts: Parts,
  build?: (values: ValuesOf<Parts>) => Value | null,
): Rule<Value> {
  const outline = inOrder(parts.map(outlineOf));
  const opens = opener(outline);
  return outlined(outline, (tokens, start) => {
    if (!opens(kindAt(tokens, start))) return null;
    const values = new Array<unknown>(parts.length);
    let end = start;
    for (let index = 0; index < parts.length; index++) {
      const isOver = end > start && end < tokens.length && tokens[end]?.gap === 'stop';
      const match = read(parts[index] as Part, isOver ? NO_TOKENS : tokens, end);
      if (!match) return null;
      values[index] = match.value;
      end = match.end;
    }
    const value = build ? build(values as ValuesOf<Parts>) : (true as Value);
    return value === null ? null : { value, end };
  });
}

/** The part that reads furthest. Of equals, the first. */
export function oneOf<const Parts extends Part[]>(...parts: Parts): Rule<ValueOf<Parts[number]>> {
  const outlinesOfParts = parts.map(outlineOf);
  const outline = either(outlinesOfParts);
  const opens = opener(outline);
  const partsAt = shortlister(parts, outlinesOfParts);
  // Rules often open with the same part, so it is asked the same thing many times running.
  let last = {
    tokens: NO_TOKENS,
    at: -1,
    count: 0,
    best: null as Match<ValueOf<Parts[number]>> | null,
  };

  return outlined(outline, (tokens, at) => {
    if (!opens(kindAt(tokens, at))) return null;
    const fitting = partsAt(tokens, at);
    if (!fitting.length) return null;
    if (at === last.at && tokens === last.tokens && tokens.length === last.count) return last.best;
    let best: typeof last.best = null;
    for (let index = 0; index < fitting.length; index++) {
      const match = read(fitting[index] as Parts[number], tokens, at);
      if (match && (!best || match.end > best.end)) best = match;
    }
    last = { tokens, at, count: tokens.length, best };
    return best;
  });
}

export function maybe<P extends Part>(part: P): Rule<ValueOf<P> | undefined> {
  return outlined<ValueOf<P> | undefined>(
    optional(outlineOf(part)),
    (tokens, at) => read(part, tokens, at) ?? { value: undefined, end: at },
  );
}

/** The part from `least` to `most` times. */
export function several<P extends Part>(part: P, least: number, most: number): Rule<ValueOf<P>[]> {
  const once = outlineOf(part);
  const outline = inOrder(
    Array.from({ length: most }, (_, count) => (count < least ? once : optional(once))),
  );
  return outlined(outline, (tokens, start) => {
    const value: ValueOf<P>[] = [];
    let end = start;
    while (value.length < most && (end === start || tokens[end]?.gap !== 'stop')) {
      const match = read(part, tokens, end);
      if (!match) break;
      value.push(match.value);
      end = match.end;
    }
    return value.length < least ? null : { value, end };
  });
}

/** The part, when its value passes the test. */
export function where<P extends Part>(
  part: P,
  test: (value: ValueOf<P>) => boolean,
): Rule<ValueOf<P>> {
  return outlined(outlineOf(part), (tokens, at) => {
    const match = read(part, tokens, at);
    return match && test(match.value) ? match : null;
  });
}

/** The part, with no punctuation before it. */
export function close<P extends Part>(part: P): Rule<ValueOf<P>> {
  return outlined(outlineOf(part), (tokens, at) =>
    isApart(tokens[at]) ? null : read(part, tokens, at),
  );
}

/** The part, written on to the token before it. */
export function glued<P extends Part>(part: P): Rule<ValueOf<P>> {
  return outlined(outlineOf(part), (tokens, at) =>
    tokens[at]?.gap === 'glued' ? read(part, tokens, at) : null,
  );
}

/** Reads nothing, but only where one of the parts comes next. It gives that part's value. */
export function followedBy<const Parts extends Part[]>(
  ...parts: Parts
): Rule<ValueOf<Parts[number]>> {
  const wanted = oneOf(...parts);
  return outlined(inOrder([outlineOf(wanted), ANY_WORDS]), (tokens, at) => {
    const match = wanted(tokens, at);
    return match && { value: match.value, end: at };
  });
}

/** Reads nothing, but only where none of the parts comes next in the same clause. */
export function notFollowedBy(...parts: Part[]): Rule<true> {
  const unwanted = close(followedBy(...parts));
  return outlined(NO_WORDS, (tokens, at) =>
    unwanted(tokens, at) ? null : { value: true, end: at },
  );
}

/** The part's value, and the tokens that it was read from. */
export function withWords<P extends Part>(part: P): Rule<{ value: ValueOf<P>; words: Token[] }> {
  return outlined(outlineOf(part), (tokens, at) => {
    const match = read(part, tokens, at);
    return (
      match && { value: { value: match.value, words: tokens.slice(at, match.end) }, end: match.end }
    );
  });
}

/** The term, when it is written just so. */
export function written(term: Term, spelling: RegExp): Rule<unknown> {
  return outlined(outlineOf(term), (tokens, at) =>
    spelling.test(tokens[at]?.word ?? '') ? read(term, tokens, at) : null,
  );
}

/** Any one token that passes the test. */
export function token(test: (token: Token) => boolean = () => true): Rule<Token> {
  return outlined(ONE_WORD, (tokens, at) => {
    const value = tokens[at];
    return value && test(value) ? { value, end: at + 1 } : null;
  });
}

export const clauseEnd: Rule<true> = (tokens, at) =>
  isApart(tokens[at]) ? { value: true, end: at } : null;

const LONGEST_ENDING = 10;

/** How many of the last tokens the part reads, right to their end. 0 when it does not end them. */
export function endingLength(part: Part, tokens: Token[]): number {
  for (let at = Math.max(0, tokens.length - LONGEST_ENDING); at < tokens.length; at++) {
    if (read(part, tokens, at)?.end === tokens.length) return tokens.length - at;
  }
  return 0;
}

export const endsWith = (part: Part, tokens: Token[]): boolean => endingLength(part, tokens) > 0;

/** Whether the part reads all of the tokens. */
export const isOnly = (part: Part, tokens: Token[]): boolean =>
  read(part, tokens, 0)?.end === tokens.length;
