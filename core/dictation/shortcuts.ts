import type { Part, Rule } from './grammar';
import type { Sense, Term } from './lexicon';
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
  const terms = known && !known.isOptional ? new Set(known.terms) : undefined;
  let askedOf: Token[] | undefined;
  let askedAt = 0;
  let askedLength = 0;
  let answer: ReturnType<Rule<Value>> = null;

  return opening(known, (tokens, at) => {
    if (tokens === askedOf && at === askedAt && tokens.length === askedLength) return answer;
    if (terms && (at >= tokens.length || !hasTerm(tokens[at], terms))) return null;
    answer = rule(tokens, at);
    askedOf = tokens;
    askedAt = at;
    askedLength = tokens.length;
    return answer;
  });
}

/** Finds the parts that a word can open, once for each phrase of the vocabulary. */
export function chooser<P extends Part>(parts: P[]): (token?: Token) => P[] {
  const chosen = new WeakMap<Sense[], P[]>();
  return (token) => {
    if (!token) return parts;
    const known = chosen.get(token.senses);
    if (known) return known;
    const opened = parts.filter((part) => {
      const { terms = [], isOptional } = openingOf(part) ?? { isOptional: true };
      return isOptional || token.senses.some(({ term }) => terms.includes(term));
    });
    chosen.set(token.senses, opened);
    return opened;
  };
}

export function hasTerm(token: Token | undefined, terms: Set<Term>): boolean {
  if (!token) return false;
  for (const { term } of token.senses) if (terms.has(term)) return true;
  return false;
}
