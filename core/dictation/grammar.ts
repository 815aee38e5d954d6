import type { Meanings, Term } from './lexicon';
import {
  chooser,
  opening,
  openingOf,
  openingOfAny,
  openingOfSequence,
  withShortcuts,
} from './shortcuts';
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
const nothing = opening({ terms: [], isOptional: true }, (_, at) => ({
  value: undefined,
  end: at,
}));

export function read<P extends Part>(
  part: P,
  tokens: Token[],
  at: number,
): Match<ValueOf<P>> | null;
export function read(part: Part, tokens: Token[], at: number): Match<unknown> | null {
  if (typeof part !== 'string') return part(tokens, at);
  if (at >= tokens.length || !tokens[at]?.kind.terms.has(part)) return null;
  for (const { term, value, length } of tokens[at].senses) {
    if (term === part && at + length <= tokens.length) return { value, end: at + length };
  }
  return null;
}

/** The parts in order, within one sentence. `build` may still refuse them, by giving null. */
export function sequence<const Parts extends Part[], Value = true>(
  parts: Parts,
  build?: (values: ValuesOf<Parts>) => Value | null,
): Rule<Value> {
  return withShortcuts(openingOfSequence(parts), (tokens, start) => {
    let values: unknown[] | undefined;
    let end = start;
    for (const part of parts) {
      const match = read(
        part,
        end > start && tokens[end]?.gap === 'stop' ? NO_TOKENS : tokens,
        end,
      );
      if (!match) return null;
      (values ??= []).push(match.value);
      end = match.end;
    }
    const value = build ? build(values as ValuesOf<Parts>) : (true as Value);
    return value === null ? null : { value, end };
  });
}

/** The part that reads furthest. Of equals, the first. */
export function oneOf<const Parts extends Part[]>(...parts: Parts): Rule<ValueOf<Parts[number]>> {
  const partsOpenedBy = chooser(parts);
  return withShortcuts(openingOfAny(parts), (tokens, at) => {
    let best: Match<ValueOf<Parts[number]>> | null = null;
    for (const part of partsOpenedBy(tokens[at])) {
      const match = read<Parts[number]>(part, tokens, at);
      if (match && (!best || match.end > best.end)) best = match;
    }
    return best;
  });
}

export function maybe<P extends Part>(part: P): Rule<ValueOf<P> | undefined> {
  return opening(
    openingOfAny([part, nothing]),
    (tokens, at) => read(part, tokens, at) ?? nothing(tokens, at),
  );
}

/** The part from `least` to `most` times. */
export function several<P extends Part>(part: P, least: number, most: number): Rule<ValueOf<P>[]> {
  return opening(openingOfAny(least ? [part] : [part, nothing]), (tokens, start) => {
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
  return opening(openingOf(part), (tokens, at) => {
    const match = read(part, tokens, at);
    return match && test(match.value) ? match : null;
  });
}

/** The part, with no punctuation before it. */
export function close<P extends Part>(part: P): Rule<ValueOf<P>> {
  return opening(openingOf(part), (tokens, at) =>
    isApart(tokens[at]) ? null : read(part, tokens, at),
  );
}

/** The part, written on to the token before it. */
export function glued<P extends Part>(part: P): Rule<ValueOf<P>> {
  return opening(openingOf(part), (tokens, at) =>
    tokens[at]?.gap === 'glued' ? read(part, tokens, at) : null,
  );
}

/** Reads nothing, but only where one of the parts comes next. */
export function followedBy(...parts: Part[]): Rule<true> {
  const wanted = oneOf(...parts);
  const known = openingOf(wanted);
  return opening(
    known?.isOptional ? undefined : known,
    (tokens, at) => wanted(tokens, at) && { value: true, end: at },
  );
}

/** Reads nothing, but only where none of the parts comes next in the same clause. */
export function notFollowedBy(...parts: Part[]): Rule<true> {
  const unwanted = close(followedBy(...parts));
  return (tokens, at) => (unwanted(tokens, at) ? null : { value: true, end: at });
}

/** The part's value, and the tokens that it was read from. */
export function withWords<P extends Part>(part: P): Rule<{ value: ValueOf<P>; words: Token[] }> {
  return opening(openingOf(part), (tokens, at) => {
    const match = read(part, tokens, at);
    return (
      match && { value: { value: match.value, words: tokens.slice(at, match.end) }, end: match.end }
    );
  });
}

/** Any one token that passes the test. */
export function token(test: (token: Token) => boolean = () => true): Rule<Token> {
  return (tokens, at) => {
    const value = tokens[at];
    return value && test(value) ? { value, end: at + 1 } : null;
  };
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
