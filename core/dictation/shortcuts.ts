import type { Part, Rule } from './grammar';
import { canBeAny, perKind } from './kinds';
import type { Term } from './lexicon';
import type { Token } from './tokens';

// Two ways to skip work, which change no result: a rule is not tried at a word that cannot open
// it, and a rule that is asked the same thing twice running remembers its answer.

/** The terms that a rule can open with. An optional rule may also read nothing at all. */
export type Opening = { terms: Term[]; isOptional?: boolean };

/** A rule that is not in here can open with any word. */
const openings = new WeakMap<Rule<unknown>, Opening>();

export const openingOf = (part: Part): Opening | undefined =>
  typeof part === 'string' ? { terms: [part] } : openings.get(part);

export function opening<Value>(known: Opening | undefined, rule: Rule<Value>): Rule<Value> {
  if (known) openings.set(rule, known);
  return rule;
}

export function openingOfAny(parts: Part[]): Opening | undefined {
  const known = parts.flatMap((part) => openingOf(part) ?? []);
  if (known.length < parts.length) return undefined;
  const terms = [...new Set(known.flatMap(({ terms }) => terms))];
  return { terms, isOptional: known.some(({ isOptional }) => isOptional) };
}

export function openingOfSequence(parts: Part[]): Opening | undefined {
  const required = parts.findIndex((part) => !openingOf(part)?.isOptional);
  const known = openingOfAny(required < 0 ? parts : parts.slice(0, required + 1));
  return known && { ...known, isOptional: required < 0 };
}

export function withShortcuts<Value>(known: Opening | undefined, rule: Rule<Value>): Rule<Value> {
  const opens = known && !known.isOptional ? canBeAny(known.terms) : undefined;
  let askedOf: Token[] | undefined;
  let askedAt = 0;
  let askedLength = 0;
  let answer: ReturnType<Rule<Value>> = null;

  return opening(known, (tokens, at) => {
    if (tokens === askedOf && at === askedAt && tokens.length === askedLength) return answer;
    const token = at < tokens.length && tokens[at];
    if (opens && !(token && opens(token.kind))) return null;
    answer = rule(tokens, at);
    askedOf = tokens;
    askedAt = at;
    askedLength = tokens.length;
    return answer;
  });
}

/** Finds the parts that a word can open. */
export function chooser<P extends Part>(parts: P[]): (token?: Token) => P[] {
  const openedBy = perKind((own) =>
    parts.filter((part) => {
      const { terms = [], isOptional } = openingOf(part) ?? { isOptional: true };
      return isOptional || terms.some((term) => own.has(term));
    }),
  );
  return (token) => (token ? openedBy(token.kind) : parts);
}
